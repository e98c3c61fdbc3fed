import type { HtmlPreviewProps } from "~/services/htmlPreview";

export function BrowserHtmlPreview(_props: HtmlPreviewProps): null {
  return null;
}
