/**
 * The geometry of assets/examples/sample-plan.png, a flat of 10 by 14 m. Every position is in plan
 * meters, from the image's top-left corner. scripts/renderSamplePlan.ts draws the image from it.
 */
import type { Point } from "~/lib/geometry/types";

/** A wall runs through its windows and stops at its doors. */
export interface SampleWall {
  start: Point;
  end: Point;
  thicknessM: number;
}

export interface SampleRoom {
  name: string;
  /** A spot on free floor, where the name is printed. */
  labelPosition: Point;
}

/** The outer top-left corner of the building. */
const BUILDING_ORIGIN: Point = { x: 0.5, y: 1.1 };
const EXTERIOR_THICKNESS_M = 0.3;
const INTERIOR_THICKNESS_M = 0.12;

/** The center line of a wall, in meters from BUILDING_ORIGIN. */
type WallLine = [startX: number, startY: number, endX: number, endY: number];

const EXTERIOR_WALL_LINES: WallLine[] = [
  [0, 0.15, 10, 0.15],
  [0.15, 0, 0.15, 14],
  [9.85, 0, 9.85, 14],
  [0, 13.85, 4.5, 13.85],
  [5.5, 13.85, 10, 13.85],
];

const INTERIOR_WALL_LINES: WallLine[] = [
  [0.15, 5.4, 4.3, 5.4],
  [5.5, 5.4, 9.85, 5.4],
  [4.1, 5.4, 4.1, 7.35],
  [4.1, 8.2, 4.1, 8.6],
  [4.1, 9.4, 4.1, 10.8],
  [4.1, 11.65, 4.1, 13.85],
  [0.15, 8.4, 4.1, 8.4],
  [0.15, 10.6, 4.1, 10.6],
  [5.7, 5.4, 5.7, 6.8],
  [5.7, 7.6, 5.7, 8],
  [5.7, 8.85, 5.7, 12.06],
  [7.6, 5.4, 7.6, 7.8],
  [5.7, 7.8, 7.8, 7.8],
  [8.55, 7.8, 9.85, 7.8],
  [5.7, 12, 7.6, 12],
  [8.4, 12, 9.85, 12],
  [7.3, 12, 7.3, 13.85],
];

const ROOM_LABELS: [name: string, x: number, y: number][] = [
  ["Living room", 2.3, 4.75],
  ["Dining", 5.75, 4.3],
  ["Kitchen", 8.2, 4.3],
  ["Study", 2.2, 7.3],
  ["Bath", 2.2, 9.35],
  ["Bedroom 2", 2.15, 11.25],
  ["Hall", 4.9, 9.9],
  ["Utility", 6.75, 6.5],
  ["En suite", 8.6, 6.8],
  ["Bedroom 1", 7.9, 8.45],
  ["Dressing", 8.3, 12.7],
  ["Entry", 5.7, 12.55],
];

function toPlanPoint(x: number, y: number): Point {
  return { x: BUILDING_ORIGIN.x + x, y: BUILDING_ORIGIN.y + y };
}

function createWalls(lines: WallLine[], thicknessM: number): SampleWall[] {
  return lines.map(([startX, startY, endX, endY]) => ({
    start: toPlanPoint(startX, startY),
    end: toPlanPoint(endX, endY),
    thicknessM,
  }));
}

export const SAMPLE_PLAN = {
  widthPx: 1100,
  heightPx: 1560,
  metersPerPx: 0.01,
  /** The printed dimension, in plan pixels. */
  referenceLine: { start: { x: 50, y: 60 }, end: { x: 1050, y: 60 }, lengthM: 10 },
  buildingBounds: { ...BUILDING_ORIGIN, width: 10, height: 14 },
  walls: [
    ...createWalls(EXTERIOR_WALL_LINES, EXTERIOR_THICKNESS_M),
    ...createWalls(INTERIOR_WALL_LINES, INTERIOR_THICKNESS_M),
  ],
  rooms: ROOM_LABELS.map(([name, x, y]): SampleRoom => ({
    name,
    labelPosition: toPlanPoint(x, y),
  })),
};
