import type { Size } from "~/lib/geometry/types";
import { formatLength, type UnitSystem } from "~/lib/units/format";

/** Names the unit once: "11 × 15.6 m". */
export function formatPlanSize({ width, height }: Size, unitSystem: UnitSystem): string {
  const [widthNumber] = formatLength(width, unitSystem).split(" ");
  return `${widthNumber} × ${formatLength(height, unitSystem)}`;
}
