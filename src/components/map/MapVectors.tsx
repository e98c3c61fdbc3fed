import { useId, useMemo, type ReactElement } from "react";
import { Defs, Path, Pattern } from "react-native-svg";

import type { Point, Size } from "~/lib/geometry/types";
import type { MapDescription } from "~/lib/map/mapDescription";
import { getDimensionLines } from "~/lib/viewport/dimensionLines";
import {
  buildCirclesPath,
  buildCrossesPath,
  buildRectsPath,
  buildTrailPath,
  thinPoints,
} from "~/lib/viewport/svgPaths";
import type { ViewTransform } from "~/lib/viewport/transform";
import { useTheme } from "~/theme/ThemeProvider";

import { MAP_COLORS } from "./mapColors";
import { DIMENSION_GAP, layOutMapMarkers } from "./mapPins";
import { MeasureLine } from "./MeasureLine";

const READING_STYLES = {
  dot: { radius: 1.5, spacing: 9 },
  ring: { radius: 3.8, spacing: 11 },
};

/** With more rings in view, or fewer points per meter, rings would hide the heatmap. */
const MAX_RING_COUNT = 250;
const MIN_RING_SCALE = 6;

export type ReadingStyle = keyof typeof READING_STYLES;

interface MapVectorsProps {
  description: MapDescription;
  transform: ViewTransform;
  size: Size;
  readingStyle?: ReadingStyle;
}

/** SVG elements of everything but images and labels. Each layer is one path, whatever its size. */
export function MapVectors({
  description,
  transform,
  size,
  readingStyle = "dot",
}: MapVectorsProps): ReactElement {
  const { colors } = useTheme();
  const hatchId = useId();
  const { scale, x, y } = transform;
  const { width, height } = size;

  const paths = useMemo(() => {
    const view = [
      { scale, x, y },
      { width, height },
    ] as const;
    const getVisiblePoints = (points: readonly Point[], spacing: number): Point[] =>
      thinPoints(points, ...view, spacing);
    const { ring, dot } = READING_STYLES;
    const ringPoints =
      readingStyle === "ring" && scale >= MIN_RING_SCALE
        ? getVisiblePoints(description.readings, ring.spacing)
        : null;
    const hasRings = ringPoints !== null && ringPoints.length <= MAX_RING_COUNT;
    const noSignalPoints = getVisiblePoints(description.noSignalMarkers, 8);
    const { collapsed } = layOutMapMarkers(description, scale);
    return {
      hatch: buildRectsPath(description.noSignalRegion, ...view),
      trail: buildTrailPath(description.trailSegments, ...view),
      hasRings,
      readings: hasRings
        ? buildCirclesPath(ringPoints, ring.radius)
        : buildCirclesPath(getVisiblePoints(description.readings, dot.spacing), dot.radius),
      noSignalDiscs: buildCirclesPath(noSignalPoints, 8),
      noSignalCrosses: buildCrossesPath(noSignalPoints, 3),
      collapsedMarkers: buildCirclesPath(getVisiblePoints(collapsed, 4), 2.8),
    };
  }, [description, readingStyle, scale, x, y, width, height]);

  const { paper, ink, danger } = MAP_COLORS;
  const { plan, raster, dimensionBounds } = description;
  const line = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <>
      <Defs>
        <Pattern id={hatchId} width={8} height={8} patternUnits="userSpaceOnUse">
          <Path d="M0 0H8V8H0z" fill={paper} fillOpacity={0.35} />
          <Path d="M-2 2L2 -2M0 8L8 0M6 10L10 6" stroke={danger} strokeWidth={1.3} />
        </Pattern>
      </Defs>
      <Path testID="map-hatch" d={paths.hatch} fill={`url(#${hatchId})`} />
      <Path d={paths.trail} {...line} stroke={ink} strokeOpacity={0.4} strokeWidth={3.4} />
      <Path testID="map-trail" d={paths.trail} {...line} stroke={paper} strokeWidth={1.6} />
      {paths.hasRings ? (
        <>
          <Path d={paths.readings} {...line} stroke={ink} strokeOpacity={0.35} strokeWidth={3.2} />
          <Path
            testID="map-readings"
            d={paths.readings}
            {...line}
            stroke={paper}
            strokeWidth={1.6}
          />
        </>
      ) : (
        <Path
          testID="map-readings"
          d={paths.readings}
          fill={plan || raster ? ink : colors.text}
          fillOpacity={0.55}
        />
      )}
      <Path d={paths.noSignalDiscs} fill={danger} stroke={paper} strokeWidth={1.5} />
      <Path d={paths.noSignalCrosses} {...line} stroke={paper} strokeWidth={1.8} />
      <Path d={paths.collapsedMarkers} fill={ink} stroke={paper} strokeWidth={1} />
      {dimensionBounds &&
        getDimensionLines(dimensionBounds, DIMENSION_GAP / scale).map((dimensionLine, index) => (
          <MeasureLine
            key={index}
            line={dimensionLine}
            transform={transform}
            width={1.2}
            color={colors.textSecondary}
            haloColor={colors.background}
          />
        ))}
    </>
  );
}
