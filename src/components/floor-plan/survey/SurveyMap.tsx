import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MAP_PADDING, ViewportControls } from "~/components/map/ViewportControls";
import { MapProgress } from "~/components/map/MapProgress";
import { MapView } from "~/components/map/MapView";
import { createRulerLine, Ruler } from "~/components/map/Ruler";
import { useHasStackedControls } from "~/components/map/useHasStackedControls";
import { useViewport } from "~/components/map/useViewport";
import { IconButton } from "~/components/ui/IconButton";
import { getFreshSample } from "~/hooks/signal/feed";
import { useLongPressSampling } from "~/hooks/survey/useLongPressSampling";
import { usePlacement } from "~/hooks/survey/usePlacement";
import type { SurveySession, SurveyTool } from "~/hooks/survey/useSurveySession";
import { showToast } from "~/hooks/toast";
import { useUnitSystem } from "~/hooks/useSettings";
import { SURVEY_TABLES, type SurveyTable } from "~/lib/floor-plan/surveyEdit";
import type { SurveyItemReference } from "~/lib/floor-plan/surveyEditFactories";
import { findTappedItem } from "~/lib/floor-plan/surveySelection";
import type { Point } from "~/lib/geometry/types";
import { getSummaryText } from "~/lib/heatmap/summaryText";
import { MAX_PHOTO_COUNT } from "~/lib/limits";
import { containsPoint } from "~/lib/map/rects";
import { canAddPhoto } from "~/lib/photos/importPhoto";
import type { Line } from "~/lib/viewport/dimensionLines";

import { LongPressRing, PlacementRipple } from "./PlacementFeedback";
import { SelectedItem } from "./SelectedItem";
import { SurveyNotices } from "./SurveyNotices";
import type { SurveySheet } from "./SurveySheets";

const VIEWPORT_PADDING = { ...MAP_PADDING, top: 8, left: 20, right: 20 };
const STACKED_VIEWPORT_PADDING = { top: 8, right: 72, bottom: 10, left: 20 };
const TAP_RADIUS = 22;

/** A tap on one of these selects it, and adds nothing. */
const SELECTABLE_TABLES: Record<SurveyTool, readonly SurveyTable[]> = {
  measure: [],
  accessPoint: ["accessPoints"],
  photo: ["photos"],
  noWifi: ["noSignalMarkers"],
  edit: SURVEY_TABLES,
  ruler: [],
};

interface SurveyMapProps {
  session: SurveySession;

  onOpenSheet: (sheet: SurveySheet) => void;
}

export function SurveyMap({ session, onOpenSheet }: SurveyMapProps): ReactElement {
  const { t } = useTranslation(["common", "map", "survey"]);
  const { t: translateViewer } = useTranslation("viewer");
  const unitSystem = useUnitSystem();
  const { content, editor, tool } = session;
  const { description, statistics } = session.map;
  const isStacked = useHasStackedControls();
  const viewport = useViewport(description.bounds, {
    padding: isStacked ? STACKED_VIEWPORT_PADDING : VIEWPORT_PADDING,
  });
  const { lastPlacedItem, placeReading, placeNoSignalMarker } = usePlacement(session);
  const longPress = useLongPressSampling(placeReading);
  const [selection, setSelection] = useState<SurveyItemReference | null>(null);
  const [rulerLine, setRulerLine] = useState<Line | null>(null);

  const [previousTool, setPreviousTool] = useState(tool);
  if (tool !== previousTool) {
    setPreviousTool(tool);
    setSelection(null);
    setRulerLine(tool === "ruler" ? createRulerLine(viewport) : null);
  }

  function requestPhoto(point: Point): void {
    if (canAddPhoto(content.photos.length)) onOpenSheet({ kind: "newPhoto", point });
    else showToast({ tone: "danger", message: t("map:photo.limit", { max: MAX_PHOTO_COUNT }) });
  }

  function handleTap(point: Point): void {
    const radiusM = TAP_RADIUS / viewport.transform.scale;
    const tappedItem = findTappedItem(description, SELECTABLE_TABLES[tool], point, radiusM);
    setSelection(tappedItem);
    const wasSelecting =
      selection && description[selection.table].some(({ id }) => id === selection.id);
    if (tappedItem || wasSelecting || !containsPoint(description.bounds, point)) return;

    if (tool === "measure") placeReading(point, getFreshSample());
    if (tool === "accessPoint") onOpenSheet({ kind: "newAccessPoint", point });
    if (tool === "photo") requestPhoto(point);
    if (tool === "noWifi") placeNoSignalMarker(point);
  }

  return (
    <MapView
      description={description}
      viewport={viewport}
      readingStyle="ring"
      summary={statistics ? getSummaryText(translateViewer, statistics, unitSystem) : undefined}
      onTap={handleTap}
      longPress={tool === "measure" ? longPress : undefined}
    >
      {longPress.fingerPoint && <LongPressRing viewport={viewport} point={longPress.fingerPoint} />}
      {lastPlacedItem && (
        <PlacementRipple key={lastPlacedItem.id} viewport={viewport} item={lastPlacedItem} />
      )}
      <MapProgress map={session.map} />

      <ViewportControls viewport={viewport} isStacked={isStacked}>
        <IconButton
          icon="router-wireless"
          accessibilityLabel={t("survey:accessPoints.title")}
          onPress={() => onOpenSheet({ kind: "accessPoints" })}
        />
        <IconButton
          icon="undo"
          accessibilityLabel={t("undo")}
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
      </ViewportControls>
      <SurveyNotices session={session} />
      {rulerLine && <Ruler viewport={viewport} line={rulerLine} onChange={setRulerLine} />}
      {selection && (
        <SelectedItem
          key={selection.id}
          session={session}
          viewport={viewport}
          item={selection}
          onOpenSheet={onOpenSheet}
        />
      )}
    </MapView>
  );
}
