import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconToggle } from "~/components/map/IconToggle";
import type { IconName } from "~/components/ui/Icon";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import type { LayerId } from "~/lib/database/records";
import { mergeClasses } from "~/theme/mergeClasses";

const NARROW_ROW_WIDTH = 320;

const ICON_BY_LAYER: Record<LayerId, IconName> = {
  heatmap: "blur",
  plan: "floor-plan",
  readings: "scatter-plot-outline",
  trail: "map-marker-path",
  photos: "camera-outline",
  dimensions: "arrow-expand-horizontal",
};

export interface LayerOptions {
  /** The layers that this scan has, in the order of their toggles. */
  layerIds: readonly LayerId[];
  /** Replaces the label of a layer's toggle. */
  layerLabels?: Partial<Record<LayerId, string>>;
}

interface LayerTogglesProps extends LayerOptions {
  visibleLayers: readonly LayerId[];
  onChange: (visibleLayers: LayerId[]) => void;
}

export function LayerToggles({
  layerIds,
  layerLabels,
  visibleLayers,
  onChange,
}: LayerTogglesProps): ReactElement {
  const { t } = useTranslation("viewer");
  const [size, handleLayout] = useLayoutSize();
  const isNarrow = size !== null && size.width < NARROW_ROW_WIDTH;

  function toggleLayer(layerId: LayerId): void {
    const otherLayers = visibleLayers.filter((id) => id !== layerId);
    onChange(visibleLayers.includes(layerId) ? otherLayers : [...otherLayers, layerId]);
  }

  return (
    <View onLayout={handleLayout}>
      {/* Six toggles fit the narrowest window only by reaching into its margins. */}
      <View className={mergeClasses("flex-row flex-wrap", isNarrow ? "-mx-2.5 gap-0.5" : "gap-1")}>
        {layerIds.map((layerId) => {
          const isChecked = visibleLayers.includes(layerId);
          return (
            <IconToggle
              key={layerId}
              role="checkbox"
              icon={ICON_BY_LAYER[layerId]}
              label={layerLabels?.[layerId] ?? t(`layers.${layerId}`)}
              isChecked={isChecked}
              isNarrow={isNarrow}
              className={mergeClasses(
                "min-h-[46px] min-w-11 grow rounded-[12px] border",
                isChecked ? "border-primary/70 bg-primary/15" : "border-border",
              )}
              onPress={() => toggleLayer(layerId)}
            />
          );
        })}
      </View>
    </View>
  );
}
