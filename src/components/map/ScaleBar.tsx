import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import { formatLength } from "~/lib/units/format";
import { getScaleBarLength } from "~/lib/viewport/scaleBar";

interface ScaleBarProps {
  pointsPerMeter: number;
  maxWidth?: number;
}

/** Its backing keeps it legible where the map slides under it. */
export function ScaleBar({ pointsPerMeter, maxWidth = 84 }: ScaleBarProps): ReactElement {
  const { t } = useTranslation("map");
  const unitSystem = useUnitSystem();
  const { meters, width } = getScaleBarLength(pointsPerMeter, maxWidth, unitSystem);
  const length = formatLength(meters, unitSystem);
  return (
    <View
      accessible
      aria-label={t("scaleBar", { length })}
      className="pointer-events-none rounded-sm bg-background/85 px-2 pb-2 pt-1"
    >
      <Text variant="label" className="normal-case text-secondary">
        {length}
      </Text>
      <View className="h-1.5 border-x-2 border-b-2 border-secondary" style={{ width }} />
    </View>
  );
}
