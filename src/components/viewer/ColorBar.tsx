import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Slider } from "~/components/ui/Slider";
import type { ColorSettings } from "~/lib/database/records";
import { clamp } from "~/lib/geometry/math";
import { getGradientStops, MAX_COLOR_DBM, MIN_COLOR_DBM } from "~/lib/heatmap/palettes";
import { formatDbm } from "~/lib/units/format";

import { PaletteGradient } from "./PaletteGradient";

export interface ColorControlProps {
  colorSettings: ColorSettings;
  /** Called during a drag, to recolor without storing. */
  onPreview: (changes: Partial<ColorSettings>) => void;
  onSave: (changes: Partial<ColorSettings>) => void;
}

/** The legend, with a handle at each end of the color range. */
export function ColorBar({ colorSettings, onPreview, onSave }: ColorControlProps): ReactElement {
  const { t } = useTranslation("viewer");
  const { colorMin, colorMax } = colorSettings;
  const stops = getGradientStops(colorSettings).map(({ offset, color }) => {
    const dbm = colorMin + offset * (colorMax - colorMin);
    return { color, offset: clamp((dbm - MIN_COLOR_DBM) / (MAX_COLOR_DBM - MIN_COLOR_DBM), 0, 1) };
  });

  return (
    <Slider
      values={[colorMin, colorMax]}
      accessibilityLabels={[t("colorBar.min"), t("colorBar.max")]}
      min={MIN_COLOR_DBM}
      max={MAX_COLOR_DBM}
      formatValue={formatDbm}
      onChange={([low, high]) => onPreview({ colorMin: low, colorMax: high })}
      onCommit={([low, high]) => onSave({ colorMin: low, colorMax: high })}
      track={<PaletteGradient stops={stops} />}
    />
  );
}
