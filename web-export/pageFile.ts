/** Reads the file that this page was opened from, and writes copies of it. */
import type { PageDocument, PageImages } from "~/lib/export/web-page/pageDocument";
import { decodePageDocument, encodePageDocument } from "~/lib/export/web-page/pageEncoding";
import { ELEMENT_IDS, renderPageHtml } from "~/lib/export/web-page/pageHtml";

/** Safari reads the blob only after the user has confirmed the download. */
const BLOB_LIFETIME_MS = 120_000;

function readElementText(id: string): string {
  return document.getElementById(id)!.textContent;
}

export const openedDocument = decodePageDocument(readElementText(ELEMENT_IDS.document));
export const imageUriByPath = JSON.parse(readElementText(ELEMENT_IDS.images)) as PageImages;

/** Downloads a page with the same script, styles and images that shows `pageDocument`. */
export async function downloadCopy(pageDocument: PageDocument): Promise<void> {
  const title = pageDocument.content.scan.name;
  const html = renderPageHtml({
    title,
    encodedDocument: await encodePageDocument(pageDocument),
    images: imageUriByPath,
    styles: readElementText(ELEMENT_IDS.styles),
    script: readElementText(ELEMENT_IDS.script),
  });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([html], { type: "text/html" }));
  // The browser replaces the characters that its file system reserves.
  link.download = `${pageDocument.projectName} - ${title}.html`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), BLOB_LIFETIME_MS);
}
