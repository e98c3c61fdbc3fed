import { format } from "date-fns";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/Icon";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import type { SpeedResult } from "~/lib/database/records";
import { formatMbps } from "~/lib/speed-test/speedFigures";
import { formatNumber } from "~/lib/units/format";

interface SpeedResultRowProps {
  result: SpeedResult;
  onDelete: () => void;
}

export function SpeedResultRow({ result, onDelete }: SpeedResultRowProps): ReactElement {
  const { t } = useTranslation(["speedTest", "common"]);
  const date = format(result.at, "d MMM yyyy, HH:mm");
  const network = result.ssid ?? t("common:unknownNetwork");
  const down = formatMbps(result.downMbps);
  const up = formatMbps(result.upMbps);
  const latency = formatNumber(result.latencyMs);
  const figures = [
    { icon: "arrow-down", color: "primary", value: down, unit: "Mbps" },
    { icon: "arrow-up", color: "success", value: up, unit: "Mbps" },
    { icon: "timer-outline", color: "textTertiary", value: latency, unit: "ms" },
  ] as const;

  return (
    <View className="flex-row items-center py-3 pl-4 pr-1">
      <View
        accessible
        aria-label={t("history.rowLabel", { date, network, down, up, latency })}
        className="flex-1 gap-1"
      >
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" numberOfLines={1} className="max-w-full">
            {network}
          </Text>
          <Text variant="caption">{date}</Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {figures.map(({ icon, color, value, unit }) => (
            <View key={icon} className="flex-row items-center gap-1">
              <Icon name={icon} size={15} color={color} />
              <Text variant="figure" className="text-[16px] leading-[22px]">
                {value}
                <Text variant="label" className="normal-case tracking-normal">{` ${unit}`}</Text>
              </Text>
            </View>
          ))}
        </View>
      </View>
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={t("history.deleteLabel", { date })}
        className="ml-1 border-0 bg-transparent"
        onPress={() => onDelete()}
      />
    </View>
  );
}
