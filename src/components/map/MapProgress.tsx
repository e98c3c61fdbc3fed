import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";
import type { LiveScanMap } from "~/hooks/map/useScanMap";

/** A map of fewer readings is drawn so soon that the card would only flash. */
const MIN_READING_COUNT = 3000;

/** A child of `MapView`: shows how far the first heatmap of a large scan has been computed. */
export function MapProgress({ map }: { map: LiveScanMap }): ReactElement | null {
  const { t } = useTranslation("map");
  const readingCount = map.geometry.readings.length;
  if (map.grid !== null || map.error !== null || readingCount < MIN_READING_COUNT) return null;

  const label = t("progress", { readingCount });
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center px-5">
      <Card className="gap-2.5 px-4 py-3">
        <Text aria-hidden variant="control" className="text-center">
          {label}
        </Text>
        <ProgressBar accessibilityLabel={label} progress={map.progress} />
      </Card>
    </View>
  );
}
