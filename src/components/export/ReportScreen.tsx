import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { NotFoundScreen } from "~/components/navigation/NotFoundScreen";
import { Screen } from "~/components/navigation/Screen";
import { ErrorState } from "~/components/ui/ErrorState";
import { useExportSource, type ExportSourceIds } from "~/hooks/export/useExportSource";

import { ReportSkeleton } from "./ReportSkeleton";
import { ReportView } from "./ReportView";

export function ReportScreen(ids: ExportSourceIds): ReactElement {
  const { t } = useTranslation("scanExport");
  const { data: source, error, refetch } = useExportSource(ids);

  if (source) return <ReportView {...source} />;
  if (source === null) return <NotFoundScreen />;
  return (
    <Screen hasGrid>
      <AppHeader overline={t("title")} title={t("format.pdf")} onBack={goBack} />
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ReportSkeleton />}
    </Screen>
  );
}
