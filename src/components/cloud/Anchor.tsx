import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Point } from "~/lib/geometry/types";

const BOX = { width: 110, height: 44 };

interface AnchorProps {
  position: Point;
  rotationDeg?: number;
  /** Lets the children take touches. Otherwise touches reach the model below. */
  isInteractive?: boolean;
  children: ReactNode;
}

/** Centers its children on a position in the viewport. */
export function Anchor({
  position,
  rotationDeg = 0,
  isInteractive = false,
  children,
}: AnchorProps): ReactElement {
  return (
    <View
      pointerEvents={isInteractive ? "box-none" : "none"}
      className="absolute left-0 top-0 items-center justify-center"
      style={{
        ...BOX,
        transform: [
          { translateX: position.x - BOX.width / 2 },
          { translateY: position.y - BOX.height / 2 },
          { rotate: `${rotationDeg}deg` },
        ],
      }}
    >
      {children}
    </View>
  );
}
