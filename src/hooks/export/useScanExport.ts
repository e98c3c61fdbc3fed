import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import { useIsPro } from "~/hooks/upgrade/useIsPro";
import type { Project, ScanContent } from "~/lib/database/records";
import {
  createCsvExport,
  createPdfExport,
  createPngExport,
  createWebPageExport,
} from "~/lib/export/createExports";
import type { ExportFormat } from "~/lib/export/exportFile";
import { loadExportPicture, type ExportPicture } from "~/lib/export/loadExportPicture";
import { sliceProgress, type Progress } from "~/lib/export/progress";
import { loadReportData } from "~/lib/export/report/loadReportData";
import type { CurrentModelView } from "~/lib/point-cloud/modelView";
import { useServices } from "~/services/ServicesContext";
import type { SharedFile } from "~/services/shareSheet";

import { useReportOptions } from "./useExportOptions";
import { useExportTask, type ExportTask } from "./useExportTask";
import { usePngCapture, type PngCaptureRequest } from "./usePngCapture";
import { refreshWatermarkCredit } from "./useWatermarkCredit";

interface ScanExport {
  pictureQuery: UseQueryResult<ExportPicture>;
  pngCaptureRequest: PngCaptureRequest | null;
  task: ExportTask;
  shareFormat: (format: ExportFormat) => void;
}

/** The picture is computed once per mount, so mount this anew whenever the sheet opens. */
export function useScanExport(
  project: Project,
  content: ScanContent,
  modelView?: CurrentModelView,
): ScanExport {
  const services = useServices();
  const isPro = useIsPro();
  const options = useReportOptions(project);
  const { targetDbm } = options;
  const task = useExportTask();
  const { request: pngCaptureRequest, capturePng } = usePngCapture();

  const loadPicture = (signal: AbortSignal): Promise<ExportPicture> =>
    loadExportPicture(services.fileStorage, content, { targetDbm, modelView, signal });
  const pictureQuery = useQuery({
    queryKey: ["exportPicture", useId()],
    queryFn: ({ signal }) => loadPicture(signal),
    gcTime: 0,
    structuralSharing: false,
  });

  const createFileByFormat: Record<ExportFormat, (progress: Progress) => Promise<SharedFile>> = {
    csv: (progress) => createCsvExport(services, { project, content, isPro, progress }, options),

    html: (progress) =>
      createWebPageExport(services, { project, content, isPro, progress }, options),

    async png(progress) {
      const picture = pictureQuery.data ?? (await loadPicture(progress.signal));
      const file = await createPngExport(
        services,
        { project, content, isPro, progress },
        (hasWatermark) => capturePng({ picture, hasWatermark }, progress.signal),
      );
      await refreshWatermarkCredit();
      return file;
    },

    async pdf(progress) {
      const scope = { projectId: project.id, scanId: content.scan.id };
      const data = await loadReportData(
        services,
        scope,
        targetDbm,
        sliceProgress(progress, 0, 0.6),
      );
      return createPdfExport(services, data, options, sliceProgress(progress, 0.6, 1));
    },
  };

  return {
    pictureQuery,
    pngCaptureRequest,
    task,
    shareFormat: (format) => task.start(createFileByFormat[format]),
  };
}
