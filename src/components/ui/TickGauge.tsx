import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { useLayoutSize } from "~/hooks/useLayoutSize";
import { clamp } from "~/lib/geometry/math";
import { useTheme } from "~/theme/ThemeProvider";

import { Card } from "./Card";
import { GridBackground } from "./GridBackground";
import { Text } from "./Text";

const TICK_COUNT = 49;
const SWEEP_RAD = (230 * Math.PI) / 180;

/** The dial is drawn in these units and scaled to the card. Its center is the origin. */
const OUTER_RADIUS = 120;
const INNER_RADIUS = 100;
const DIAL = { left: -125, top: -125, width: 250, height: 204 };
const MAX_SCALE = 1.7;

const TICKS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const fraction = index / (TICK_COUNT - 1);
  const angleRad = (fraction - 0.5) * SWEEP_RAD;
  return { fraction, x: Math.sin(angleRad), y: -Math.cos(angleRad) };
});

interface TickGaugeProps {
  accessibilityLabel: string;
  /** From 0 to 1. Null lights no tick. */
  fraction: number | null;
  getTickColor: (tickFraction: number) => string;
  /** Null shows a dash. */
  value: string | null;
  unit: string;
  minLabel: string;
  maxLabel: string;
  /** A badge and a caption, shown between the ends of the arc. */
  children?: ReactNode;
}

/** A card with an arc of ticks around one large figure. It grows to fill a taller parent. */
export function TickGauge({
  accessibilityLabel,
  fraction,
  getTickColor,
  value,
  unit,
  minLabel,
  maxLabel,
  children,
}: TickGaugeProps): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const scale = size ? Math.min(size.width / DIAL.width, size.height / DIAL.height, MAX_SCALE) : 1;
  const [width, height] = [DIAL.width * scale, DIAL.height * scale];
  const litFraction = fraction === null ? -1 : clamp(fraction, 0, 1);

  return (
    <Card accessible role="img" aria-label={accessibilityLabel} className="min-h-[224px] grow">
      <GridBackground />
      <View
        className="absolute inset-x-3.5 bottom-2 top-3 items-center justify-center"
        onLayout={handleLayout}
      >
        <View style={{ width, height }}>
          <Svg
            width={width}
            height={height}
            viewBox={`${DIAL.left} ${DIAL.top} ${DIAL.width} ${DIAL.height}`}
          >
            {TICKS.map(({ fraction: tickFraction, x, y }) => (
              <Line
                key={tickFraction}
                x1={x * INNER_RADIUS}
                y1={y * INNER_RADIUS}
                x2={x * OUTER_RADIUS}
                y2={y * OUTER_RADIUS}
                stroke={tickFraction <= litFraction ? getTickColor(tickFraction) : colors.border}
                strokeWidth={5}
                strokeLinecap="round"
              />
            ))}
          </Svg>
          <View className="absolute inset-x-0 items-center" style={{ top: 62 * scale }}>
            <Text
              variant="title"
              allowFontScaling={false}
              className={value === null ? "text-tertiary" : undefined}
              style={{ fontSize: 58 * scale, lineHeight: 66 * scale }}
            >
              {value ?? "– –"}
            </Text>
            <Text variant="control" className="-mt-1 text-tertiary">
              {unit}
            </Text>
          </View>
          <View className="absolute inset-x-0 bottom-0 flex-row items-end">
            <Text variant="label" className="w-[18%] text-center">
              {minLabel}
            </Text>
            <View className="flex-1 items-center gap-1 pb-1.5">{children}</View>
            <Text variant="label" className="w-[18%] text-center">
              {maxLabel}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}
