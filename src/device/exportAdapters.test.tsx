import { fireEvent, render, screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { HtmlPreview } from "./HtmlPreview";
import { createDevicePdfPrinter } from "./pdfPrinter";
import { createDeviceShareSheet } from "./shareSheet";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/a.pdf" })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

test("the printer uses the given paper and ignores the system text size", async () => {
  await createDevicePdfPrinter().printToFile("<p>", { widthPt: 595, heightPt: 842 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test("the share sheet receives the file's type for both systems", async () => {
  const file = {
    uri: "file:///a.png",
    fileName: "a.png",
    mimeType: "image/png",
    uti: "public.png",
  };

  await createDeviceShareSheet().shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(
    file.uri,
    expect.objectContaining({ mimeType: "image/png", UTI: "public.png" }),
  );
});

describe("HtmlPreview", () => {
  function renderWebViewProps() {
    render(<HtmlPreview html="<p>Report</p>" accessibilityLabel="Preview" />);
    return screen.getByLabelText("Preview").props;
  }

  test.each([
    ["about:blank", true],
    ["https://example.com/", false],
  ])("loading %s is allowed: %s", (url, isAllowed) => {
    expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  test.each(["contentProcessDidTerminate", "renderProcessGone"])(
    "mounts a new web view after %s",
    (eventName) => {
      render(<HtmlPreview html="<p>Report</p>" accessibilityLabel="Preview" />);
      const terminatedWebView = screen.getByLabelText("Preview");

      fireEvent(terminatedWebView, eventName);

      expect(screen.getByLabelText("Preview") === terminatedWebView).toBe(false);
    },
  );

  test("puts a policy that blocks requests before the page", () => {
    expect(renderWebViewProps().source.html).toMatch(/default-src 'none'.*<p>Report<\/p>$/);
  });
});
