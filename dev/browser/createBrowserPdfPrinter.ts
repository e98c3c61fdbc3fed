import type { PdfPrinter } from "~/services/pdfPrinter";

export function createBrowserPdfPrinter(): PdfPrinter {
  return {} as PdfPrinter;
}
