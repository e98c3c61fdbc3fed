import { useIsFocused } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/navigation/Screen";
import { EmptyState } from "~/components/ui/EmptyState";
import { ScanViewer } from "~/components/viewer/ScanViewer";

/** Memoized, so that a change to the list does not render the viewer again. */
export const HubDetail = memo(function HubDetail({
  scanId,
}: {
  scanId: string | null;
}): ReactElement {
  const { t } = useTranslation("hub");
  const isFocused = useIsFocused();
  return (
    <Screen hasGrid={scanId === null}>
      {/* A covered viewer would recompute its map for every reading that a survey adds. */}
      {scanId !== null && isFocused && <ScanViewer scanId={scanId} isEmbedded />}
      {scanId === null && (
        <EmptyState
          icon="map-outline"
          title={t("detailPlaceholder.title")}
          message={t("detailPlaceholder.message")}
        />
      )}
    </Screen>
  );
});
