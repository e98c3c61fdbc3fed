export interface PdfPrinter {
  /** Prints `html` to a PDF in the cache directory and returns its URI. */
  printToFile(html: string, pageSize: { widthPt: number; heightPt: number }): Promise<string>;
}
