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
import { mergeClasses } from "~/theme/mergeClasses";

interface SpeedResultRowProps {
  result: SpeedResult;
  onDelete: () => void;
}

export function SpeedResultRow({ result, onDelete }: SpeedResultRowProps): ReactElement {
  const { t } = useTranslation(["speedTest", "common"]);
  const date = format(result.at, "d MMM yyyy, HH:mm");
  const network =
    result.ssid ?? t(result.isMobileData ? "mobileData.name" : "common:unknownNetwork");
  const down = formatMbps(result.downMbps);
  const up = formatMbps(result.upMbps);
  const latency = formatNumber(result.latencyMs);
  const figures = [
    { icon: "arrow-down", color: "primary", value: down, unit: "Mbps" },
    { icon: "arrow-up", color: "success", value: up, unit: "Mbps" },
    { icon: "timer-outline", color: "textTertiary", value: latency, unit: "ms" },
  ] as const;

  return (
    <View>
      <View
        accessible
        aria-label={t("history.rowLabel", { date, network, down, up, latency })}
        className="gap-1.5 px-4 py-3"
      >
        <View className="pr-9">
          <Text variant="strong">{network}</Text>
          <Text variant="caption">{date}</Text>
        </View>
        <View className="flex-row flex-wrap">
          {figures.map(({ icon, color, value, unit }) => (
            <View
              key={icon}
              className={mergeClasses(
                "flex-row items-center gap-0.5",
                unit === "Mbps" && "min-w-[36%]",
              )}
            >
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
        className="absolute right-1.5 top-2 border-0 bg-transparent"
        onPress={() => onDelete()}
      />
    </View>
  );
}
