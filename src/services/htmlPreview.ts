/** Shows a self-contained page. The page can run its inline script, but not navigate or fetch. */
export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}
