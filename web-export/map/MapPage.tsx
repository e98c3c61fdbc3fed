import type { VNode } from "preact";
import { useMemo, useRef, useState } from "preact/hooks";

import { useScanMap } from "~/hooks/map/useScanMap";
import {
  LAYER_IDS,
  type AccessPoint,
  type LayerId,
  type ScanContent,
} from "~/lib/database/records";
import type { Point } from "~/lib/geometry/types";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { expandRect, getBoundingRect, listRectCorners } from "~/lib/map/rects";

import { DisplayControls } from "../display/DisplayControls";
import { useDisplay } from "../display/useDisplay";
import { EditorActions } from "../editor/EditorActions";
import { EditorPanel } from "../editor/EditorPanel";
import { useEditor } from "../editor/useEditor";
import { CoverageHeadline, CoverageStats } from "../findings/coverage";
import { PhotoDialog } from "../findings/photos";
import { WeakAreaCard } from "../findings/weakAreas";
import { PageLayout } from "../layout/PageLayout";
import { openedDocument } from "../pageFile";
import { MapDetails } from "./MapDetails";
import { selectAccessPoint, type MapSelection } from "./mapSelection";
import { MapStage, type MapStageHandle } from "./MapStage";

const WEAK_AREA_MARGIN_M = 1;
const ACCESS_POINT_MARGIN_M = 10;

function listLayerIds({ floorPlan, photos }: ScanContent): LayerId[] {
  return LAYER_IDS.filter(
    (id) => (id !== "plan" || floorPlan !== null) && (id !== "photos" || photos.length > 0),
  );
}

/** The page of a floor plan or a walked heatmap. */
export function MapPage(): VNode {
  const displayState = useDisplay(openedDocument.content.scan);
  const { display, changeDisplay } = displayState;
  const editor = useEditor(display);
  const { pageDocument, isEditing } = editor;
  const { content, targetDbm } = pageDocument;
  // A hidden reading could not be selected.
  const visibleLayers = useMemo<LayerId[]>(
    () => (isEditing ? [...display.visibleLayers, "readings"] : display.visibleLayers),
    [display.visibleLayers, isEditing],
  );
  const map = useScanMap(content, { targetDbm, display: { ...display, visibleLayers } });
  const { statistics } = map;

  const stageRef = useRef<MapStageHandle>(null);
  const [selection, setSelection] = useState<MapSelection | null>(null);
  const [selectedWeakArea, setSelectedWeakArea] = useState<WeakArea | null>(null);
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  // New statistics, after an edit or a change of filter, end the selection.
  const weakAreas = statistics?.weakAreas ?? [];
  const weakArea = weakAreas.find((area) => area === selectedWeakArea) ?? null;

  function showPoints(points: Point[], marginM: number): void {
    stageRef.current?.showBounds(expandRect(getBoundingRect(points)!, marginM));
    setIsExpanded(false);
  }

  function showWeakArea(area: WeakArea | null): void {
    setSelectedWeakArea(area);
    setSelection(null);
    if (area === null) return stageRef.current?.showBounds(null);
    const suggestion = area.meshPosition ?? area.wiredPosition;
    showPoints([...listRectCorners(area.bounds), suggestion], WEAK_AREA_MARGIN_M);
  }

  function showAccessPoint(accessPoint: AccessPoint): void {
    if (isEditing) editor.selectItem({ table: "accessPoints", id: accessPoint.id });
    else setSelection(selectAccessPoint(accessPoint));
    showPoints([accessPoint], ACCESS_POINT_MARGIN_M);
  }

  function handleSelect(tapped: MapSelection | null): void {
    if (tapped?.kind === "photo") setPhotoIndex(tapped.photo.number - 1);
    else setSelection(tapped);
  }

  function changeFilter(filterApId: string | null): void {
    changeDisplay({ filterApId });
    setSelection(null);
    editor.selectItem(null);
  }

  function toggleEditing(): void {
    setSelection(null);
    setSelectedWeakArea(null);
    editor.toggleEditing();
  }

  return (
    <PageLayout
      scan={content.scan}
      actions={
        pageDocument.isEditable && <EditorActions editor={editor} onToggle={toggleEditing} />
      }
      panel={{
        headline: <CoverageHeadline statistics={statistics} />,
        summary: (
          <>
            <CoverageStats statistics={statistics} />
            <DisplayControls {...displayState} layerIds={listLayerIds(content)} />
          </>
        ),
        details: (
          <MapDetails
            pageDocument={pageDocument}
            map={map}
            onWeakAreaSelect={showWeakArea}
            onAccessPointSelect={showAccessPoint}
            onPhotoSelect={setPhotoIndex}
          />
        ),
        replacement: isEditing ? (
          <EditorPanel
            editor={editor}
            statistics={statistics}
            onAccessPointSelect={showAccessPoint}
          />
        ) : (
          weakArea && (
            <WeakAreaCard weakArea={weakArea} weakAreas={weakAreas} onSelect={showWeakArea} />
          )
        ),
        isExpanded,
        onExpandedChange: setIsExpanded,
      }}
    >
      <MapStage
        handleRef={stageRef}
        map={map}
        editor={isEditing ? editor : null}
        weakArea={weakArea}
        selection={selection}
        onSelect={handleSelect}
        onFilterChange={changeFilter}
      />
      {photoIndex !== null && (
        <PhotoDialog photos={content.photos} index={photoIndex} onSelect={setPhotoIndex} />
      )}
    </PageLayout>
  );
}
