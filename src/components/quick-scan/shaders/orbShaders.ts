import { COMMON_SHADER, LATTICE_SHADER, type EffectShader } from "./commonShader";

const LATTICE_RADIUS = 11;

const ORB_VERTEX_HEADER = /* glsl */ `
  ${LATTICE_SHADER}
  varying vec2 vCorner;
  varying vec3 vColor;
  varying float vPhase;

  // Sets the varyings. A stronger signal makes a larger orb.
  Site prepareOrb(out float radius, out float height) {
    Site site = getSite(0.56, 0.8, ${LATTICE_RADIUS}.0);
    vCorner = position.xy;
    vColor = brighten(site.signal.color);
    vPhase = uTime * (0.8 + 0.5 * site.random.x) + site.random.y * TAU;
    radius = mix(0.04, 0.085, site.signal.strength) * (0.8 + 0.4 * site.random.y) * site.presence;
    height = 0.25 + 0.85 * site.random.x + 0.05 * sin(vPhase);
    return site;
  }`;

const ORB_FRAGMENT_HEADER = /* glsl */ `
  ${COMMON_SHADER}
  varying vec2 vCorner;
  varying vec3 vColor;
  varying float vPhase;`;

/** The light that each orb casts on the floor. */
const POOLS: EffectShader = {
  latticeRadius: LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${ORB_VERTEX_HEADER}

    void main() {
      float radius, height;
      Site site = prepareOrb(radius, height);
      vColor *= 1.15 - 0.6 * height;
      gl_Position = projectOnFloor(site.position, position.xy * (0.2 * site.presence + 3.0 * radius));
    }`,
  fragmentShader: /* glsl */ `
    ${ORB_FRAGMENT_HEADER}

    void main() {
      float range = length(vCorner);
      float pool = pow(max(1.0 - range, 0.0), 2.0);
      float wave = fract(vPhase / TAU);
      float ring = exp(-55.0 * abs(range - 0.1 - 0.6 * wave)) * sin(wave * TAU / 2.0);
      gl_FragColor = composeLight(vColor * (0.75 * pool + 0.4 * ring), 0.0);
    }`,
};

/** A thread of light ties each orb to its place on the floor. */
const BEAMS: EffectShader = {
  latticeRadius: LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${ORB_VERTEX_HEADER}

    void main() {
      float radius, height;
      Site site = prepareOrb(radius, height);
      vec3 center = site.position + vec3(0.0, (0.5 + 0.5 * position.y) * height, 0.0);
      gl_Position = projectBillboard(center, vec2(position.x * 0.012 * site.presence, 0.0));
    }`,
  fragmentShader: /* glsl */ `
    ${ORB_FRAGMENT_HEADER}

    void main() {
      float spark = pow(fract(vPhase * 0.3 - vCorner.y * 0.5), 5.0);
      gl_FragColor = composeLight(vColor * pow(max(1.0 - abs(vCorner.x), 0.0), 2.0) * (0.25 + 0.6 * spark), 0.0);
    }`,
};

const ORBS: EffectShader = {
  latticeRadius: LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${ORB_VERTEX_HEADER}

    void main() {
      float radius, height;
      Site site = prepareOrb(radius, height);
      gl_Position = projectBillboard(site.position + vec3(0.0, height, 0.0), position.xy * radius * 3.0);
    }`,
  fragmentShader: /* glsl */ `
    ${ORB_FRAGMENT_HEADER}

    void main() {
      // The glass shell has radius 1 here, and the halo reaches 3.
      vec2 point = vCorner * 3.0;
      float range = length(point);
      float inside = 1.0 - smoothstep(0.96, 1.04, range);
      float depth = sqrt(max(1.0 - range * range, 0.0));

      vec2 swirl = point * (2.6 - depth) + 0.5 * sin(point.yx * 3.0 + vPhase * vec2(1.3, -1.0));
      float plasma = pow(1.0 - abs(sin(swirl.x * 1.4 + vPhase) * 0.6 + sin(swirl.y * 1.7) * 0.4), 3.0);
      float core = exp(-4.5 * range * range) * (0.85 + 0.15 * sin(vPhase * 2.0));
      float fresnel = pow(1.0 - depth, 2.0);
      vec3 body = vColor * (0.55 + 0.35 * plasma + 0.6 * fresnel + core) + 0.85 * core + 0.3 * fresnel;
      vec3 halo = vColor * 0.62 * pow(clamp((3.0 - range) / 2.0, 0.0, 1.0), 3.2);
      gl_FragColor = composeLight(mix(halo, body, inside), 0.85 * inside);
    }`,
};

export const ORB_SHADERS = [POOLS, BEAMS, ORBS];
