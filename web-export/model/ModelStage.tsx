import type { ComponentChildren, VNode } from "preact";
import { useMemo, useState } from "preact/hooks";

import { useModelCamera } from "~/hooks/cloud/useModelCamera";
import type { ScanContent, ScanDisplay } from "~/lib/database/records";
import type { Point } from "~/lib/geometry/types";
import { findNearest } from "~/lib/map/inspectMap";
import { isInSlice, isTopView, VIEW_PRESETS, type ModelView } from "~/lib/point-cloud/modelView";
import {
  createProjector,
  panCamera,
  rotateCamera,
  zoomCamera,
} from "~/lib/point-cloud/orbitCamera";
import { pickPoint } from "~/lib/point-cloud/pickPoint";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

import { t } from "../i18n";
import { StageControls } from "../layout/StageControls";
import { Chip } from "../ui/buttons";
import { GestureSurface, type SurfaceHandlers } from "../ui/GestureSurface";
import { PhotoMarker } from "../ui/overlays";
import { TOUCH_RADIUS } from "../ui/pointerTracker";
import { useElementSize } from "../ui/useElementSize";
import { ModelCanvas } from "./ModelCanvas";
import { ModelAnnotations, PlanUnderlay, projectPhotos } from "./modelLayers";
import { Measurement, PointPopover } from "./pointOverlays";

interface ModelStageProps extends Omit<ModelView, "camera"> {
  content: ScanContent;
  model: ScanModel;
  display: ScanDisplay;
  onPhotoSelect: (index: number) => void;
  /** More controls for the toolbar. */
  children: ComponentChildren;
}

export function ModelStage(props: ModelStageProps): VNode {
  const { content, model, display, slice, isCutaway, storeyBox, onPhotoSelect, children } = props;
  const { visibleLayers } = display;
  const [stageRef, size] = useElementSize();
  const { camera, preset, selectPreset, moveCamera } = useModelCamera(model, size);
  const view = useMemo(
    () => ({ camera, slice, isCutaway, storeyBox }),
    [camera, slice, isCutaway, storeyBox],
  );
  const [tappedPoint, setTappedPoint] = useState<SignalPoint | null>(null);
  const [hoveredPoint, setHoveredPoint] = useState<SignalPoint | null>(null);
  const [measuredPoints, setMeasuredPoints] = useState<SignalPoint[] | null>(null);

  const project = createProjector(camera, size);
  const isModelVisible = visibleLayers.includes("heatmap");
  const floorPlan = visibleLayers.includes("plan") && isTopView(camera) ? content.floorPlan : null;
  const photos = visibleLayers.includes("photos")
    ? projectPhotos(content.photos, { view, size })
    : [];
  const shownPoint = isModelVisible && !measuredPoints ? (hoveredPoint ?? tappedPoint) : null;
  const findPointAt = (point: Point | null): SignalPoint | null =>
    point && isModelVisible ? pickPoint(model, view, size, point) : null;

  function handleTap(point: Point): void {
    const photo = findNearest(photos, point, TOUCH_RADIUS);
    if (photo) return onPhotoSelect(photo.index);
    const picked = findPointAt(point);
    if (measuredPoints === null) setTappedPoint(picked);
    else if (picked)
      setMeasuredPoints(measuredPoints.length === 1 ? [...measuredPoints, picked] : [picked]);
  }

  const handlers: SurfaceHandlers = {
    onPan: (delta, isSecondary) =>
      moveCamera((current) =>
        isSecondary || current.isOrthographic
          ? panCamera(current, delta, size)
          : rotateCamera(current, delta),
      ),
    onZoom: (factor, focus) => moveCamera((current) => zoomCamera(current, factor, focus, size)),
    onReset: () => selectPreset(preset),
    onHover: (point) => setHoveredPoint(findPointAt(point)),
    onTap: handleTap,
  };

  return (
    <>
      <div className="toolbar">
        <div className="segments" role="group" aria-label={t("cloud:view.label")}>
          {VIEW_PRESETS.map((name) => (
            <Chip
              key={name}
              label={t(`cloud:view.${name}`)}
              isPressed={name === preset}
              onClick={() => selectPreset(name)}
            />
          ))}
        </div>
        {children}
      </div>
      <div ref={stageRef} className="stage" data-has-plan={floorPlan !== null}>
        <GestureSurface
          label={t("modelHint")}
          size={size}
          cursor={measuredPoints ? "crosshair" : "grab"}
          handlers={handlers}
        >
          {floorPlan && <PlanUnderlay floorPlan={floorPlan} view={view} size={size} />}
          {isModelVisible && (
            <ModelCanvas model={model} view={view} size={size} colorSettings={display} />
          )}
          <ModelAnnotations
            content={content}
            box={model.box}
            view={view}
            size={size}
            visibleLayers={visibleLayers}
          />
          {photos.map((photo) => (
            <PhotoMarker key={photo.index} position={photo} number={photo.index + 1} />
          ))}
        </GestureSurface>
        <StageControls
          size={size}
          handlers={handlers}
          isRulerOn={measuredPoints !== null}
          onRulerToggle={() => setMeasuredPoints(measuredPoints ? null : [])}
        />
        {measuredPoints && <Measurement points={measuredPoints} project={project} />}
        {shownPoint && isInSlice(shownPoint.y, slice) && (
          <PointPopover
            point={shownPoint}
            startY={content.trailPoints[0]?.y ?? 0}
            project={project}
            stageSize={size}
            colorSettings={display}
          />
        )}
      </div>
    </>
  );
}
