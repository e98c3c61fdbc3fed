/**
 * Returns x, z pairs of the integer points within `radius` of the origin. The farthest come first,
 * so that translucent instances around the camera blend in the right order without sorting.
 */
export function listLatticeOffsets(radius: number): Float32Array {
  const offsets: [x: number, z: number][] = [];
  for (let x = -radius; x <= radius; x++) {
    for (let z = -radius; z <= radius; z++) {
      if (Math.hypot(x, z) <= radius) offsets.push([x, z]);
    }
  }
  offsets.sort((left, right) => Math.hypot(...right) - Math.hypot(...left));
  return Float32Array.from(offsets.flat());
}
