/* eslint-disable react-hooks/refs -- A gesture builder stores its callbacks and does not call them during render. */
import { useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { playHaptic } from "~/hooks/haptics";
import type { Point } from "~/lib/geometry/types";

import { MAP_COLORS } from "./mapColors";
import { Pin } from "./Pin";
import type { Viewport } from "./useViewport";

const NUDGE_DISTANCE = 12;
const NUDGE_DIRECTIONS = {
  moveLeft: { x: -1, y: 0 },
  moveRight: { x: 1, y: 0 },
  moveUp: { x: 0, y: -1 },
  moveDown: { x: 0, y: 1 },
};
type NudgeAction = keyof typeof NUDGE_DIRECTIONS;

interface DragHandleProps {
  viewport: Viewport;
  /** In content coordinates, as are the points that the callbacks receive. */
  point: Point;
  accessibilityLabel: string;
  /** Names the gesture for `getByGestureTestId`. */
  testID: string;
  onMove: (point: Point) => void;
  onEnd?: (point: Point) => void;
  /** Replaces the ring. */
  children?: ReactNode;
}

/** A child of `ZoomableView` that the user drags. It does not jump to the finger when grabbed. */
export function DragHandle({
  viewport,
  point,
  accessibilityLabel,
  testID,
  onMove,
  onEnd,
  children,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation("map");
  const startPoint = useRef<Point>({ x: 0, y: 0 });

  function offsetPoint({ x, y }: Point, screenX: number, screenY: number): Point {
    const { scale } = viewport.transform;
    return { x: x + screenX / scale, y: y + screenY / scale };
  }

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(() => {
      startPoint.current = point;
      playHaptic("selection");
    })
    .onUpdate((event) =>
      onMove(offsetPoint(startPoint.current, event.translationX, event.translationY)),
    )
    .onEnd((event) =>
      onEnd?.(offsetPoint(startPoint.current, event.translationX, event.translationY)),
    );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { x, y } = NUDGE_DIRECTIONS[nativeEvent.actionName as NudgeAction];
    const nudgedPoint = offsetPoint(point, x * NUDGE_DISTANCE, y * NUDGE_DISTANCE);
    onMove(nudgedPoint);
    onEnd?.(nudgedPoint);
  }

  return (
    <Pin viewport={viewport} point={point} isInteractive>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          aria-label={accessibilityLabel}
          accessibilityActions={(Object.keys(NUDGE_DIRECTIONS) as NudgeAction[]).map((name) => ({
            name,
            label: t(name),
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          collapsable={false}
          className="h-11 w-11 items-center justify-center"
        >
          {children ?? (
            <View className="rounded-full border-[1.5px] border-white">
              <View
                className="h-[26px] w-[26px] items-center justify-center rounded-full border-[3px] bg-white/40"
                style={{ borderColor: MAP_COLORS.accent }}
              >
                <View
                  className="h-1 w-1 rounded-full"
                  style={{ backgroundColor: MAP_COLORS.ink }}
                />
              </View>
            </View>
          )}
        </View>
      </GestureDetector>
    </Pin>
  );
}
