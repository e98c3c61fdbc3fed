/** Each function writes one format to a well-named temporary file, ready for the share sheet. */
import type { Project, ScanContent } from "~/lib/database/records";
import { addToCounter, getCounter } from "~/lib/entitlements/counters";
import type { Services } from "~/services/services";
import type { SharedFile } from "~/services/shareSheet";

import { buildCsv } from "./buildCsv";
import type { ImageServices } from "./embedImage";
import { createExportFile, createExportFileName, type ExportFormat } from "./exportFile";
import { getFilterAccessPoint, type ExportOptions } from "./exportOptions";
import type { Progress } from "./progress";
import { buildReportHtml } from "./report/buildReportHtml";
import { PAPER_SIZES } from "./report/paper";
import type { ReportData, ReportOptions } from "./report/reportData";
import { buildWebPage } from "./web-page/buildWebPage";

export interface ScanExportRequest {
  project: Project;
  content: ScanContent;
  isPro: boolean;
  progress: Progress;
}

function createScanFileName(project: Project, content: ScanContent, format: ExportFormat): string {
  const { name, createdAt } = content.scan;
  const filterName = getFilterAccessPoint(content)?.name ?? "";
  return createExportFileName([project.name, name, filterName], createdAt, format);
}

export function createCsvExport(
  { fileStorage }: Pick<Services, "fileStorage">,
  { project, content, isPro, progress }: ScanExportRequest,
  options: ExportOptions,
): Promise<SharedFile> {
  return createExportFile(fileStorage, {
    format: "csv",
    fileName: createScanFileName(project, content, "csv"),
    async write(path) {
      await fileStorage.writeFile(path, await buildCsv(content, { ...options, isPro }, progress));
      await progress.report(1);
    },
  });
}

export function createWebPageExport(
  services: ImageServices,
  request: ScanExportRequest,
  options: ExportOptions,
): Promise<SharedFile> {
  const { fileStorage } = services;
  return createExportFile(fileStorage, {
    format: "html",
    fileName: createScanFileName(request.project, request.content, "html"),
    async write(path) {
      await fileStorage.writeFile(path, await buildWebPage(services, request, options));
      await request.progress.report(1);
    },
  });
}

/** On the free tier, a credit removes the watermark. It is consumed once the file is written. */
export async function createPngExport(
  { fileStorage, database }: Pick<Services, "fileStorage" | "database">,
  { project, content, isPro, progress }: ScanExportRequest,
  capturePng: (hasWatermark: boolean) => Promise<Uint8Array>,
): Promise<SharedFile> {
  const usesCredit = !isPro && (await getCounter(database, "freeWatermarkCredits")) > 0;
  return createExportFile(fileStorage, {
    format: "png",
    fileName: createScanFileName(project, content, "png"),
    async write(path) {
      await progress.report(0.4);
      await fileStorage.writeFile(path, await capturePng(!isPro && !usesCredit));
      await progress.report(1);
      if (usesCredit) await addToCounter(database, "freeWatermarkCredits", -1);
    },
  });
}

export function createPdfExport(
  { fileStorage, pdfPrinter }: Pick<Services, "fileStorage" | "pdfPrinter">,
  data: ReportData,
  options: ReportOptions,
  progress: Progress,
): Promise<SharedFile> {
  const { project, paperName, t } = options;
  const content = data.isProjectReport ? undefined : data.scans[0]?.content;
  const lastScanDate = data.scans.at(-1)?.content.scan.createdAt ?? project.createdAt;
  return createExportFile(fileStorage, {
    format: "pdf",
    fileName: content
      ? createScanFileName(project, content, "pdf")
      : createExportFileName([project.name, t("report.title")], lastScanDate, "pdf"),
    async write(path) {
      await progress.report(0.1);
      const { html } = buildReportHtml(data, options);
      await progress.report(0.4);
      await fileStorage.importFile(
        await pdfPrinter.printToFile(html, PAPER_SIZES[paperName]),
        path,
      );
      await progress.report(1);
    },
  });
}
