import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/Badge";
import { QualityBadge } from "~/components/ui/QualityBadge";
import { Text } from "~/components/ui/Text";
import { useFreshSample } from "~/hooks/signal/feed";
import { getSignalQuality } from "~/lib/signal/signalQuality";
import { formatDbm, formatNumber } from "~/lib/units/format";

import { mergeClasses } from "~/theme/mergeClasses";

/** The live dBm over the camera, readable at arm's length. */
export function SignalCard({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const sample = useFreshSample();
  const networkName = sample?.ssid ?? t("common:unknownNetwork");
  const accessibilityLabel = sample
    ? t("signal.label", {
        dbm: formatDbm(sample.rssi),
        quality: t(`common:quality.${getSignalQuality(sample.rssi)}`),
        network: networkName,
      })
    : t("signal.noFeedLabel");

  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      className={mergeClasses(
        "min-w-[128px] max-w-[220px] shrink gap-1 rounded-md border border-border bg-surface/95 px-3.5 pb-3 pt-2",
        className,
      )}
    >
      <View className="flex-row items-baseline gap-1">
        <Text
          variant="figure"
          className={mergeClasses("text-[38px] leading-[44px]", !sample && "text-tertiary")}
        >
          {sample ? formatNumber(sample.rssi) : "––"}
        </Text>
        <Text variant="label" className="normal-case">
          dBm
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        {sample ? <QualityBadge dbm={sample.rssi} /> : <Badge label={t("signal.noFeed")} />}
        {sample && (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
            {networkName}
          </Text>
        )}
      </View>
    </View>
  );
}
