import type * as PdfJs from "pdfjs-dist";

import type { EncodedImage, PdfInfo, PdfRenderOptions } from "~/services/imageImporter";

import { createCanvasContext, encodeCanvas } from "./canvas";

/** dev/copyPdfJs.js fills this directory. */
const PDF_JS_URL = "/pdfjs";

declare global {
  var pdfjsLib: typeof PdfJs | undefined;
}

async function loadPdfJs(): Promise<typeof PdfJs> {
  if (globalThis.pdfjsLib === undefined) {
    await new Promise((onload, onerror) => {
      const attributes = { type: "module", src: `${PDF_JS_URL}/pdf.min.mjs`, onload, onerror };
      document.head.append(Object.assign(document.createElement("script"), attributes));
    });
  }
  const pdfJs = globalThis.pdfjsLib as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = `${PDF_JS_URL}/pdf.worker.min.mjs`;
  return pdfJs;
}

async function readDocument<Result>(
  uri: string,
  operation: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const pdfJs = await loadPdfJs();
  const loadingTask = pdfJs.getDocument({
    url: uri,
    standardFontDataUrl: `${PDF_JS_URL}/standard_fonts/`,
  });
  try {
    return await operation(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

export async function getPdfInfo(uri: string): Promise<PdfInfo> {
  try {
    return await readDocument(uri, async (pdf) => {
      const pageSizes: PdfInfo["pageSizes"] = [];
      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const { width, height } = (await pdf.getPage(pageNumber)).getViewport({ scale: 1 });
        pageSizes.push({ width, height });
      }
      return { isPasswordProtected: false, pageSizes };
    });
  } catch (error) {
    if (error instanceof Error && error.name === "PasswordException")
      return { isPasswordProtected: true, pageSizes: [] };
    throw error;
  }
}

export function renderPdfPage(uri: string, options: PdfRenderOptions): Promise<EncodedImage> {
  const { pageIndex, region, widthPx, heightPx } = options;
  return readDocument(uri, async (pdf) => {
    const page = await pdf.getPage(pageIndex + 1);
    const pageSize = page.getViewport({ scale: 1 });
    const scale = widthPx / (region.width * pageSize.width);
    const viewport = page.getViewport({
      scale,
      offsetX: -region.x * pageSize.width * scale,
      offsetY: -region.y * pageSize.height * scale,
    });
    const canvasContext = createCanvasContext(widthPx, heightPx);
    await page.render({ canvasContext, viewport }).promise;
    return encodeCanvas(canvasContext.canvas, "png");
  });
}
