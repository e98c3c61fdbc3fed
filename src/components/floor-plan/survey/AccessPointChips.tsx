import type { ReactElement } from "react";
import { FlatList } from "react-native";

import { Chip } from "~/components/ui/Chip";
import type { AccessPoint } from "~/lib/database/records";

interface AccessPointChipsProps {
  accessPoints: readonly AccessPoint[];
  selectedId?: string;
  getAccessibilityLabel: (accessPoint: AccessPoint) => string;
  onPress: (accessPoint: AccessPoint) => void;
}

/** One row of chips inside a card. It is virtualized, because a sheet can show it many times. */
export function AccessPointChips({
  accessPoints,
  selectedId,
  getAccessibilityLabel,
  onPress,
}: AccessPointChipsProps): ReactElement {
  return (
    <FlatList
      horizontal
      data={accessPoints}
      extraData={selectedId}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      renderItem={({ item }) => (
        <Chip
          icon="access-point"
          label={item.name}
          accessibilityLabel={getAccessibilityLabel(item)}
          isSelected={item.id === selectedId}
          onPress={() => onPress(item)}
        />
      )}
    />
  );
}
