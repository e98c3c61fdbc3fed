import type { ReactElement } from "react";
import { View } from "react-native";

import type { Point } from "~/lib/geometry/types";

import { Anchor } from "./Anchor";

/** A ring around a picked point, which contrasts with every palette and both themes. */
export function PointMarker({ position, color }: { position: Point; color: string }): ReactElement {
  return (
    <Anchor position={position}>
      <View className="rounded-full border border-black/60">
        <View
          className="h-4 w-4 rounded-full border-[2.5px] border-white"
          style={{ backgroundColor: color }}
        />
      </View>
    </Anchor>
  );
}
