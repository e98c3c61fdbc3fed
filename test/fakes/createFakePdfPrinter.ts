import type { PaperSize, PdfPrinter } from "~/services/pdfPrinter";

import type { FakeFileStorage } from "./createFakeFileStorage";

export interface FakePdfPrinter extends PdfPrinter {
  printJobs: { html: string; paperSize: PaperSize }[];
}

/** The file that it prints holds the HTML. */
export function createFakePdfPrinter(fileStorage: FakeFileStorage): FakePdfPrinter {
  const printJobs: FakePdfPrinter["printJobs"] = [];
  return {
    printJobs,
    async printToFile(html, paperSize) {
      printJobs.push({ html, paperSize });
      const uri = `file:///cache/Print/${printJobs.length}.pdf`;
      fileStorage.externalFiles.set(uri, new TextEncoder().encode(html));
      return uri;
    },
  };
}
