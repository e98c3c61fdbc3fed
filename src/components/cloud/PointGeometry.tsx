import type { ReactElement } from "react";

import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";

interface PointGeometryProps {
  points: Float32Array;
  shades: Uint8Array;
  facings?: Uint8Array;
  triangles?: Uint32Array;
}

/**
 * Uploads the arrays as they are. Give it a new `key` with new arrays: three frees GPU buffers
 * only when their geometry is disposed.
 */
export function PointGeometry({
  points,
  shades,
  facings,
  triangles,
}: PointGeometryProps): ReactElement {
  return (
    <bufferGeometry drawRange-count={triangles?.length ?? shades.length}>
      <bufferAttribute attach="attributes-point" args={[points, POINT_STRIDE]} />
      <bufferAttribute attach="attributes-shade" args={[shades, 1, true]} />
      {facings && <bufferAttribute attach="attributes-facing" args={[facings, 1]} />}
      {triangles && <bufferAttribute attach="index" args={[triangles, 1]} />}
    </bufferGeometry>
  );
}
