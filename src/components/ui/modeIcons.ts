import type { ScanMode } from "~/lib/database/records";

import type { IconName } from "./Icon";

export const MODE_ICONS: Record<ScanMode | "quickScan", IconName> = {
  floorplan: "floor-plan",
  heatmap: "walk",
  scan3d: "cube-scan",
  terrain: "terrain",
  quickScan: "flash",
};
