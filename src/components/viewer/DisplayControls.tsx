import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import type { ScanDisplayControls } from "~/hooks/map/useScanDisplay";

import { ColorBar } from "./ColorBar";
import { type LayerOptions, LayerToggles } from "./LayerToggles";
import { PaletteSheet } from "./PaletteSheet";

interface DisplayControlsProps extends LayerOptions {
  controls: ScanDisplayControls;
  /** Offers the heatmap's opacity beside the palettes. */
  hasOpacity?: boolean;
}

/** The color bar, the layer toggles and the button that opens the palettes. */
export function DisplayControls({
  controls,
  layerIds,
  layerLabels,
  hasOpacity = false,
}: DisplayControlsProps): ReactElement {
  const { t } = useTranslation("viewer");
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const { display, previewDisplay, saveDisplay } = controls;
  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <ColorBar colorSettings={display} onPreview={previewDisplay} onSave={saveDisplay} />
        </View>
        <IconButton
          icon="palette-outline"
          accessibilityLabel={t("palette.title")}
          onPress={() => setIsPaletteOpen(true)}
        />
      </View>
      <LayerToggles
        layerIds={layerIds}
        layerLabels={layerLabels}
        visibleLayers={display.visibleLayers}
        onChange={(visibleLayers) => saveDisplay({ visibleLayers })}
      />
      <PaletteSheet
        isOpen={isPaletteOpen}
        onClose={() => setIsPaletteOpen(false)}
        controls={controls}
        hasOpacity={hasOpacity}
        hasPlan={layerIds.includes("plan")}
      />
    </View>
  );
}
