import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TouchableCard } from "~/components/ui/Card";
import { GridBackground } from "~/components/ui/GridBackground";
import { Icon } from "~/components/ui/Icon";
import { MODE_ICONS } from "~/components/ui/modeIcons";
import { PlanIllustration } from "~/components/ui/PlanIllustration";
import { Text } from "~/components/ui/Text";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { mergeClasses } from "~/theme/mergeClasses";

export type LauncherMode = keyof typeof MODE_ICONS;

interface ModeCardProps {
  mode: LauncherMode;
  /** The free-tier counter, or why the mode cannot start. */
  status: string | undefined;
  disabled?: boolean;
  onPress: () => void;
}

export function ModeCard({ mode, status, disabled, onPress }: ModeCardProps): ReactElement {
  const { t } = useTranslation(["hub", "common"]);
  const { width, isShort } = useWindowLayout();
  const isCompact = useFold()?.orientation === "horizontal" || isShort;
  const isFeatured = mode === "floorplan";
  const statusLabel = status ? (
    <Text variant="label" className={isCompact ? "text-right" : "pt-1"}>
      {status}
    </Text>
  ) : null;
  return (
    <TouchableCard
      accessibilityLabel={t(`common:mode.${mode}`)}
      accessibilityHint={[t(`launcher.${mode}`), status].filter(Boolean).join(" ")}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        "flex-row items-center gap-3 bg-surface-raised p-3.5",
        isCompact && "px-3 py-2.5",
        isFeatured ? "border-primary border-b-primary" : "flex-1",
      )}
    >
      {isFeatured && <GridBackground />}
      <View className="flex-1 gap-1 self-stretch">
        <View className={isCompact ? "flex-row flex-wrap items-center gap-x-2" : "gap-1"}>
          <Icon name={MODE_ICONS[mode]} size={isCompact ? 22 : 28} color="primary" />
          <Text variant="heading" className={isFeatured ? undefined : "text-[16px] leading-[21px]"}>
            {t(`common:mode.${mode}`)}
          </Text>
          {isCompact && <View className="grow items-end">{statusLabel}</View>}
        </View>
        <Text variant="caption" className="grow">
          {t(`launcher.${mode}`)}
        </Text>
        {!isCompact && statusLabel}
      </View>
      {isFeatured && !isCompact && <PlanIllustration size={Math.min(116, width * 0.28)} />}
    </TouchableCard>
  );
}
