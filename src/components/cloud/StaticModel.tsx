import { Image } from "expo-image";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useModelImage } from "~/hooks/cloud/useModelImage";
import type { ScanContent } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { isTopView, type ModelView } from "~/lib/point-cloud/modelView";

import type { ScanModel } from "~/lib/point-cloud/scanModel";

import { ModelAnnotations } from "./ModelAnnotations";
import { OPACITY_OVER_PLAN, PlanUnderlay } from "./PlanUnderlay";

/** An image reports its load before the frame that draws it. */
const DRAW_DELAY_MS = 100;

interface StaticModelProps {
  content: ScanContent;
  model: ScanModel;
  /** Keep it referentially stable: every change renders the model again. */
  view: ModelView;
  size: Size;
  /** Multiplies the size of every marker, stroke and label. */
  markerScale?: number;
  /** Called once, when the images are drawn. */
  onLoad?: () => void;
}

/** What the viewer shows, drawn without GL so that view-shot can capture it. */
export function StaticModel({
  content,
  model,
  view,
  size,
  markerScale = 1,
  onLoad,
}: StaticModelProps): ReactElement {
  const { scan, floorPlan } = content;
  const { visibleLayers } = scan;
  const { width, height } = size;
  const imageUri = useModelImage(model, view, size, scan);
  const plan = isTopView(view.camera) && visibleLayers.includes("plan") ? floorPlan : null;
  const annotationSize = { width: width / markerScale, height: height / markerScale };
  const opacity = plan ? OPACITY_OVER_PLAN : 1;

  const [isModelLoaded, setIsModelLoaded] = useState(false);
  const [isPlanLoaded, setIsPlanLoaded] = useState(false);
  const isLoaded = isModelLoaded && (plan === null || isPlanLoaded);
  const reportReady = useEffectEvent(() => onLoad?.());
  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => reportReady(), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <View aria-hidden className="pointer-events-none overflow-hidden" style={size}>
      {plan && (
        <PlanUnderlay
          floorPlan={plan}
          camera={view.camera}
          size={size}
          onLoadEnd={() => setIsPlanLoaded(true)}
        />
      )}
      {imageUri !== null && (
        <Image
          testID="model-image"
          source={{ uri: imageUri }}
          cachePolicy="none"
          loading="eager"
          allowDownscaling={false}
          onLoadEnd={() => setIsModelLoaded(true)}
          style={[
            StyleSheet.absoluteFill,
            { opacity: visibleLayers.includes("heatmap") ? opacity : 0 },
          ]}
        />
      )}
      <View
        className="absolute left-0 top-0"
        style={{
          ...annotationSize,
          transformOrigin: "top left",
          transform: [{ scale: markerScale }],
        }}
      >
        <ModelAnnotations
          content={content}
          box={model.box}
          view={view}
          size={annotationSize}
          visibleLayers={visibleLayers}
        />
      </View>
    </View>
  );
}
