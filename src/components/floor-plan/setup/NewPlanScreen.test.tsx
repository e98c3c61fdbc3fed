import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { selectRecords } from "~/lib/database/recordQueries";

import {
  continueToScale,
  drawLine,
  enterLength,
  renderPlanSetup,
} from "../../../../test/support/planSetup";
import { advanceTime, press } from "../../../../test/support/render";
import { dragGesture, layOutViewport, tapViewport } from "../../../../test/support/viewport";

const PAGE_SIZE = { width: 240, height: 96 };
const PDF_FILE = {
  fileName: "Harbor Street.pdf",
  mimeType: "application/pdf",
  pdfInfo: { isPasswordProtected: false, pageSizes: [PAGE_SIZE, PAGE_SIZE] },
};

async function renderWithFile(nextFile) {
  const { services } = await renderPlanSetup();
  services.imageImporter.controls.setState({ nextFile });
  await press(/^Files/);
  return services;
}

async function renderScaleStep(lengthPx, lengthText) {
  const result = await renderPlanSetup();
  await continueToScale();
  await drawLine(lengthPx);
  await enterLength(lengthText);
  return result;
}

describe("choosing a file", () => {
  it("stays on the sources when the picker is cancelled", async () => {
    await renderWithFile(null);

    expect(screen.getByRole("heading", { name: "Add a floor plan" })).toBeOnTheScreen();
  });

  it.each([
    ["That file could not be read", { mimeType: "image/png" }],
    ["That kind of file can’t be used", { mimeType: "image/tiff" }],
    [
      "That image is over 110 megapixels",
      { mimeType: "image/png", imageSize: { widthPx: 2e4, heightPx: 2e4 } },
    ],
    [
      "That PDF needs a password",
      { ...PDF_FILE, pdfInfo: { isPasswordProtected: true, pageSizes: [] } },
    ],
  ])("says: %s", async (message, file) => {
    await renderWithFile(file);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("opens one picker for two quick taps", async () => {
    const { services } = await renderPlanSetup();
    const pickFile = jest
      .spyOn(services.imageImporter, "pickFile")
      .mockReturnValue(new Promise(() => undefined));
    await press(/^Files/);
    await press(/^Files/);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it("names a full disk as the cause", async () => {
    const { services } = await renderPlanSetup();
    services.fileStorage.availableByteCount = 0;
    await press(/^Photos/);

    expect(screen.getByText("This phone is out of storage")).toBeOnTheScreen();
  });

  it("does not open the camera when its permission is refused", async () => {
    const { services } = await renderPlanSetup();
    services.permissions.controls.setState({ camera: "undetermined", promptResult: "denied" });
    await press(/^Camera/);

    expect(screen.getByText("Camera access is needed")).toBeOnTheScreen();
    expect(services.imageImporter.controls.getState().pickedSources).toEqual([]);
  });

  it("links to the system settings when the camera is blocked", async () => {
    const { services } = await renderPlanSetup();
    services.permissions.controls.setState({ camera: "blocked" });
    await press(/^Camera/);
    await press("Open settings");

    expect(services.permissions.controls.getState().settingsOpenCount).toBe(1);
  });

  it("ignores an import that finishes after it was cancelled", async () => {
    const { services } = await renderPlanSetup();
    const { encodeImage } = services.imageImporter;
    services.imageImporter.encodeImage = (...parameters) =>
      new Promise((resolve) => setTimeout(() => resolve(encodeImage(...parameters)), 5000));
    await press(/^Photos/);
    await advanceTime(500);
    await press("Cancel");
    await advanceTime(5000);

    expect(screen.getByRole("heading", { name: "Add a floor plan" })).toBeOnTheScreen();
  });

  it("names the scan after the PDF and its chosen page", async () => {
    const { database } = await renderWithFile(PDF_FILE);
    await press("Page 2");
    await press("Continue");
    await layOutViewport();
    await drawLine(200);
    await enterLength("5");
    await press("Start survey");

    expect(await selectRecords(database, "scans")).toMatchObject([
      { name: "Harbor Street, page 2" },
    ]);
  });
});

describe("cropping", () => {
  it("trims an edge with a screen reader's action", async () => {
    await renderPlanSetup();
    await press(/^Photos/);

    fireEvent(screen.getByTestId("crop-canvas"), "accessibilityAction", {
      nativeEvent: { actionName: "right" },
    });

    expect(screen.getByLabelText(/95% of its width and 100% of its height/)).toBeOnTheScreen();
  });

  it("crops the edge that is dragged on a rotated plan", async () => {
    const { services } = await renderPlanSetup();
    const encodeImage = jest.spyOn(services.imageImporter, "encodeImage");
    await press(/^Photos/);
    // The rotated plan is drawn at 400 by 1000 points, with its top-left corner at (32, 14).
    fireEvent(screen.getByTestId("crop-canvas"), "layout", {
      nativeEvent: { layout: { width: 464, height: 1038 } },
    });
    await press("Rotate right");
    await dragGesture("crop", { x: 232, y: 14 }, { x: 232, y: 264 });
    await press("Continue");

    expect(encodeImage.mock.lastCall[1]).toMatchObject({
      region: { x: 0.25, y: 0, width: 0.75, height: 1 },
      quarterTurnCount: 1,
    });
  });
});

describe("setting the scale", () => {
  it("shows the plan's resulting size", async () => {
    await renderScaleStep(200, "5");

    expect(screen.getByText("25 × 10 m")).toBeOnTheScreen();
  });

  it("draws the line from two taps", async () => {
    await renderPlanSetup();
    await continueToScale();
    await tapViewport({ x: 100, y: 200 });
    await tapViewport({ x: 600, y: 200 });
    await enterLength("5");

    expect(screen.getByText("10 × 4 m")).toBeOnTheScreen();
  });

  it("follows a dragged end", async () => {
    await renderScaleStep(200, "5");
    await dragGesture("reference-line-end", { x: 0, y: 0 }, { x: 300, y: 0 });

    expect(screen.getByText("10 × 4 m")).toBeOnTheScreen();
  });

  it("selects the unit that is typed", async () => {
    await renderScaleStep(200, `12' 6"`);

    expect(screen.getByRole("radio", { name: "ft" })).toBeChecked();
  });

  it("replaces a typed unit with one that is selected afterwards", async () => {
    await renderScaleStep(200, "500 mm");
    await press("cm", "radio");

    expect(screen.getByText("25 × 10 m")).toBeOnTheScreen();
  });

  it.each([
    [10, "1", "A longer line is more accurate"],
    [200, "5 mm", /very small/],
    [200, "501", /at most 500 m/],
    [200, "300", /over 1,000 m across/],
  ])("warns at once about %d px entered as %j", async (lengthPx, text, message) => {
    await renderScaleStep(lengthPx, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it("refuses 1,200 as ambiguous", async () => {
    await renderScaleStep(200, "1,200");
    await press("Start survey");

    expect(screen.getByText(/ambiguous/)).toBeOnTheScreen();
  });

  it("opens the new scan's survey", async () => {
    const { services, app } = await renderScaleStep(200, "5");
    await press("Start survey");

    const [scan] = await selectRecords(services.database, "scans");
    expect(app.getPathname()).toBe(`/scan/${scan.id}/survey`);
  });
});

describe("going back", () => {
  it("keeps the scale when the crop is left unchanged", async () => {
    await renderScaleStep(200, "5");
    await press("Back");
    await press("Continue");

    expect(screen.getByText("25 × 10 m")).toBeOnTheScreen();
  });

  it("returns to the previous step with the system's back action", async () => {
    await renderScaleStep(200, "5");
    act(() => router.back());
    await advanceTime(10);

    expect(screen.getByRole("heading", { name: "Crop and rotate" })).toBeOnTheScreen();
  });

  it("asks before it drops a crop", async () => {
    await renderPlanSetup();
    await press(/^Photos/);
    await press("Rotate left");
    await press("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
