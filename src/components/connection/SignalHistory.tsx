import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { StatRow } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import { useRecentSamples } from "~/hooks/signal/useRecentSamples";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { findRoamingSamples, summarizeSamples } from "~/lib/signal/sampleHistory";
import { formatDbm, formatNumber } from "~/lib/units/format";

import { SignalGraph } from "./SignalGraph";

const SUMMARY_FIELDS = ["weakestDbm", "medianDbm", "strongestDbm"] as const;

/** The graph of the last minute, with its weakest, median and strongest values. */
export function SignalHistory(): ReactElement {
  const { t } = useTranslation("connection");
  const isFocused = useIsFocused();
  const { samples, nowMs } = useRecentSamples({ isPaused: !isFocused });
  const [size, handleLayout] = useLayoutSize();
  const summary = summarizeSamples(samples);
  const hasRoamed = findRoamingSamples(samples).length > 0;
  const graphLabel = summary
    ? t("graph.label", {
        weakest: formatDbm(summary.weakestDbm),
        strongest: formatDbm(summary.strongestDbm),
      })
    : t("graph.empty");

  return (
    <View className="grow gap-3">
      <View className="grow gap-2">
        <SectionHeader icon="chart-line" title={t("graph.title")} />
        <Card accessible role="img" aria-label={graphLabel} className="min-h-[140px] grow">
          <View className="absolute inset-0" onLayout={handleLayout}>
            {size && <SignalGraph size={size} samples={samples} nowMs={nowMs} />}
          </View>
          {hasRoamed && (
            <View className="absolute bottom-1 left-[88px] right-11 flex-row items-center justify-center gap-1.5">
              <View className="h-2.5 w-2.5 rounded-full border-2 border-warning" />
              <Text
                variant="label"
                numberOfLines={1}
                className="shrink normal-case tracking-normal"
              >
                {t("graph.roaming")}
              </Text>
            </View>
          )}
          {summary === null && (
            <View className="absolute inset-0 items-center justify-center pb-3 pl-6">
              <Text variant="caption" className="bg-surface px-2 text-center">
                {t("graph.empty")}
              </Text>
            </View>
          )}
        </Card>
      </View>
      <StatRow
        stats={SUMMARY_FIELDS.map((field) => ({
          label: t(`summary.${field}`),
          value: summary ? formatNumber(summary[field]) : "–",
        }))}
      />
    </View>
  );
}
