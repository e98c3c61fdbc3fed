path,
rect {
  stroke-linecap: round;
  stroke-linejoin: round;
}
.trail,
.trail-halo,
.dimension,
.weak-halo,
.weak-outline,
.readings.ring {
  fill: none;
}
.trail-halo {
  stroke: var(--map-ink);
  stroke-opacity: 0.4;
  stroke-width: 3.4;
}
.trail {
  stroke: var(--map-paper);
  stroke-width: 1.6;
}
.readings.dot {
  fill: var(--map-ink);
  fill-opacity: 0.6;
  stroke: var(--map-paper);
  stroke-opacity: 0.3;
  stroke-width: 1;
}
.readings.ring {
  fill: var(--map-paper);
  stroke: var(--map-ink);
  stroke-width: 1.4;
}
.hatch-paper {
  fill: var(--map-paper);
  fill-opacity: 0.35;
}
.hatch-lines {
  stroke: var(--map-danger);
  stroke-width: 1.3;
}
.no-signal-discs {
  fill: var(--map-danger);
  stroke: var(--map-paper);
  stroke-width: 1.5;
}
.no-signal-crosses {
  stroke: var(--map-paper);
  stroke-width: 1.8;
}
.collapsed {
  fill: var(--map-ink);
  stroke: var(--map-paper);
  stroke-width: 1.2;
}
.dimension {
  stroke: var(--text-secondary);
  stroke-width: 1.2;
}
.weak-halo {
  stroke: var(--map-paper);
  stroke-width: 4.5;
}
.weak-outline {
  stroke: var(--map-danger);
  stroke-width: 2;
  stroke-dasharray: 7 5;
}
.ruler-halo {
  stroke: var(--map-ink);
  stroke-width: 5;
}
.ruler-line {
  stroke: var(--map-highlight);
  stroke-width: 2.5;
}

.pin {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  white-space: nowrap;
}

.number-marker,
.photo-marker,
.suggestion-marker {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  border: 2px solid var(--map-paper);
  background: var(--map-ink);
  color: var(--map-paper);
  font: 700 12px/1 var(--display-font);
}
.number-marker {
  min-width: 26px;
  height: 26px;
  padding: 0 2px;
  border-radius: 13px;
}
.number-marker.weak {
  background: var(--map-danger);
}
.photo-marker {
  gap: 2px;
  min-width: 22px;
  height: 22px;
  padding: 0 4px;
  border: 1.5px solid;
  border-radius: 7px;
  background: var(--map-paper);
  color: var(--map-ink);
}
.photo-marker .icon {
  font-size: 12px;
}
.suggestion-marker {
  width: 32px;
  height: 32px;
  border-radius: 10px;
}
.suggestion-marker .icon {
  font-size: 18px;
}
.suggestion-label {
  position: absolute;
  top: 36px;
  left: 50%;
  translate: -50%;
  padding: 1px 6px;
  border-radius: 7px;
  background: var(--map-ink);
  color: var(--map-paper);
}
.suggestion-label[data-above="true"] {
  top: auto;
  bottom: 36px;
}
.number-marker[data-highlighted="true"],
.suggestion-marker.mesh,
.suggestion-label.mesh {
  background: var(--map-accent);
}

.point-marker {
  width: 18px;
  height: 18px;
  border: 3px solid var(--map-paper);
  border-radius: 50%;
  box-shadow: 0 0 0 1.5px var(--map-ink);
}
.selection-ring {
  width: 42px;
  height: 42px;
  border: 3px solid var(--map-highlight);
  border-radius: 50%;
  box-shadow:
    0 0 0 1.5px var(--map-ink),
    inset 0 0 0 1.5px var(--map-ink);
}
.length-label {
  padding: 0 6px;
  border: 1px solid var(--border-strong);
  border-radius: 7px;
  background: var(--surface);
  font: 600 12px/18px var(--display-font);
}
