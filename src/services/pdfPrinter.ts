export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export interface PdfPrinter {
  /** Prints `html` without margins to a PDF in the cache directory and returns its URI. */
  printToFile(html: string, paperSize: PaperSize): Promise<string>;
}
