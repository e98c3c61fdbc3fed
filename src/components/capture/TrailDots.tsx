import { useLayoutEffect, useRef, useState, type ReactElement } from "react";
import type { InstancedBufferAttribute } from "three";
import { useStore, type StoreApi } from "zustand";

import { MAX_TRAIL_DOT_COUNT, type CaptureState } from "~/lib/capture/captureState";
import type { ColorSettings } from "~/lib/database/records";
import { getSignalRgb } from "~/lib/heatmap/palettes";

/** Two upward-facing triangles that span -1 to 1 on the floor. */
const QUAD_POSITIONS = Float32Array.of(-1, 0, -1, -1, 0, 1, 1, 0, 1, -1, 0, -1, 1, 0, 1, 1, 0, -1);

// Without a depth sensor nothing hides a dot behind a wall, so distant dots fade out.
const VERTEX_SHADER = `
  const float RADIUS_M = 0.085;
  attribute vec3 dotCenter;
  attribute vec3 dotColor;
  varying vec2 vOffset;
  varying vec4 vColor;
  void main() {
    vec4 viewPosition = modelViewMatrix * vec4(dotCenter + position * RADIUS_M, 1.0);
    vOffset = position.xz;
    vColor = vec4(dotColor, 0.95 * (1.0 - smoothstep(6.0, 12.0, length(viewPosition.xyz))));
    gl_Position = projectionMatrix * viewPosition;
  }
`;

const FRAGMENT_SHADER = `
  const float RIM_START = 0.86;
  varying vec2 vOffset;
  varying vec4 vColor;
  void main() {
    float radius = length(vOffset);
    float pixel = fwidth(radius);
    float rim = smoothstep(RIM_START - pixel, RIM_START, radius);
    float coverage = 1.0 - smoothstep(1.0 - pixel, 1.0, radius);
    gl_FragColor = vec4(mix(vColor.rgb, vec3(1.0), rim), vColor.a * coverage);
  }
`;

interface TrailDotsProps {
  store: StoreApi<CaptureState>;
  colorSettings: ColorSettings;
}

/** A fiber node that draws the recent trail on the floor in one instanced call. */
export function TrailDots({ store, colorSettings }: TrailDotsProps): ReactElement {
  const dots = useStore(store, (state) => state.trailDots);
  const [centerValues] = useState(() => new Float32Array(MAX_TRAIL_DOT_COUNT * 3));
  const [colorValues] = useState(() => new Float32Array(MAX_TRAIL_DOT_COUNT * 3));
  const centersRef = useRef<InstancedBufferAttribute>(null);
  const colorsRef = useRef<InstancedBufferAttribute>(null);

  useLayoutEffect(() => {
    const centers = centersRef.current;
    const colors = colorsRef.current;
    if (centers === null || colors === null) return;
    dots.forEach(({ x, y, z, dbm }, index) => {
      const [red, green, blue] = getSignalRgb(dbm, colorSettings);
      centers.setXYZ(index, x, y, z);
      colors.setXYZ(index, red / 255, green / 255, blue / 255);
    });
    centers.needsUpdate = true;
    colors.needsUpdate = true;
  }, [dots, colorSettings]);

  return (
    <mesh frustumCulled={false}>
      <instancedBufferGeometry instanceCount={dots.length}>
        <bufferAttribute attach="attributes-position" args={[QUAD_POSITIONS, 3]} />
        <instancedBufferAttribute
          ref={centersRef}
          attach="attributes-dotCenter"
          args={[centerValues, 3]}
        />
        <instancedBufferAttribute
          ref={colorsRef}
          attach="attributes-dotColor"
          args={[colorValues, 3]}
        />
      </instancedBufferGeometry>
      <shaderMaterial
        transparent
        depthWrite={false}
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
      />
    </mesh>
  );
}
