import { router, useIsFocused } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { ErrorState } from "~/components/ui/ErrorState";
import { AdBanner } from "~/components/upgrade/AdBanner";
import { openUnfinishedScanPrompt } from "~/hooks/hub/scanStart";
import { useExampleInstallation } from "~/hooks/hub/useExampleInstallation";
import { useLibrary } from "~/hooks/hub/useLibrary";
import { useSummaryUpdates } from "~/hooks/hub/useSummaryUpdates";
import type { Scan } from "~/lib/database/records";

import { HubDetail } from "./HubDetail";
import { HubHeader } from "./HubHeader";
import { HubList } from "./HubList";
import { HubSkeleton } from "./HubSkeleton";
import { ProjectOverview } from "./ProjectOverview";
import { useHubLayout } from "./useHubLayout";

export function HubScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { listWidth, hingeWidth, hasDetail, upperPaneStyle } = useHubLayout();
  const isInstallingExamples = useExampleInstallation();
  const { library: storedLibrary, error, retry } = useLibrary();
  const isAwaitingExamples = isInstallingExamples && storedLibrary?.projects.length === 0;
  const library = isAwaitingExamples ? undefined : storedLibrary;
  useSummaryUpdates(library?.entries, useIsFocused());

  const [chosenScanId, setChosenScanId] = useState<string | null>(null);
  const savedScanIds = (library?.entries ?? [])
    .filter(({ scan }) => scan.state === "saved")
    .map(({ scan }) => scan.id);
  const detailScanId = savedScanIds.find((id) => id === chosenScanId) ?? savedScanIds[0] ?? null;

  const openScan = useCallback(
    (scan: Scan) => {
      setChosenScanId(scan.id);
      if (scan.state !== "saved") openUnfinishedScanPrompt(scan);
      else if (!hasDetail) router.push(`/scan/${scan.id}`);
    },
    [hasDetail],
  );

  const overview = library ? <ProjectOverview library={library} /> : null;
  return (
    <View className="flex-1 flex-row bg-background">
      <View style={{ width: insets.left + listWidth + (hasDetail ? 0 : insets.right) }}>
        <SafeAreaInsetsContext value={hasDetail ? { ...insets, right: 0 } : insets}>
          <Screen>
            <View style={upperPaneStyle}>
              <HubHeader library={library} />
              {upperPaneStyle && (
                <ScrollView contentContainerClassName="grow justify-end pb-3">
                  {overview}
                </ScrollView>
              )}
            </View>
            {library && (
              <HubList
                library={library}
                header={upperPaneStyle ? null : overview}
                width={listWidth}
                selectedScanId={hasDetail ? detailScanId : null}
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
            <HubDetail scanId={detailScanId} />
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}
