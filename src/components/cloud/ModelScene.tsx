import { useThree } from "@react-three/fiber";
import { useEffect, useMemo, type ReactElement } from "react";

import type { ColorSettings } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { FACING_COUNT } from "~/lib/point-cloud/facings";
import { getVisibleFacings, type ModelView } from "~/lib/point-cloud/modelView";
import { getFocalLength, getViewProjectionMatrix } from "~/lib/point-cloud/orbitCamera";
import { getSceneRadius } from "~/lib/point-cloud/roomBox";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

import { PointGeometry } from "./PointGeometry";
import {
  CONTOUR_GLSL,
  createColorUniforms,
  POINT_FRAGMENT_SHADER,
  SIGNAL_COLOR_GLSL,
  type Uniforms,
} from "./signalShader";

/** A uniform cannot portably hold Infinity. */
const UNBOUNDED_HEIGHT_M = 1e6;

const CLOUD_VERTEX_SHADER = `
  ${SIGNAL_COLOR_GLSL}
  attribute float shade;
  attribute float facing;
  uniform mat4 viewProjection;
  uniform vec2 slice;
  uniform float isFacingVisible[${FACING_COUNT}];
  uniform float pointScale;
  uniform float pixelRatio;
  varying vec3 signalColor;

  void main() {
    bool isVisible = isFacingVisible[int(facing)] > 0.5 && point.y >= slice.x && point.y <= slice.y;
    signalColor = getSignalColor(point.w) * shade;
    // A position outside the clip volume discards the point.
    gl_Position = isVisible ? viewProjection * vec4(point.xyz, 1.0) : vec4(2.0, 2.0, 2.0, 1.0);
    gl_PointSize = pixelRatio * clamp(pointScale / gl_Position.w, 1.5, 20.0);
  }
`;

const TERRAIN_VERTEX_SHADER = `
  ${SIGNAL_COLOR_GLSL}
  attribute float shade;
  uniform mat4 viewProjection;
  varying vec3 signalColor;
  varying float height;

  void main() {
    signalColor = getSignalColor(point.w) * shade;
    height = point.y;
    gl_Position = viewProjection * vec4(point.xyz, 1.0);
  }
`;

const TERRAIN_FRAGMENT_SHADER = `
  ${CONTOUR_GLSL}
  uniform vec2 slice;
  uniform float contourInterval;
  uniform float pixelRatio;
  varying vec3 signalColor;
  varying float height;

  void main() {
    float contour = getContourCoverage(height, contourInterval, 0.9 * pixelRatio);
    if (height < slice.x || height > slice.y) discard;
    gl_FragColor = vec4(signalColor * (1.0 - 0.42 * contour), 1.0);
  }
`;

/** The value of three's DoubleSide. Importing it would bundle a second copy of three. */
const DOUBLE_SIDE = 2;

/** expo-gl resizes its drawing buffer some frames after the layout, and discards its content. */
const RESIZE_FRAME_COUNT = 10;

interface ModelSceneProps {
  model: ScanModel;
  view: ModelView;
  size: Size;
  colorSettings: ColorSettings;
}

/**
 * A child of a fiber canvas. The camera, slice, cutaway and colors are all uniforms, and the matrix
 * comes from the math that also places the overlays and picks points.
 */
export function ModelScene({ model, view, size, colorSettings }: ModelSceneProps): ReactElement {
  const { points, shades, facings, surface, box, pointSizeM } = model;
  const { camera, slice } = view;
  const pixelRatio = useThree((state) => state.viewport.dpr);
  const invalidate = useThree((state) => state.invalidate);
  useEffect(() => invalidate(RESIZE_FRAME_COUNT), [invalidate, size.width, size.height]);
  const colorUniforms = useMemo(() => createColorUniforms(colorSettings), [colorSettings]);
  const uniforms: Uniforms = {
    ...colorUniforms,
    viewProjection: {
      value: getViewProjectionMatrix(camera, size, getSceneRadius(box, camera.target)),
    },
    slice: {
      value: [
        Math.max(slice?.minY ?? -Infinity, -UNBOUNDED_HEIGHT_M),
        Math.min(slice?.maxY ?? Infinity, UNBOUNDED_HEIGHT_M),
      ],
    },
    isFacingVisible: { value: getVisibleFacings(model, view).map(Number) },
    pointScale: { value: pointSizeM * getFocalLength(size) },
    pixelRatio: { value: pixelRatio },
    contourInterval: { value: surface?.contourIntervalM ?? 1 },
  };

  if (surface) {
    return (
      <mesh frustumCulled={false}>
        <PointGeometry points={points} shades={shades} triangles={surface.triangles} />
        <shaderMaterial
          side={DOUBLE_SIDE}
          vertexShader={TERRAIN_VERTEX_SHADER}
          fragmentShader={TERRAIN_FRAGMENT_SHADER}
          uniforms={uniforms}
        />
      </mesh>
    );
  }
  return (
    <points frustumCulled={false}>
      <PointGeometry points={points} shades={shades} facings={facings} />
      <shaderMaterial
        vertexShader={CLOUD_VERTEX_SHADER}
        fragmentShader={POINT_FRAGMENT_SHADER}
        uniforms={uniforms}
      />
    </points>
  );
}
