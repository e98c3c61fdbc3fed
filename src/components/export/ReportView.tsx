import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { Screen } from "~/components/navigation/Screen";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { useReportOptions } from "~/hooks/export/useExportOptions";
import type { ExportSource } from "~/hooks/export/useExportSource";
import { useExportTask } from "~/hooks/export/useExportTask";
import { useReport } from "~/hooks/export/useReport";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { createPdfExport } from "~/lib/export/createExports";
import { useServices } from "~/services/ServicesContext";
import { mergeClasses } from "~/theme/mergeClasses";

import { CoverDetailsSheet } from "./CoverDetailsSheet";
import { CoverSummary } from "./CoverSummary";
import { ExportProgress } from "./ExportProgress";
import { ExportTaskFooter } from "./ExportTaskFooter";
import { ReportActions } from "./ReportActions";
import { ReportSkeleton } from "./ReportSkeleton";
import { UnfinishedScansNotice } from "./UnfinishedScansNotice";

const SIDE_PANEL_WIDTH = 320;

/** The full report on either tier. Only sharing it needs Pro. */
export function ReportView({ project, scan }: ExportSource): ReactElement {
  const { t } = useTranslation(["scanExport", "common"]);
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { isShort, isWide, width } = useWindowLayout();
  const fold = useFold();
  const options = useReportOptions(project);
  const scope = { projectId: project.id, scanId: scan?.id ?? null };
  const { report, loadedFraction, error, retry } = useReport(scope, options);
  const task = useExportTask();
  const [isEditingCover, setIsEditingCover] = useState(false);

  const header = (
    <AppHeader overline={t("format.pdf")} title={scan?.name ?? project.name} onBack={goBack} />
  );
  if (error || report?.data.scans.length === 0) {
    return (
      <Screen hasGrid>
        {header}
        {error ? (
          <ErrorState error={error} message={t("screen.loadFailed")} onRetry={retry} />
        ) : (
          <EmptyState
            icon="file-document-outline"
            title={t("screen.emptyTitle")}
            message={t("screen.emptyMessage")}
            action={{ label: t("common:notFound.action"), onPress: goBack }}
          />
        )}
      </Screen>
    );
  }

  const foldPanelWidth =
    fold?.orientation === "vertical" ? width - fold.offset - fold.thickness : null;
  const hasSidePanel = isShort || isWide || foldPanelWidth !== null;
  return (
    <Screen hasGrid>
      {header}
      <View className={mergeClasses("flex-1", hasSidePanel && "flex-row")}>
        <View className="flex-1">
          {report ? (
            <services.HtmlPreview html={report.html} accessibilityLabel={t("screen.preview")} />
          ) : (
            <ReportSkeleton />
          )}
        </View>
        <View
          className={mergeClasses(
            "gap-2.5 border-border bg-surface px-5 pt-3",
            hasSidePanel ? "mr-5 mt-1 self-start rounded-lg border" : "border-t",
          )}
          style={
            hasSidePanel
              ? { width: (foldPanelWidth ?? SIDE_PANEL_WIDTH) - 32, paddingBottom: 16 }
              : { paddingBottom: Math.max(insets.bottom, 16) }
          }
        >
          {hasSidePanel && !isShort && (
            <CoverSummary project={project} surveyorName={options.surveyorName} />
          )}
          {scan === null && <UnfinishedScansNotice projectId={project.id} />}
          {report ? (
            <ExportTaskFooter task={task} format="pdf">
              <ReportActions
                pageCount={report.pageCount}
                paperName={options.paperName}
                isStacked={hasSidePanel}
                isSharing={task.state.status === "sharing"}
                onEditCover={() => setIsEditingCover(true)}
                onShare={() =>
                  task.start((progress) =>
                    createPdfExport(services, report.data, options, progress),
                  )
                }
              />
            </ExportTaskFooter>
          ) : (
            <ExportProgress
              label={t("screen.loading")}
              fraction={loadedFraction}
              onCancel={goBack}
            />
          )}
        </View>
      </View>
      <CoverDetailsSheet
        project={project}
        isOpen={isEditingCover}
        onClose={() => setIsEditingCover(false)}
      />
    </Screen>
  );
}
