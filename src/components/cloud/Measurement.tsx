import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { LengthLabel } from "~/components/map/MapMarkers";
import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import type { Point3, Size } from "~/lib/geometry/types";
import type { Projector } from "~/lib/point-cloud/orbitCamera";
import { getDistance3 } from "~/lib/point-cloud/vector";
import { formatLength } from "~/lib/units/format";
import { getMidpoint } from "~/lib/viewport/dimensionLines";
import { formatPoint } from "~/lib/viewport/svgPaths";

import { Anchor } from "./Anchor";
import { PointMarker } from "./PointMarker";

interface MeasurementProps {
  /** The points that have been tapped so far: none, one or two. */
  points: readonly Point3[];
  project: Projector;
  size: Size;
}

/** The line between two tapped points, and a caption with the next step or the result. */
export function Measurement({ points, project, size }: MeasurementProps): ReactElement {
  const { t } = useTranslation("cloud");
  const unitSystem = useUnitSystem();
  const [first, second] = points;
  const start = first && project(first);
  const end = second && project(second);
  const path = start && end ? `M${formatPoint(start)}L${formatPoint(end)}` : "";

  function getCaption(): string {
    if (first === undefined) return t("measure.first");
    if (second === undefined) return t("measure.second");
    return t("measure.result", {
      horizontal: formatLength(Math.hypot(second.x - first.x, second.z - first.z), unitSystem),
      vertical: formatLength(Math.abs(second.y - first.y), unitSystem),
    });
  }

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center px-16 pt-1">
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path d={path} stroke={MAP_COLORS.ink} strokeWidth={5} />
        <Path d={path} stroke={MAP_COLORS.highlight} strokeWidth={2.5} />
      </Svg>
      {start && <PointMarker position={start} color={MAP_COLORS.highlight} />}
      {end && <PointMarker position={end} color={MAP_COLORS.highlight} />}
      {first && second && start && end && (
        <Anchor position={getMidpoint({ start, end })}>
          <LengthLabel meters={getDistance3(first, second)} />
        </Anchor>
      )}
      <View className="rounded-md border border-border bg-surface px-3 py-1.5">
        <Text variant="caption" aria-live="polite" className="text-center text-foreground">
          {getCaption()}
        </Text>
      </View>
    </View>
  );
}
