import { COMMON_SHADER, LATTICE_SHADER, type EffectShader } from "./commonShader";

const EMBER_LATTICE_RADIUS = 14;

/** Plates of crust drift on a melt. The stronger the signal, the more of it is molten. */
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

    float getNoise(vec2 point) {
      vec2 cell = floor(point);
      vec2 weight = smoothstep(0.0, 1.0, point - cell);
      vec2 lower = vec2(getHash(cell).x, getHash(cell + vec2(1.0, 0.0)).x);
      vec2 upper = vec2(getHash(cell + vec2(0.0, 1.0)).x, getHash(cell + 1.0).x);
      vec2 blended = mix(lower, upper, weight.y);
      return mix(blended.x, blended.y, weight.x);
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

      vec2 drifted = point * 3.0 + uTime * vec2(0.1, 0.06);
      float plateRandom = 0.0;
      float depth = getPlateDepth(drifted, plateRandom);
      float current = getNoise(point * 1.15 - uTime * vec2(0.07, 0.12));
      float grain = 0.6 * getNoise(drifted * 4.0) + 0.4 * getNoise(drifted * 13.0);

      // Rivers of open melt wind between fields of plates, and the shore is always molten.
      float river = 1.0 - smoothstep(0.0, mix(0.1, 0.3, signal.strength), abs(current - 0.5));
      float shore = 1.0 - smoothstep(0.1, 0.19, signal.proximity);
      float gap = mix(0.03, 0.07, signal.strength) + 0.42 * river * river + 0.6 * shore;
      float inset = depth - gap + 0.07 * (grain - 0.5);
      float crust = smoothstep(-softness, softness, inset);

      float streak = 1.0 - abs(2.0 * getNoise(vec2(current * 22.0 - uTime * 0.5, dot(point, vec2(2.4, 1.9)) - uTime)) - 1.0);
      float heat = smoothstep(-0.02, 0.3, -inset) * (0.45 + 0.55 * streak * streak);
      vec3 meltColor = mix(pow(melt, vec3(1.5)) * 0.72, melt, min(1.8 * heat + 0.2, 1.0)) + 0.42 * heat * heat * streak;
      vec3 rock = (0.03 + signal.color * (0.1 + 0.1 * plateRandom)) * (0.4 + 1.2 * grain);
      vec3 crustColor = rock + pow(melt, vec3(1.6)) * 0.6 * exp(-(6.0 + 12.0 * grain) * max(inset, 0.0));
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
