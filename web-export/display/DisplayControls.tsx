import type { VNode } from "preact";
import { useState } from "preact/hooks";

import type { LayerId } from "~/lib/database/records";
import { getGradientStops, MAX_COLOR_DBM, MIN_COLOR_DBM } from "~/lib/heatmap/palettes";
import { formatDbm } from "~/lib/units/format";

import { t } from "../i18n";
import { Chip, IconButton } from "../ui/buttons";
import { RangeSlider } from "../ui/RangeSlider";
import { formatGradient } from "./formatGradient";
import { PalettePicker } from "./PalettePicker";
import type { DisplayState } from "./useDisplay";

interface DisplayControlsProps extends DisplayState {
  layerIds: readonly LayerId[];
  /** The name of the signal-colored layer of a 3D scan or a terrain. */
  modelLayerLabel?: string;
}

function getBarFraction(dbm: number): number {
  return (dbm - MIN_COLOR_DBM) / (MAX_COLOR_DBM - MIN_COLOR_DBM);
}

/** The color bar, the palettes and the layer chips. */
export function DisplayControls(props: DisplayControlsProps): VNode {
  const { display, changeDisplay, layerIds, modelLayerLabel } = props;
  const { colorMin, colorMax, visibleLayers } = display;
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const stops = getGradientStops(display);

  function toggleLayer(layerId: LayerId): void {
    const layers = new Set(visibleLayers);
    if (!layers.delete(layerId)) layers.add(layerId);
    changeDisplay({ visibleLayers: [...layers] });
  }

  return (
    <>
      <div className="row color-bar">
        <RangeSlider
          values={[colorMin, colorMax]}
          limits={[MIN_COLOR_DBM, MAX_COLOR_DBM]}
          labels={[t("viewer:colorBar.min"), t("viewer:colorBar.max")]}
          track={formatGradient(stops, getBarFraction(colorMin), getBarFraction(colorMax))}
          formatValue={formatDbm}
          onChange={([low, high]) => changeDisplay({ colorMin: low, colorMax: high })}
        />
        <IconButton
          icon="palette-outline"
          label={t("viewer:palette.title")}
          isPressed={isPaletteOpen}
          onClick={() => setIsPaletteOpen(!isPaletteOpen)}
        />
      </div>
      {isPaletteOpen && (
        <PalettePicker
          display={display}
          changeDisplay={changeDisplay}
          hasOpacity={modelLayerLabel === undefined}
        />
      )}
      <div className="chips layer-chips" role="group" aria-label={t("layersLabel")}>
        {layerIds.map((layerId) => (
          <Chip
            key={layerId}
            label={(layerId === "heatmap" && modelLayerLabel) || t(`viewer:layers.${layerId}`)}
            isPressed={visibleLayers.includes(layerId)}
            onClick={() => toggleLayer(layerId)}
          />
        ))}
      </div>
    </>
  );
}
