import { printToFileAsync } from "expo-print";

import type { PdfPrinter } from "~/services/pdfPrinter";

export function createDevicePdfPrinter(): PdfPrinter {
  return {
    async printToFile(html, { widthPt, heightPt }) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // Android would otherwise apply the system text size, and text would overflow its page.
        textZoom: 100,
      });
      return uri;
    },
  };
}
