import { useEffect, useMemo, useState, type ReactElement } from "react";

import type { ColorSettings } from "~/lib/database/records";
import { createTerrainMesh, type TerrainGeometry } from "~/lib/terrain/terrainMesh";
import type { TerrainRecorder } from "~/lib/terrain/terrainRecorder";

import { PointGeometry } from "./PointGeometry";
import { CONTOUR_GLSL, createColorUniforms, SIGNAL_COLOR_GLSL } from "./signalShader";

const PREVIEW_INTERVAL_MS = 750;

const VERTEX_SHADER = `
  ${SIGNAL_COLOR_GLSL}
  attribute float shade;
  varying vec3 signalColor;
  varying vec3 groundPosition;

  void main() {
    signalColor = getSignalColor(point.w) * shade;
    groundPosition = point.xyz;
    gl_Position = projectionMatrix * modelViewMatrix * vec4(point.xyz, 1.0);
  }
`;

/** A translucent sheet with a 1 m grid draped over it, which shows the shape of the ground. */
const FRAGMENT_SHADER = `
  ${CONTOUR_GLSL}
  varying vec3 signalColor;
  varying vec3 groundPosition;

  void main() {
    float line = max(
      getContourCoverage(groundPosition.x, 1.0, 2.0),
      getContourCoverage(groundPosition.z, 1.0, 2.0)
    );
    gl_FragColor = vec4(mix(signalColor, vec3(1.0), 0.6 * line), 0.6 + 0.3 * line);
  }
`;

interface TerrainPreview extends TerrainGeometry {
  points: Float32Array;
  revision: number;
}

interface LiveTerrainProps {
  recorder: TerrainRecorder;
  colorSettings: ColorSettings;
}

/** A child of `ArScene`: the ground around the camera as it is recorded. */
export function LiveTerrain({ recorder, colorSettings }: LiveTerrainProps): ReactElement | null {
  const uniforms = useMemo(() => createColorUniforms(colorSettings), [colorSettings]);
  const [preview, setPreview] = useState<TerrainPreview | null>(null);

  useEffect(() => {
    let revision = 0;
    const timer = setInterval(() => {
      const points = recorder.takePreviewPoints();
      if (points) setPreview({ points, ...createTerrainMesh(points), revision: revision++ });
    }, PREVIEW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  if (preview === null) return null;
  const { revision, ...geometry } = preview;
  return (
    <mesh frustumCulled={false}>
      <PointGeometry key={revision} {...geometry} />
      <shaderMaterial
        transparent
        vertexShader={VERTEX_SHADER}
        fragmentShader={FRAGMENT_SHADER}
        uniforms={uniforms}
      />
    </mesh>
  );
}
