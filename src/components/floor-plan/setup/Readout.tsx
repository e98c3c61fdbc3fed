import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";

/** A labelled figure beside the main button of a panel. */
export function Readout({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible aria-live="polite" className="flex-1">
      <Text variant="label" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="heading" numberOfLines={2} className="text-[17px] leading-[22px]">
        {value}
      </Text>
    </View>
  );
}
