import { useMemo, type ReactElement } from "react";

import { listLatticeOffsets } from "~/lib/quick-scan/listLatticeOffsets";

import type { EffectUniforms } from "./effectUniforms";
import type { EffectShader } from "./shaders/commonShader";

const QUAD_POSITIONS = new Float32Array([-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0]);
const QUAD_INDICES = new Uint16Array([0, 1, 2, 0, 2, 3]);

interface EffectLayerProps {
  shader: EffectShader;
  uniforms: EffectUniforms;
  renderOrder: number;
}

/** One instanced draw of quads, which the vertex shader places. No buffer changes per frame. */
export function EffectLayer({ shader, uniforms, renderOrder }: EffectLayerProps): ReactElement {
  const { latticeRadius, vertexShader, fragmentShader } = shader;
  const offsets = useMemo(() => listLatticeOffsets(latticeRadius), [latticeRadius]);
  // The constructor keeps `uniforms` by reference, whereas a prop would be copied.
  const parameters = useMemo(
    () => ({ vertexShader, fragmentShader, uniforms }),
    [vertexShader, fragmentShader, uniforms],
  );

  return (
    <mesh frustumCulled={false} renderOrder={renderOrder}>
      <instancedBufferGeometry instanceCount={offsets.length / 2}>
        <bufferAttribute attach="index" args={[QUAD_INDICES, 1]} />
        <bufferAttribute attach="attributes-position" args={[QUAD_POSITIONS, 3]} />
        <instancedBufferAttribute attach="attributes-latticeOffset" args={[offsets, 2]} />
      </instancedBufferGeometry>
      <shaderMaterial args={[parameters]} transparent premultipliedAlpha depthWrite={false} />
    </mesh>
  );
}
