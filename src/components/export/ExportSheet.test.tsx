import { screen, within } from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";
import { captureRef } from "react-native-view-shot";

import { buildSurvey } from "../../../test/builders/survey";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";

import { useUpgradeSheetStore } from "~/hooks/upgrade/upgradeSheet";
import { addToCounter, getCounter } from "~/lib/entitlements/counters";
import { setIsPro } from "~/lib/entitlements/entitlement";

import { ExportSheet } from "./ExportSheet";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const WATCH_AD = "Watch an ad to remove the watermark once";
const HIDDEN = { includeHiddenElements: true };

/** Jest loads no images, so the map reports itself ready only after its timeout. */
const CAPTURE_DURATION_MS = 3000;

/** What the off-screen view showed at each capture. */
let captures;

beforeEach(() => {
  captures = [];
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  captureRef.mockImplementation(async () => {
    const view = screen.getByTestId("png-capture", HIDDEN);
    const image = within(view).getByTestId("png-image", HIDDEN);
    const { width, height } = StyleSheet.flatten(image.props.style);
    const hasText = (text) => within(view).queryByText(text, HIDDEN) !== null;
    captures.push({
      longSidePx: Math.round(Math.max(width, height) * PixelRatio.get()),
      hasWatermark: hasText("Made with Wavewalk"),
      hasExampleLabel: hasText("Simulated example"),
      hasFilterNotice: hasText(/only readings taken on Studio/),
    });
    return "UE5H";
  });
});

afterEach(() => jest.restoreAllMocks());

async function openSheet({ isPro = false, creditCount = 0, scan = {} } = {}) {
  const services = await createTestServices({ scans: [buildSurvey(scan, 24).content] });
  await setIsPro(services.database, isPro);
  await addToCounter(services.database, "freeWatermarkCredits", creditCount);
  await renderComponent(services, <ExportSheet scanId="scan1" isOpen onClose={jest.fn()} />);
  await screen.findByRole("radio", { name: "PNG image" });
  await advanceTime(200);
  return services;
}

async function pressAndFinish(name) {
  await press(name);
  await advanceTime(100);
  await advanceTime(CAPTURE_DURATION_MS);
  await advanceTime(100);
}

function getCreditCount({ database }) {
  return getCounter(database, "freeWatermarkCredits");
}

function listExportPaths({ fileStorage }) {
  return [...fileStorage.files.keys()].filter((path) => path.startsWith("tmp/"));
}

describe("the PNG", () => {
  test("is shared under the names of its project and scan", async () => {
    const { shareSheet } = await openSheet();
    await pressAndFinish("Share");
    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: "Office - Ground floor - 2027-01-08.png", mimeType: "image/png" },
    ]);
  });

  test.each([2, 2.625, 3])("is 2,400 px long at a screen density of %d", async (pixelRatio) => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio);
    await openSheet();
    await pressAndFinish("Share");
    expect(captures).toMatchObject([{ longSidePx: 2400 }]);
  });

  test("labels an example as simulated", async () => {
    await openSheet({ scan: { isExample: true } });
    await pressAndFinish("Share");
    expect(captures).toMatchObject([{ hasExampleLabel: true }]);
  });

  test("says when a filter is on", async () => {
    await openSheet({ scan: { filterApId: "scan1ap2" } });
    await pressAndFinish("Share");
    expect(captures).toMatchObject([{ hasFilterNotice: true }]);
  });
});

describe("the watermark", () => {
  test("is absent with Pro, which spends no credit", async () => {
    const services = await openSheet({ isPro: true, creditCount: 1 });
    await pressAndFinish("Share");
    expect(captures).toMatchObject([{ hasWatermark: false }]);
    expect(await getCreditCount(services)).toBe(1);
  });

  test("is absent from exactly one image after a completed ad", async () => {
    const { ads } = await openSheet();
    ads.controls.setState({ result: "shown" });
    await press(WATCH_AD);

    await pressAndFinish("Share");
    await pressAndFinish("Share");

    expect(captures).toMatchObject([{ hasWatermark: false }, { hasWatermark: true }]);
  });

  test.each(["skipped", "failed"])("stays after a %s ad, with an explanation", async (result) => {
    const { ads } = await openSheet();
    ads.controls.setState({ result });
    await press(WATCH_AD);
    expect(screen.getByText(/the watermark stays/)).toBeOnTheScreen();

    await pressAndFinish("Share");

    expect(captures).toMatchObject([{ hasWatermark: true }]);
  });

  test("credit is kept if the file cannot be written", async () => {
    const services = await openSheet({ creditCount: 1 });
    services.fileStorage.availableByteCount = 0;
    await pressAndFinish("Share");
    expect(await getCreditCount(services)).toBe(1);
  });

  test("stays absent when a failed share is retried", async () => {
    const { shareSheet } = await openSheet({ creditCount: 1 });
    jest.spyOn(shareSheet, "shareFile").mockRejectedValueOnce(new Error("Share failed."));
    await pressAndFinish("Share");

    await pressAndFinish("Retry");

    expect(captures).toMatchObject([{ hasWatermark: false }]);
    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});

describe("a running export", () => {
  test("can be cancelled, and then shares and leaves nothing", async () => {
    const services = await openSheet({ creditCount: 1 });
    await press("Share");
    expect(screen.getByRole("progressbar", { name: "Creating your PNG image" })).toBeOnTheScreen();

    await pressAndFinish("Cancel");

    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(listExportPaths(services)).toEqual([]);
    expect(await getCreditCount(services)).toBe(1);
  });

  test("names a full disk, and succeeds on Retry once there is room", async () => {
    const { fileStorage, shareSheet } = await openSheet();
    await press("CSV data", "radio");
    fileStorage.availableByteCount = 0;
    await pressAndFinish("Share");
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();

    fileStorage.availableByteCount = Infinity;
    await pressAndFinish("Retry");

    expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: "text/csv" }]);
  });
});

describe("the PDF", () => {
  test("asks for Pro on the free tier", async () => {
    await openSheet();
    await press("PDF report", "radio");
    await press("Share with Pro");
    expect(useUpgradeSheetStore.getState()).toEqual({ isOpen: true, reason: "pdf" });
  });

  test("is shared with Pro, and is the only temporary file that remains", async () => {
    const services = await openSheet({ isPro: true });
    await press("PDF report", "radio");
    await pressAndFinish("Share");
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]);
    expect(listExportPaths(services)).toEqual([expect.stringMatching(/\.pdf$/)]);
  });
});
