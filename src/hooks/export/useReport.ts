import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { refreshLibrary } from "~/hooks/queries";
import { updateRecord } from "~/lib/database/recordQueries";
import { createProgress } from "~/lib/export/progress";
import { buildReportHtml, type Report } from "~/lib/export/report/buildReportHtml";
import { loadReportData, type ReportScope } from "~/lib/export/report/loadReportData";
import type { ReportData, ReportOptions } from "~/lib/export/report/reportData";
import { updateSettings } from "~/lib/settings/settings";
import { useServices } from "~/services/ServicesContext";

interface ReportState {
  /** Null while it loads, and after an error. */
  report: (Report & { data: ReportData }) | null;
  loadedFraction: number;
  error: Error | null;
  retry: () => void;
}

/** Leaving the screen cancels the work and frees the result. */
export function useReport(scope: ReportScope, options: ReportOptions): ReportState {
  const services = useServices();
  const { targetDbm } = options;
  const [loadedFraction, setLoadedFraction] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ["reportData", scope, targetDbm],
    queryFn: ({ signal }) =>
      loadReportData(services, scope, targetDbm, createProgress(signal, setLoadedFraction)),
    gcTime: 0,
    structuralSharing: false,
  });
  const report = useMemo(
    () => (data ? { ...buildReportHtml(data, options), data } : null),
    [data, options],
  );
  return { report, loadedFraction, error, retry: () => void refetch() };
}

export interface CoverDetails {
  projectName: string;
  clientName: string;
  surveyorName: string;
  reportNotes: string;
}

/** The title, client and notes belong to the project, and the surveyor's name to the settings. */
export function useSaveCoverDetails(
  projectId: string,
): UseMutationResult<void, Error, CoverDetails> {
  const { database } = useServices();
  return useMutation({
    mutationFn: ({ projectName, clientName, reportNotes, surveyorName }) =>
      database.runTransaction(async (transaction) => {
        await updateRecord(transaction, "projects", projectId, {
          name: projectName,
          clientName,
          reportNotes,
        });
        await updateSettings(transaction, { surveyorName });
      }),
    onSuccess: refreshLibrary,
  });
}
