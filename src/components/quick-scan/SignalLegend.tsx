import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import { useFreshSample } from "~/hooks/signal/feed";
import type { ColorSettings } from "~/lib/database/records";
import { getColorFraction, getGradientStops, getSignalColor } from "~/lib/heatmap/palettes";
import { getSignalQuality } from "~/lib/signal/signalQuality";
import { formatDbm } from "~/lib/units/format";

/** The color scale, with a marker at the current signal and what that signal is good for. */
export function SignalLegend({ colorSettings }: { colorSettings: ColorSettings }): ReactElement {
  const { t } = useTranslation(["quickScan", "common"]);
  const dbm = useFreshSample()?.rssi;
  const stops = getGradientStops(colorSettings);
  const min = formatDbm(colorSettings.colorMin);
  const max = formatDbm(colorSettings.colorMax);

  return (
    <View className="gap-1">
      <View
        accessible
        role="img"
        aria-label={t("legend", { min, max })}
        className="h-6 justify-center"
      >
        <LinearGradient
          colors={stops.map((stop) => stop.color) as [string, string, ...string[]]}
          locations={stops.map((stop) => stop.offset) as [number, number, ...number[]]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ height: 10, borderRadius: 5 }}
        />
        {dbm !== undefined && (
          <View
            className="absolute -ml-[11px] h-[22px] w-[22px] rounded-full border-[3px] border-white"
            style={{
              left: `${100 * getColorFraction(dbm, colorSettings)}%`,
              backgroundColor: getSignalColor(dbm, colorSettings),
            }}
          />
        )}
      </View>
      <View className="min-h-5 flex-row items-center gap-2">
        <Text variant="label" className="normal-case">
          {min}
        </Text>
        <Text
          variant="control"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1 text-center"
        >
          {dbm === undefined ? "" : t(`common:qualityMeaning.${getSignalQuality(dbm)}`)}
        </Text>
        <Text variant="label" className="normal-case">
          {max}
        </Text>
      </View>
    </View>
  );
}
