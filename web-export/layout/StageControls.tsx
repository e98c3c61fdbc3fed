import type { VNode } from "preact";

import type { Size } from "~/lib/geometry/types";

import { t } from "../i18n";
import { IconButton } from "../ui/buttons";
import { ZOOM_STEP, type SurfaceHandlers } from "../ui/GestureSurface";

interface StageControlsProps {
  size: Size;
  handlers: Pick<SurfaceHandlers, "onZoom" | "onReset">;
  isRulerOn: boolean;
  onRulerToggle: () => void;
}

export function StageControls(props: StageControlsProps): VNode {
  const { size, handlers, isRulerOn, onRulerToggle } = props;
  const center = { x: size.width / 2, y: size.height / 2 };
  return (
    <div className="stage-controls">
      <IconButton
        icon="ruler"
        label={t("viewer:ruler")}
        isPressed={isRulerOn}
        onClick={onRulerToggle}
      />
      <div className="zoom-buttons">
        <IconButton
          icon="minus"
          label={t("map:zoomOut")}
          onClick={() => handlers.onZoom(1 / ZOOM_STEP, center)}
        />
        <IconButton
          icon="plus"
          label={t("map:zoomIn")}
          onClick={() => handlers.onZoom(ZOOM_STEP, center)}
        />
      </div>
      <IconButton icon="fit-to-screen-outline" label={t("map:fit")} onClick={handlers.onReset} />
    </div>
  );
}
