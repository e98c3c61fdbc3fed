import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QualityBadge } from "~/components/ui/QualityBadge";
import { Text } from "~/components/ui/Text";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { useUnitSystem } from "~/hooks/useSettings";
import { clamp } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";
import { formatDbm, formatLength } from "~/lib/units/format";

import { PointMarker } from "./PointMarker";

const EDGE_MARGIN = 8;
const LEADER_LENGTH = 44;
const LEVEL_TOLERANCE_M = 0.1;

interface PointPopoverProps {
  position: Point;
  viewportSize: Size;
  dbm: number;
  color: string;
  /** Relative to the floor on which the walk started. */
  heightM: number;
}

/** A card on a leader line above the point, or below it at the top edge. */
export function PointPopover({
  position,
  viewportSize,
  dbm,
  color,
  heightM,
}: PointPopoverProps): ReactElement {
  const { t } = useTranslation("cloud");
  const unitSystem = useUnitSystem();
  const [cardSize, handleLayout] = useLayoutSize();
  const { width, height } = cardSize ?? { width: 0, height: 0 };
  const isAbove = position.y - LEADER_LENGTH - height >= EDGE_MARGIN;
  const leaderTop = isAbove ? position.y - LEADER_LENGTH : position.y;
  const cardLeft = clamp(
    position.x - width / 2,
    EDGE_MARGIN,
    viewportSize.width - width - EDGE_MARGIN,
  );
  const cardTop = isAbove ? leaderTop - height : leaderTop + LEADER_LENGTH;
  const distance = formatLength(Math.abs(heightM), unitSystem);

  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View
        className="absolute w-[1.5px] bg-foreground"
        style={{ left: position.x - 0.75, top: leaderTop, height: LEADER_LENGTH }}
      />
      <PointMarker position={position} color={color} />
      <View
        testID="point-popover"
        accessible
        aria-live="polite"
        onLayout={handleLayout}
        className="absolute left-0 top-0 rounded-md border border-border-strong bg-surface px-3 py-2"
        style={{
          opacity: cardSize ? 1 : 0,
          maxWidth: viewportSize.width - 2 * EDGE_MARGIN,
          transform: [{ translateX: cardLeft }, { translateY: cardTop }],
        }}
      >
        <View className="flex-row items-center gap-2">
          <Text variant="heading">{formatDbm(dbm)}</Text>
          <QualityBadge dbm={dbm} />
        </View>
        <Text variant="caption">
          {Math.abs(heightM) < LEVEL_TOLERANCE_M
            ? t("point.level")
            : t(heightM > 0 ? "point.above" : "point.below", { distance })}
        </Text>
      </View>
    </View>
  );
}
