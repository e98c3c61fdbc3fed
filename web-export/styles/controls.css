.button,
.icon-button,
.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border: 1px solid var(--border);
  background: var(--surface);
  white-space: nowrap;
  transition:
    translate 0.08s,
    box-shadow 0.08s,
    background-color 0.15s;
}
.button {
  --edge: var(--shadow);
  gap: 8px;
  min-height: 44px;
  margin-bottom: 3px;
  padding: 0 16px;
  border-color: var(--border-strong);
  border-radius: 16px;
  background: linear-gradient(var(--surface-pressed), var(--surface));
  box-shadow: 0 3px 0 var(--edge);
  font: 700 0.8125rem var(--display-font);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.button.primary {
  border-color: var(--primary-dark);
  background: linear-gradient(var(--primary), var(--primary-dark));
  color: var(--on-primary);
}
.button:active {
  translate: 0 3px;
  box-shadow: 0 0 0 var(--edge);
}

.icon-button {
  width: 44px;
  height: 44px;
  border-radius: 22px;
}
.icon-button:disabled {
  opacity: 0.45;
  cursor: default;
}
.icon-button .icon-trash-can-outline {
  color: var(--danger);
}

.chip {
  position: relative;
  gap: 4px;
  min-height: 36px;
  padding: 0 13px;
  border-radius: 18px;
  color: var(--text-secondary);
  font: 600 0.8125rem var(--display-font);
  letter-spacing: 0.03em;
}
/* Extends the touch target to 44 px. */
button.chip::after {
  content: "";
  position: absolute;
  inset: -5px -2px;
}
.chips {
  display: flex;
  gap: 8px 6px;
  margin: -4px calc(-1 * var(--margin));
  padding: 4px var(--margin);
  overflow-x: auto;
  scrollbar-width: none;
}

.filter {
  flex: 0 1 auto;
  max-width: min(100%, 360px);
}
.filter > span:not(.icon) {
  overflow: hidden;
  text-overflow: ellipsis;
}
.filter .icon {
  font-size: 17px;
}
.filter select {
  position: absolute;
  inset: -5px 0;
  width: 100%;
  opacity: 0;
  background: var(--surface);
  color: var(--text);
  font-size: 16px;
  cursor: pointer;
}
.filter:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.segments {
  display: flex;
  align-items: center;
  max-width: 100%;
  padding: 2px;
  border: 1px solid var(--border);
  border-radius: 21px;
  background: var(--surface);
}
.segments .chip {
  min-width: 40px;
  min-height: 34px;
  padding: 0 11px;
  border-color: transparent;
}
.segments .label {
  padding: 0 4px 0 11px;
  white-space: nowrap;
}

.palettes {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.palette {
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: 16px;
  font: 600 0.78rem var(--display-font);
  text-align: left;
}
.palette span {
  display: block;
  height: 20px;
  margin-bottom: 6px;
  border-radius: 8px;
}

:is(.icon-button, .chip, .list-row, .palette):active {
  background: var(--surface-pressed);
}
@media (hover: hover) {
  :is(.icon-button, .chip, .list-row, .palette):hover:not(:disabled) {
    background: var(--surface-pressed);
  }
  .button:hover {
    filter: brightness(1.06);
  }
}
.page :is(.icon-button, .chip, .palette):is([aria-pressed="true"], [data-active="true"]) {
  border-color: var(--primary);
  background: var(--tint);
  color: var(--primary-strong);
}
