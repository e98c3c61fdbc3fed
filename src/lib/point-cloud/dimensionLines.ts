import { getDistance } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";
import { getMidpoint } from "~/lib/viewport/dimensionLines";

import { sliceBox, type ModelView } from "./modelView";
import { createProjector, type ProjectedPoint } from "./orbitCamera";
import { getBoxCorner, type RoomBox } from "./roomBox";

const LINE_OFFSET = 12;
const LABEL_OFFSET = 23;

/** A shorter line is seen nearly end-on, and has no room for its label. */
const MIN_LINE_LENGTH = 22;

/** Positions are in viewport units. */
export interface DimensionLine {
  dimension: "length" | "width" | "height";
  lengthM: number;
  start: Point;
  end: Point;
  /** The center of the label. */
  labelPosition: Point;
  /** The clockwise rotation that makes the label parallel to the line, and never upside down. */
  labelRotationDeg: number;
}

type Edge = Record<"start" | "end", ProjectedPoint>;
type CornerSigns = [lengthSign: number, widthSign: number, heightSign: number];

/** Returns the line that runs parallel to `edge`, on the side away from `center`. */
function offsetEdge(edge: Edge, center: Point): Omit<DimensionLine, "dimension" | "lengthM"> {
  const { start, end } = edge;
  const midpoint = getMidpoint(edge);
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const normal = { x: -Math.sin(angle), y: Math.cos(angle) };
  const side = normal.x * (midpoint.x - center.x) + normal.y * (midpoint.y - center.y) < 0 ? -1 : 1;
  const offsetPoint = ({ x, y }: Point, distance: number): Point => ({
    x: x + normal.x * side * distance,
    y: y + normal.y * side * distance,
  });
  return {
    start: offsetPoint(start, LINE_OFFSET),
    end: offsetPoint(end, LINE_OFFSET),
    labelPosition: offsetPoint(midpoint, LABEL_OFFSET),
    labelRotationDeg: (((angle * 180) / Math.PI + 280) % 180) - 100,
  };
}

/** Returns lines along the box's outer edges. The height is omitted while a slice is shown. */
export function projectDimensionLines(
  modelBox: RoomBox,
  view: ModelView,
  size: Size,
): DimensionLine[] {
  const box = view.storeyBox ?? modelBox;
  const project = createProjector(view.camera, size);
  const visibleBox = sliceBox(box, view.slice);
  const center = project(visibleBox.center);
  if (center === null) return [];

  function createLines(
    dimension: DimensionLine["dimension"],
    candidates: [CornerSigns, CornerSigns][],
    scoreMidpoint: (midpoint: Point) => number,
    origin: Point,
  ): DimensionLine[] {
    const [edge] = candidates
      .flatMap((corners): Edge[] => {
        const [start, end] = corners.map((signs) => project(getBoxCorner(visibleBox, ...signs)));
        return start && end ? [{ start, end }] : [];
      })
      .sort((left, right) => scoreMidpoint(getMidpoint(right)) - scoreMidpoint(getMidpoint(left)));
    if (edge === undefined || getDistance(edge.start, edge.end) < MIN_LINE_LENGTH) return [];
    return [{ dimension, lengthM: box[dimension], ...offsetEdge(edge, origin) }];
  }

  // The lowest edge on screen is in front of the model. The small x term breaks a tie.
  const scoreLowest = ({ x, y }: Point): number => y - x / 1000;
  const signs = [-1, 1];
  const lengthEdges = signs.map((sign): [CornerSigns, CornerSigns] => [
    [-1, sign, -1],
    [1, sign, -1],
  ]);
  const widthEdges = signs.map((sign): [CornerSigns, CornerSigns] => [
    [sign, -1, -1],
    [sign, 1, -1],
  ]);
  const heightEdges = signs.flatMap((lengthSign) =>
    signs.map((sign): [CornerSigns, CornerSigns] => [
      [lengthSign, sign, -1],
      [lengthSign, sign, 1],
    ]),
  );
  return [
    ...createLines("length", lengthEdges, scoreLowest, center),
    ...createLines("width", widthEdges, scoreLowest, center),
    ...createLines("height", view.slice ? [] : heightEdges, ({ x }) => -x, center),
  ];
}
