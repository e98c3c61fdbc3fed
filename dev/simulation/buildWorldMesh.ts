import { FURNITURE } from "./furniture";
import { getGroundY } from "./garden";
import { HOUSE_DIMENSIONS } from "./house";
import { MATERIALS, type Box, type Finish, type Sphere } from "./solids";
import { WORLD_BOXES, WORLD_SPHERES } from "./world";

const SPHERE_SEGMENT_COUNT = 10;
const LAWN: Finish = { color: "#6E9A4C", material: "foliage" };
const SHADOW_MARGIN_M = 0.22;

/** Fine under the garden and coarse toward the horizon. */
const GROUND_GRID_LINES = [
  -80,
  -20,
  ...Array.from({ length: 25 }, (_, index) => index - 3),
  30,
  80,
];

type Vector = readonly [x: number, y: number, z: number];

interface Vertex {
  position: Vector;
  normal: Vector;
}

/** Unindexed triangles. A finish is red, green and blue from 0 to 1, then the material's index. */
interface WorldMesh {
  positions: Float32Array;
  normals: Float32Array;
  finishes: Float32Array;
}

/** The corners of a quad's two triangles, as offsets along its two edges. */
const QUAD_CORNERS = [0b00, 0b10, 0b11, 0b00, 0b11, 0b01].map(
  (bits) => [bits >> 1, bits & 1] as readonly [0 | 1, 0 | 1],
);

function createGrid(count: number, getVertex: (u: number, v: number) => Vertex): Vertex[] {
  return Array.from({ length: count * count }, (_, index) =>
    QUAD_CORNERS.map(([u, v]) => getVertex(Math.floor(index / count) + u, (index % count) + v)),
  ).flat();
}

function triangulateBox({ x, y, z }: Box): Vertex[] {
  return ([0, 1] as const).flatMap((side) => {
    const sign = 2 * side - 1;
    const corners = side === 1 ? QUAD_CORNERS : [...QUAD_CORNERS].reverse();
    return [
      corners.map(([u, v]): Vertex => ({ position: [x[side], y[u], z[v]], normal: [sign, 0, 0] })),
      corners.map(([u, v]): Vertex => ({ position: [x[v], y[side], z[u]], normal: [0, sign, 0] })),
      corners.map(([u, v]): Vertex => ({ position: [x[u], y[v], z[side]], normal: [0, 0, sign] })),
    ].flat();
  });
}

function triangulateSphere({ center, radius }: Sphere): Vertex[] {
  return createGrid(SPHERE_SEGMENT_COUNT, (u, v) => {
    const polarAngle = (Math.PI * v) / SPHERE_SEGMENT_COUNT;
    const azimuth = (2 * Math.PI * u) / SPHERE_SEGMENT_COUNT;
    const x = Math.sin(polarAngle) * Math.cos(azimuth);
    const y = Math.cos(polarAngle);
    const z = Math.sin(polarAngle) * Math.sin(azimuth);
    return {
      position: [center.x + x * radius, center.y + y * radius, center.z + z * radius],
      normal: [x, y, z],
    };
  });
}

function triangulateGround(): Vertex[] {
  return createGrid(GROUND_GRID_LINES.length - 1, (u, v) => {
    const x = GROUND_GRID_LINES[v] ?? 0;
    const z = GROUND_GRID_LINES[u] ?? 0;
    const y = getGroundY(x, z);
    const normal: Vector = [y - getGroundY(x + 1, z), 1, y - getGroundY(x, z + 1)];
    return { position: [x, y, z], normal };
  });
}

function encodeFinish({ color, material = "plain" }: Finish): number[] {
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
  return [...channels, MATERIALS.indexOf(material)];
}

export function buildWorldMesh(): WorldMesh {
  const parts = [
    ...WORLD_BOXES.map((box) => ({ vertices: triangulateBox(box), finish: box })),
    ...WORLD_SPHERES.map((sphere) => ({ vertices: triangulateSphere(sphere), finish: sphere })),
    { vertices: triangulateGround(), finish: LAWN },
  ];
  const vertices = parts.flatMap((part) => part.vertices);
  return {
    positions: Float32Array.from(vertices.flatMap((vertex) => vertex.position)),
    normals: Float32Array.from(vertices.flatMap((vertex) => vertex.normal)),
    finishes: Float32Array.from(
      parts.flatMap((part) => {
        const finish = encodeFinish(part.finish);
        return part.vertices.flatMap(() => finish);
      }),
    ),
  };
}

/**
 * Returns a quad on the floor under each low piece of furniture. A footprint is the vertex's offset
 * from the center of the piece, then the half size of the piece, both in x and z.
 */
export function buildShadowMesh(): { positions: Float32Array; footprints: Float32Array } {
  const { storeyHeight } = HOUSE_DIMENSIONS;
  const casters = FURNITURE.filter(
    ({ x, y, z }) =>
      y[0] % storeyHeight < 0.8 && y[1] - y[0] > 0.03 && Math.min(x[1] - x[0], z[1] - z[0]) > 0.28,
  );
  const vertices = casters.flatMap(({ x, y, z }) => {
    const halfX = (x[1] - x[0]) / 2;
    const halfZ = (z[1] - z[0]) / 2;
    const floorY = y[0] - (y[0] % storeyHeight) + 0.015;
    return QUAD_CORNERS.map(([u, v]) => {
      const offsetX = (2 * v - 1) * (halfX + SHADOW_MARGIN_M);
      const offsetZ = (2 * u - 1) * (halfZ + SHADOW_MARGIN_M);
      return {
        position: [x[0] + halfX + offsetX, floorY, z[0] + halfZ + offsetZ],
        footprint: [offsetX, offsetZ, halfX, halfZ],
      };
    });
  });
  return {
    positions: Float32Array.from(vertices.flatMap((vertex) => vertex.position)),
    footprints: Float32Array.from(vertices.flatMap((vertex) => vertex.footprint)),
  };
}
