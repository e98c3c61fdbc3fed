export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}
