import { useState } from "preact/hooks";

import { getDistance } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";
import type { Line } from "~/lib/viewport/dimensionLines";
import { toContentPoint, toScreenPoint, type ViewTransform } from "~/lib/viewport/transform";

import { TOUCH_RADIUS, type DragHandler } from "../ui/pointerTracker";

export interface RulerState {
  /** In map meters, or null while the ruler is off. */
  line: Line | null;
  toggleRuler: () => void;
  findDragHandler: (point: Point) => DragHandler | null;
}

export function useRuler(transform: ViewTransform, size: Size): RulerState {
  const [line, setLine] = useState<Line | null>(null);
  const getPointAt = (widthFraction: number): Point =>
    toContentPoint(transform, { x: widthFraction * size.width, y: size.height / 2 });

  return {
    line,
    toggleRuler: () => setLine(line ? null : { start: getPointAt(0.3), end: getPointAt(0.7) }),
    findDragHandler(point) {
      if (line === null) return null;
      const endName = (["start", "end"] as const).find(
        (name) => getDistance(toScreenPoint(transform, line[name]), point) <= TOUCH_RADIUS,
      );
      if (endName === undefined) return null;
      return (position) => setLine({ ...line, [endName]: toContentPoint(transform, position) });
    },
  };
}
