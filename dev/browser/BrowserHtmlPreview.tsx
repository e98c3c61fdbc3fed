import type { ReactElement } from "react";
import { View } from "react-native";

import { useLayoutSize } from "~/hooks/useLayoutSize";
import { addOfflinePolicy } from "~/lib/export/addOfflinePolicy";
import type { HtmlPreviewProps } from "~/services/htmlPreview";

const FIXED_VIEWPORT_PATTERN = /<meta name="viewport" content="width=(\d+)/;

/** A WebView scales a page with a fixed viewport width to fit. An iframe needs a transform for it. */
export function BrowserHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const viewportWidth = FIXED_VIEWPORT_PATTERN.exec(html)?.[1];
  const scale = size && viewportWidth ? size.width / Number(viewportWidth) : 1;
  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={handleLayout}>
      {size && (
        <iframe
          title={accessibilityLabel}
          sandbox="allow-scripts"
          srcDoc={addOfflinePolicy(html)}
          style={{
            position: "absolute",
            width: size.width / scale,
            height: size.height / scale,
            border: 0,
            colorScheme: "light",
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
          }}
        />
      )}
    </View>
  );
}
