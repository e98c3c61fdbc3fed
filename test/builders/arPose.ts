import { PHONE_HEIGHT_M } from "~/lib/ar/poseGeometry";
import type { ArPose } from "~/services/arTracking";

import { createPose } from "../../dev/simulation/createPose";

/** A normally tracked pose at the current time, looking along -z, with a floor under it. */
export function buildPose({
  position = { x: 0, y: 0, z: 0 },
  direction = { x: 0, y: 0, z: -1 },
  ...overrides
}: Partial<ArPose> = {}): ArPose {
  const pose = createPose(position, direction, position.y - PHONE_HEIGHT_M);
  return { ...pose, timeMs: Date.now(), ...overrides };
}
