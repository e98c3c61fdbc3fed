import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { NotFoundScreen } from "~/components/navigation/NotFoundScreen";
import { Screen } from "~/components/navigation/Screen";
import { ErrorState } from "~/components/ui/ErrorState";
import { useExportSource } from "~/hooks/export/useExportSource";
import { useScanContent } from "~/hooks/useScanContent";

import { ReportSkeleton } from "./ReportSkeleton";
import { WebPageView } from "./WebPageView";

export function WebPageScreen({ scanId }: { scanId: string }): ReactElement {
  const { t } = useTranslation("scanExport");
  const sourceQuery = useExportSource({ scanId });
  const contentQuery = useScanContent(scanId);
  const failedQuery = [sourceQuery, contentQuery].find(({ isError }) => isError);

  if (sourceQuery.data && contentQuery.data)
    return <WebPageView project={sourceQuery.data.project} content={contentQuery.data} />;
  if (sourceQuery.data === null || contentQuery.data === null) return <NotFoundScreen />;
  return (
    <Screen hasGrid>
      <AppHeader overline={t("html.preview")} title={t("format.html")} onBack={goBack} />
      {failedQuery ? (
        <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
      ) : (
        <ReportSkeleton />
      )}
    </Screen>
  );
}
