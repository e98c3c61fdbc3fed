import { router, useIsFocused } from "expo-router";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { SignalChip } from "~/components/link-setup/SignalChip";
import { AppHeader } from "~/components/navigation/AppHeader";
import { Screen } from "~/components/navigation/Screen";
import { ErrorState } from "~/components/ui/ErrorState";
import { AdBanner } from "~/components/upgrade/AdBanner";
import { openUnfinishedScanPrompt } from "~/hooks/hub/scanStart";
import { useExampleInstallation } from "~/hooks/hub/useExampleInstallation";
import { useLibrary } from "~/hooks/hub/useLibrary";
import { useSummaryUpdates } from "~/hooks/hub/useSummaryUpdates";
import type { Scan } from "~/lib/database/records";
import { mergeClasses } from "~/theme/mergeClasses";

import { HubDetail } from "./HubDetail";
import { HubList } from "./HubList";
import { HubSkeleton } from "./HubSkeleton";
import { useHubLayout } from "./useHubLayout";

export function HubScreen(): ReactElement {
  const { t } = useTranslation();
  const { listWidth, isStacked, listPane, detailPane } = useHubLayout();
  const hasDetail = detailPane !== null;
  const isInstallingExamples = useExampleInstallation();
  const { library, error, retry } = useLibrary();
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

  function renderList(): ReactElement {
    if (!library) return error ? <ErrorState error={error} onRetry={retry} /> : <HubSkeleton />;
    if (isInstallingExamples && library.projects.length === 0) return <HubSkeleton />;
    return (
      <HubList
        library={library}
        width={listWidth}
        selectedScanId={hasDetail ? detailScanId : null}
        onOpen={openScan}
      />
    );
  }

  return (
    <View className={mergeClasses("flex-1 bg-background", !isStacked && "flex-row")}>
      <View style={listPane.style}>
        <SafeAreaInsetsContext value={listPane.insets}>
          <Screen>
            <AppHeader overline={t("appName")} title={t("tabs.index")}>
              <SignalChip />
            </AppHeader>
            {renderList()}
            {/* Above a horizontal fold, a banner would lie in the middle of the window. */}
            {!isStacked && <AdBanner />}
          </Screen>
        </SafeAreaInsetsContext>
      </View>
      {detailPane && (
        <View
          className={mergeClasses("flex-1 border-border", isStacked ? "border-t" : "border-l")}
          style={detailPane.style}
        >
          <SafeAreaInsetsContext value={detailPane.insets}>
            <HubDetail scanId={detailScanId} />
          </SafeAreaInsetsContext>
        </View>
      )}
    </View>
  );
}
