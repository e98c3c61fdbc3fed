import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import type { ExportTask } from "~/hooks/export/useExportTask";
import type { ExportFormat } from "~/lib/export/exportFile";
import { isDiskFullError } from "~/lib/files/isDiskFullError";

import { ExportProgress } from "./ExportProgress";

interface ExportTaskFooterProps {
  task: ExportTask;
  format: ExportFormat;
  /** The controls that start the export. Its progress or its failure replaces them. */
  children: ReactNode;
}

export function ExportTaskFooter({ task, format, children }: ExportTaskFooterProps): ReactElement {
  const { t } = useTranslation(["scanExport", "common"]);
  const { state, cancel } = task;

  if (state.status === "running") {
    const label = t("task.running", { format: t(`format.${format}`) });
    return <ExportProgress label={label} fraction={state.fraction} onCancel={cancel} />;
  }

  if (state.status === "failed") {
    return (
      <Notice
        tone="danger"
        icon="alert-outline"
        title={t("task.failedTitle")}
        message={isDiskFullError(state.error) ? t("common:error.diskFull") : t("task.failed")}
      >
        <Button
          size="compact"
          variant="secondary"
          label={t("common:cancel")}
          onPress={cancel}
          className="flex-1"
        />
        <Button
          size="compact"
          icon="refresh"
          label={t("common:retry")}
          onPress={state.retry}
          className="flex-1"
        />
      </Notice>
    );
  }

  return <>{children}</>;
}
