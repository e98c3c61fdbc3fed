import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useId, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Badge } from "~/components/ui/Badge";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import { useConnectionType } from "~/hooks/useConnectionType";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import { useServices } from "~/services/ServicesContext";

import { AD_STYLES } from "./adStyles";

/** The part of the New scan button that rises above the tab bar. */
const RAISED_BUTTON_CLEARANCE = 22;

/** Ends a tab screen. It renders nothing for Pro, or when there is no ad. */
export function AdBanner(): ReactElement | null {
  const { t } = useTranslation("upgrade");
  const { ads } = useServices();
  const isPro = useIsPro();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowLayout();
  const connectionType = useConnectionType();
  const placementId = useId();
  const { data: adId } = useQuery({
    queryKey: ["adBanner", placementId, connectionType],
    queryFn: () => ads.getBanner(),
    enabled: !isPro && connectionType !== undefined,
  });

  if (isPro || !adId) return null;
  const { icon, isForPro } = AD_STYLES[adId];
  const title = t(`ad.${adId}.banner`);
  return (
    <View
      className="w-full max-w-[680px] self-center px-5 pt-1.5"
      style={{
        paddingBottom: isWide || isShort ? Math.max(insets.bottom, 8) : RAISED_BUTTON_CLEARANCE,
      }}
    >
      <Touchable
        accessibilityLabel={t("ad.bannerLabel", { title })}
        onPress={() => (isForPro ? openUpgradeSheet("general") : router.push("/help/tips"))}
        className="min-h-11 flex-row items-center gap-2.5 rounded-sm border border-border bg-surface-raised px-3 py-1"
      >
        <Icon name={icon} color={isForPro ? "pro" : "primary"} />
        <Text
          variant="caption"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-[12px] leading-[16px]"
        >
          {title}
        </Text>
        <Badge label={t("ad.marker")} />
      </Touchable>
    </View>
  );
}
