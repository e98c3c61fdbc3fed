import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import { mergeClasses } from "~/theme/mergeClasses";

import { ScaleBar } from "./ScaleBar";
import type { Viewport } from "./useViewport";
import { ZOOM_STEP } from "./ZoomableView";

export const MIN_WIDTH_WITH_ZOOM_BUTTONS = 440;
const STACKED_SCALE_BAR_WIDTH = 44;

/** Viewport padding that keeps a fitted map clear of `ViewportControls` and leaves room for dimensions. */
export const MAP_PADDING = { top: 24, right: 24, bottom: 62, left: 24 };

interface ViewportControlsProps {
  viewport: Viewport;
  /** False for content that is not measured in meters. */
  hasScaleBar?: boolean;
  /** Stacks the controls along the right edge, where the view has little height. */
  isStacked?: boolean;
  /** Icon buttons before the zoom buttons. */
  children?: ReactNode;
}

/** A child of `MapView` or `ZoomableView`: the scale bar and the buttons along the bottom edge. */
export function ViewportControls({
  viewport,
  hasScaleBar = true,
  isStacked = false,
  children,
}: ViewportControlsProps): ReactElement {
  const { t } = useTranslation("map");
  const { transform, limits, fit, zoomBy } = viewport;
  return (
    <View
      pointerEvents="box-none"
      className={mergeClasses(
        "absolute bottom-2.5 gap-2",
        isStacked ? "right-1.5 w-[60px] items-center" : "left-3 right-5 flex-row items-end",
      )}
    >
      {hasScaleBar && (
        <ScaleBar
          pointsPerMeter={transform.scale}
          maxWidth={isStacked ? STACKED_SCALE_BAR_WIDTH : undefined}
        />
      )}
      {!isStacked && <View className="pointer-events-none flex-1" />}
      {children}
      {!isStacked && limits.size.width >= MIN_WIDTH_WITH_ZOOM_BUTTONS && (
        <>
          <IconButton
            icon="minus"
            accessibilityLabel={t("zoomOut")}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="plus"
            accessibilityLabel={t("zoomIn")}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </>
      )}
      <IconButton icon="fit-to-screen-outline" accessibilityLabel={t("fit")} onPress={fit} />
    </View>
  );
}
