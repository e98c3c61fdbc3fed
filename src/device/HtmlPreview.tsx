import type { HtmlPreviewProps } from "~/services/htmlPreview";

export function HtmlPreview(_props: HtmlPreviewProps): null {
  return null;
}
