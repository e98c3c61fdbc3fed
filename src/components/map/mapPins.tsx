import type { ReactElement } from "react";

import { getDistance } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";
import type { MapAccessPoint, MapDescription, MapPhoto } from "~/lib/map/mapDescription";
import { getDimensionLines, getMidpoint } from "~/lib/viewport/dimensionLines";
import { layOutMarkers, type MarkerLayout } from "~/lib/viewport/markerLayout";

import { AccessPointMarker, LengthLabel, PhotoMarker } from "./MapMarkers";

/** Points between a dimension line and the rectangle that it measures. */
export const DIMENSION_GAP = 12;
export const PIN_BOX_SIZE: Size = { width: 110, height: 44 };
const MIN_MARKER_DISTANCE = 26;
/** Many markers keep further apart, so that the heatmap shows between them. */
const CROWDED_MARKER_COUNT = 16;
const MIN_CROWDED_MARKER_DISTANCE = 60;
/** From this many points per meter, markers are crowded only where they really share a spot. */
const CLOSE_UP_SCALE = 20;

interface MapPin {
  key: string;
  point: Point;
  element: ReactElement;
}

/** The access point of the filter always keeps its number. */
export function layOutMapMarkers(
  { accessPoints, photos, filter }: MapDescription,
  scale: number,
): MarkerLayout<MapAccessPoint | MapPhoto> {
  const markers = [
    ...accessPoints.filter(({ id }) => id === filter?.id),
    ...accessPoints.filter(({ id }) => id !== filter?.id),
    ...photos,
  ];
  const isCrowded = markers.length > CROWDED_MARKER_COUNT && scale < CLOSE_UP_SCALE;
  return layOutMarkers(
    markers,
    (isCrowded ? MIN_CROWDED_MARKER_DISTANCE : MIN_MARKER_DISTANCE) / scale,
  );
}

/** Lists the numbered markers and the dimension labels, which are views so that they keep their size. */
export function listMapPins(description: MapDescription, scale: number): MapPin[] {
  const { filter, dimensionBounds } = description;
  const markerPins = layOutMapMarkers(description, scale).labeled.map((marker) => ({
    key: marker.id,
    point: marker,
    element:
      "imagePath" in marker ? (
        <PhotoMarker number={marker.number} />
      ) : (
        <AccessPointMarker number={marker.number} isHighlighted={marker.id === filter?.id} />
      ),
  }));
  const lines = dimensionBounds ? getDimensionLines(dimensionBounds, DIMENSION_GAP / scale) : [];
  const labelPins = lines.map((line, index) => ({
    key: `dimension${index}`,
    point: getMidpoint(line),
    element: <LengthLabel meters={getDistance(line.start, line.end)} isVertical={index === 1} />,
  }));
  return [...markerPins, ...labelPins];
}
