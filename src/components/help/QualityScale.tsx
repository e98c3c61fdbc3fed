import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListGroup } from "~/components/ui/ListRow";
import { Text } from "~/components/ui/Text";
import { getSignalColor } from "~/lib/heatmap/palettes";
import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";
import { MIN_DBM_BY_QUALITY, SIGNAL_QUALITIES } from "~/lib/signal/signalQuality";
import { TYPICAL_DBM_BY_QUALITY } from "~/lib/signal/typicalDbm";
import { formatNumber } from "~/lib/units/format";

export function QualityScale(): ReactElement {
  const { t } = useTranslation(["help", "common"]);
  return (
    <ListGroup>
      {SIGNAL_QUALITIES.map((quality) => (
        <View key={quality} accessible className="flex-row items-center gap-3 px-4 py-2.5">
          <View
            className="h-8 w-2.5 rounded-full"
            style={{
              backgroundColor: getSignalColor(
                TYPICAL_DBM_BY_QUALITY[quality],
                DEFAULT_COLOR_SETTINGS,
              ),
            }}
          />
          <View className="flex-1">
            <Text variant="strong">{t(`common:quality.${quality}`)}</Text>
            <Text variant="caption">{t(`common:qualityMeaning.${quality}`)}</Text>
          </View>
          <Text variant="control">
            {quality === "dead"
              ? t("tips.dbm.below", { dbm: formatNumber(MIN_DBM_BY_QUALITY.weak) })
              : t("tips.dbm.atLeast", { dbm: formatNumber(MIN_DBM_BY_QUALITY[quality]) })}
          </Text>
        </View>
      ))}
    </ListGroup>
  );
}
