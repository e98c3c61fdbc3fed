import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "~/components/ui/Chip";
import { IconButton } from "~/components/ui/IconButton";
import type { ScanDisplayControls } from "~/hooks/map/useScanDisplay";
import type { LayerId } from "~/lib/database/records";

import { ColorBar } from "./ColorBar";
import { PaletteSheet } from "./PaletteSheet";

interface DisplayControlsProps {
  controls: ScanDisplayControls;
  /** The layers that this scan has, in the order of their chips. */
  layerIds: readonly LayerId[];
  /** Replaces the label of a layer's chip. */
  layerLabels?: Partial<Record<LayerId, string>>;
  /** Offers the heatmap's opacity beside the palettes. */
  hasOpacity?: boolean;
}

/** The color bar, the layer chips and the button that opens the palettes. */
export function DisplayControls({
  controls,
  layerIds,
  layerLabels,
  hasOpacity = false,
}: DisplayControlsProps): ReactElement {
  const { t } = useTranslation("viewer");
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const { display, previewDisplay, saveDisplay } = controls;
  const { visibleLayers } = display;

  function toggleLayer(layerId: LayerId): void {
    const otherLayers = visibleLayers.filter((id) => id !== layerId);
    saveDisplay({
      visibleLayers: visibleLayers.includes(layerId) ? otherLayers : [...otherLayers, layerId],
    });
  }

  return (
    <View className="gap-0.5">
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-5 grow-0"
        contentContainerClassName="gap-1.5 px-5"
      >
        {layerIds.map((layerId) => (
          <Chip
            key={layerId}
            role="checkbox"
            label={layerLabels?.[layerId] ?? t(`layers.${layerId}`)}
            isSelected={visibleLayers.includes(layerId)}
            onPress={() => toggleLayer(layerId)}
          />
        ))}
      </ScrollView>
      <PaletteSheet
        isOpen={isPaletteOpen}
        onClose={() => setIsPaletteOpen(false)}
        controls={controls}
        hasOpacity={hasOpacity}
      />
    </View>
  );
}
