import { useFrame, useThree } from "@react-three/fiber";
import { useMemo, useRef, type ReactElement } from "react";
import type { BufferAttribute, BufferGeometry } from "three";

import type { ColorSettings } from "~/lib/database/records";
import { CHUNK_POINT_COUNT, getChunkPoints } from "~/lib/point-cloud/cloudBuffer";
import type { CloudRecorder } from "~/lib/point-cloud/cloudRecorder";
import { POINT_STRIDE } from "~/lib/point-cloud/pointFormat";

import {
  createColorUniforms,
  POINT_FRAGMENT_SHADER,
  SIGNAL_COLOR_GLSL,
  type Uniforms,
} from "./signalShader";

/** Points are far smaller than their spacing, so that the camera image shows between them. */
const VERTEX_SHADER = `
  ${SIGNAL_COLOR_GLSL}
  uniform float pixelRatio;
  varying vec3 signalColor;

  void main() {
    signalColor = getSignalColor(point.w);
    gl_Position = projectionMatrix * modelViewMatrix * vec4(point.xyz, 1.0);
    gl_PointSize = pixelRatio * clamp(9.0 / gl_Position.w, 1.5, 7.0);
  }
`;

interface LiveChunkProps {
  buffer: CloudRecorder["buffer"];
  chunkIndex: number;
  uniforms: Uniforms;
}

/** Each chunk has its own GPU buffer, which is uploaded only when the chunk has changed. */
function LiveChunk({ buffer, chunkIndex, uniforms }: LiveChunkProps): ReactElement {
  const geometryRef = useRef<BufferGeometry>(null);
  const attributeRef = useRef<BufferAttribute>(null);
  const uploadedRevision = useRef(0);
  const chunkValues = useMemo(() => {
    const valueCount = CHUNK_POINT_COUNT * POINT_STRIDE;
    return buffer.points.subarray(chunkIndex * valueCount, (chunkIndex + 1) * valueCount);
  }, [buffer, chunkIndex]);

  useFrame(() => {
    const revision = buffer.chunkRevisions[chunkIndex] ?? 0;
    if (revision === uploadedRevision.current || !attributeRef.current) return;
    uploadedRevision.current = revision;
    attributeRef.current.needsUpdate = true;
    geometryRef.current?.setDrawRange(0, getChunkPoints(buffer, chunkIndex).length / POINT_STRIDE);
  });

  return (
    <points frustumCulled={false}>
      <bufferGeometry ref={geometryRef} drawRange-count={0}>
        <bufferAttribute
          ref={attributeRef}
          attach="attributes-point"
          args={[chunkValues, POINT_STRIDE]}
        />
      </bufferGeometry>
      <shaderMaterial
        vertexShader={VERTEX_SHADER}
        fragmentShader={POINT_FRAGMENT_SHADER}
        uniforms={uniforms}
      />
    </points>
  );
}

interface LiveCloudProps {
  recorder: CloudRecorder;
  colorSettings: ColorSettings;
}

/** A child of `ArScene`: the cloud as it grows over the camera image. */
export function LiveCloud({ recorder: { buffer }, colorSettings }: LiveCloudProps): ReactElement {
  const pixelRatio = useThree((state) => state.viewport.dpr);
  const uniforms = useMemo(
    () => ({ ...createColorUniforms(colorSettings), pixelRatio: { value: pixelRatio } }),
    [colorSettings, pixelRatio],
  );
  return (
    <>
      {Array.from(buffer.chunkRevisions, (_, chunkIndex) => (
        <LiveChunk key={chunkIndex} buffer={buffer} chunkIndex={chunkIndex} uniforms={uniforms} />
      ))}
    </>
  );
}
