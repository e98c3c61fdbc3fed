import { FIELD_SIDE_M } from "~/lib/quick-scan/signalField";

/** One draw call. Fragments are premultiplied, and no channel exceeds alpha. */
export interface EffectShader {
  vertexShader: string;
  fragmentShader: string;
  /** Instances stand on a lattice of this radius, in cells, around the camera. 0 draws one. */
  latticeRadius: number;
}

/** The uniforms of effectUniforms.ts and helpers, valid in both shader stages. */
export const COMMON_SHADER = /* glsl */ `
  uniform sampler2D uField;
  uniform sampler2D uPalette;
  uniform vec3 uLatestReading;
  uniform float uReadingAge;
  uniform float uFloorY;
  uniform float uTime;
  uniform float uMotion;

  const float FIELD_SIDE = ${FIELD_SIDE_M.toFixed(1)};
  const float TAU = 6.2831853;

  struct Signal {
    vec3 color;
    // From 0 in a dead zone to 1 beside the router.
    float strength;
    // From 1 at a reading to 0 at the limit of its reach.
    float proximity;
  };

  Signal sampleSignal(vec2 point) {
    vec4 texel = texture2D(uField, point / FIELD_SIDE);
    vec2 value = mix(texel.ba, texel.rg, min(uReadingAge, 1.0));
    // The texture repeats, so it is valid only near the latest reading.
    float validity = 1.0 - smoothstep(0.36, 0.47, distance(point, uLatestReading.xz) / FIELD_SIDE);
    vec3 color = texture2D(uPalette, vec2(value.x, 0.5)).rgb;
    return Signal(color, clamp((value.x - 0.12) / 0.68, 0.0, 1.0), value.y * validity);
  }

  vec2 getHash(vec2 cell) {
    vec3 mixed = fract(cell.xyx * vec3(0.1031, 0.103, 0.0973));
    mixed += dot(mixed, mixed.yzx + 33.33);
    return fract((mixed.xx + mixed.yz) * mixed.zy);
  }

  float getPeak(vec3 color) {
    return max(color.r, max(color.g, color.b));
  }

  // Returns the same hue near full brightness, so that the dark end of a palette can glow.
  vec3 brighten(vec3 color) {
    return color / mix(1.0, max(getPeak(color), 0.05), 0.85);
  }

  vec4 composeLight(vec3 light, float opacity) {
    light = min(light, 1.0);
    return vec4(light, max(getPeak(light), opacity));
  }`;

/** For vertex shaders whose instances stand on a lattice that is fixed to the world. */
export const LATTICE_SHADER = /* glsl */ `
  ${COMMON_SHADER}
  attribute vec2 latticeOffset;

  struct Site {
    vec3 position;
    vec2 random;
    Signal signal;
    // From 0 to 1. It shrinks an instance outside the mapped area or about to hit the camera.
    float presence;
  };

  Site getSite(float spacing, float jitter, float radius) {
    vec2 cell = floor(cameraPosition.xz / spacing) + latticeOffset;
    vec2 point = (cell + 0.5 + jitter * (getHash(cell) - 0.5)) * spacing;
    Signal signal = sampleSignal(point);
    float range = distance(point, cameraPosition.xz);
    float presence = smoothstep(0.02, 0.12, signal.proximity)
      * smoothstep(0.55, 1.0, range)
      * (1.0 - smoothstep(radius - 2.5, radius - 1.0, range / spacing));
    return Site(vec3(point.x, uFloorY, point.y), getHash(cell + 71.0), signal, presence);
  }

  vec4 projectBillboard(vec3 center, vec2 offset) {
    vec3 viewCenter = (viewMatrix * vec4(center, 1.0)).xyz;
    // Offsets follow the world's vertical, so that a rolled phone does not roll the instances.
    vec3 toCamera = normalize(-viewCenter);
    vec3 right = normalize(cross(viewMatrix[1].xyz, toCamera));
    vec3 up = cross(toCamera, right);
    return projectionMatrix * vec4(viewCenter + right * offset.x + up * offset.y, 1.0);
  }

  vec4 projectOnFloor(vec3 center, vec2 offset) {
    return projectionMatrix * viewMatrix * vec4(center + vec3(offset.x, 0.0, -offset.y), 1.0);
  }`;
