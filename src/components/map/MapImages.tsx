import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import type { MapDescription } from "~/lib/map/mapDescription";
import { toScreenRect, type ViewTransform } from "~/lib/viewport/transform";
import { useServices } from "~/services/ServicesContext";

import { MAP_COLORS } from "./mapColors";
import { getRectStyle, PlanImage } from "./PlanImage";
import { RasterImage } from "./RasterImage";

const MIN_ANDROID_API_WITH_BLENDING = 29;
const SUPPORTS_BLENDING =
  Platform.OS !== "android" || Platform.Version >= MIN_ANDROID_API_WITH_BLENDING;

export type MapImageName = "plan" | "raster" | "mask";

interface MapImagesProps {
  description: MapDescription;
  transform: ViewTransform;
  isFullResolution?: boolean;
  /** The plan as a data URI. With it the heatmap is masked, which needs no compositor. */
  maskUri?: string;
  onImageLoad?: (name: MapImageName) => void;
}

/** The plan and the heatmap. Multiplying the two keeps walls and room names black. */
export function MapImages({
  description: { bounds, plan, raster },
  transform,
  isFullResolution,
  maskUri,
  onImageLoad,
}: MapImagesProps): ReactElement {
  const { fileStorage } = useServices();
  const frame = toScreenRect(transform, bounds);
  const frameTransform = { ...transform, x: transform.x - frame.x, y: transform.y - frame.y };
  const planUri = plan && fileStorage.getUri(plan.imagePath);
  const mask =
    plan && planUri && (maskUri || !SUPPORTS_BLENDING)
      ? { plan, uri: maskUri ?? planUri, onLoad: () => onImageLoad?.("mask") }
      : undefined;

  return (
    <View testID="map-frame" style={[getRectStyle(frame), styles.frame]}>
      {plan && planUri && (
        <View style={[StyleSheet.absoluteFill, styles.paper]}>
          <PlanImage
            uri={planUri}
            rect={toScreenRect(frameTransform, plan.bounds)}
            rotationDeg={plan.rotationDeg}
            opacity={plan.opacity}
            isFullResolution={isFullResolution}
            onLoadEnd={() => onImageLoad?.("plan")}
          />
        </View>
      )}
      {raster && (
        <View
          testID="map-raster"
          needsOffscreenAlphaCompositing
          style={[
            StyleSheet.absoluteFill,
            { opacity: raster.opacity, mixBlendMode: plan && !mask ? "multiply" : "normal" },
          ]}
        >
          <RasterImage
            raster={raster}
            transform={frameTransform}
            size={{ width: frame.width, height: frame.height }}
            mask={mask}
            onLoad={() => onImageLoad?.("raster")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", isolation: "isolate" },
  paper: { backgroundColor: MAP_COLORS.paper },
});
