.stage {
  container-type: inline-size;
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: hidden;
}
.stage.empty {
  display: grid;
  place-items: center;
  padding: var(--margin);
}
.surface {
  position: absolute;
  inset: 0;
  outline-offset: -2px;
  touch-action: none;
  user-select: none;
}
.layer {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.surface *,
.layer,
.pin {
  pointer-events: none;
}

.map-frame {
  position: absolute;
  overflow: hidden;
  isolation: isolate;
}
.plan,
.raster {
  position: absolute;
  transform-origin: 0 0;
}
.plan,
.map-frame[data-has-plan="true"] {
  background: var(--map-paper);
}
[data-has-plan="true"] .raster {
  mix-blend-mode: multiply;
}
[data-has-plan="true"] canvas {
  opacity: 0.62;
}

.stage-controls {
  position: absolute;
  right: var(--margin);
  bottom: 10px;
  display: flex;
  gap: 8px;
}
.zoom-buttons {
  display: flex;
}
.zoom-buttons :first-child {
  border-radius: 22px 0 0 22px;
}
.zoom-buttons :last-child {
  border-left: 0;
  border-radius: 0 22px 22px 0;
}
@container (max-width: 419px) {
  .zoom-buttons {
    display: none;
  }
}

.scale-bar {
  position: absolute;
  bottom: 14px;
  left: var(--margin);
  padding: 3px 8px 7px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  font: 600 0.75rem/1.3 var(--display-font);
  pointer-events: none;
}
.scale-bar span {
  display: block;
  height: 6px;
  border: 1.5px solid;
  border-top: 0;
}

.stage-hint,
.popover {
  position: absolute;
  width: max-content;
  max-width: min(300px, 100% - 16px);
  padding: 8px 12px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  pointer-events: none;
}
.stage-hint {
  top: 6px;
  left: 50%;
  translate: -50%;
  font-size: 0.8125rem;
  text-align: center;
}
.popover {
  top: 0;
  left: 0;
}
.popover.interactive {
  pointer-events: auto;
}
.popover .button {
  width: 100%;
  margin-top: 8px;
}
