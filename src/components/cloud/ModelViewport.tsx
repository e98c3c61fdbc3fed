import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useModelCamera } from "~/hooks/cloud/useModelCamera";
import { playHaptic } from "~/hooks/haptics";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { useUnitSystem } from "~/hooks/useSettings";
import type { ScanContent, ScanDisplay } from "~/lib/database/records";
import type { Point, Size } from "~/lib/geometry/types";
import { getSignalColor } from "~/lib/heatmap/palettes";
import {
  getBoxHeightRange,
  isInSlice,
  type CurrentModelView,
  type ModelView,
} from "~/lib/point-cloud/modelView";
import { createProjector } from "~/lib/point-cloud/orbitCamera";
import { pickPoint } from "~/lib/point-cloud/pickPoint";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import { formatLength } from "~/lib/units/format";

import { Measurement } from "./Measurement";
import { ModelAnnotations } from "./ModelAnnotations";
import { ModelCanvas } from "./ModelCanvas";
import { ModelToolbar } from "./ModelToolbar";
import { PointPopover } from "./PointPopover";
import { useOrbitGesture } from "./useOrbitGesture";

/** Frames the camera until the first layout, before which nothing is drawn. */
const INITIAL_SIZE: Size = { width: 360, height: 360 };

interface ModelViewportProps extends Omit<ModelView, "camera"> {
  ref: Ref<CurrentModelView>;
  content: ScanContent;
  model: ScanModel;
  display: ScanDisplay;
  isSliceActive: boolean;
  onSlicePress: () => void;
  onPhotoPress: (photoIndex: number) => void;
  /** Controls that float above the model. */
  children: ReactNode;
}

/** The model with its gestures and toolbar. The camera lives here, so a drag redraws no panel. */
export function ModelViewport({
  ref,
  content,
  model,
  display,
  slice,
  isCutaway,
  storeyBox,
  isSliceActive,
  onSlicePress,
  onPhotoPress,
  children,
}: ModelViewportProps): ReactElement {
  const { t } = useTranslation("cloud");
  const unitSystem = useUnitSystem();
  const [measuredSize, handleLayout] = useLayoutSize();
  const size = measuredSize ?? INITIAL_SIZE;
  const { camera, preset, selectPreset, moveCamera } = useModelCamera(model, size);
  const [isMeasuring, setIsMeasuring] = useState(false);
  const [pickedPoints, setPickedPoints] = useState<SignalPoint[]>([]);
  const { box, surface } = model;
  const view = { camera, slice, isCutaway, storeyBox };
  const isModelVisible = display.visibleLayers.includes("heatmap");
  useImperativeHandle(ref, () => ({ view, size }));

  function handleTap(tap: Point): void {
    const point = isModelVisible ? pickPoint(model, view, size, tap) : null;
    if (point) playHaptic("selection");
    if (!isMeasuring) setPickedPoints(point ? [point] : []);
    else if (point) setPickedPoints(pickedPoints.length === 1 ? [...pickedPoints, point] : [point]);
  }

  function toggleMeasuring(): void {
    setIsMeasuring(!isMeasuring);
    setPickedPoints([]);
  }

  const gesture = useOrbitGesture(moveCamera, size, handleTap);
  const project = createProjector(camera, size);
  const [point] = pickedPoints;
  const isPointShown = point && !isMeasuring && isModelVisible && isInSlice(point.y, slice);
  const pointPosition = isPointShown ? project(point) : null;
  const startY = content.trailPoints[0]?.y ?? getBoxHeightRange(box).minY;

  return (
    <>
      <View
        testID="model-viewport"
        className="flex-1 select-none overflow-hidden"
        onLayout={handleLayout}
      >
        {measuredSize && (
          <>
            <ModelCanvas
              model={model}
              view={view}
              size={size}
              display={display}
              floorPlan={content.floorPlan}
            />
            <GestureDetector gesture={gesture}>
              <View
                accessible
                role="img"
                aria-label={t(surface ? "summary.terrain" : "summary.scan3d", {
                  length: formatLength(box.length, unitSystem),
                  width: formatLength(box.width, unitSystem),
                  height: formatLength(box.height, unitSystem),
                })}
                accessibilityHint={t("summary.hint")}
                collapsable={false}
                className="absolute inset-0"
              />
            </GestureDetector>
            <ModelAnnotations
              content={content}
              box={box}
              view={view}
              size={size}
              visibleLayers={display.visibleLayers}
              onPhotoPress={onPhotoPress}
            />
          </>
        )}
        {children}
        {isMeasuring && <Measurement points={pickedPoints} project={project} size={size} />}
        {point && pointPosition && (
          <PointPopover
            position={pointPosition}
            viewportSize={size}
            dbm={point.dbm}
            color={getSignalColor(point.dbm, display)}
            heightM={point.y - startY}
          />
        )}
      </View>
      <ModelToolbar
        preset={preset}
        onSelectPreset={selectPreset}
        isMeasuring={isMeasuring}
        onToggleMeasuring={toggleMeasuring}
        isSliceActive={isSliceActive}
        onSlicePress={onSlicePress}
      />
    </>
  );
}
