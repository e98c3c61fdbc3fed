import type { ReactElement } from "react";
import { Text } from "react-native";

import type { HtmlPreviewProps } from "~/services/htmlPreview";

/** Shows the page's source as text, so that a test can find it by label and search it. */
export function FakeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return <Text accessibilityLabel={accessibilityLabel}>{html}</Text>;
}
