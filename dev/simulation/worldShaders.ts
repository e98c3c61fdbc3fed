import { HOUSE_DIMENSIONS } from "./house";
import { MATERIALS } from "./solids";

const { width, depth, storeyHeight, ceilingHeight, height } = HOUSE_DIMENSIONS;

const MATERIAL_DEFINES = MATERIALS.map(
  (material, index) => `#define ${material.toUpperCase()} ${index}`,
).join("\n");

export const WORLD_SHADERS = {
  vertexShader: /* glsl */ `
    attribute vec4 finish;
    varying vec3 vPosition;
    varying vec3 vNormal;
    varying vec4 vFinish;

    void main() {
      vPosition = position;
      vNormal = normal;
      vFinish = finish;
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }`,

  fragmentShader: /* glsl */ `
    ${MATERIAL_DEFINES}
    varying vec3 vPosition;
    varying vec3 vNormal;
    varying vec4 vFinish;

    float getHash(vec2 cell) {
      vec2 mixed = fract(cell * vec2(0.3183, 0.3679) + 0.17) * 17.0;
      return fract(mixed.x * mixed.y * (mixed.x + mixed.y));
    }

    // Returns the brightness of rows of slabs, each row shifted by stagger, with dark joints.
    float shadeSlabs(vec2 point, float stagger, float variation) {
      vec2 pixelSize = fwidth(point);
      point.y += floor(point.x) * stagger;
      vec2 joint = smoothstep(vec2(0.0), pixelSize * 1.3, 0.5 - abs(fract(point) - 0.5));
      float contrast = 0.22 / (1.0 + 14.0 * max(pixelSize.x, pixelSize.y));
      return (1.0 + variation * (getHash(floor(point)) - 0.5)) * (1.0 - contrast * (1.0 - joint.x * joint.y));
    }

    void main() {
      int material = int(vFinish.a + 0.5);
      vec3 color = vFinish.rgb;
      vec3 normal = normalize(vNormal);
      float storeyY = mod(vPosition.y + 0.05, ${storeyHeight.toFixed(2)}) - 0.05;

      if (material == PLANKS) color *= shadeSlabs(vPosition.xz / vec2(0.16, 1.3), 0.37, 0.16);
      else if (material == TILES) color *= shadeSlabs(vPosition.xz / 0.55 + 0.13, 0.0, 0.07);
      else if (material == BRICK) color *= shadeSlabs(vec2(vPosition.y / 0.09, (vPosition.x + vPosition.z) / 0.26), 0.5, 0.2);
      else if (material == FOLIAGE) color *= 0.9 + 0.2 * getHash(floor(vPosition.xz * 22.0) + floor(vPosition.y * 22.0));
      else if (material == PLASTER && storeyY < 0.11) color = vec3(0.95, 0.94, 0.92);

      vec3 fromCenter = abs(vPosition - vec3(${width / 2}, ${height / 2}, ${depth / 2}));
      bool isIndoors = all(lessThan(fromCenter, vec3(${width / 2}, ${height / 2 + 0.01}, ${depth / 2})));
      float light = 0.8 + dot(normal, vec3(0.08, 0.15, 0.04));
      if (isIndoors) {
        float edgeDistance = min(storeyY, abs(${ceilingHeight.toFixed(2)} - storeyY));
        light *= 1.0 - 0.24 * (1.0 - abs(normal.y)) / (1.0 + 14.0 * edgeDistance * edgeDistance);
        // Ceiling lamps make a warm pool in the middle of each room.
        vec2 pool = cos((vPosition.xz - vec2(2.3, 2.2)) * vec2(1.8, 1.55));
        color *= mix(vec3(0.84, 0.86, 0.92), vec3(1.06, 1.02, 0.95), 0.5 + 0.25 * (pool.x + pool.y));
      } else {
        light = 0.72 + 0.38 * max(dot(normal, vec3(-0.45, 0.75, 0.48)), -0.3);
      }

      color = material == LAMP ? color : color * light;
      float haze = smoothstep(12.0, 70.0, distance(vPosition, cameraPosition));
      gl_FragColor = vec4(mix(color, vec3(0.76, 0.86, 0.93), haze), 1.0);
    }`,
};

export const SHADOW_SHADERS = {
  vertexShader: /* glsl */ `
    attribute vec4 footprint;
    varying vec4 vFootprint;

    void main() {
      vFootprint = footprint;
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }`,

  fragmentShader: /* glsl */ `
    varying vec4 vFootprint;

    void main() {
      float outside = length(max(abs(vFootprint.xy) - vFootprint.zw + 0.1, 0.0));
      gl_FragColor = vec4(0.0, 0.0, 0.0, 0.32 * (1.0 - smoothstep(0.0, 0.3, outside)));
    }`,
};
