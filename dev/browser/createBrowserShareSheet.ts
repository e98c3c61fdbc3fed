import type { ShareSheet } from "~/services/shareSheet";

/** Downloads the file. The browser printer's result is HTML, so a PDF gets that extension too. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareFile({ uri, fileName, mimeType }) {
      const link = document.createElement("a");
      link.href = uri;
      link.download = mimeType === "application/pdf" ? `${fileName}.html` : fileName;
      link.click();
    },
  };
}
