import { useMemo, type ReactElement } from "react";
import { Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { useScanModel } from "~/hooks/cloud/useScanModel";
import type { ScanContent } from "~/lib/database/records";
import { listWallPoints } from "~/lib/floor-plan/listWallPoints";
import type { Size } from "~/lib/geometry/types";
import { buildCirclesPath, thinPoints } from "~/lib/viewport/svgPaths";
import type { ViewTransform } from "~/lib/viewport/transform";

const DOT_RADIUS = 1.5;
const DOT_SPACING = 4;

interface ScannedWallsProps {
  content: ScanContent;
  transform: ViewTransform;
  size: Size;
}

/** An SVG path of the walls in a 3D scan. It is empty until the cloud has loaded. */
export function ScannedWalls({
  content,
  transform: { scale, x, y },
  size: { width, height },
}: ScannedWallsProps): ReactElement {
  const { data: model } = useScanModel(content);
  const wallPoints = useMemo(() => (model ? listWallPoints(model) : []), [model]);
  const path = useMemo(
    () =>
      buildCirclesPath(
        thinPoints(wallPoints, { scale, x, y }, { width, height }, DOT_SPACING),
        DOT_RADIUS,
      ),
    [wallPoints, scale, x, y, width, height],
  );
  return (
    <Path d={path} fill={MAP_COLORS.highlight} stroke={MAP_COLORS.accent} strokeWidth={0.75} />
  );
}
