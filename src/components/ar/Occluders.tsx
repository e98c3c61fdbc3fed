import { useFrame } from "@react-three/fiber";
import { useRef, useState, type ReactElement } from "react";
import type { BufferGeometry, Points, ShaderMaterial } from "three";

import { MAX_OCCLUDER_COUNT, type OccluderBuffer } from "~/lib/ar/occluderBuffer";

const VERTEX_SHADER = /* glsl */ `
  uniform float uHeightPx;
  // The tangent of the angle that a disc's radius covers. Discs this large leave no gaps.
  const float RADIUS = 0.014;

  void main() {
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    gl_PointSize = RADIUS * projectionMatrix[1][1] * uHeightPx;
  }`;

const FRAGMENT_SHADER = /* glsl */ `
  void main() {
    if (distance(gl_PointCoord, vec2(0.5)) > 0.5) discard;
    gl_FragColor = vec4(0.0);
  }`;

/** Draws each point as an invisible disc in the depth buffer. */
export function Occluders({ occluders }: { occluders: OccluderBuffer }): ReactElement {
  const pointsRef = useRef<Points<BufferGeometry, ShaderMaterial>>(null);
  const uploadedCountRef = useRef(0);
  const [parameters] = useState(() => ({
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uHeightPx: { value: 0 } },
  }));

  useFrame(({ size, viewport }) => {
    if (pointsRef.current === null) return;
    const { geometry, material } = pointsRef.current;
    material.uniforms.uHeightPx!.value = size.height * viewport.dpr;
    geometry.setDrawRange(0, Math.min(occluders.totalCount, MAX_OCCLUDER_COUNT));
    geometry.getAttribute("position").needsUpdate =
      uploadedCountRef.current !== occluders.totalCount;
    uploadedCountRef.current = occluders.totalCount;
  });

  return (
    <points ref={pointsRef} frustumCulled={false}>
      <bufferGeometry>
        <bufferAttribute attach="attributes-position" args={[occluders.positions, 3]} />
      </bufferGeometry>
      <shaderMaterial args={[parameters]} colorWrite={false} />
    </points>
  );
}
