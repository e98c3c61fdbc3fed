import { Canvas } from "@react-three/fiber";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { FloorPlan, ScanDisplay } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { isTopView, type ModelView } from "~/lib/point-cloud/modelView";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

import { ModelScene } from "./ModelScene";
import { OPACITY_OVER_PLAN, PlanUnderlay } from "./PlanUnderlay";

/** Multisampling would multiply the cost of half a million overlapping points. */
const GL_OPTIONS = { alpha: true, antialias: false };

interface ModelCanvasProps {
  model: ScanModel;
  view: ModelView;
  size: Size;
  display: ScanDisplay;
  floorPlan: FloorPlan | null;
}

/** The model above its plan. It takes no touches, because the native canvas would claim them. */
export function ModelCanvas({
  model,
  view,
  size,
  display,
  floorPlan,
}: ModelCanvasProps): ReactElement {
  const { visibleLayers } = display;
  const plan = isTopView(view.camera) && visibleLayers.includes("plan") ? floorPlan : null;
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      {plan && <PlanUnderlay floorPlan={plan} camera={view.camera} size={size} />}
      <View
        collapsable={false}
        className="flex-1"
        style={{ opacity: plan ? OPACITY_OVER_PLAN : 1 }}
      >
        <Canvas flat linear frameloop="demand" gl={GL_OPTIONS}>
          <group visible={visibleLayers.includes("heatmap")}>
            <ModelScene model={model} view={view} size={size} colorSettings={display} />
          </group>
        </Canvas>
      </View>
    </View>
  );
}
