import type { VNode } from "preact";

import type { ColorSettings } from "~/lib/database/records";
import type { Point3, Size } from "~/lib/geometry/types";
import { getSignalColor } from "~/lib/heatmap/palettes";
import type { Projector } from "~/lib/point-cloud/orbitCamera";
import type { SignalPoint } from "~/lib/point-cloud/pointFormat";
import { getDistance3 } from "~/lib/point-cloud/vector";
import { formatDbm } from "~/lib/units/format";

import { formatPageLength } from "../format";
import { t } from "../i18n";
import { PointMarker, Popover, Ruler, SignalReadout } from "../ui/overlays";

const LEVEL_TOLERANCE_M = 0.1;

interface PointPopoverProps {
  point: SignalPoint;
  /** The height of the floor on which the walk started. */
  startY: number;
  project: Projector;
  stageSize: Size;
  colorSettings: ColorSettings;
}

export function PointPopover(props: PointPopoverProps): VNode | null {
  const { point, startY, project, stageSize, colorSettings } = props;
  const position = project(point);
  if (position === null) return null;
  const heightM = point.y - startY;
  const distance = formatPageLength(Math.abs(heightM));
  const caption =
    Math.abs(heightM) < LEVEL_TOLERANCE_M
      ? t("cloud:point.level")
      : t(heightM > 0 ? "cloud:point.above" : "cloud:point.below", { distance });
  return (
    <>
      <PointMarker position={position} color={getSignalColor(point.dbm, colorSettings)} />
      <Popover position={position} stageSize={stageSize}>
        <SignalReadout title={formatDbm(point.dbm)} dbm={point.dbm} caption={caption} />
      </Popover>
    </>
  );
}

interface MeasurementProps {
  /** The points that have been tapped so far: none, one or two. */
  points: readonly Point3[];
  project: Projector;
}

function getMeasurementHint([first, second]: readonly Point3[]): string {
  if (first === undefined) return t("cloud:measure.first");
  if (second === undefined) return t("cloud:measure.second");
  return t("cloud:measure.result", {
    horizontal: formatPageLength(Math.hypot(second.x - first.x, second.z - first.z)),
    vertical: formatPageLength(Math.abs(second.y - first.y)),
  });
}

export function Measurement({ points, project }: MeasurementProps): VNode {
  const [start, end] = points.map(project);
  return (
    <>
      {start && !end && <PointMarker position={start} color="var(--map-highlight)" />}
      {start && end && (
        <Ruler line={{ start, end }} meters={getDistance3(points[0]!, points[1]!)} />
      )}
      <p role="status" className="stage-hint">
        {getMeasurementHint(points)}
      </p>
    </>
  );
}
