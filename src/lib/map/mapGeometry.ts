import type { Reading, ScanContent, ScanMode, TrailPoint } from "~/lib/database/records";
import { getDistance } from "~/lib/geometry/math";
import type { Point, Rect } from "~/lib/geometry/types";
import { REACH_M } from "~/lib/heatmap/gridTiles";

import type { MapDescription, MapPlan, MapReading } from "./mapDescription";
import { listPlanCorners, toMapPlan } from "./mapPlan";
import { expandRect, getBoundingRect, listRectCorners } from "./rects";
import { toMapPoint } from "./toMapPoint";

const ORIGIN_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

type MapRecords = Pick<
  ScanContent,
  "floorPlan" | "accessPoints" | "readings" | "noSignalMarkers" | "trailPoints" | "photos"
>;

/** Every vector layer of a map, whether or not it is visible. The filter is already applied. */
export interface MapGeometry extends Omit<
  MapDescription,
  "raster" | "noSignalRegion" | "colorSettings"
> {
  /** The plan of a floor-plan scan, to which its heatmap and statistics are clipped. */
  clipBounds: Rect | null;
}

/** A floor plan's readings already are in map coordinates, so a long survey is not copied per tap. */
function toMapReadings(readings: Reading[], mode: ScanMode): MapReading[] {
  if (mode === "floorplan") return readings;
  return readings.map((reading) => {
    const { x, y } = toMapPoint(reading, mode);
    return { id: reading.id, x, y, dbm: reading.dbm, t: reading.t, apId: reading.apId };
  });
}

function splitWalkedTrail(trailPoints: readonly TrailPoint[], mode: ScanMode): Point[][] {
  const segments: Point[][] = [];
  trailPoints.forEach((point, index) => {
    if (point.segmentIndex !== trailPoints[index - 1]?.segmentIndex) segments.push([]);
    segments[segments.length - 1]!.push(toMapPoint(point, mode));
  });
  return segments;
}

/** Joins readings in time order, with a break wherever the filter hides one. */
function splitReadingTrail(readings: MapReading[], filterApId: string | undefined): Point[][] {
  if (filterApId === undefined) return readings.length > 0 ? [readings] : [];
  const segments: Point[][] = [];
  readings.forEach((reading, index) => {
    if (reading.apId !== filterApId) return;
    if (readings[index - 1]?.apId !== filterApId) segments.push([]);
    segments[segments.length - 1]!.push(reading);
  });
  return segments;
}

function getWalkedMapBounds(walkedBounds: Rect | null, plan: MapPlan | null): Rect {
  const heatmapBounds = expandRect(walkedBounds ?? ORIGIN_RECT, REACH_M);
  if (plan === null) return heatmapBounds;
  return getBoundingRect([...listRectCorners(heatmapBounds), ...listPlanCorners(plan)])!;
}

/** A `filterApId` that matches no access point shows all readings. */
export function getMapGeometry(
  records: MapRecords,
  mode: ScanMode,
  filterApId: string | null,
): MapGeometry {
  const plan = records.floorPlan && toMapPlan(records.floorPlan);
  const accessPoints = records.accessPoints.map(({ id, number, name, x, y }) => ({
    id,
    number,
    name,
    x,
    y,
  }));
  const filter = accessPoints.find(({ id }) => id === filterApId) ?? null;
  const allReadings = toMapReadings(records.readings, mode);
  const markers = records.noSignalMarkers.map((marker) => ({
    id: marker.id,
    ...toMapPoint(marker, mode),
  }));
  const photos = records.photos.map((photo, index) => ({
    id: photo.id,
    number: index + 1,
    imagePath: photo.uri,
    ...toMapPoint(photo, mode),
  }));
  const commonGeometry = {
    plan,
    accessPoints,
    filter,
    photos,
    readings: filter ? allReadings.filter(({ apId }) => apId === filter.id) : allReadings,
    // A no-signal marker belongs to no access point.
    noSignalMarkers: filter ? [] : markers,
  };

  if (mode === "floorplan" && plan) {
    return {
      ...commonGeometry,
      trailSegments: splitReadingTrail(allReadings, filter?.id),
      bounds: plan.bounds,
      clipBounds: plan.bounds,
      dimensionBounds: plan.bounds,
    };
  }
  const trailSegments = splitWalkedTrail(records.trailPoints, mode);
  const walkedBounds = getBoundingRect(
    ([] as Point[]).concat(allReadings, markers, photos, ...trailSegments),
  );
  return {
    ...commonGeometry,
    trailSegments,
    bounds: getWalkedMapBounds(walkedBounds, plan),
    clipBounds: null,
    dimensionBounds: walkedBounds,
  };
}

/** Returns the length in meters, without the gaps between segments. */
export function getTrailLength(trailSegments: MapDescription["trailSegments"]): number {
  let lengthM = 0;
  for (const segment of trailSegments) {
    for (let index = 1; index < segment.length; index++) {
      lengthM += getDistance(segment[index - 1]!, segment[index]!);
    }
  }
  return lengthM;
}
