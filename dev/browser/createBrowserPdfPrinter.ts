import type { PdfPrinter } from "~/services/pdfPrinter";

/** A page cannot print to a file, so the result holds the HTML, for the browser's own Print. */
export function createBrowserPdfPrinter(): PdfPrinter {
  return {
    printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: "text/html" })),
  };
}
