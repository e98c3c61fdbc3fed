import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildReading, buildScan } from "../../../../test/builders/records";
import { advanceTime, press } from "../../../../test/support/render";
import {
  createSurveyServices,
  getStoredContent,
  getStoredReadings,
  matchPosition,
  openSurvey,
  renderSurvey,
  tapPlan,
  toFittedPoint,
} from "../../../../test/support/survey";
import { dragGesture, fireTap } from "../../../../test/support/viewport";

jest.mock("~/lib/limits", () => ({ ...jest.requireActual("~/lib/limits"), MAX_PHOTO_COUNT: 1 }));

const READING = buildReading({ x: 5, y: 5, dbm: -71 });
const PHOTO = {
  id: "photo1",
  scanId: "scan1",
  t: READING.t,
  uri: "scans/scan1/photo1.jpg",
  x: 20,
  y: 5,
  z: 0,
};

describe("a selected reading", () => {
  async function selectReading() {
    const services = await openSurvey({ readings: [READING] });
    await press("Edit", "radio");
    await tapPlan({ x: 5.2, y: 5 });
    return services;
  }

  function dragReadingTo(point) {
    return dragGesture("selected-item", toFittedPoint(READING), toFittedPoint(point));
  }

  it("shows its value", async () => {
    await selectReading();
    expect(screen.getByLabelText("Move −71 dBm")).toBeOnTheScreen();
  });

  it("moves with a drag", async () => {
    const services = await selectReading();
    await dragReadingTo({ x: 12, y: 3 });
    expect(await getStoredReadings(services)).toEqual([{ ...READING, ...matchPosition(12, 3) }]);
  });

  it("stops at the edge of the plan", async () => {
    const services = await selectReading();
    await dragReadingTo({ x: 12, y: 30 });
    expect(await getStoredReadings(services)).toMatchObject([matchPosition(12, 10)]);
  });

  it("can be deleted", async () => {
    const services = await selectReading();
    await press("Delete reading");
    expect(await getStoredReadings(services)).toEqual([]);
  });

  it("returns to its first position when a move and a deletion are undone", async () => {
    const services = await selectReading();
    await dragReadingTo({ x: 12, y: 3 });
    await press("Delete reading");
    await press("Undo");
    await press("Undo");
    expect(await getStoredReadings(services)).toEqual([READING]);
  });
});

it("disables Undo until there is an edit", async () => {
  await openSurvey({ readings: [READING] });
  expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
});

it("measures the distance between the ends of the ruler", async () => {
  await openSurvey();
  await press("Ruler", "radio");
  expect(screen.getByTestId("ruler-length")).toHaveTextContent("12.5 m");
  await dragGesture(
    "ruler-end",
    toFittedPoint({ x: 18.75, y: 5 }),
    toFittedPoint({ x: 16.25, y: 5 }),
  );
  expect(screen.getByTestId("ruler-length")).toHaveTextContent("10 m");
});

describe("photos", () => {
  async function tapWithPhotoTool(point) {
    await press("Photo", "radio");
    await tapPlan(point);
  }

  async function deletePhoto() {
    await tapWithPhotoTool(PHOTO);
    await press("View photo");
    await press("Delete photo");
  }

  it("pins a photo where the user tapped", async () => {
    const services = await openSurvey();
    await tapWithPhotoTool({ x: 3, y: 4 });
    await press("Take a photo");
    const { photos } = await getStoredContent(services);
    expect(photos).toMatchObject([matchPosition(3, 4)]);
    expect(services.fileStorage.files.has(photos[0].uri)).toBe(true);
  });

  it("pins nothing if the user cancels the picker", async () => {
    const services = await openSurvey();
    services.imageImporter.controls.setState({ nextFile: null });
    await tapWithPhotoTool({ x: 3, y: 4 });
    await press("Choose from Photos");
    expect((await getStoredContent(services)).photos).toEqual([]);
  });

  it("explains a refused camera permission", async () => {
    const services = await createSurveyServices();
    services.permissions.controls.setState({ camera: "undetermined", promptResult: "blocked" });
    await renderSurvey(services);
    await tapWithPhotoTool({ x: 3, y: 4 });
    await press("Take a photo");
    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
  });

  it("refuses a photo at the limit before opening the camera", async () => {
    await openSurvey({ photos: [PHOTO] });
    await tapWithPhotoTool({ x: 3, y: 4 });
    expect(screen.getByText(/holds up to 1 photos/)).toBeOnTheScreen();
    expect(screen.queryByText("Take a photo")).toBeNull();
  });

  it("deletes the file of a deleted photo when the survey closes", async () => {
    const services = await openSurvey({ photos: [PHOTO] });
    await deletePhoto();
    await press("Back");
    expect(services.fileStorage.files.has(PHOTO.uri)).toBe(false);
  });

  it("keeps the file of a photo whose deletion is undone", async () => {
    const services = await openSurvey({ photos: [PHOTO] });
    await deletePhoto();
    await press("Undo");
    await press("Back");
    expect(services.fileStorage.files.has(PHOTO.uri)).toBe(true);
  });
});

describe("finishing", () => {
  it("names and saves a new survey, and opens the viewer", async () => {
    const services = await createSurveyServices({ readings: [READING] });
    const app = await renderSurvey(services);
    await press("Done");
    fireEvent.changeText(screen.getByLabelText("Name"), "Cellar");
    await advanceTime(10);
    await press("Save");
    expect((await getStoredContent(services)).scan).toMatchObject({
      name: "Cellar",
      state: "saved",
    });
    expect(app.getPathname()).toBe("/scan/scan1");
  });

  it("keeps a survey that the user leaves as unfinished, with its readings", async () => {
    const services = await openSurvey();
    await tapPlan({ x: 5, y: 2 });
    await press("Back");
    expect(await getStoredContent(services)).toMatchObject({
      scan: { state: "recording" },
      readings: [matchPosition(5, 2)],
    });
  });

  it("keeps a continued survey saved, and does not ask for its name again", async () => {
    const services = await createSurveyServices({ scan: buildScan({ state: "saved" }) });
    const app = await renderSurvey(services);
    await tapPlan({ x: 5, y: 2 });
    await press("Done");
    expect((await getStoredContent(services)).scan.state).toBe("saved");
    expect(app.getPathname()).toBe("/scan/scan1");
  });

  it("has stored twenty readings that were in flight with a rename when the app is killed", async () => {
    const services = await createSurveyServices();
    const app = await renderSurvey(services);
    await press("Done");
    fireEvent.changeText(screen.getByLabelText("Name"), "Renamed");
    await advanceTime(10);

    // Nothing is awaited in between, so no write has finished when the next one starts.
    const taps = Array.from({ length: 20 }, (_, index) => toFittedPoint({ x: 1 + index, y: 2 }));
    taps.slice(0, 10).forEach(fireTap);
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    taps.slice(10).forEach(fireTap);
    await advanceTime(100);
    act(() => app.unmount());

    const { scan, readings } = await getStoredContent(services);
    expect([scan.name, readings.length]).toEqual(["Renamed", 20]);
  });
});
