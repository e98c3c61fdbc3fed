import { screen, waitFor } from "@testing-library/react-native";

import { buildSurvey } from "../../../test/builders/survey";
import { buildWalkedHeatmap } from "../../../test/builders/walkedHeatmap";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";

import { useUpgradeSheetStore } from "~/hooks/upgrade/upgradeSheet";
import { setIsPro } from "~/lib/entitlements/entitlement";
import { decodePageDocument } from "~/lib/export/web-page/pageEncoding";

import { ExportSheet } from "./ExportSheet";
import { WebPageScreen } from "./WebPageScreen";

const TIMEOUT = { timeout: 20_000 };

async function createServices({ isPro = false, content = buildSurvey({}, 8).content } = {}) {
  const services = await createTestServices({ scans: [content] });
  await setIsPro(services.database, isPro);
  return services;
}

async function openPreview(services) {
  await renderComponent(services, <WebPageScreen scanId="scan1" />);
  return (await screen.findByLabelText("Preview of the web page", {}, TIMEOUT)).props.children;
}

async function sharePage({ shareSheet }) {
  await press("Share");
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1), TIMEOUT);
  await advanceTime(100);
  return shareSheet.sharedFiles[0];
}

function readPageDocument(html) {
  return decodePageDocument(/id="page-document"[^>]*>([^<]+)/.exec(html)[1]);
}

test.each([
  ["a Pro floor plan", true, { isPro: true }],
  ["a free floor plan", false, { isPro: false }],
  ["a Pro walked heatmap", false, { isPro: true, content: buildWalkedHeatmap({}, 8) }],
])("the shared page of %s has isEditable %s", async (_, expected, options) => {
  const services = await createServices(options);
  await openPreview(services);
  const { bytes } = await sharePage(services);
  expect(readPageDocument(new TextDecoder().decode(bytes)).isEditable).toBe(expected);
});

test("the preview has no editor with Pro", async () => {
  const html = await openPreview(await createServices({ isPro: true }));
  expect(readPageDocument(html).isEditable).toBe(false);
});

test("the free tier's preview offers editing with Pro", async () => {
  await openPreview(await createServices());
  await press("Edit with Pro");
  expect(useUpgradeSheetStore.getState()).toEqual({ isOpen: true, reason: "webEditing" });
});

test("a page that cannot be built can be retried", async () => {
  const services = await createServices();
  jest
    .spyOn(services.imageImporter, "encodeImage")
    .mockRejectedValue(new Error("Decoding failed."));
  await renderComponent(services, <WebPageScreen scanId="scan1" />);
  await screen.findByText(/could not be built/, {}, TIMEOUT);
  services.imageImporter.encodeImage.mockRestore();
  await press("Retry");
  expect(await screen.findByLabelText("Preview of the web page", {}, TIMEOUT)).toBeTruthy();
});

test("the free tier's export sheet says that editing needs Pro", async () => {
  await renderComponent(
    await createServices(),
    <ExportSheet scanId="scan1" isOpen onClose={jest.fn()} />,
  );
  expect(await screen.findByText(/Editing it needs Pro/)).toBeTruthy();
});
