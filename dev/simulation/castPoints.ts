import { AR_POINT_STRIDE, type ArPointBatch, type ArPose } from "~/services/arTracking";

import { createRayCaster } from "./world";

/** The sensor sees more than a screen shows. This is the tangent of half of its angle. */
const HALF_FIELD_TANGENT = 0.7;

/** `noise` is the largest error as a share of the distance. */
const SENSORS = {
  depth: { rayCount: 2000, rangeM: 5, noise: 0.004, outlierShare: 0, minConfidence: 0.9 },
  features: { rayCount: 250, rangeM: 7, noise: 0.025, outlierShare: 0.04, minConfidence: 0.5 },
};

/** Returns what the depth sensor, or else the camera's feature detector, sees from `pose`. */
export function castPoints(
  { position, direction: forward, cameraMatrix }: ArPose,
  source: ArPointBatch["source"],
  random: () => number,
): ArPointBatch {
  const { rayCount, rangeM, noise, outlierShare, minConfidence } = SENSORS[source];
  const [rightX = 0, rightY = 0, rightZ = 0, , upX = 0, upY = 0, upZ = 0] = cameraMatrix;
  const castRay = createRayCaster(position, rangeM);
  const values = new Float32Array(rayCount * AR_POINT_STRIDE);
  let offset = 0;

  for (let rayIndex = 0; rayIndex < rayCount; rayIndex++) {
    const u = (2 * random() - 1) * HALF_FIELD_TANGENT;
    const v = (2 * random() - 1) * HALF_FIELD_TANGENT;
    const length = Math.hypot(u, v, 1);
    const direction = {
      x: (forward.x + u * rightX + v * upX) / length,
      y: (forward.y + u * rightY + v * upY) / length,
      z: (forward.z + u * rightZ + v * upZ) / length,
    };
    const trueDistance = castRay(direction);
    if (trueDistance === Infinity) continue;

    const error = random() < outlierShare ? 2 * random() - 0.6 : (random() - random()) * noise;
    const distance = trueDistance * (1 + error);
    values[offset++] = position.x + direction.x * distance;
    values[offset++] = position.y + direction.y * distance;
    values[offset++] = position.z + direction.z * distance;
    values[offset++] = minConfidence + (1 - minConfidence) * random();
  }
  return { source, values: values.slice(0, offset) };
}
