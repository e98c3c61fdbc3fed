import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Viewport } from "./useViewport";
import { useViewportGesture, type ViewportGestureHandlers } from "./useViewportGesture";

export const ZOOM_STEP = 2;

export interface ZoomableViewProps extends ViewportGestureHandlers {
  viewport: Viewport;
  accessibilityLabel: string;
  /** Images laid out with `viewport.fitTransform`. They are scaled, never redrawn. */
  images?: ReactNode;
  /** Vectors drawn with `viewport.transform`. They move with a gesture and are redrawn after it. */
  vectors?: ReactNode;
  /** Views above the content that can take touches: pins, drag handles, popovers and controls. */
  children?: ReactNode;
}

/** Fills its parent, and pans and zooms its content. */
export function ZoomableView({
  viewport,
  accessibilityLabel,
  images,
  vectors,
  children,
  ...handlers
}: ZoomableViewProps): ReactElement {
  const { t } = useTranslation("map");
  const { size, liveCamera, settledCamera, handleLayout, zoomBy } = viewport;
  const gesture = useViewportGesture(viewport, handlers);

  const liveStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = liveCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  // This cancels the camera that `vectors` were drawn with. It changes in the same commit as they
  // do, and the live camera is never reset, so no frame shows a redraw with the wrong transform.
  const inverseTransform = [
    { scale: 1 / settledCamera.zoom },
    { translateX: -settledCamera.x },
    { translateY: -settledCamera.y },
  ];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    zoomBy(nativeEvent.actionName === "zoomIn" ? ZOOM_STEP : 1 / ZOOM_STEP);
  }

  return (
    <View testID="viewport" className="flex-1 select-none overflow-hidden" onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          accessibilityActions={[
            { name: "zoomIn", label: t("zoomIn") },
            { name: "zoomOut", label: t("zoomOut") },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {size && (
            <Animated.View style={[StyleSheet.absoluteFill, styles.content, liveStyle]}>
              {images}
              <View style={[StyleSheet.absoluteFill, { transform: inverseTransform }]}>
                {vectors}
              </View>
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {size && children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { pointerEvents: "none" } });
