import { createId } from "~/lib/database/createId";
import type { AccessPoint } from "~/lib/database/records";
import { getNextAccessPointNumber } from "~/lib/floor-plan/surveyEditFactories";
import { findTappedItem } from "~/lib/floor-plan/surveySelection";
import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import type { MapDescription } from "~/lib/map/mapDescription";
import { clampToRect } from "~/lib/viewport/rect";
import { toContentPoint, toScreenPoint, type ViewTransform } from "~/lib/viewport/transform";

import { t } from "../i18n";
import type { SurfaceHandlers } from "../ui/GestureSurface";
import { TOUCH_RADIUS } from "../ui/pointerTracker";
import { moveItem, saveAccessPoint } from "./documentEdits";
import type { Editor, EditorSelection } from "./useEditor";

const NUDGE_STEP = 4;

type EditGestures = Required<Pick<SurfaceHandlers, "onTap" | "onNudge" | "findDragHandler">>;

function createAccessPoint({ pageDocument: { content } }: Editor, position: Point): AccessPoint {
  const number = getNextAccessPointNumber(content.accessPoints);
  return {
    ...position,
    id: createId(),
    floorPlanId: content.floorPlan!.id,
    number,
    name: t("editor.accessPointName", { number }),
    bssids: [],
    ssid: null,
  };
}

/** Only the selected item can be dragged, so that a pan across dense readings moves none. */
export function createEditGestures(
  editor: Editor,
  description: MapDescription,
  transform: ViewTransform,
): EditGestures {
  const { selection, selectedItem } = editor;
  const toPlanPoint = (point: Point): Point =>
    clampToRect(toContentPoint(transform, point), description.bounds);

  return {
    onTap(point) {
      if (editor.isPlacing) {
        const accessPoint = createAccessPoint(editor, toPlanPoint(point));
        editor.editDocument((current) => saveAccessPoint(current, accessPoint));
        editor.selectItem({ table: "accessPoints", id: accessPoint.id });
        return;
      }
      const item = findTappedItem(
        description,
        ["accessPoints", "readings"],
        toContentPoint(transform, point),
        TOUCH_RADIUS / transform.scale,
      );
      editor.selectItem(item as EditorSelection | null);
    },

    findDragHandler(startPoint) {
      if (selection === null || selectedItem === null) return null;
      const itemPoint = toScreenPoint(transform, selectedItem);
      if (getDistance(itemPoint, startPoint) > TOUCH_RADIUS) return null;
      const dragId = createId();
      return ({ x, y }) => {
        const position = toPlanPoint({
          x: itemPoint.x + x - startPoint.x,
          y: itemPoint.y + y - startPoint.y,
        });
        editor.editDocument((current) => moveItem(current, selection, position), dragId);
      };
    },

    onNudge(direction) {
      if (selection === null || selectedItem === null) return false;
      const { x, y } = toScreenPoint(transform, selectedItem);
      const position = toPlanPoint({
        x: x + direction.x * NUDGE_STEP,
        y: y + direction.y * NUDGE_STEP,
      });
      const groupId = `nudge/${selection.id}`;
      editor.editDocument((current) => moveItem(current, selection, position), groupId);
      return true;
    },
  };
}
