export const VOXEL_SIZE_M = 0.05;

const VOXELS_PER_METER = 1 / VOXEL_SIZE_M;

/** Each axis takes 17 bits of a key, which is unique within 3.2 km of the origin. */
const AXIS_RANGE = 2 ** 17;

interface VoxelIndex {
  /**
   * Returns the index of the voxel that contains the position. Voxels are numbered in order of
   * insertion. Returns -1 for a new voxel when the index is at capacity.
   */
  findOrInsert(x: number, y: number, z: number): number;
}

/** An open-addressing hash table. A Map would box every key and pause to rehash as it grows. */
export function createVoxelIndex(capacity: number): VoxelIndex {
  const slotMask = 2 ** Math.ceil(Math.log2(capacity * 2)) - 1;
  const indexBySlot = new Int32Array(slotMask + 1).fill(-1);
  const keyByIndex = new Float64Array(capacity);
  const { floor, imul } = Math;
  let voxelCount = 0;

  return {
    findOrInsert(x, y, z) {
      const column = floor(x * VOXELS_PER_METER);
      const layer = floor(y * VOXELS_PER_METER);
      const row = floor(z * VOXELS_PER_METER);
      const key = (column * AXIS_RANGE + layer) * AXIS_RANGE + row;
      let slot = (imul(column, 73856093) ^ imul(layer, 19349663) ^ imul(row, 83492791)) & slotMask;
      for (let index = indexBySlot[slot]!; index >= 0; index = indexBySlot[slot]!) {
        if (keyByIndex[index] === key) return index;
        slot = (slot + 1) & slotMask;
      }
      if (voxelCount === capacity) return -1;
      indexBySlot[slot] = voxelCount;
      keyByIndex[voxelCount] = key;
      return voxelCount++;
    },
  };
}
