import { useState } from "react";
import { useTranslation } from "react-i18next";

import { playHaptic } from "~/hooks/haptics";
import { showToast } from "~/hooks/toast";
import { useSettings, useUnitSystem, useUpdateSettings } from "~/hooks/useSettings";
import { createId } from "~/lib/database/createId";
import type { ScanContent } from "~/lib/database/records";
import { resolveAccessPoint } from "~/lib/floor-plan/accessPointAssignment";
import { createAddEdit } from "~/lib/floor-plan/surveyEditFactories";
import type { Point } from "~/lib/geometry/types";
import { isGridFull, MapTooLargeError } from "~/lib/heatmap/heatmapGrid";
import { MAX_MAP_AREA_M2, MAX_READING_COUNT } from "~/lib/limits";
import { containsPoint } from "~/lib/map/rects";
import { formatArea, formatNumber } from "~/lib/units/format";
import type { LinkSample } from "~/services/signalSource";

import type { EditFactory } from "./useSurveyEditor";
import type { SurveySession } from "./useSurveySession";

export interface PlacedItem extends Point {
  id: string;
  /** Null for a no-signal marker. */
  dbm: number | null;
}

export interface Placement {
  /** The item that was stored last. */
  lastPlacedItem: PlacedItem | null;
  /** `sample` is null if none is fresh. A point outside the plan places nothing. */
  placeReading: (point: Point, sample: LinkSample | null, undoGroupId?: string) => void;
  placeNoSignalMarker: (point: Point) => void;
}

/** Places readings and no-signal markers, and acknowledges each once it is stored. */
export function usePlacement(session: SurveySession): Placement {
  const { content, map, editor, networkGuard, connectedPick } = session;
  const { t } = useTranslation("survey");
  const unitSystem = useUnitSystem();
  const { hasSeenSurveyHint } = useSettings();
  const updateSettings = useUpdateSettings();
  const [lastPlacedItem, setLastPlacedItem] = useState<PlacedItem | null>(null);

  function refuse(message: string): null {
    playHaptic("warning");
    showToast({ tone: "danger", message });
    return null;
  }

  async function placeItem(
    item: PlacedItem,
    apId: string | null,
    createEdit: EditFactory,
    undoGroupId?: string,
  ): Promise<void> {
    if (!containsPoint(map.description.bounds, item)) return;
    if (map.error instanceof MapTooLargeError || (map.grid && isGridFull(map.grid))) {
      refuse(t("limit.area", { area: formatArea(MAX_MAP_AREA_M2, unitSystem) }));
      return;
    }
    if (!(await editor.commitEdit(createEdit, undoGroupId))) return;
    playHaptic("impact");
    setLastPlacedItem(item);
    if (!hasSeenSurveyHint) updateSettings({ hasSeenSurveyHint: true });
    const { filter } = map.description;
    if (filter && filter.id !== apId)
      showToast({ message: t("hiddenByFilter", { name: filter.name }) });
  }

  function createRecord({
    x,
    y,
  }: Point): Point & { id: string; scanId: string; t: string; z: number } {
    return { id: createId(), scanId: content.scan.id, t: new Date().toISOString(), x, y, z: 0 };
  }

  function placeReading(point: Point, sample: LinkSample | null, undoGroupId?: string): void {
    if (sample === null || !networkGuard.isSampleCounted(sample)) {
      playHaptic("warning");
      return;
    }
    const { rssi: dbm, ssid, bssid } = sample;
    const reading = { ...createRecord(point), dbm, ssid, bssid };
    const getApId = ({ accessPoints }: ScanContent): string | null =>
      resolveAccessPoint(accessPoints, sample, connectedPick)?.id ?? null;
    // An edit that is still queued can add or delete the access point, so it is resolved last.
    const createEdit: EditFactory = (current) =>
      current.readings.length < MAX_READING_COUNT
        ? createAddEdit({ readings: [{ ...reading, apId: getApId(current) }] })
        : refuse(t("limit.readings", { max: formatNumber(MAX_READING_COUNT) }));
    void placeItem(reading, getApId(content), createEdit, undoGroupId);
  }

  function placeNoSignalMarker(point: Point): void {
    const marker = createRecord(point);
    void placeItem({ ...marker, dbm: null }, null, () =>
      createAddEdit({ noSignalMarkers: [marker] }),
    );
  }

  return { lastPlacedItem, placeReading, placeNoSignalMarker };
}
