import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "~/components/ui/Button";
import { EmptyState } from "~/components/ui/EmptyState";
import { Icon, type IconName } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import type { LiveScanMap } from "~/hooks/map/useScanMap";
import { useUnitSystem } from "~/hooks/useSettings";
import type { Scan } from "~/lib/database/records";
import { MapTooLargeError } from "~/lib/heatmap/heatmapGrid";
import { MAX_MAP_AREA_M2 } from "~/lib/limits";
import { formatArea } from "~/lib/units/format";

/** Why a map has no heatmap. */
type MapProblem = "tooLarge" | "failed" | "noFilterMatch" | "noReadings";

export function getMapProblem({ error, geometry }: LiveScanMap): MapProblem | null {
  if (error) return error instanceof MapTooLargeError ? "tooLarge" : "failed";
  if (geometry.readings.length > 0 || geometry.noSignalMarkers.length > 0) return null;
  return geometry.filter ? "noFilterMatch" : "noReadings";
}

interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

interface MapProblemNoticeProps {
  problem: MapProblem;
  scan: Scan;
  map: LiveScanMap;
  onFilterChange: (apId: string | null) => void;
  /** Fills the screen, for a scan with nothing to draw. */
  isFullScreen: boolean;
}

/** Takes the place of the statistics, and says what to do next. */
export function MapProblemNotice({
  problem,
  scan,
  map,
  onFilterChange,
  isFullScreen,
}: MapProblemNoticeProps): ReactElement {
  const { t } = useTranslation(["viewer", "common"]);
  const unitSystem = useUnitSystem();
  const isFloorPlan = scan.mode === "floorplan";

  const emptyFloorPlanContent: NoticeContent = {
    icon: "gesture-tap",
    title: t("empty.title"),
    message: t("empty.floorPlan"),
    action: {
      label: t("empty.startSurvey"),
      onPress: () => router.push(`/scan/${scan.id}/survey`),
    },
  };
  const emptyWalkContent: NoticeContent = {
    icon: "wifi-off",
    title: t("empty.walkedTitle"),
    message: t(scan.wasOffWifi ? "empty.offWifi" : "empty.walked"),
    action: { label: t("empty.checkSignal"), onPress: () => router.navigate("/signal") },
  };
  const contentByProblem: Record<MapProblem, NoticeContent> = {
    noReadings: isFloorPlan ? emptyFloorPlanContent : emptyWalkContent,
    noFilterMatch: {
      icon: "filter-off-outline",
      title: t("empty.filterTitle", { name: map.geometry.filter?.name ?? "" }),
      message: t("empty.filter"),
      action: { label: t("popover.showAll"), onPress: () => onFilterChange(null) },
    },
    tooLarge: {
      icon: "arrow-expand-all",
      title: t("failure.title"),
      message: t(isFloorPlan ? "failure.tooLargePlan" : "failure.tooLargeWalk", {
        area: formatArea(MAX_MAP_AREA_M2, unitSystem),
      }),
      action: isFloorPlan
        ? { label: t("actions.correctScale"), onPress: () => router.push(`/scan/${scan.id}/scale`) }
        : undefined,
    },
    failed: {
      icon: "alert-outline",
      title: t("failure.title"),
      message: t("failure.unexpected"),
      action: { label: t("common:retry"), icon: "refresh", onPress: map.retry },
    },
  };
  if (isFullScreen) return <EmptyState {...contentByProblem[problem]} />;
  const { icon, title, message, action } = contentByProblem[problem];

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <View className="h-14 w-14 items-center justify-center rounded-full border border-primary bg-primary/10">
          <Icon name={icon} size={26} color="primary" />
        </View>
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
