import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import { formatLength } from "~/lib/units/format";

import { MAP_COLORS } from "./mapColors";

interface AccessPointMarkerProps {
  number: number;
  isHighlighted?: boolean;
}

export function AccessPointMarker({ number, isHighlighted }: AccessPointMarkerProps): ReactElement {
  return (
    <View
      className="h-[26px] min-w-[26px] items-center justify-center rounded-full border-2 border-white px-0.5"
      style={{ backgroundColor: isHighlighted ? MAP_COLORS.accent : MAP_COLORS.ink }}
    >
      <Text
        variant="control"
        allowFontScaling={false}
        className="font-display-bold text-[12px] leading-[16px] tracking-normal text-white"
      >
        {number}
      </Text>
    </View>
  );
}

export function PhotoMarker({ number }: { number: number }): ReactElement {
  return (
    <View
      className="h-[22px] flex-row items-center gap-0.5 rounded-[7px] border-[1.5px] bg-white px-1"
      style={{ borderColor: MAP_COLORS.ink }}
    >
      <MaterialCommunityIcons name="camera" size={12} color={MAP_COLORS.ink} />
      <Text
        variant="control"
        allowFontScaling={false}
        className="font-display-bold text-[11px] leading-[14px] tracking-normal"
        style={{ color: MAP_COLORS.ink }}
      >
        {number}
      </Text>
    </View>
  );
}

interface LengthLabelProps {
  meters: number;
  isVertical?: boolean;
}

export function LengthLabel({ meters, isVertical = false }: LengthLabelProps): ReactElement {
  const unitSystem = useUnitSystem();
  return (
    <View
      className="rounded-[7px] border border-border-strong bg-surface px-1.5"
      style={{ transform: [{ rotate: isVertical ? "-90deg" : "0deg" }] }}
    >
      <Text variant="control" numberOfLines={1} className="text-[12px] leading-[18px]">
        {formatLength(meters, unitSystem)}
      </Text>
    </View>
  );
}
