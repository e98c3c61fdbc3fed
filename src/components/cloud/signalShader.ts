/** Colors come from uniforms, so a new palette or color range never touches the geometry. */
import type { ColorSettings } from "~/lib/database/records";
import { getSignalRgb } from "~/lib/heatmap/palettes";
import { COLOR_LEVEL_COUNT, getColorRange, listLevelDbms } from "~/lib/point-cloud/rasterPalette";
import { CONTOUR_PHASE } from "~/lib/point-cloud/scanModel";

export type Uniforms = Record<string, { value: number | number[] }>;

export function createColorUniforms(settings: ColorSettings): Uniforms {
  const channels = listLevelDbms(settings).flatMap((dbm) => getSignalRgb(dbm, settings));
  return {
    palette: { value: channels.map((channel) => channel / 255) },
    colorMax: { value: settings.colorMax },
    colorRange: { value: getColorRange(settings) },
  };
}

/** Declares the `point` attribute (x, y, z, dBm) and the color lookup, for a vertex shader. */
export const SIGNAL_COLOR_GLSL = `
  attribute vec4 point;
  uniform vec3 palette[${COLOR_LEVEL_COUNT}];
  uniform float colorMax;
  uniform float colorRange;

  vec3 getSignalColor(float dbm) {
    float level = clamp(1.0 + (dbm - colorMax) / colorRange, 0.0, 1.0) * ${COLOR_LEVEL_COUNT - 1}.0;
    int lowerLevel = min(int(level), ${COLOR_LEVEL_COUNT - 2});
    return mix(palette[lowerLevel], palette[lowerLevel + 1], level - float(lowerLevel));
  }
`;

/** Declares a function that is 1 on a contour line and 0 elsewhere, for a fragment shader. */
export const CONTOUR_GLSL = `
  float getContourCoverage(float height, float interval, float widthPx) {
    float level = height / interval + ${CONTOUR_PHASE};
    float distancePx = abs(fract(level + 0.5) - 0.5) / max(fwidth(level), 0.0001);
    return 1.0 - smoothstep(0.5 * widthPx - 0.5, 0.5 * widthPx + 0.5, distancePx);
  }
`;

/** A disc whose rim is darker, so that overlapping points stay distinct. */
export const POINT_FRAGMENT_SHADER = `
  varying vec3 signalColor;

  void main() {
    float radius = 2.0 * length(gl_PointCoord - 0.5);
    if (radius > 1.0) discard;
    gl_FragColor = vec4(signalColor * (1.0 - 0.14 * radius * radius), 1.0);
  }
`;
