import { useRef, useState } from "react";

import type { ScanContent } from "~/lib/database/records";
import {
  adjustPlacement,
  getAlignmentBounds,
  getDragAdjustment,
  getRectCenter,
  getScanBounds,
  type AlignmentTool,
  type PlanAdjustment,
} from "~/lib/floor-plan/planAlignment";
import type { PlanImageFile } from "~/lib/floor-plan/planImport";
import type { PlanPlacement } from "~/lib/floor-plan/planStorage";
import type { Point, Rect } from "~/lib/geometry/types";

/** Every point is in map meters. */
export interface Alignment {
  placement: PlanPlacement;
  hasChanges: boolean;
  /** Shows the scan and the plan as first placed. It stays the same, so a drag never moves the view. */
  viewBounds: Rect;
  tool: AlignmentTool;
  /** The point about which the plan is rotated and scaled. */
  pivot: Point;
  setTool: (tool: AlignmentTool) => void;
  setPivot: (pivot: Point) => void;
  adjust: (adjustment: Omit<PlanAdjustment, "pivot">) => void;
  startDrag: (point: Point) => void;
  moveDrag: (point: Point) => void;
  reset: () => void;
}

export function useAlignment(
  content: ScanContent,
  image: PlanImageFile,
  initialPlacement: PlanPlacement,
): Alignment {
  const [scanBounds] = useState(() => getScanBounds(content));
  const [editedPlacement, setEditedPlacement] = useState<PlanPlacement | null>(null);
  const [tool, setTool] = useState<AlignmentTool>("move");
  const [pivot, setPivot] = useState(getRectCenter(scanBounds));
  const placement = editedPlacement ?? initialPlacement;
  const dragStartRef = useRef({ placement, point: pivot });

  return {
    placement,
    hasChanges: editedPlacement !== null,
    viewBounds: getAlignmentBounds(scanBounds, image, initialPlacement),
    tool,
    pivot,
    setTool,
    setPivot,
    reset: () => setEditedPlacement(null),
    adjust: (adjustment) =>
      setEditedPlacement(adjustPlacement(placement, image, { ...adjustment, pivot })),

    startDrag(point) {
      dragStartRef.current = { placement, point };
    },

    moveDrag(point) {
      const start = dragStartRef.current;
      const adjustment = getDragAdjustment(tool, pivot, start.point, point);
      setEditedPlacement(adjustPlacement(start.placement, image, adjustment));
    },
  };
}
