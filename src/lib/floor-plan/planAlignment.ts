import type { ScanContent } from "~/lib/database/records";
import { clamp, getDistance } from "~/lib/geometry/math";
import type { Point, Rect } from "~/lib/geometry/types";
import { MAX_PLAN_EXTENT_M } from "~/lib/limits";
import { getMapGeometry } from "~/lib/map/mapGeometry";
import { listPlanCorners } from "~/lib/map/mapPlan";
import { getBoundingRect, listRectCorners } from "~/lib/map/rects";
import type { ImageSize } from "~/services/imageImporter";

import type { PlanImageFile } from "./planImport";
import type { PlanPlacement } from "./planStorage";
import { getPlanSize, type PlanScale } from "./referenceLine";

const MIN_PLAN_EXTENT_M = 1;

export const ALIGNMENT_TOOLS = ["move", "rotate", "scale"] as const;
export type AlignmentTool = (typeof ALIGNMENT_TOOLS)[number];

/** A plan is turned and scaled about `pivot`, then moved by `offset`. Both are in map meters. */
export interface PlanAdjustment {
  pivot: Point;
  offset?: Point;
  /** Clockwise on screen. */
  rotationDeg?: number;
  scaleFactor?: number;
}

function transformVector({ x, y }: Point, rotationDeg: number, scaleFactor: number): Point {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180) * scaleFactor;
  const sine = Math.sin((rotationDeg * Math.PI) / 180) * scaleFactor;
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getAngleDeg(from: Point, to: Point): number {
  return (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
}

/** The rotation stays in [0, 360), and the plan's long side within its limits. */
export function adjustPlacement(
  placement: PlanPlacement,
  { widthPx, heightPx }: ImageSize,
  { pivot, offset = { x: 0, y: 0 }, rotationDeg = 0, scaleFactor = 1 }: PlanAdjustment,
): PlanPlacement {
  const extentM = Math.max(widthPx, heightPx) * placement.metersPerPx;
  const minFactor = Math.min(1, MIN_PLAN_EXTENT_M / extentM);
  const allowedFactor = clamp(scaleFactor, minFactor, MAX_PLAN_EXTENT_M / extentM);
  const pivotToOrigin = { x: placement.originX - pivot.x, y: placement.originY - pivot.y };
  const { x, y } = transformVector(pivotToOrigin, rotationDeg, allowedFactor);
  return {
    originX: pivot.x + x + offset.x,
    originY: pivot.y + y + offset.y,
    rotationDeg: (((placement.rotationDeg + rotationDeg) % 360) + 360) % 360,
    metersPerPx: placement.metersPerPx * allowedFactor,
  };
}

/** Returns the adjustment that makes the plan follow a finger from `from` to `to`. */
export function getDragAdjustment(
  tool: AlignmentTool,
  pivot: Point,
  from: Point,
  to: Point,
): PlanAdjustment {
  if (tool === "move") return { pivot, offset: { x: to.x - from.x, y: to.y - from.y } };
  if (tool === "rotate")
    return { pivot, rotationDeg: getAngleDeg(pivot, to) - getAngleDeg(pivot, from) };
  const startDistance = getDistance(pivot, from);
  return { pivot, scaleFactor: startDistance === 0 ? 1 : getDistance(pivot, to) / startDistance };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the region of the map that an AR scan covers, leaving out any attached plan. */
export function getScanBounds(content: ScanContent): Rect {
  return getMapGeometry({ ...content, floorPlan: null }, content.scan.mode, null).bounds;
}

/** Returns the region that shows both the scan and the placed plan. */
export function getAlignmentBounds(
  scanBounds: Rect,
  image: PlanImageFile,
  placement: PlanPlacement,
): Rect {
  const { originX: x, originY: y, rotationDeg, metersPerPx } = placement;
  const bounds = { x, y, ...getPlanSize(image, metersPerPx) };
  const planCorners = listPlanCorners({ imagePath: image.imagePath, bounds, rotationDeg });
  return getBoundingRect([...listRectCorners(scanBounds), ...planCorners]) ?? scanBounds;
}

export function centerPlanOn(
  scanBounds: Rect,
  imageSize: ImageSize,
  metersPerPx: number,
): PlanPlacement {
  const center = getRectCenter(scanBounds);
  return {
    originX: center.x - (imageSize.widthPx * metersPerPx) / 2,
    originY: center.y - (imageSize.heightPx * metersPerPx) / 2,
    rotationDeg: 0,
    metersPerPx,
  };
}

/** For a plan with no known length: it starts as long as the scan, and the user sizes it by eye. */
export function estimatePlanScale({ widthPx, heightPx }: ImageSize, scanBounds: Rect): PlanScale {
  const extentM = clamp(
    Math.max(scanBounds.width, scanBounds.height),
    MIN_PLAN_EXTENT_M,
    MAX_PLAN_EXTENT_M,
  );
  const metersPerPx = extentM / Math.max(widthPx, heightPx);
  const line = { start: { x: 0, y: 0 }, end: { x: widthPx, y: 0 } };
  return { metersPerPx, referenceLine: { ...line, lengthM: widthPx * metersPerPx } };
}
