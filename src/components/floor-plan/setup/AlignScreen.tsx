import { useState, type ReactElement } from "react";

import type { ScanContent } from "~/lib/database/records";

import { AttachPlanScreen } from "./AttachPlanScreen";
import { RealignScreen } from "./RealignScreen";

export function AlignScreen({ content }: { content: ScanContent }): ReactElement {
  // Saving attaches or removes the plan, which must not swap the screen while it slides away.
  const [floorPlan] = useState(content.floorPlan);
  return floorPlan ? (
    <RealignScreen content={content} floorPlan={floorPlan} />
  ) : (
    <AttachPlanScreen content={content} />
  );
}
