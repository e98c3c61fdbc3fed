import { COMMON_SHADER, LATTICE_SHADER, type EffectShader } from "./commonShader";

const EMBER_LATTICE_RADIUS = 14;

/** Plates of crust drift on a melt. They shrink where the signal is strong, as if it were heat. */
const FLOOR: EffectShader = {
  latticeRadius: 0,
  vertexShader: /* glsl */ `
    ${LATTICE_SHADER}
    varying vec2 vPoint;

    void main() {
      vec2 offset = position.xy * FIELD_SIDE * 0.5;
      vPoint = uLatestReading.xz + vec2(offset.x, -offset.y);
      gl_Position = projectOnFloor(vec3(uLatestReading.x, uFloorY, uLatestReading.z), offset);
    }`,
  fragmentShader: /* glsl */ `
    ${COMMON_SHADER}
    varying vec2 vPoint;

    // Folds the plane with a few moving waves, which reads as a slow viscous current.
    vec2 applyFlow(vec2 point) {
      point += 0.16 * sin(point.yx * 1.7 + uTime * vec2(0.5, 0.37));
      point += 0.07 * sin(point.yx * 4.3 - uTime * vec2(0.62, 0.8));
      return point + 0.018 * sin(point.yx * 13.0 + uTime);
    }

    // Returns the distance to the nearest gap between Voronoi cells, with rounded corners.
    float getPlateDepth(vec2 point, out float plateRandom) {
      vec2 origin = floor(point);
      float nearest = 9.0;
      float weightSum = 0.0;
      for (int index = 0; index < 9; index++) {
        vec2 cell = origin + vec2(index % 3 - 1, index / 3 - 1);
        vec2 random = getHash(cell);
        float range = distance(point, cell + 0.1 + 0.8 * random);
        weightSum += exp(-14.0 * range);
        if (range < nearest) plateRandom = random.x;
        nearest = min(nearest, range);
      }
      return -log(max(weightSum - exp(-14.0 * nearest), 1e-9)) / 14.0 - nearest;
    }

    void main() {
      vec2 point = applyFlow(vPoint);
      Signal signal = sampleSignal(mix(vPoint, point, 0.7));
      if (signal.proximity <= 0.0) discard;
      vec3 melt = brighten(signal.color);
      float range = distance(vPoint, cameraPosition.xz);
      float softness = 0.012 + 0.008 * range;

      float plateRandom = 0.0;
      float depth = getPlateDepth(point * 3.4 + uTime * vec2(0.1, 0.06), plateRandom);
      float shore = 1.0 - smoothstep(0.1, 0.2, signal.proximity);
      float swell = 0.5 + 0.5 * sin(point.x * 1.3 + uTime * 0.6) * sin(point.y * 1.6 - uTime * 0.45);
      float gap = mix(0.04, 0.2, signal.strength) * (0.4 + 1.5 * swell) + 0.6 * shore;
      float crust = smoothstep(gap - softness, gap + softness, depth);

      float streak = 0.5 + 0.5 * sin(depth * 26.0 - uTime * 2.2 + 5.0 * swell);
      float core = 1.0 - smoothstep(0.0, 0.09, depth);
      vec3 meltColor = melt * (0.74 + 0.14 * streak + 0.2 * core) + core * core * (0.12 + 0.4 * swell);
      vec3 crustColor = signal.color * (0.13 + 0.14 * plateRandom) + melt * 0.62 * exp(-9.0 * max(depth - gap, 0.0));
      vec3 color = mix(meltColor, crustColor, crust);

      float pulse = exp(-9.0 * abs(distance(vPoint, uLatestReading.xz) - 0.6 - uReadingAge * 2.6));
      color += uMotion * pulse * 0.4 * melt * max(1.0 - uReadingAge, 0.0);

      float rim = exp(-70.0 * abs(signal.proximity - 0.1));
      float body = smoothstep(0.09, 0.105, signal.proximity);
      float halo = pow(min(signal.proximity / 0.1, 1.0), 2.5);
      color = mix(melt * 0.5 * halo, color, body) + rim * 0.55;
      gl_FragColor = composeLight(color, 0.94 * body) * (1.0 - smoothstep(4.5, 7.0, range));
    }`,
};

const EMBERS: EffectShader = {
  latticeRadius: EMBER_LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${LATTICE_SHADER}
    varying vec2 vCorner;
    varying vec3 vColor;

    void main() {
      Site site = getSite(0.3, 1.0, ${EMBER_LATTICE_RADIUS}.0);
      float life = fract(uTime * (0.14 + 0.16 * site.random.x) + site.random.y);
      vec2 sway = 0.1 * life * sin(life * 7.0 + site.random * TAU);
      float height = life * mix(0.35, 1.5, site.signal.strength);
      float size = (0.022 + 0.04 * site.random.x * site.random.x) * site.presence * uMotion;
      vCorner = position.xy;
      vColor = brighten(site.signal.color) * smoothstep(0.0, 0.1, life) * (1.0 - life * life);
      gl_Position = projectBillboard(site.position + vec3(sway.x, height, sway.y), position.xy * size);
    }`,
  fragmentShader: /* glsl */ `
    ${COMMON_SHADER}
    varying vec2 vCorner;
    varying vec3 vColor;

    void main() {
      float glow = pow(max(1.0 - length(vCorner), 0.0), 2.5);
      gl_FragColor = composeLight((vColor * 1.5 + getPeak(vColor) * glow) * glow, 0.0);
    }`,
};

export const LAVA_SHADERS = [FLOOR, EMBERS];
