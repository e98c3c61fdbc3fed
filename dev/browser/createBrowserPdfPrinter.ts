import type { PdfPrinter } from "~/services/pdfPrinter";

/** A page cannot print to a file, so the result holds the HTML, for the browser's own Print. */
export function createBrowserPdfPrinter(): PdfPrinter {
  return {
    async printToFile(html, { widthPt, heightPt }) {
      const paperStyle = `<style>@page{size:${widthPt}pt ${heightPt}pt}</style>`;
      return URL.createObjectURL(new Blob([html, paperStyle], { type: "text/html" }));
    },
  };
}
