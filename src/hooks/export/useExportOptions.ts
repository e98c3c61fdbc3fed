import { useLocales } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useSettings, useUnitSystem } from "~/hooks/useSettings";
import type { Project } from "~/lib/database/records";
import type { ExportOptions } from "~/lib/export/exportOptions";
import { getPaperName } from "~/lib/export/report/paper";
import type { ReportOptions } from "~/lib/export/report/reportData";

export function useExportOptions(): ExportOptions {
  const { t } = useTranslation(["scanExport", "common"]);
  const { t: viewerT } = useTranslation("viewer");
  const { targetDbm } = useSettings();
  const unitSystem = useUnitSystem();
  return useMemo(
    () => ({ t, viewerT, targetDbm, unitSystem }),
    [t, viewerT, targetDbm, unitSystem],
  );
}

export function useReportOptions(project: Project): ReportOptions {
  const exportOptions = useExportOptions();
  const { surveyorName } = useSettings();
  const [{ regionCode }] = useLocales();
  return useMemo(
    () => ({ ...exportOptions, project, surveyorName, paperName: getPaperName(regionCode) }),
    [exportOptions, project, surveyorName, regionCode],
  );
}
