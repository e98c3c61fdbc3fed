import { clamp } from "~/lib/geometry/math";

import { HOUSE_DIMENSIONS } from "./house";
import { createBox, type Box, type Finish, type Sphere } from "./solids";

/** In meters. The lawn lies behind the patio and falls by `drop` over its length. */
export const GARDEN_DIMENSIONS = { x: [-1, 12], z: [10.5, 20], topY: -0.6, drop: 1.5 } as const;

const PAVING: Finish = { color: "#BDB5A6", material: "tiles" };
const FENCE: Finish = { color: "#94714F" };
const STEP_HEIGHT = 0.15;
const STEP_TREAD = 0.35;
const FENCE_PANEL_WIDTH = 0.5;

const { x: gardenX, z: gardenZ, topY, drop } = GARDEN_DIMENSIONS;

/** Returns the y of the ground, which has one mound and continues under the house. */
export function getGroundY(x: number, z: number): number {
  const slope = clamp((z - gardenZ[0] - 1) / (gardenZ[1] - gardenZ[0] - 1), 0, 1);
  const mound = 0.7 * Math.exp(-((x - 8.8) ** 2 + (z - 16) ** 2) / 4);
  return topY - drop * slope + mound;
}

function createFencePanel(x: number, z: number, sizeX: number, sizeZ: number): Box {
  const groundY = getGroundY(x, z);
  return createBox([x, x + sizeX], [groundY - 0.2, groundY + 1.2], [z, z + sizeZ], FENCE);
}

function createFence(): Box[] {
  const panels: Box[] = [];
  const boardWidth = FENCE_PANEL_WIDTH - 0.04;
  for (let z = HOUSE_DIMENSIONS.depth; z < gardenZ[1]; z += FENCE_PANEL_WIDTH)
    panels.push(...gardenX.map((x) => createFencePanel(x, z, 0.05, boardWidth)));
  for (let x = gardenX[0]; x < gardenX[1]; x += FENCE_PANEL_WIDTH)
    panels.push(createFencePanel(x, gardenZ[1], boardWidth, 0.05));
  return panels;
}

const TREES = [
  { x: 0.6, z: 18.6 },
  { x: 11, z: 19 },
  { x: 2, z: -5 },
  { x: 10, z: -6 },
  { x: 16, z: 2.5 },
  { x: -5, z: 6 },
];

const SHRUBS = [
  { x: 0.2, z: 11.6, radius: 0.7, color: "#47753F" },
  { x: -0.1, z: 14.6, radius: 0.6, color: "#6B8F3E" },
  { x: 3.7, z: 11.1, radius: 0.5, color: "#9A6A9E" },
  { x: 7.7, z: 11.1, radius: 0.5, color: "#9A6A9E" },
  { x: 11.1, z: 11.8, radius: 0.75, color: "#3F6E45" },
  { x: 4.6, z: 19.2, radius: 0.7, color: "#47753F" },
  { x: 7.4, z: 19.3, radius: 0.55, color: "#B5656B" },
];

export const GARDEN_BOXES: readonly Box[] = [
  createBox(gardenX, [topY - 0.1, 0], [HOUSE_DIMENSIONS.depth, gardenZ[0]], PAVING),
  ...[1, 2, 3].map((stepNumber) =>
    createBox(
      [4.7, 6.7],
      [topY - 0.1, -stepNumber * STEP_HEIGHT],
      [gardenZ[0] + (stepNumber - 1) * STEP_TREAD, gardenZ[0] + stepNumber * STEP_TREAD],
      PAVING,
    ),
  ),
  ...createFence(),
  ...TREES.map(({ x, z }) => {
    const groundY = getGroundY(x, z);
    return createBox([x - 0.13, x + 0.13], [groundY - 0.2, groundY + 2.2], [z - 0.13, z + 0.13], {
      color: "#5C4330",
    });
  }),
];

export const GARDEN_PLANTS: readonly Sphere[] = [
  ...SHRUBS.map(({ x, z, radius, color }) => ({
    center: { x, y: getGroundY(x, z) + radius * 0.6, z },
    radius,
    color,
  })),
  ...TREES.map(({ x, z }) => ({
    center: { x, y: getGroundY(x, z) + 3.2, z },
    radius: 1.4,
    color: "#4F8046",
  })),
].map((sphere) => ({ ...sphere, material: "foliage" }));
