import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { playHaptic } from "~/hooks/haptics";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { clamp } from "~/lib/geometry/math";
import { mergeClasses } from "~/theme/mergeClasses";

import { Text } from "./Text";

const THUMB_SIZE = 28;
const THUMB_TARGET_SIZE = 44;
const LABEL_WIDTH = 72;

type SliderValues = readonly [number] | readonly [low: number, high: number];

interface SliderProps<Values extends SliderValues> {
  /** One value for each thumb. Two thumbs stay at least one step apart. */
  values: Values;
  accessibilityLabels: { [Index in keyof Values]: string };
  min: number;
  max: number;
  step?: number;
  formatValue: (value: number) => string;
  /** Called for every step of a drag. */
  onChange: (values: Values) => void;
  /** Called on release, and after a tap or a screen reader's adjustment. */
  onCommit: (values: Values) => void;
  /** Replaces the plain track. It fills the range from `min` to `max`. */
  track?: ReactNode;
  hasValueLabels?: boolean;
}

/** Returns the left edges of labels that are centered on `positions`, moved so that none overlap. */
function layOutLabels(positions: readonly number[], width: number): number[] {
  const middle = (positions[0]! + positions[positions.length - 1]!) / 2;
  const groupWidth = positions.length * LABEL_WIDTH;
  const groupLeft = clamp(middle - groupWidth / 2, 0, width - groupWidth);
  return positions.map((position, index) => {
    const left = clamp(position - LABEL_WIDTH / 2, 0, width - LABEL_WIDTH);
    return index === 0 ? Math.min(left, groupLeft) : Math.max(left, groupLeft + LABEL_WIDTH);
  });
}

export function Slider<const Values extends SliderValues>({
  values,
  accessibilityLabels,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
  onCommit,
  track,
  hasValueLabels = true,
}: SliderProps<Values>): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const width = size?.width ?? 0;
  const travel = Math.max(1, width - THUMB_SIZE);
  const offsets = values.map((value) => clamp((value - min) / (max - min), 0, 1) * travel);
  const positions = offsets.map((offset) => offset + THUMB_SIZE / 2);
  const labelLefts = layOutLabels(positions, width);

  function replaceValue(index: number, value: number): Values {
    const lowerLimit = (values[index - 1] ?? min - step) + step;
    const upperLimit = (values[index + 1] ?? max + step) - step;
    const nextValue = clamp(Math.round(value / step) * step, lowerLimit, upperLimit);
    return Object.assign([...values], { [index]: nextValue }) as unknown as Values;
  }

  function findNearestThumb(x: number): number {
    return positions.length > 1 && x > (positions[0]! + positions[1]!) / 2 ? 1 : 0;
  }

  function getValuesAt(x: number): Values {
    const value = min + ((x - THUMB_SIZE / 2) / travel) * (max - min);
    return replaceValue(draggedIndex ?? findNearestThumb(x), value);
  }

  const panGesture = Gesture.Pan()
    .withTestId(`slider-${accessibilityLabels[0]}`)
    .runOnJS(true)
    .activeOffsetX([-3, 3])
    .failOffsetY([-14, 14])
    .onBegin(({ x }) => setDraggedIndex(findNearestThumb(x)))
    .onStart(() => playHaptic("selection"))
    .onUpdate(({ x }) => {
      const nextValues = getValuesAt(x);
      if (nextValues.some((value, index) => value !== values[index])) onChange(nextValues);
    })
    .onEnd(({ x }) => onCommit(getValuesAt(x)))
    .onFinalize(() => setDraggedIndex(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => onCommit(getValuesAt(x)));

  const fillStart = offsets.length > 1 ? offsets[0]! : 0;
  return (
    <View className="select-none">
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
        <View collapsable={false} className="h-11 justify-center" onLayout={handleLayout}>
          <View
            className={mergeClasses(
              "overflow-hidden rounded-full bg-border",
              track ? "h-3.5" : "h-1.5",
            )}
            style={{ marginHorizontal: THUMB_SIZE / 2 }}
          >
            {track ?? (
              <View
                className="h-full bg-primary"
                style={{ marginLeft: fillStart, width: offsets[offsets.length - 1]! - fillStart }}
              />
            )}
          </View>
          {values.map((value, index) => (
            <View
              key={index}
              accessible
              accessibilityRole="adjustable"
              aria-label={accessibilityLabels[index]}
              aria-valuetext={formatValue(value)}
              accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                onCommit(replaceValue(index, value + (actionName === "increment" ? step : -step)))
              }
              className="absolute h-11 w-11 items-center justify-center"
              style={{ left: positions[index]! - THUMB_TARGET_SIZE / 2, opacity: size ? 1 : 0 }}
            >
              <View
                className={mergeClasses(
                  "rounded-full border-[3px] bg-surface",
                  index === draggedIndex ? "border-primary" : "border-foreground",
                )}
                style={{ width: THUMB_SIZE, height: THUMB_SIZE }}
              />
            </View>
          ))}
        </View>
      </GestureDetector>
      {hasValueLabels && (
        <View aria-hidden className="pointer-events-none -mt-1.5 h-5">
          {size &&
            values.map((value, index) => (
              <Text
                key={index}
                variant="label"
                numberOfLines={1}
                className="absolute text-center normal-case text-foreground"
                style={{ left: labelLefts[index], width: LABEL_WIDTH }}
              >
                {formatValue(value)}
              </Text>
            ))}
        </View>
      )}
    </View>
  );
}
