import type { VNode } from "preact";

import { getDistance } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";
import type { MapDescription } from "~/lib/map/mapDescription";
import { getDimensionLines, getMidpoint } from "~/lib/viewport/dimensionLines";
import { layOutMarkers } from "~/lib/viewport/markerLayout";
import {
  buildCirclesPath,
  buildCrossesPath,
  buildMeasureLinePath,
  buildRectsPath,
  buildTrailPath,
  thinPoints,
} from "~/lib/viewport/svgPaths";
import { toScreenPoint, toScreenRect, type ViewTransform } from "~/lib/viewport/transform";

import { LengthLabel, PhotoMarker, Pin } from "../ui/overlays";

const DIMENSION_GAP = 12;
const MIN_MARKER_DISTANCE = 28;

const READING_STYLES = {
  dot: { radius: 1.9, spacing: 7 },
  ring: { radius: 4, spacing: 11 },
};

interface MapVectorsProps {
  description: MapDescription;
  transform: ViewTransform;
  size: Size;
  readingStyle: keyof typeof READING_STYLES;
  /** This access point keeps its number wherever markers crowd. */
  highlightedId: string | undefined;
}

/** Everything on the map but its images. Each layer is one path, whatever its size. */
export function MapVectors(props: MapVectorsProps): VNode {
  const { description, transform, size, readingStyle, highlightedId } = props;
  const { accessPoints, photos, dimensionBounds } = description;
  const { radius, spacing } = READING_STYLES[readingStyle];
  const getVisiblePoints = (points: readonly Point[], minSpacing: number): Point[] =>
    thinPoints(points, transform, size, minSpacing);

  const trailPath = buildTrailPath(description.trailSegments, transform, size);
  const noSignalPoints = getVisiblePoints(description.noSignalMarkers, 8);
  const { labeled, collapsed } = layOutMarkers(
    [
      ...accessPoints.filter(({ id }) => id === highlightedId),
      ...accessPoints.filter(({ id }) => id !== highlightedId),
      ...photos,
    ],
    MIN_MARKER_DISTANCE / transform.scale,
  );
  const dimensionLines = dimensionBounds
    ? getDimensionLines(toScreenRect(transform, dimensionBounds), DIMENSION_GAP)
    : [];

  return (
    <div aria-hidden className="layer">
      <svg className="layer">
        <pattern id="hatch" width={8} height={8} patternUnits="userSpaceOnUse">
          <path className="hatch-paper" d="M0 0H8V8H0z" />
          <path className="hatch-lines" d="M-2 2L2-2M0 8L8 0M6 10L10 6" />
        </pattern>
        <path fill="url(#hatch)" d={buildRectsPath(description.noSignalRegion, transform, size)} />
        <path className="trail-halo" d={trailPath} />
        <path className="trail" d={trailPath} />
        <path
          className={`readings ${readingStyle}`}
          d={buildCirclesPath(getVisiblePoints(description.readings, spacing), radius)}
        />
        <path className="no-signal-discs" d={buildCirclesPath(noSignalPoints, 8)} />
        <path className="no-signal-crosses" d={buildCrossesPath(noSignalPoints, 3)} />
        <path className="collapsed" d={buildCirclesPath(getVisiblePoints(collapsed, 4), 3.5)} />
        <path
          className="dimension"
          d={dimensionLines.map(({ start, end }) => buildMeasureLinePath(start, end, 8)).join("")}
        />
      </svg>
      {dimensionLines.map((line, index) => (
        <Pin key={index} position={getMidpoint(line)} rotationDeg={-90 * index}>
          <LengthLabel meters={getDistance(line.start, line.end) / transform.scale} />
        </Pin>
      ))}
      {labeled.map((marker) => {
        const position = toScreenPoint(transform, marker);
        return "imagePath" in marker ? (
          <PhotoMarker key={marker.id} position={position} number={marker.number} />
        ) : (
          <Pin key={marker.id} position={position}>
            <span className="number-marker" data-highlighted={marker.id === highlightedId}>
              {marker.number}
            </span>
          </Pin>
        );
      })}
    </div>
  );
}
