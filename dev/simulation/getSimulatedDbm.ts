import type { Point3 } from "~/lib/geometry/types";

import { HOUSE_SHELL } from "./house";
import { intersectBox } from "./solids";

/** On the side table in the living room. */
const ROUTER_POSITION: Point3 = { x: 0.45, y: 0.9, z: 0.5 };

/** The appliances of the utility room absorb what the walls let through. */
const DEAD_ZONE_POSITION: Point3 = { x: 9.7, y: 1.35, z: 6.7 };

const DBM_AT_ONE_METER = -31;
const PATH_LOSS_EXPONENT = 2.4;
/** A wall or a floor between two rooms is two layers. */
const LOSS_PER_LAYER_DB = 2.8;
const BRICK_LOSS_DB = 9;
const DEAD_ZONE_LOSS_DB = 16;
const DEAD_ZONE_RADIUS_M = 2.4;
const MIN_DBM = -94;

function getDistance3(from: Point3, to: Point3): number {
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** Returns the integer signal at `position`: log-distance path loss plus each layer in the way. */
export function getSimulatedDbm(position: Point3): number {
  const offset = {
    x: position.x - ROUTER_POSITION.x,
    y: position.y - ROUTER_POSITION.y,
    z: position.z - ROUTER_POSITION.z,
  };
  const layerLossDb = HOUSE_SHELL.filter((box) => intersectBox(ROUTER_POSITION, offset, box) <= 1)
    .map((box) => (box.material === "brick" ? BRICK_LOSS_DB : LOSS_PER_LAYER_DB))
    .reduce((total, lossDb) => total + lossDb, 0);
  const distance = Math.max(1, getDistance3(ROUTER_POSITION, position));
  const deadZoneShare = Math.exp(
    -((getDistance3(DEAD_ZONE_POSITION, position) / DEAD_ZONE_RADIUS_M) ** 2),
  );
  const dbm =
    DBM_AT_ONE_METER -
    10 * PATH_LOSS_EXPONENT * Math.log10(distance) -
    layerLossDb -
    DEAD_ZONE_LOSS_DB * deadZoneShare;
  return Math.round(Math.max(MIN_DBM, dbm));
}
