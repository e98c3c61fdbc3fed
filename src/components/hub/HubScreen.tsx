import { router, useIsFocused } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { SignalChip } from "~/components/link-setup/SignalChip";
import { AppHeader } from "~/components/navigation/AppHeader";
import { Screen } from "~/components/navigation/Screen";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { AdBanner } from "~/components/upgrade/AdBanner";
import { ScanViewer } from "~/components/viewer/ScanViewer";
import { openUnfinishedScanPrompt } from "~/hooks/hub/scanStart";
import { useLibrary } from "~/hooks/hub/useLibrary";
import { useSummaryUpdates } from "~/hooks/hub/useSummaryUpdates";
import { SCAN_MODES, type Scan } from "~/lib/database/records";

import { HubList } from "./HubList";
import { HubSkeleton } from "./HubSkeleton";
import { useHubLayout } from "./useHubLayout";

export function HubScreen(): ReactElement {
  const { t } = useTranslation(["hub", "common"]);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { listWidth, hingeWidth, hasDetail } = useHubLayout();
  const { library, error, retry } = useLibrary();
  useSummaryUpdates(library?.entries, isFocused);

  const [chosenScanId, setChosenScanId] = useState<string | null>(null);
  const savedScans = SCAN_MODES.flatMap((mode) =>
    (library?.entries ?? [])
      .map(({ scan }) => scan)
      .filter((scan) => scan.mode === mode && scan.state === "saved"),
  );
  const detailScan = hasDetail
    ? (savedScans.find(({ id }) => id === chosenScanId) ?? savedScans[0])
    : undefined;

  function openScan(scan: Scan): void {
    setChosenScanId(scan.id);
    if (scan.state !== "saved") openUnfinishedScanPrompt(scan);
    else if (!hasDetail) router.push(`/scan/${scan.id}`);
  }

  return (
    <View className="flex-1 flex-row bg-background">
      <View style={{ width: insets.left + listWidth + (hasDetail ? 0 : insets.right) }}>
        <SafeAreaInsetsContext value={hasDetail ? { ...insets, right: 0 } : insets}>
          <Screen>
            <AppHeader overline={t("common:appName")} title={t("common:tabs.index")}>
              <SignalChip />
            </AppHeader>
            {library && (
              <HubList
                library={library}
                width={listWidth}
                selectedScanId={detailScan?.id ?? null}
                onOpen={openScan}
              />
            )}
            {!library && (error ? <ErrorState error={error} onRetry={retry} /> : <HubSkeleton />)}
            <AdBanner />
          </Screen>
        </SafeAreaInsetsContext>
      </View>
      {hasDetail && (
        <View className="flex-1 border-l border-border" style={{ marginLeft: hingeWidth }}>
          <SafeAreaInsetsContext value={{ ...insets, left: 0 }}>
            {/* A covered viewer would recompute its map for every reading that a survey adds. */}
            {detailScan && isFocused && (
              <ScanViewer key={detailScan.id} scanId={detailScan.id} isEmbedded />
            )}
            {!detailScan && (
              <Screen hasGrid>
                <EmptyState
                  icon="map-outline"
                  title={t("detailPlaceholder.title")}
                  message={t("detailPlaceholder.message")}
                />
              </Screen>
            )}
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}
