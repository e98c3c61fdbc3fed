import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "~/components/ui/IconButton";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { VIEW_PRESETS, type ViewPreset } from "~/lib/point-cloud/modelView";

interface ModelToolbarProps {
  preset: ViewPreset;
  onSelectPreset: (preset: ViewPreset) => void;
  isMeasuring: boolean;
  onToggleMeasuring: () => void;
  isSliceActive: boolean;
  onSlicePress: () => void;
}

export function ModelToolbar({
  preset,
  onSelectPreset,
  isMeasuring,
  onToggleMeasuring,
  isSliceActive,
  onSlicePress,
}: ModelToolbarProps): ReactElement {
  const { t } = useTranslation("cloud");
  return (
    <View className="flex-row items-center justify-between gap-1 px-2.5 pb-2.5 pt-1">
      <SegmentedControl
        keepsLetterCase
        className="max-w-[220px] flex-1"
        accessibilityLabel={t("view.label")}
        segments={VIEW_PRESETS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={preset}
        onChange={onSelectPreset}
      />
      <View className="flex-row gap-1">
        <IconButton
          icon="ruler"
          accessibilityLabel={t("measure.title")}
          isSelected={isMeasuring}
          onPress={onToggleMeasuring}
        />
        <IconButton
          icon="arrow-collapse-vertical"
          accessibilityLabel={t("slice.title")}
          isSelected={isSliceActive}
          onPress={onSlicePress}
        />
        <IconButton
          icon="fit-to-screen-outline"
          accessibilityLabel={t("view.reset")}
          onPress={() => onSelectPreset(preset)}
        />
      </View>
    </View>
  );
}
