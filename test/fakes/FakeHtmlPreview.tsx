import type { HtmlPreviewProps } from "~/services/htmlPreview";

export function FakeHtmlPreview(_props: HtmlPreviewProps): null {
  return null;
}
