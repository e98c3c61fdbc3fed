import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SignalSparkline } from "~/components/link-setup/SignalSparkline";
import { Badge } from "~/components/ui/Badge";
import { QualityBadge } from "~/components/ui/QualityBadge";
import { Text } from "~/components/ui/Text";
import { useFreshSample } from "~/hooks/signal/feed";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import type { AccessPoint } from "~/lib/database/records";
import { resolveAccessPoint, type ConnectedPick } from "~/lib/floor-plan/accessPointAssignment";
import { formatNumber } from "~/lib/units/format";
import { mergeClasses } from "~/theme/mergeClasses";

const FIGURE_WIDTH = 240;
const SPARKLINE_HEIGHT = 42;
const MAX_SPARKLINE_WIDTH = 200;

interface LiveSignalProps {
  accessPoints: readonly AccessPoint[];
  connectedPick: ConnectedPick | null;
  /** Puts the network beside the figure, in place of the graph. */
  isCompact: boolean;
}

/** The dBm that a tap would store, and the access point that it would be assigned to. */
export function LiveSignal({
  accessPoints,
  connectedPick,
  isCompact,
}: LiveSignalProps): ReactElement {
  const { t } = useTranslation(["survey", "common"]);
  const sample = useFreshSample();
  const [size, handleLayout] = useLayoutSize();
  const sparklineWidth = Math.min(MAX_SPARKLINE_WIDTH, (size?.width ?? 0) - FIGURE_WIDTH);

  const network = sample?.ssid ?? t("common:unknownNetwork");
  const accessPoint = sample && resolveAccessPoint(accessPoints, sample, connectedPick);
  const connectionKey = isCompact ? "signal.onAccessPointShort" : "signal.onAccessPoint";
  const connection = accessPoint ? t(connectionKey, { network, name: accessPoint.name }) : network;
  return (
    <View
      accessible
      className={isCompact ? "flex-row items-center gap-2" : undefined}
      onLayout={handleLayout}
    >
      <View className="flex-row items-end gap-2">
        <Text
          variant="figure"
          className={mergeClasses(
            isCompact ? "text-[28px] leading-[30px]" : "text-[38px] leading-[42px]",
            !sample && "text-tertiary",
          )}
        >
          {sample ? formatNumber(sample.rssi) : "––"}
        </Text>
        <View className="grow flex-row items-center gap-2 pb-1">
          <Text variant="control" className="text-tertiary">
            dBm
          </Text>
          {sample ? <QualityBadge dbm={sample.rssi} /> : <Badge label={t("signal.paused")} />}
        </View>
        {!isCompact && sparklineWidth > 0 && (
          <SignalSparkline width={sparklineWidth} height={SPARKLINE_HEIGHT} />
        )}
      </View>
      <Text variant="caption" numberOfLines={1} className="shrink">
        {sample ? connection : t("signal.waiting")}
      </Text>
    </View>
  );
}
