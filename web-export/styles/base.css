:root {
  color-scheme: light dark;
  --display-font: "Chakra Petch", system-ui, sans-serif;
  --tint: color-mix(in srgb, var(--primary) 14%, var(--surface));
  --margin: 20px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
html,
body,
#page-root {
  height: 100%;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem/1.45 Sora,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}
#page-root:empty {
  display: none;
}
noscript {
  display: grid;
  gap: 12px;
  max-width: 32rem;
  margin: auto;
  padding: 48px var(--margin);
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

h1 {
  font: 700 1.375rem/1.25 var(--display-font);
}
strong {
  display: block;
  font-weight: 600;
}
.heading {
  font: 700 1.125rem/1.3 var(--display-font);
}
.caption {
  display: block;
  color: var(--text-secondary);
  font-size: 0.78rem;
}
.label {
  color: var(--text-secondary);
  font: 600 0.6875rem/1.4 var(--display-font);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
.icon {
  flex: none;
  font: 20px/1 Icons;
  letter-spacing: 0;
}

[data-tone="primary"] {
  color: var(--primary);
}
[data-tone="success"] {
  color: var(--success);
}
[data-tone="warning"] {
  color: var(--warning);
}
[data-tone="danger"] {
  color: var(--danger);
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.stack > * {
  flex: none;
}
.grow {
  min-width: 0;
}
.row > .grow {
  flex: 1;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    transition: none !important;
  }
}
