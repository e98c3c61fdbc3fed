import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { Badge } from "~/components/ui/Badge";
import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import { useOpenSheetRegistration } from "~/hooks/openSheets";
import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { useCountdown } from "~/hooks/upgrade/useCountdown";
import { useAndroidBackButton } from "~/hooks/useAndroidBackButton";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import { clamp } from "~/lib/geometry/math";
import type { FullScreenAd } from "~/services/ads";
import { mergeClasses } from "~/theme/mergeClasses";

import { AdArtwork } from "./AdArtwork";
import { AD_STYLES } from "./adStyles";

const DURATION_SECONDS = { interstitial: 5, rewarded: 10 };

/** The artwork takes the rest of the window's height. */
const TEXT_AND_CONTROLS_HEIGHT = 430;

export function FullScreenAdView({ ad }: { ad: FullScreenAd }): ReactElement {
  const { t } = useTranslation(["upgrade", "common"]);
  const insets = useSafeAreaInsets();
  const { height, isShort } = useWindowLayout();
  const remainingSeconds = useCountdown(DURATION_SECONDS[ad.kind]);
  const isComplete = remainingSeconds === 0;
  const close = (): void => ad.finish(isComplete ? "shown" : "skipped");
  useOpenSheetRegistration(true);
  useAndroidBackButton(true, close);

  function showProOffer(): void {
    close();
    openUpgradeSheet("general");
  }

  return (
    <View role="dialog" aria-modal aria-label={t("ad.marker")} className="absolute inset-0">
      <Screen hasGrid>
        <View className="flex-row items-center justify-between px-5 py-2">
          <Badge label={t("ad.marker")} />
          <IconButton icon="close" accessibilityLabel={t("ad.close")} onPress={close} />
        </View>
        <ScrollView contentContainerClassName="grow">
          <View
            className={mergeClasses(
              "grow items-center justify-center gap-6 px-5",
              isShort && "flex-row",
            )}
          >
            <AdArtwork adId={ad.id} size={clamp(height - TEXT_AND_CONTROLS_HEIGHT, 130, 300)} />
            <View className="max-w-[340px] shrink items-center gap-1.5">
              <Text variant="overline">{t(`ad.${ad.id}.overline`)}</Text>
              <Text role="heading" variant="title" className="text-center">
                {t(`ad.${ad.id}.title`)}
              </Text>
              <Text className="text-center text-secondary">{t(`ad.${ad.id}.message`)}</Text>
            </View>
          </View>
        </ScrollView>
        <View
          className="w-full max-w-[480px] gap-2.5 self-center px-5 pt-3"
          style={{ paddingBottom: Math.max(insets.bottom, 16) }}
        >
          <View className="flex-row items-center gap-3">
            <Text variant="caption" className="flex-1">
              {t(`ad.${ad.kind}${isComplete ? "Done" : "Wait"}`)}
            </Text>
            {!isComplete && (
              <Text variant="figure">{t("ad.countdown", { seconds: remainingSeconds })}</Text>
            )}
          </View>
          <ProgressBar
            accessibilityLabel={t("ad.countdownLabel")}
            progress={1 - remainingSeconds / DURATION_SECONDS[ad.kind]}
          />
          <View className="flex-row gap-3">
            {AD_STYLES[ad.id].isForPro && (
              <Button
                className="flex-1"
                variant="secondary"
                label={t("ad.seePro")}
                disabled={!isComplete}
                onPress={showProOffer}
              />
            )}
            <Button
              className="flex-1"
              label={t("common:continue")}
              disabled={!isComplete}
              onPress={close}
            />
          </View>
        </View>
      </Screen>
    </View>
  );
}
