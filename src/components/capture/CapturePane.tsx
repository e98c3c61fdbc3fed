import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getRectStyle } from "~/components/map/PlanImage";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { Rect } from "~/lib/geometry/types";
import { mergeClasses } from "~/theme/mergeClasses";

const MARGIN = 20;
const VERTICAL_MARGIN = 12;
const SIDE_PANEL_WIDTH = 150;
const MAX_PANEL_WIDTH = 520;

interface CapturePaneProps {
  /** In window coordinates. */
  rect: Rect;
  /** Shown in a panel under the thumb: below `children`, or beside them in a low pane. */
  buttons?: ReactNode;
  isPanelBeside?: boolean;
  children?: ReactNode;
}

/** A region of the window over the camera. It avoids the system insets that it touches. */
export function CapturePane({
  rect,
  buttons,
  isPanelBeside = false,
  children,
}: CapturePaneProps): ReactElement {
  const { width, height } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const top = Math.max(0, insets.top - rect.y) + VERTICAL_MARGIN;
  const left = Math.max(MARGIN, insets.left - rect.x);
  const right = Math.max(MARGIN, insets.right - (width - rect.x - rect.width));
  const bottom = Math.max(VERTICAL_MARGIN, insets.bottom - (height - rect.y - rect.height));
  const isPanelFullWidth = rect.width <= MAX_PANEL_WIDTH;

  return (
    <View
      pointerEvents="box-none"
      className={isPanelBeside ? "flex-row" : "flex-col"}
      style={getRectStyle(rect)}
    >
      <View
        pointerEvents="box-none"
        className="flex-1 gap-3"
        style={{
          paddingTop: top,
          paddingLeft: left,
          paddingRight: isPanelBeside ? VERTICAL_MARGIN : right,
          paddingBottom: buttons && !isPanelBeside ? VERTICAL_MARGIN : bottom,
        }}
      >
        {children}
      </View>
      {buttons ? (
        <View
          className={mergeClasses(
            "justify-center border-border bg-surface",
            isPanelBeside ? "rounded-l-xl border-l" : "w-full self-center rounded-t-xl border-t",
            !isPanelBeside && !isPanelFullWidth && "border-x",
          )}
          style={[
            { paddingRight: right, paddingBottom: bottom },
            isPanelBeside
              ? { width: SIDE_PANEL_WIDTH + right, paddingLeft: 16, paddingTop: top }
              : { maxWidth: MAX_PANEL_WIDTH, paddingLeft: left, paddingTop: 16 },
          ]}
        >
          {buttons}
        </View>
      ) : null}
    </View>
  );
}
