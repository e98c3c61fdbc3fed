import { HOUSE_DIMENSIONS } from "./house";
import { createBox, type Box, type Finish, type Range, type Sphere } from "./solids";

const WALNUT: Finish = { color: "#6E4A32" };
const BIRCH: Finish = { color: "#D2B48C" };
const WHITE: Finish = { color: "#EFEDE8" };
const BLACK: Finish = { color: "#1C2026" };
const STEEL: Finish = { color: "#AEB6BC" };
const NAVY: Finish = { color: "#41566F" };
const OCHRE: Finish = { color: "#D19A3E" };
const CLAY: Finish = { color: "#B9654A" };
const LINEN: Finish = { color: "#DAD2C2" };
const LAMP: Finish = { color: "#FFEBC4", material: "lamp" };

const BOOK_FINISHES = [CLAY, LINEN, NAVY, OCHRE, WHITE];

function createTable(x: Range, z: Range, height: number, finish: Finish): Box[] {
  const legs = [x[0] + 0.03, x[1] - 0.08].flatMap((legX) =>
    [z[0] + 0.03, z[1] - 0.08].map((legZ) =>
      createBox([legX, legX + 0.05], [0, height - 0.04], [legZ, legZ + 0.05], finish),
    ),
  );
  return [createBox(x, [height - 0.04, height], z, finish), ...legs];
}

/** `backZ` is the z of the backrest, and `seatZ` that of the seat's front edge. */
function createChair(x: number, backZ: number, seatZ: number, finish: Finish): Box[] {
  const z: Range = [Math.min(backZ, seatZ), Math.max(backZ, seatZ)];
  return [
    ...createTable([x, x + 0.42], z, 0.46, finish),
    createBox([x, x + 0.42], [0.46, 0.88], [backZ - 0.02, backZ + 0.02], finish),
  ];
}

/** Stands against a wall of constant x. */
function createBookcase(x: Range, z: Range): Box[] {
  const shelves = [0.05, 0.5, 0.95, 1.4].flatMap((y, shelfIndex) => [
    createBox(x, [y - 0.04, y], z, WALNUT),
    ...BOOK_FINISHES.map((finish, index) => {
      const slotIndex = (index + shelfIndex * 2) % 6;
      const bookZ = z[0] + 0.06 + (slotIndex * (z[1] - z[0] - 0.1)) / 6;
      const bookY: Range = [y, y + 0.24 + 0.04 * (index % 3)];
      return createBox([x[0] + 0.04, x[1] - 0.04], bookY, [bookZ, bookZ + 0.15], finish);
    }),
  ]);
  return [
    ...shelves,
    createBox(x, [1.81, 1.85], z, WALNUT),
    createBox(x, [0, 1.85], [z[0] - 0.04, z[0]], WALNUT),
    createBox(x, [0, 1.85], [z[1], z[1] + 0.04], WALNUT),
  ];
}

function createCabinets(x: Range, y: Range, startZ: number, count: number, finish: Finish): Box[] {
  return Array.from({ length: count }, (_, index) =>
    createBox(x, y, [startZ + index * 0.6, startZ + index * 0.6 + 0.58], finish),
  );
}

/** Its headboard is at the smaller x. */
function createBed(x: Range, z: Range, blanket: Finish): Box[] {
  return [
    createBox([x[0], x[0] + 0.08], [0, 1.05], z, WALNUT),
    createBox(x, [0.05, 0.3], z, WALNUT),
    createBox([x[0] + 0.08, x[1] - 0.03], [0.3, 0.52], [z[0] + 0.03, z[1] - 0.03], WHITE),
    createBox([x[0] + 0.8, x[1] + 0.01], [0.28, 0.56], [z[0] - 0.01, z[1] + 0.01], blanket),
    createBox([x[0] + 0.15, x[0] + 0.55], [0.52, 0.66], [z[0] + 0.15, z[1] - 0.15], LINEN),
  ];
}

function raiseToUpperStorey(box: Box): Box {
  const { storeyHeight } = HOUSE_DIMENSIONS;
  return { ...box, y: [box.y[0] + storeyHeight, box.y[1] + storeyHeight] };
}

const LIVING_ROOM = [
  createBox([1.1, 3], [0, 0.012], [1.5, 3.8], LINEN),
  createBox([0.1, 1], [0.06, 0.32], [1.5, 3.7], NAVY),
  createBox([0.1, 0.35], [0.32, 0.88], [1.5, 3.7], NAVY),
  ...[1.32, 3.7].map((z) => createBox([0.1, 1], [0.06, 0.62], [z, z + 0.18], NAVY)),
  ...[1.52, 2.25, 2.98].map((z) =>
    createBox([0.35, 1.03], [0.32, 0.47], [z, z + 0.7], { color: "#526A86" }),
  ),
  createBox([0.35, 0.48], [0.47, 0.82], [1.6, 2], OCHRE),
  createBox([0.35, 0.48], [0.47, 0.82], [3.2, 3.6], CLAY),
  createBox([0.06, 0.09], [1.25, 2], [2, 3.2], WHITE),
  createBox([0.09, 0.1], [1.33, 1.92], [2.08, 2.7], CLAY),
  createBox([0.09, 0.1], [1.33, 1.7], [2.74, 3.12], OCHRE),
  ...createTable([1.4, 1.95], [2.15, 3.15], 0.4, WALNUT),
  createBox([4.02, 4.42], [0.08, 0.48], [2.4, 4.1], BIRCH),
  createBox([4.36, 4.42], [0.75, 1.5], [2.6, 3.9], BLACK),
  ...createTable([0.15, 0.75], [0.2, 0.8], 0.7, BIRCH),
  createBox([0.32, 0.58], [0.7, 0.75], [0.4, 0.58], WHITE),
  ...[0.34, 0.54].map((x) => createBox([x, x + 0.02], [0.75, 0.95], [0.4, 0.42], BLACK)),
  createBox([0.38, 0.42], [0, 1.4], [4.13, 4.17], BLACK),
  createBox([0.23, 0.57], [1.4, 1.7], [3.98, 4.32], LAMP),
];

const KITCHEN = [
  ...createCabinets([0.06, 0.64], [0.08, 0.86], 5.42, 4, { color: "#4E6B62" }),
  createBox([0.06, 0.68], [0.86, 0.9], [5.4, 7.82], WHITE),
  createBox([0.14, 0.6], [0.9, 0.91], [7.1, 7.7], BLACK),
  createBox([0.06, 0.72], [0, 1.2], [4.65, 5.35], STEEL),
  createBox([0.06, 0.72], [1.22, 1.85], [4.65, 5.35], STEEL),
  ...createTable([1.5, 2.9], [7, 7.85], 0.75, BIRCH),
  ...createChair(1.65, 6.7, 7.1, CLAY),
  ...createChair(2.35, 6.7, 7.1, CLAY),
];

const HALL = [
  createBox([5.2, 6.25], [0, 2.1], [0.06, 0.1], NAVY),
  createBox([6.08, 6.16], [1, 1.05], [0.1, 0.16], OCHRE),
  createBox([4.85, 5.65], [0, 0.012], [2.3, 5.8], CLAY),
];

const STUDY = [
  ...createTable([10.2, 10.9], [1.3, 2.9], 0.74, BIRCH),
  createBox([10.7, 10.74], [0.86, 1.25], [1.75, 2.45], BLACK),
  createBox([10.68, 10.8], [0.74, 0.86], [2.05, 2.15], STEEL),
  ...createBookcase([7.06, 7.38], [2.3, 3.9]),
  createBox([8, 9.9], [0, 0.012], [1, 3.2], { color: "#7D4B45" }),
  ...createChair(7.9, 4.05, 3.63, OCHRE),
];

const UTILITY_ROOM = [
  ...createCabinets([10.3, 10.92], [0.02, 0.86], 5.4, 3, WHITE),
  ...[5.5, 6.1].map((z) => createBox([10.28, 10.3], [0.25, 0.63], [z, z + 0.38], BLACK)),
  createBox([10.26, 10.94], [0.86, 0.9], [5.38, 7.2], BIRCH),
  ...createCabinets([10.58, 10.94], [1.45, 2.15], 5.4, 3, WHITE),
  ...createCabinets([7.06, 7.66], [0, 2], 4.4, 2, STEEL),
];

const UPPER_STOREY = [
  ...createBed([0.06, 2.15], [2.4, 4.1], NAVY),
  ...[1.85, 4.2].flatMap((z) => [
    createBox([0.08, 0.5], [0, 0.5], [z, z + 0.45], BIRCH),
    createBox([0.18, 0.4], [0.6, 0.85], [z + 0.11, z + 0.34], LAMP),
  ]),
  ...createCabinets([3.86, 4.44], [0, 2.1], 3, 4, WHITE),
  ...createBed([7.06, 9.1], [4.4, 5.5], OCHRE),
  ...createBookcase([10.6, 10.94], [4.2, 5.8]),
].map(raiseToUpperStorey);

const PLANT_POSITIONS = [
  { x: 4.05, z: 0.4 },
  { x: 4.05, z: 5 },
  { x: 10.55, z: 3.75 },
  { x: 10.5, z: 0.5 },
];

export const FURNITURE: readonly Box[] = [
  ...[LIVING_ROOM, KITCHEN, HALL, STUDY, UTILITY_ROOM, UPPER_STOREY].flat(),
  ...PLANT_POSITIONS.map(({ x, z }) =>
    createBox([x - 0.15, x + 0.15], [0, 0.42], [z - 0.15, z + 0.15], CLAY),
  ),
];

export const HOUSE_PLANTS: readonly Sphere[] = PLANT_POSITIONS.flatMap(({ x, z }) =>
  [
    { center: { x, y: 0.66, z }, radius: 0.29 },
    { center: { x: x + 0.04, y: 1.02, z: z - 0.03 }, radius: 0.22 },
  ].map((sphere) => ({ ...sphere, color: "#4C7F45", material: "foliage" as const })),
);
