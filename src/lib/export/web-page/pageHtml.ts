import { webPage } from "~/locales/en/webPage";

import { addOfflinePolicy } from "../addOfflinePolicy";
import { markup } from "../markup";
import type { PageImages } from "./pageDocument";

/** The page reads these elements back, to start and to write a copy of itself. */
export const ELEMENT_IDS = {
  styles: "page-styles",
  root: "page-root",
  document: "page-document",
  images: "page-images",
  script: "page-script",
} as const;

export interface PageParts {
  title: string;
  encodedDocument: string;
  images: PageImages;
  styles: string;
  script: string;
}

export function renderPageHtml(parts: PageParts): string {
  const { title, encodedDocument, images, styles, script } = parts;
  const imagesJson = JSON.stringify(images).replaceAll("<", "\\u003c");
  const elements = [
    markup`<html lang="en"><meta charset="utf-8"><title>${title}</title>`,
    markup`<meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover">`,
    markup`<link rel="icon" href="data:,">`,
    markup`<style id="${ELEMENT_IDS.styles}">${{ source: styles }}</style>`,
    markup`<div id="${ELEMENT_IDS.root}"></div>`,
    markup`<noscript><h1>${title}</h1><p>${webPage.noScript}</p></noscript>`,
    markup`<script id="${ELEMENT_IDS.document}" type="text/plain">${{ source: encodedDocument }}</script>`,
    markup`<script id="${ELEMENT_IDS.images}" type="application/json">${{ source: imagesJson }}</script>`,
    markup`<script id="${ELEMENT_IDS.script}">${{ source: script }}</script>`,
  ];
  return addOfflinePolicy(markup`${elements}`.source);
}
