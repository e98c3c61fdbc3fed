import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { addOfflinePolicy } from "~/lib/export/addOfflinePolicy";
import type { HtmlPreviewProps } from "~/services/htmlPreview";

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  // Once the system ends the page's process, `reload` shows about:blank instead of `html`.
  const [webViewKey, setWebViewKey] = useState(0);
  const remountWebView = (): void => setWebViewKey((key) => key + 1);
  const source = useMemo(() => ({ html: addOfflinePolicy(html) }), [html]);
  return (
    <WebView
      key={webViewKey}
      accessibilityLabel={accessibilityLabel}
      source={source}
      // The WebView opens any origin outside this list in the system browser, without asking below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
