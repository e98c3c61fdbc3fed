import type { PdfPrinter } from "~/services/pdfPrinter";
import type { FakeFileStorage } from "./createFakeFileStorage";

export function createFakePdfPrinter(_fileStorage: FakeFileStorage): PdfPrinter {
  return {} as PdfPrinter;
}
