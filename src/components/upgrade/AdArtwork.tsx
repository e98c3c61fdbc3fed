import type { ReactElement } from "react";
import { View } from "react-native";

import { PlanIllustration } from "~/components/ui/PlanIllustration";
import type { AdId } from "~/services/ads";

const FLOOR_ROUTER_POSITIONS = [
  { x: 24, y: 80 },
  { x: 76, y: 70 },
  { x: 24, y: 22 },
];

export function AdArtwork({ adId, size }: { adId: AdId; size: number }): ReactElement {
  switch (adId) {
    case "routerTip":
      return <PlanIllustration size={size} routerPosition={{ x: 42, y: 58 }} />;
    case "walkingTip":
      return <PlanIllustration size={size} routerPosition={{ x: 80, y: 14 }} hasTrail />;
    case "proUnlimited":
      return (
        <View style={{ width: size, height: size }}>
          {FLOOR_ROUTER_POSITIONS.map((routerPosition, index) => (
            <View
              key={index}
              className="absolute rounded-[6px] border border-border-strong"
              style={{ left: size * 0.15 * index, top: size * 0.15 * (2 - index) }}
            >
              <PlanIllustration size={size * 0.7} routerPosition={routerPosition} />
            </View>
          ))}
        </View>
      );
    case "proReports":
      return (
        <View
          className="justify-between rounded-[6px] border border-border-strong bg-white"
          style={{
            width: size * 0.74,
            height: size,
            padding: size * 0.06,
            transform: [{ rotate: "-3deg" }],
          }}
        >
          <View className="h-[2%] w-1/4 rounded-full bg-cyan-700" />
          <View className="h-[4%] w-2/3 rounded-full bg-slate-900" />
          <PlanIllustration size={size * 0.62} />
          <View className="h-[2%] rounded-full bg-slate-300" />
          <View className="h-[2%] w-3/4 rounded-full bg-slate-300" />
        </View>
      );
  }
}
