import { useIsFocused } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "~/components/navigation/Screen";
import { EmptyState } from "~/components/ui/EmptyState";
import { ScanViewer } from "~/components/viewer/ScanViewer";

interface HubDetailProps {
  scanId: string | null;
}

/** Memoized, so that a change to the list does not render the viewer again. */
export const HubDetail = memo(function HubDetail({ scanId }: HubDetailProps): ReactElement | null {
  const { t } = useTranslation("hub");
  const isFocused = useIsFocused();

  // A covered viewer would recompute its map for every reading that a survey adds.
  if (scanId !== null) return isFocused ? <ScanViewer scanId={scanId} isEmbedded /> : null;
  return (
    <Screen hasGrid>
      <EmptyState
        icon="map-outline"
        title={t("detailPlaceholder.title")}
        message={t("detailPlaceholder.message")}
      />
    </Screen>
  );
});
