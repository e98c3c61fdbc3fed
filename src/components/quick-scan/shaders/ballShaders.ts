import { COMMON_SHADER, LATTICE_SHADER, type EffectShader } from "./commonShader";

const LATTICE_RADIUS = 12;

const BALL_VARYINGS = /* glsl */ `
  varying vec2 vCorner;
  varying vec3 vColor;
  // From 0 at one impact to 1 at the next.
  varying float vPhase;
  varying float vHeight;
  varying float vSpin;`;

const BALL_VERTEX_HEADER = /* glsl */ `
  ${LATTICE_SHADER}
  ${BALL_VARYINGS}
  const float RADIUS = 0.08;

  float getHeight(Site site, float phase) {
    return mix(0.04, 1.05, site.signal.strength * site.signal.strength) * 4.0 * phase * (1.0 - phase);
  }

  // Sets the varyings. The bounces cross the floor as a wave; without motion, balls hang at their peak.
  Site prepareBall() {
    Site site = getSite(0.48, 0.55, ${LATTICE_RADIUS}.0);
    float delay = dot(site.position.xz, vec2(0.33, 0.21)) + 0.3 * site.random.x;
    vCorner = position.xy;
    vColor = mix(site.signal.color, brighten(site.signal.color), 0.7);
    vPhase = mix(0.5, fract(uTime * 0.9 + delay), uMotion);
    vHeight = getHeight(site, vPhase);
    vSpin = uTime * (2.0 * site.random.x - 1.0) * 3.0 + site.random.y * TAU;
    return site;
  }`;

const BALL_FRAGMENT_HEADER = COMMON_SHADER + BALL_VARYINGS;

/** Each ball's shadow, and the ripple of its last impact. */
const RIPPLES: EffectShader = {
  latticeRadius: LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${BALL_VERTEX_HEADER}

    void main() {
      Site site = prepareBall();
      gl_Position = projectOnFloor(site.position, position.xy * 0.3 * site.presence);
    }`,
  fragmentShader: /* glsl */ `
    ${BALL_FRAGMENT_HEADER}

    void main() {
      float range = length(vCorner);
      float shadow = (1.0 - smoothstep(0.1, 0.36 + 0.3 * vHeight, range)) * 0.6 / (1.0 + 2.5 * vHeight);
      float ripple = exp(-30.0 * abs(range - 0.25 - 0.62 * sqrt(vPhase))) * (1.0 - vPhase);
      float glow = 0.16 * smoothstep(0.0, 0.8, 1.0 - range);
      gl_FragColor = composeLight(vColor * (1.3 * ripple + glow * (1.0 - shadow)), shadow + glow);
    }`,
};

/** A streak from each ball back to where it was a moment ago. */
const TRAILS: EffectShader = {
  latticeRadius: LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${BALL_VERTEX_HEADER}

    void main() {
      Site site = prepareBall();
      float tailHeight = getHeight(site, max(vPhase - 0.2 * uMotion, 0.0));
      float height = mix(min(vHeight, tailHeight), max(vHeight, tailHeight), 0.5 + 0.5 * position.y);
      vCorner.y = 0.5 + 0.5 * position.y * sign(vHeight - tailHeight);
      vec3 center = site.position + vec3(0.0, RADIUS + height, 0.0);
      gl_Position = projectBillboard(center, vec2(position.x * RADIUS * site.presence, 0.0));
    }`,
  fragmentShader: /* glsl */ `
    ${BALL_FRAGMENT_HEADER}

    void main() {
      float width = 0.35 + 0.65 * vCorner.y;
      float streak = (1.0 - smoothstep(0.4 * width, width, abs(vCorner.x))) * vCorner.y * vCorner.y;
      gl_FragColor = composeLight(vColor * 0.6 * streak, 0.0);
    }`,
};

const BALLS: EffectShader = {
  latticeRadius: LATTICE_RADIUS,
  vertexShader: /* glsl */ `
    ${BALL_VERTEX_HEADER}

    void main() {
      Site site = prepareBall();
      float impact = 1.0 - smoothstep(0.0, 0.06, min(vPhase, 1.0 - vPhase));
      float squash = 1.0 - impact * mix(0.1, 0.35, site.signal.strength);
      vec2 size = RADIUS * site.presence * vec2(inversesqrt(squash), squash);
      gl_Position = projectBillboard(site.position + vec3(0.0, size.y + vHeight, 0.0), position.xy * size);
    }`,
  fragmentShader: /* glsl */ `
    ${BALL_FRAGMENT_HEADER}

    void main() {
      float range = length(vCorner);
      float coverage = 1.0 - smoothstep(1.0 - 1.5 * fwidth(range), 1.0, range);
      vec3 normal = vec3(vCorner, sqrt(max(1.0 - range * range, 0.0)));
      vec3 toLight = normalize(vec3(-0.4, 0.7, 0.6));

      vec3 spinAxis = vec3(0.85 * cos(vSpin), 0.53, 0.85 * sin(vSpin));
      float stripe = 1.0 - smoothstep(0.1, 0.14, abs(dot(normal, spinAxis)));
      vec3 albedo = mix(vColor, vec3(1.0), 0.85 * stripe);
      float diffuse = 0.5 + 0.5 * dot(normal, toLight);
      float bounceLight = pow(1.0 - normal.z, 2.0) * (0.5 - 0.3 * normal.y);
      float specular = max(dot(normal, normalize(toLight + vec3(0.0, 0.0, 1.0))), 0.0);
      vec3 color = albedo * (0.16 + 0.92 * diffuse * diffuse + bounceLight)
        + 0.9 * pow(specular, 90.0) + 0.14 * pow(specular, 10.0);
      gl_FragColor = composeLight(color, 1.0) * coverage;
    }`,
};

export const BALL_SHADERS = [RIPPLES, TRAILS, BALLS];
