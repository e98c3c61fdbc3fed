import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FeedBanner } from "~/components/link-setup/FeedBanner";
import { NetworkChangePrompt } from "~/components/link-setup/NetworkChangePrompt";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Chip } from "~/components/ui/Chip";
import { Icon } from "~/components/ui/Icon";
import { Notice } from "~/components/ui/Notice";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useFeedStatus } from "~/hooks/signal/feed";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import { useSettings, useUnitSystem, useUpdateSettings } from "~/hooks/useSettings";
import { MapTooLargeError } from "~/lib/heatmap/heatmapGrid";
import { MAX_MAP_AREA_M2 } from "~/lib/limits";
import { formatArea } from "~/lib/units/format";

function FirstUseHint(): ReactElement | null {
  const { t } = useTranslation("survey");
  const unitSystem = useUnitSystem();
  const { hasSeenSurveyHint } = useSettings();
  const updateSettings = useUpdateSettings();
  const feedStatus = useFeedStatus();
  if (hasSeenSurveyHint || feedStatus !== "live") return null;
  return (
    <Card className="flex-row items-center gap-2.5 border-primary bg-surface-raised py-2 pl-3">
      <Icon name="walk" size={26} color="primary" />
      <Text variant="caption" className="flex-1 text-foreground">
        {t(`firstUseHint.${unitSystem}`)}
      </Text>
      <Touchable
        accessibilityLabel={t("firstUseHint.dismiss")}
        className="min-h-11 justify-center px-3"
        onPress={() => updateSettings({ hasSeenSurveyHint: true })}
      >
        <Text variant="control" className="uppercase text-primary-strong">
          {t("firstUseHint.dismiss")}
        </Text>
      </Touchable>
    </Card>
  );
}

/** Floats over the top of the map, so that a banner never moves the plan under the user's finger. */
export function SurveyNotices({ session }: { session: SurveySession }): ReactElement {
  const { t } = useTranslation(["survey", "common"]);
  const unitSystem = useUnitSystem();
  const { content, map, networkGuard, tool, setTool } = session;
  return (
    <View pointerEvents="box-none" className="absolute inset-x-3 top-2 items-center">
      <View pointerEvents="box-none" className="w-full max-w-[440px] gap-2">
        {tool === "measure" && <FeedBanner onMarkNoWifi={() => setTool("noWifi")} />}
        {tool === "measure" && <FirstUseHint />}
        <NetworkChangePrompt guard={networkGuard} />
        {tool === "ruler" && (
          <Chip
            className="self-center"
            icon="ruler-square"
            label={t("correctScale")}
            onPress={() => router.push(`/scan/${content.scan.id}/scale`)}
          />
        )}
        {map.error instanceof MapTooLargeError ? (
          <Notice
            tone="warning"
            message={t("limit.area", { area: formatArea(MAX_MAP_AREA_M2, unitSystem) })}
          />
        ) : (
          map.error !== null && (
            <Notice tone="danger" icon="alert-outline" message={t("heatmapFailed")}>
              <Button
                size="compact"
                variant="secondary"
                label={t("common:retry")}
                onPress={map.retry}
              />
            </Notice>
          )
        )}
      </View>
    </View>
  );
}
