import { clamp } from "~/lib/geometry/math";
import type { Point, Point3, Size } from "~/lib/geometry/types";

import { getDotProduct, translatePoint } from "./vector";

/** The field of view across the shorter side of the viewport. */
const FIELD_OF_VIEW_RADIANS = Math.PI / 7;
const ORBIT_RADIANS_PER_POINT = 0.008;
const MIN_PITCH_RADIANS = -Math.PI / 6;
const MIN_DISTANCE_M = 1;
const MAX_DISTANCE_M = 5000;

/** Nothing nearer to the camera than this is drawn. */
export const NEAR_DEPTH_M = 0.2;

/** At yaw 0 and pitch 0 the camera looks along -z. At pitch π/2 it looks straight down. */
export interface OrbitCamera {
  target: Point3;
  yawRadians: number;
  pitchRadians: number;
  distanceM: number;
  isOrthographic: boolean;
}

interface CameraAxes {
  right: Point3;
  up: Point3;
  /** From the target toward the camera. */
  back: Point3;
}

export interface ProjectedPoint extends Point {
  /** The distance from the camera along its view direction. */
  depth: number;
  /** Viewport units per meter at that depth. */
  scale: number;
}

export function getCameraAxes({ yawRadians, pitchRadians }: OrbitCamera): CameraAxes {
  const [sinYaw, cosYaw] = [Math.sin(yawRadians), Math.cos(yawRadians)];
  const [sinPitch, cosPitch] = [Math.sin(pitchRadians), Math.cos(pitchRadians)];
  return {
    right: { x: cosYaw, y: 0, z: -sinYaw },
    up: { x: -sinYaw * sinPitch, y: cosPitch, z: -cosYaw * sinPitch },
    back: { x: sinYaw * cosPitch, y: sinPitch, z: cosYaw * cosPitch },
  };
}

export function getFocalLength({ width, height }: Size): number {
  return Math.min(width, height) / (2 * Math.tan(FIELD_OF_VIEW_RADIANS / 2));
}

/** Maps a world position to the viewport, y down. Returns null behind the camera. */
export type Projector = (position: Point3) => ProjectedPoint | null;

export function createProjector(camera: OrbitCamera, size: Size): Projector {
  const { right, up, back } = getCameraAxes(camera);
  const { target, distanceM, isOrthographic } = camera;
  const focalLength = getFocalLength(size);
  return (position) => {
    const x = position.x - target.x;
    const y = position.y - target.y;
    const z = position.z - target.z;
    const depth = distanceM - (x * back.x + y * back.y + z * back.z);
    if (!isOrthographic && depth < NEAR_DEPTH_M) return null;
    const scale = focalLength / (isOrthographic ? distanceM : depth);
    return {
      x: size.width / 2 + scale * (x * right.x + z * right.z),
      y: size.height / 2 - scale * (x * up.x + y * up.y + z * up.z),
      depth,
      scale,
    };
  };
}

/**
 * Returns the column-major world-to-clip matrix that agrees with `createProjector`. Its w is the
 * focal length divided by `scale`. Depth is kept up to `sceneRadiusM` from the target.
 */
export function getViewProjectionMatrix(
  camera: OrbitCamera,
  size: Size,
  sceneRadiusM: number,
): number[] {
  const { right, up, back } = getCameraAxes(camera);
  const { target, distanceM, isOrthographic } = camera;
  const createRow = (axis: Point3, factor: number, constant = 0): number[] => [
    axis.x * factor,
    axis.y * factor,
    axis.z * factor,
    constant - getDotProduct(axis, target) * factor,
  ];
  const near = Math.max(NEAR_DEPTH_M, distanceM - sceneRadiusM);
  const far = distanceM + sceneRadiusM;
  const depthFactor = (far + near) / (far - near);
  const rows = [
    createRow(right, (2 * getFocalLength(size)) / size.width),
    createRow(up, (2 * getFocalLength(size)) / size.height),
    isOrthographic
      ? createRow(back, -distanceM / sceneRadiusM)
      : createRow(back, -depthFactor, depthFactor * distanceM - (2 * far * near) / (far - near)),
    createRow(back, isOrthographic ? 0 : -1, distanceM),
  ];
  return [0, 1, 2, 3].flatMap((column) => rows.map((row) => row[column]!));
}

/** Turns the model with a finger that moved by `delta`. */
export function rotateCamera(camera: OrbitCamera, delta: Point): OrbitCamera {
  const pitchRadians = camera.pitchRadians + delta.y * ORBIT_RADIANS_PER_POINT;
  return {
    ...camera,
    yawRadians: camera.yawRadians - delta.x * ORBIT_RADIANS_PER_POINT,
    pitchRadians: clamp(pitchRadians, MIN_PITCH_RADIANS, Math.PI / 2),
  };
}

/** Moves what lies at the target's depth by `delta` in the viewport. */
export function panCamera(camera: OrbitCamera, delta: Point, size: Size): OrbitCamera {
  const { right, up } = getCameraAxes(camera);
  const metersPerPoint = camera.distanceM / getFocalLength(size);
  const shiftedTarget = translatePoint(camera.target, right, -delta.x * metersPerPoint);
  return { ...camera, target: translatePoint(shiftedTarget, up, delta.y * metersPerPoint) };
}

/** Magnifies by `factor`, and keeps what lies at the target's depth under `focus` in position. */
export function zoomCamera(
  camera: OrbitCamera,
  factor: number,
  focus: Point,
  size: Size,
): OrbitCamera {
  const offset = { x: focus.x - size.width / 2, y: focus.y - size.height / 2 };
  const centeredCamera = panCamera(camera, { x: -offset.x, y: -offset.y }, size);
  const distanceM = clamp(camera.distanceM / factor, MIN_DISTANCE_M, MAX_DISTANCE_M);
  return panCamera({ ...centeredCamera, distanceM }, offset, size);
}

/** Returns `camera` at the shortest distance that keeps `positions` `padding` inside `size`. */
export function fitCamera(
  camera: OrbitCamera,
  positions: readonly Point3[],
  size: Size,
  padding: number,
): OrbitCamera {
  const { right, up, back } = getCameraAxes(camera);
  const focalLength = getFocalLength(size);
  const distances = positions.map((position) => {
    const offset = translatePoint(position, camera.target, -1);
    const spread = Math.max(
      Math.abs(getDotProduct(offset, right)) / (size.width / 2 - padding),
      Math.abs(getDotProduct(offset, up)) / (size.height / 2 - padding),
    );
    return focalLength * spread + (camera.isOrthographic ? 0 : getDotProduct(offset, back));
  });
  return { ...camera, distanceM: Math.max(MIN_DISTANCE_M, ...distances) };
}

/** Centers the outline of `positions`, which perspective shifts toward their near side. */
export function centerCamera(
  camera: OrbitCamera,
  positions: readonly Point3[],
  size: Size,
): OrbitCamera {
  const projectedPoints = positions.flatMap(
    (position) => createProjector(camera, size)(position) ?? [],
  );
  if (projectedPoints.length === 0) return camera;
  const getMiddle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const delta = {
    x: size.width / 2 - getMiddle(projectedPoints.map(({ x }) => x)),
    y: size.height / 2 - getMiddle(projectedPoints.map(({ y }) => y)),
  };
  return panCamera(camera, delta, size);
}
