import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/Icon";
import { StatRow } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import { CoverageHeadline } from "~/components/viewer/CoverageHeadline";
import { useUnitSystem } from "~/hooks/useSettings";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import { TERRAIN_CELL_SIZE_M } from "~/lib/terrain/terrainGrid";
import { formatArea, formatLength, formatNumber } from "~/lib/units/format";

const MIN_ABBREVIATED_COUNT = 10_000;
const NO_VALUE = "–";

/** No figure about the signal spans storeys, so several storeys give their count instead. */
export type SignalScope =
  | { type: "oneStorey"; statistics: MapStatistics | null }
  | { type: "severalStoreys"; storeyCount: number };

export function ModelHeadline({ scope }: { scope: SignalScope }): ReactElement {
  const { t } = useTranslation("cloud");
  if (scope.type === "oneStorey") return <CoverageHeadline statistics={scope.statistics} />;
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Icon name="layers-triple-outline" size={26} color="primary" />
      <View className="flex-1">
        <Text variant="strong">{t("storey.total", { total: scope.storeyCount })}</Text>
        <Text variant="caption" className="text-[12px] leading-[17px]">
          {t("storey.pick")}
        </Text>
      </View>
    </View>
  );
}

interface ModelStatsProps {
  model: ScanModel;
  /** Of the selected storey, or else of the whole model. */
  lengthM: number;
  scope: SignalScope;
}

export function ModelStats({ model, lengthM, scope }: ModelStatsProps): ReactElement {
  const { t } = useTranslation("cloud");
  const unitSystem = useUnitSystem();
  const { pointCount, surface } = model;
  const pointCountText =
    pointCount < MIN_ABBREVIATED_COUNT
      ? formatNumber(pointCount)
      : t("stats.thousands", { thousands: formatNumber(pointCount / 1000) });
  const areaText = formatArea(pointCount * TERRAIN_CELL_SIZE_M ** 2, unitSystem);
  const medianDbm = scope.type === "oneStorey" ? (scope.statistics?.medianDbm ?? null) : null;

  return (
    <StatRow
      stats={[
        surface
          ? { value: areaText, label: t("stats.ground") }
          : { value: pointCountText, label: t("stats.points") },
        scope.type === "oneStorey"
          ? {
              value: medianDbm === null ? NO_VALUE : formatNumber(medianDbm),
              label: t("stats.median"),
            }
          : { value: formatNumber(scope.storeyCount), label: t("stats.storeys") },
        { value: formatLength(lengthM, unitSystem), label: t("stats.length") },
      ]}
    />
  );
}
