import type { VNode } from "preact";

import { PALETTE_IDS } from "~/lib/database/records";
import { getGradientStops, getHueStops } from "~/lib/heatmap/palettes";

import { t } from "../i18n";
import { formatGradient } from "./formatGradient";
import type { DisplayState } from "./useDisplay";

const MIN_OPACITY = 0.2;

export function PalettePicker({
  display,
  changeDisplay,
  hasOpacity,
}: DisplayState & { hasOpacity: boolean }): VNode {
  return (
    <div className="stack">
      <div className="palettes" role="group" aria-label={t("viewer:palette.label")}>
        {PALETTE_IDS.map((paletteId) => (
          <button
            key={paletteId}
            className="palette"
            aria-pressed={paletteId === display.paletteId}
            onClick={() => changeDisplay({ paletteId })}
          >
            <span
              style={{ background: formatGradient(getGradientStops({ ...display, paletteId })) }}
            />
            {t(`viewer:palette.name.${paletteId}`)}
          </button>
        ))}
      </div>
      <div className="card settings">
        {display.paletteId === "custom" && (
          <label className="row">
            {t("viewer:palette.hue")}
            <input
              type="range"
              min={0}
              max={360}
              value={display.customHue}
              style={{ "--track": formatGradient(getHueStops()) }}
              onInput={(event) => changeDisplay({ customHue: event.currentTarget.valueAsNumber })}
            />
          </label>
        )}
        {hasOpacity && (
          <label className="row">
            {t("viewer:palette.opacity")}
            <input
              type="range"
              min={MIN_OPACITY}
              max={1}
              step={0.01}
              value={display.heatmapOpacity}
              onInput={(event) =>
                changeDisplay({ heatmapOpacity: event.currentTarget.valueAsNumber })
              }
            />
          </label>
        )}
        <label className="row">
          {t("viewer:palette.invert")}
          <input
            type="checkbox"
            role="switch"
            checked={display.invert}
            onChange={(event) => changeDisplay({ invert: event.currentTarget.checked })}
          />
        </label>
      </div>
    </div>
  );
}
