.card {
  margin-bottom: 3px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: linear-gradient(var(--surface-raised), var(--surface));
  box-shadow: 0 3px 0 var(--shadow);
}
.padded {
  padding: 14px;
}
.notes {
  white-space: pre-wrap;
}
.details {
  margin-top: 6px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}
.details footer {
  margin-top: 10px;
  color: var(--text-tertiary);
  font-size: 0.72rem;
  text-align: center;
}
.section {
  margin-top: 8px;
}
.section > h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: 0.75rem;
}
.section > h2 .icon {
  font-size: 17px;
}

.headline {
  min-height: 40px;
}
.headline > .icon {
  font-size: 26px;
}
.skeleton {
  width: 11rem;
  border-radius: 10px;
  background: var(--surface-pressed);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface-raised);
  font-size: 0.8125rem;
}

.stats {
  display: flex;
  padding: 11px 0;
  text-align: center;
}
.stats > div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: 0 4px;
}
.stats > div + div {
  border-left: 1px solid var(--border);
}
.stats dd {
  font: 700 1.25rem/1.3 var(--display-font);
}

.list-row {
  width: 100%;
  min-height: 56px;
  padding: 8px 10px 8px 14px;
  gap: 12px;
  outline-offset: -3px;
  text-align: left;
}
.list-row + .list-row {
  border-top: 1px solid var(--border);
}
.list-row > .icon {
  color: var(--text-tertiary);
}

.quality-bar {
  display: flex;
  gap: 2px;
  height: 12px;
  overflow: hidden;
  border-radius: 6px;
}
.quality-bar span {
  min-width: 3px;
}
.quality-swatch {
  width: 6px;
  height: 32px;
  border-radius: 3px;
}
.quality-share {
  text-align: right;
  white-space: nowrap;
}
.quality-share strong {
  font: 700 0.9375rem/1.35 var(--display-font);
}

.badge {
  padding: 1px 6px;
  border: 1px solid;
  border-radius: 7px;
  color: var(--warning);
  white-space: nowrap;
}
.badge:is([data-quality="excellent"], [data-quality="good"]) {
  color: var(--success);
}
.badge[data-quality="dead"] {
  color: var(--danger);
}
.row.readout {
  flex-wrap: wrap;
  gap: 0 8px;
}

.selection-card {
  border-color: var(--primary);
}
.selection-card > .row {
  align-items: flex-end;
  gap: 8px;
}

.thumbnails {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.thumbnails button {
  position: relative;
}
.thumbnails img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 10px;
  object-fit: cover;
}
.thumbnails .photo-marker {
  position: absolute;
  top: 5px;
  left: 5px;
}

dialog {
  min-width: 280px;
  max-width: min(94vw, 1060px);
  margin: auto;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
}
dialog::backdrop {
  background: rgb(4 8 11 / 65%);
}
dialog img {
  display: block;
  max-width: 100%;
  max-height: calc(90vh - 110px);
  margin: 12px auto 0;
  border-radius: 10px;
}
