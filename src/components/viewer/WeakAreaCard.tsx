import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { getWeakAreaTexts } from "~/lib/heatmap/summaryText";

import { SuggestionMarker } from "./WeakAreaOverlay";

interface WeakAreaCardProps {
  weakArea: WeakArea;
  totalCount: number;
  /** Receives the number of the area to show, or null to close the card. */
  onSelect: (number: number | null) => void;
}

/** The weak area that the map has zoomed to, with both suggestions. */
export function WeakAreaCard({ weakArea, totalCount, onSelect }: WeakAreaCardProps): ReactElement {
  const { t } = useTranslation("viewer");
  const texts = getWeakAreaTexts(t, weakArea, useUnitSystem());
  const { number, meshPosition } = weakArea;

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="label" className="font-display-bold text-danger">
            {t("weakArea.position", { number, total: totalCount })}
          </Text>
          <Text variant="heading" className="text-[17px] leading-[22px]">
            {texts.detail}
          </Text>
        </View>
        {totalCount > 1 && (
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t("weakArea.next")}
            onPress={() => onSelect((number % totalCount) + 1)}
          />
        )}
        <IconButton
          icon="close"
          accessibilityLabel={t("weakArea.close")}
          onPress={() => onSelect(null)}
        />
      </View>
      <View className="flex-row items-center gap-3">
        <SuggestionMarker kind="wired" />
        <Text variant="caption" className="flex-1 text-foreground">
          {texts.wiredSuggestion}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <View style={{ opacity: meshPosition ? 1 : 0.35 }}>
          <SuggestionMarker kind="mesh" />
        </View>
        <Text variant="caption" className={meshPosition ? "flex-1 text-foreground" : "flex-1"}>
          {texts.meshSuggestion}
        </Text>
      </View>
    </View>
  );
}
