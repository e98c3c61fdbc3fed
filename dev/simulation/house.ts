import {
  createBox,
  subtractBounds,
  type Bounds,
  type Box,
  type Finish,
  type Range,
} from "./solids";

/** In meters. The house spans x from 0 to `width` and z from 0 to `depth`; its floor is y = 0. */
export const HOUSE_DIMENSIONS = {
  width: 11,
  depth: 8,
  storeyHeight: 2.8,
  ceilingHeight: 2.6,
  /** From the ground floor to the upper ceiling. */
  height: 5.4,
  stairStepCount: 14,
} as const;

const { width, depth, storeyHeight, ceilingHeight, height, stairStepCount } = HOUSE_DIMENSIONS;

/** Each room brings its own half of a wall, so that the two sides can differ in color. */
const HALF_WALL = 0.06;
const FRAME_WIDTH = 0.07;
const STAIRS = { x: [5.95, 6.94], z: [2.2, 5.84] } as const;

const OAK: Finish = { color: "#B98A5C", material: "planks" };
const STONE: Finish = { color: "#B9B7B0", material: "tiles" };
const BRICK: Finish = { color: "#B0705A", material: "brick" };
const WHITE: Finish = { color: "#F3F1EC" };

interface Room {
  name: string;
  storey: number;
  x: Range;
  z: Range;
  wallColor: string;
  floor: Finish;
}

export const ROOMS: readonly Room[] = [
  { name: "Living room", storey: 0, x: [0, 4.5], z: [0, 4.5], wallColor: "#A9BDB8", floor: OAK },
  { name: "Kitchen", storey: 0, x: [0, 4.5], z: [4.5, 8], wallColor: "#EADFC8", floor: STONE },
  { name: "Hall", storey: 0, x: [4.5, 7], z: [0, 8], wallColor: "#DDD8CE", floor: OAK },
  { name: "Study", storey: 0, x: [7, 11], z: [0, 4.2], wallColor: "#8FA3BC", floor: OAK },
  { name: "Utility room", storey: 0, x: [7, 11], z: [4.2, 8], wallColor: "#CFDADC", floor: STONE },
  { name: "Bedroom", storey: 1, x: [0, 4.5], z: [0, 8], wallColor: "#D6BFB4", floor: OAK },
  { name: "Landing", storey: 1, x: [4.5, 7], z: [0, 8], wallColor: "#DDD8CE", floor: OAK },
  { name: "Guest room", storey: 1, x: [7, 11], z: [0, 8], wallColor: "#BFCBA8", floor: OAK },
];

/** An opening in the wall at `axis` = `offset`, covering `span` of the other horizontal axis. */
interface Opening {
  axis: "x" | "z";
  offset: number;
  span: Range;
  y: Range;
  isWindow: boolean;
}

function createDoor(axis: Opening["axis"], offset: number, span: Range, storey = 0): Opening {
  const floorY = storey * storeyHeight;
  return { axis, offset, span, y: [floorY, floorY + 2.1], isWindow: false };
}

function createWindows(axis: Opening["axis"], offset: number, span: Range): Opening[] {
  return [0, storeyHeight].map((floorY) => ({
    axis,
    offset,
    span,
    y: [floorY + 1, floorY + 2.2],
    isWindow: true,
  }));
}

const GARDEN_DOOR = createDoor("z", depth, [5, 6.4]);

const OPENINGS: readonly Opening[] = [
  createDoor("x", 4.5, [0.8, 2]),
  createDoor("x", 4.5, [6.3, 7.5]),
  createDoor("z", 4.5, [2.2, 4]),
  createDoor("x", 7, [0.6, 1.7]),
  createDoor("x", 7, [6.4, 7.5]),
  createDoor("z", 4.2, [8.9, 10]),
  GARDEN_DOOR,
  createDoor("x", 4.5, [0.8, 2], 1),
  createDoor("x", 4.5, [6.3, 7.5], 1),
  createDoor("x", 7, [0.6, 1.7], 1),
  ...createWindows("z", 0, [1.4, 3.4]),
  ...createWindows("z", 0, [8.2, 10]),
  ...createWindows("x", 0, [5.4, 7]),
  ...createWindows("z", depth, [1.2, 3.4]),
  ...createWindows("z", depth, [8.2, 9.8]),
  ...createWindows("x", width, [1.2, 3]),
];

function getOpeningBounds({ axis, offset, span, y }: Opening, halfDepth: number): Bounds {
  const across: Range = [offset - halfDepth, offset + halfDepth];
  return axis === "x" ? { x: across, y, z: span } : { x: span, y, z: across };
}

function createFrame(opening: Opening): Box[] {
  const { span, y, isWindow } = opening;
  const middle = (span[0] + span[1]) / 2;
  const createPart = (partSpan: Range, partY: Range, halfDepth = 0.09): Box => ({
    ...getOpeningBounds({ ...opening, span: partSpan, y: partY }, halfDepth),
    ...WHITE,
  });
  const frame = [
    createPart([span[0], span[0] + FRAME_WIDTH], y),
    createPart([span[1] - FRAME_WIDTH, span[1]], y),
    createPart(span, [y[1] - FRAME_WIDTH, y[1]]),
  ];
  if (!isWindow) return frame;
  const sill = createPart(span, [y[0], y[0] + FRAME_WIDTH], 0.14);
  return [...frame, sill, createPart([middle - 0.025, middle + 0.025], y, 0.03)];
}

/** Returns four walls just inside the given bounds. */
function createWalls({ x, y, z }: Bounds, finish: Finish): Box[] {
  return [
    createBox([x[0], x[0] + HALF_WALL], y, z, finish),
    createBox([x[1] - HALF_WALL, x[1]], y, z, finish),
    createBox(x, y, [z[0], z[0] + HALF_WALL], finish),
    createBox(x, y, [z[1] - HALF_WALL, z[1]], finish),
  ];
}

function createRoom({ storey, x, z, wallColor, floor }: Room): Box[] {
  const floorY = storey * storeyHeight;
  const ceilingY = floorY + ceilingHeight;
  return [
    ...createWalls({ x, y: [floorY, ceilingY], z }, { color: wallColor, material: "plaster" }),
    createBox(x, [floorY - 0.1, floorY], z, floor),
    createBox(x, [ceilingY, ceilingY + 0.1], z, { ...WHITE, material: "plaster" }),
  ];
}

/** The stairs climb toward -z, with a banister on their open side. */
function createStairs(): Box[] {
  const tread = (STAIRS.z[1] - STAIRS.z[0]) / stairStepCount;
  const railX: Range = [STAIRS.x[0], STAIRS.x[0] + 0.04];
  return Array.from({ length: stairStepCount }, (_, index) => {
    const topY = ((index + 1) * storeyHeight) / stairStepCount;
    const z: Range = [STAIRS.z[1] - (index + 1) * tread, STAIRS.z[1] - index * tread];
    return [
      createBox(STAIRS.x, [0, topY - 0.04], z, WHITE),
      createBox(STAIRS.x, [topY - 0.04, topY], [z[0], z[1] + 0.02], { color: "#8F633C" }),
      createBox(railX, [topY, topY + 0.9], [z[0] + 0.11, z[0] + 0.15], WHITE),
      createBox(railX, [topY + 0.9, topY + 0.95], z, { color: "#8F633C" }),
    ];
  }).flat();
}

function createShell(): Box[] {
  const exterior: Bounds = {
    x: [-HALF_WALL, width + HALF_WALL],
    y: [-1, height + 0.1],
    z: [-HALF_WALL, depth + HALF_WALL],
  };
  const stairwell: Bounds = { ...STAIRS, y: [ceilingHeight - 0.01, storeyHeight + 0.01] };
  const holes = [stairwell, ...OPENINGS.map((opening) => getOpeningBounds(opening, 0.2))];
  return holes.reduce(
    (boxes: Box[], hole) => boxes.flatMap((box) => subtractBounds(box, hole)),
    [...ROOMS.flatMap(createRoom), ...createWalls(exterior, BRICK)],
  );
}

/** Walls, floors and ceilings. */
export const HOUSE_SHELL: readonly Box[] = createShell();

export const HOUSE_FITTINGS: readonly Box[] = [
  ...OPENINGS.flatMap(createFrame),
  ...createStairs(),
  // The door is closed, so that a scan of the garden does not include the floor of the hall.
  { ...getOpeningBounds(GARDEN_DOOR, HALF_WALL), color: "#3F5E66" },
  createBox([-0.5, width + 0.5], [height + 0.1, height + 0.35], [-0.5, depth + 0.5], {
    color: "#4A4F57",
  }),
];
