.page {
  --grid-line: color-mix(in srgb, var(--border) 32%, transparent);
  display: grid;
  grid-template: "header" auto "main" minmax(0, 1fr) "panel" auto / minmax(0, 1fr);
  height: 100%;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
  background:
    linear-gradient(var(--grid-line) 1px, transparent 1px) 0 0 / 28px 28px,
    linear-gradient(90deg, var(--grid-line) 1px, transparent 1px) 0 0 / 28px 28px;
}
header {
  grid-area: header;
  padding: 14px var(--margin) 6px;
}
header h1,
.overline > span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
/* The date wraps out of sight where the project's name needs the room. */
.overline {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
  height: 1.4em;
  overflow: hidden;
}
.overline > span {
  color: var(--primary);
  letter-spacing: 0.2em;
}
main {
  grid-area: main;
  display: flex;
  flex-direction: column;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 4px var(--margin);
}
.toolbar:empty {
  display: none;
}

.panel {
  --panel-padding: 16px var(--margin) max(16px, env(safe-area-inset-bottom));
  grid-area: panel;
  max-height: 62vh;
  padding: var(--panel-padding);
  overflow: hidden auto;
  overscroll-behavior: contain;
  border-top: 1px solid var(--border);
  border-radius: 30px 30px 0 0;
  background: var(--surface);
}
.panel:not(.expanded) .details {
  display: none;
}
.details-toggle .icon {
  margin-right: -6px;
  transition: rotate 0.2s;
}
.details-toggle[aria-expanded="false"] .icon {
  rotate: 180deg;
}

/* Its height is fixed, so that a selection never shifts the map under the finger. */
.editor {
  display: flex;
  flex-direction: column;
  height: min(38vh, 300px);
  margin: -16px calc(-1 * var(--margin));
}
.editor > .editor-fields {
  flex: 1;
  padding: 16px var(--margin);
  overflow: hidden auto;
}
.editor-footer {
  padding: 10px var(--margin);
  border-top: 1px solid var(--border);
}

@media (max-width: 359px), (max-height: 420px) {
  :root {
    --margin: 14px;
  }
}

@media (max-height: 680px) and (max-width: 499px) {
  .panel:not(.expanded) > .stats {
    display: none;
  }
}

/* As in the app's preview of this page. */
@media (max-height: 500px) and (max-width: 499px) {
  .panel {
    --panel-padding: 10px var(--margin);
    border-radius: 22px 22px 0 0;
  }
  .panel:not(.expanded) > :not(:first-child) {
    display: none;
  }
}

@media (min-width: 840px), (min-width: 500px) and (orientation: landscape) {
  .page {
    --panel-width: clamp(250px, 38vw, 400px);
    grid-template: "header panel" auto "main panel" minmax(0, 1fr) / minmax(0, 1fr) var(
        --panel-width
      );
  }
  .panel {
    max-height: none;
    border-top: 0;
    border-left: 1px solid var(--border);
    border-radius: 0;
  }
  .panel:not(.expanded) .details {
    display: flex;
  }
  .panel .details-toggle {
    display: none;
  }
  .panel .layer-chips {
    flex-wrap: wrap;
  }
  .panel > .editor {
    flex: 1;
    min-height: 0;
    height: auto;
  }
}

@media (min-width: 1000px) and (min-height: 600px) {
  :root {
    --margin: 24px;
  }
  header {
    padding-top: 20px;
  }
  h1 {
    font-size: 1.625rem;
  }
}
