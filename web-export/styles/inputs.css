input[type="range"] {
  appearance: none;
  height: 44px;
  background: none;
  cursor: pointer;
}
input[type="range"]::-webkit-slider-thumb {
  appearance: none;
  box-sizing: border-box;
  width: 28px;
  height: 28px;
  border: 3px solid var(--map-ink);
  border-radius: 50%;
  background: var(--map-paper);
  pointer-events: auto;
}
/* A browser drops a whole rule that names another engine's pseudo-element. */
input[type="range"]::-moz-range-thumb {
  width: 22px;
  height: 22px;
  border: 3px solid var(--map-ink);
  border-radius: 50%;
  background: var(--map-paper);
  pointer-events: auto;
}

.range {
  position: relative;
  height: 56px;
}
.range-track {
  position: absolute;
  inset: 15px 7px auto;
  height: 14px;
  border-radius: 7px;
}
.range input {
  position: absolute;
  width: 100%;
  outline: 0;
  pointer-events: none;
}
.range input:focus-visible::-webkit-slider-thumb {
  box-shadow: 0 0 0 3px var(--primary);
}
.range input:focus-visible::-moz-range-thumb {
  box-shadow: 0 0 0 3px var(--primary);
}
.range-values {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  font: 600 0.75rem var(--display-font);
  letter-spacing: 0.04em;
  white-space: nowrap;
}
.row.color-bar {
  align-items: flex-start;
  margin: -2px 0;
}

.settings label {
  justify-content: space-between;
  min-height: 48px;
  padding: 2px 14px;
  cursor: pointer;
}
.settings label + label {
  border-top: 1px solid var(--border);
}
.settings input[type="range"] {
  width: 50%;
  background: var(--track, linear-gradient(var(--border), var(--border))) center / 100% 8px
    no-repeat;
}

[role="switch"] {
  appearance: none;
  flex: none;
  width: 46px;
  height: 28px;
  padding: 3px;
  border-radius: 14px;
  background: var(--border-strong);
  cursor: pointer;
}
[role="switch"]::before {
  content: "";
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--map-paper);
  transition: translate 0.15s;
}
[role="switch"]:checked {
  background: var(--primary);
}
[role="switch"]:checked::before {
  translate: 18px;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.field :is(input, textarea) {
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--border-strong);
  border-radius: 10px;
  outline-offset: -1px;
  background: var(--surface);
  /* iOS zooms the page in on a field with smaller text. */
  font-size: 16px;
  resize: vertical;
}
.field [aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field ::placeholder {
  color: var(--text-tertiary);
}
