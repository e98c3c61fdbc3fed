import type { Ref, VNode } from "preact";
import { useImperativeHandle, useState } from "preact/hooks";

import type { LiveScanMap } from "~/hooks/map/useScanMap";
import { getDistance } from "~/lib/geometry/math";
import type { Point, Rect } from "~/lib/geometry/types";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { toContentPoint, toScreenPoint } from "~/lib/viewport/transform";

import { createEditGestures } from "../editor/editGestures";
import type { Editor } from "../editor/useEditor";
import { t } from "../i18n";
import { StageControls } from "../layout/StageControls";
import { GestureSurface, type SurfaceHandlers } from "../ui/GestureSurface";
import { Pin, Ruler } from "../ui/overlays";
import { useElementSize } from "../ui/useElementSize";
import { AccessPointFilter } from "./accessPoints";
import { MapImages } from "./MapImages";
import { findSelection, type MapSelection } from "./mapSelection";
import { MapVectors } from "./MapVectors";
import { ScaleBar } from "./ScaleBar";
import { SelectionPopover } from "./SelectionPopover";
import { useMapCamera } from "./useMapCamera";
import { useRuler } from "./useRuler";
import { WeakAreaOverlay } from "./WeakAreaOverlay";

export interface MapStageHandle {
  /** Null shows the whole map. */
  showBounds: (bounds: Rect | null) => void;
}

interface MapStageProps {
  handleRef: Ref<MapStageHandle>;
  map: LiveScanMap;
  /** Null unless the page is being edited. */
  editor: Editor | null;
  weakArea: WeakArea | null;
  selection: MapSelection | null;
  onSelect: (selection: MapSelection | null) => void;
  onFilterChange: (apId: string | null) => void;
}

function getStageMessage({ error, geometry }: LiveScanMap): string | null {
  const { readings, noSignalMarkers, filter } = geometry;
  if (error !== null) return t("viewer:failure.title");
  if (readings.length > 0 || noSignalMarkers.length > 0) return null;
  return filter ? t("viewer:empty.filterTitle", { name: filter.name }) : t("viewer:empty.title");
}

export function MapStage(props: MapStageProps): VNode {
  const { handleRef, map, editor, weakArea, selection, onSelect, onFilterChange } = props;
  const { description } = map;
  const [stageRef, size] = useElementSize();
  const { transform, panBy, zoomBy, showBounds } = useMapCamera(description.bounds, size);
  const ruler = useRuler(transform, size);
  const [hoverPoint, setHoverPoint] = useState<Point | null>(null);
  useImperativeHandle(handleRef, () => ({ showBounds }));

  const findSelectionAt = (point: Point): MapSelection | null =>
    findSelection(map, toContentPoint(transform, point), transform.scale);
  const editGestures = editor && createEditGestures(editor, description, transform);
  const findDragHandler: SurfaceHandlers["findDragHandler"] = (point) =>
    ruler.findDragHandler(point) ?? editGestures?.findDragHandler(point) ?? null;
  const handlers: SurfaceHandlers = {
    onPan: panBy,
    onZoom: zoomBy,
    onReset: () => showBounds(null),
    onHover: setHoverPoint,
    onTap: (point) => onSelect(findSelectionAt(point)),
    ...editGestures,
    findDragHandler,
  };

  const isOverDraggable = hoverPoint !== null && findDragHandler(hoverPoint) !== null;
  const hovered = hoverPoint && !isOverDraggable ? findSelectionAt(hoverPoint) : null;
  // An access point's popover stays while the mouse travels to its button.
  const shownSelection = selection?.kind === "accessPoint" ? selection : (hovered ?? selection);

  function getCursor(): string {
    if (editor?.isPlacing) return "copy";
    if (isOverDraggable) return "move";
    return hovered?.kind === "accessPoint" || hovered?.kind === "photo" ? "pointer" : "crosshair";
  }

  function getHint(): string | null {
    if (editor?.isPlacing) return t("editor.placeHint");
    return ruler.line ? t("ruler.hint") : getStageMessage(map);
  }

  const hint = getHint();
  return (
    <>
      <div className="toolbar">
        <AccessPointFilter description={description} onChange={onFilterChange} />
      </div>
      <div ref={stageRef} className="stage">
        <GestureSurface label={t("mapHint")} size={size} cursor={getCursor()} handlers={handlers}>
          <MapImages description={description} transform={transform} />
          <MapVectors
            description={description}
            transform={transform}
            size={size}
            readingStyle={editor ? "ring" : "dot"}
            highlightedId={editor?.selection?.id ?? description.filter?.id}
          />
          {weakArea && <WeakAreaOverlay weakArea={weakArea} transform={transform} />}
          {editor?.selectedItem && (
            <Pin position={toScreenPoint(transform, editor.selectedItem)}>
              <span className="selection-ring" />
            </Pin>
          )}
          {ruler.line && (
            <Ruler
              line={{
                start: toScreenPoint(transform, ruler.line.start),
                end: toScreenPoint(transform, ruler.line.end),
              }}
              meters={getDistance(ruler.line.start, ruler.line.end)}
            />
          )}
        </GestureSurface>
        <ScaleBar pixelsPerMeter={transform.scale} />
        <StageControls
          size={size}
          handlers={handlers}
          isRulerOn={ruler.line !== null}
          onRulerToggle={ruler.toggleRuler}
        />
        {hint && (
          <p role="status" className="stage-hint">
            {hint}
          </p>
        )}
        {shownSelection && (
          <SelectionPopover
            selection={shownSelection}
            description={description}
            transform={transform}
            stageSize={size}
            onFilterChange={shownSelection === selection ? onFilterChange : undefined}
          />
        )}
      </div>
    </>
  );
}
