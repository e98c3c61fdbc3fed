import { useMemo, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { addOfflinePolicy } from "~/lib/export/addOfflinePolicy";
import type { HtmlPreviewProps } from "~/services/htmlPreview";

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html: addOfflinePolicy(html) }), [html]);
  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={source}
      // The WebView opens any origin outside this list in the system browser, without asking below.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
