import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  createCaptureServices,
  listRecords,
  measureAt,
  moveTo,
  startCapture,
} from "../../../test/support/captureScreen";
import { advanceTime, press, renderApp } from "../../../test/support/render";

import { getSettings } from "~/lib/settings/settings";

const VERTICAL_FOLD = { orientation: "vertical", offset: 375, thickness: 0 };

function layOutMap() {
  const layout = { width: 200, height: 200 };
  fireEvent(screen.getByTestId("live-map"), "layout", { nativeEvent: { layout } });
}

test("an unknown mode shows the not-found screen", async () => {
  await renderApp(await createCaptureServices(), "/capture/floorplan");

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});

test("the first capture opens with tips, which are then remembered as seen", async () => {
  const services = await createCaptureServices({ settings: { hasSeenCaptureHint: false } });
  await renderApp(services, "/capture/heatmap");
  await press("Got it");

  expect((await getSettings(services.database)).hasSeenCaptureHint).toBe(true);
});

test("the screen shows the time, the reading count and the dBm", async () => {
  const services = await startCapture();
  await measureAt(services, { x: 1 }, { rssi: -63 });

  expect(screen.getByLabelText("Recording, 00:02, 2 readings")).toBeOnTheScreen();
  expect(screen.getByLabelText("Signal −63 dBm, Good, on HomeNet")).toBeOnTheScreen();
});

test("Pause stops the readings until Resume", async () => {
  const services = await startCapture();
  await press("Pause");
  await measureAt(services, { x: 1 });
  await press("Resume");
  await measureAt(services, { x: 2 });

  expect(await listRecords(services, "readings")).toMatchObject([{ x: 0 }, { x: 2 }]);
});

describe("photos", () => {
  test("a photo is pinned where the user stands", async () => {
    const services = await startCapture();
    await measureAt(services, { x: 2, z: -1 });
    await press("Take Photo");

    expect(await listRecords(services, "photos")).toMatchObject([{ x: 2, z: -1 }]);
  });

  test("a tap that is handled after a stall still takes the photo", async () => {
    const services = await startCapture();
    await advanceTime(1500);
    await press("Take Photo");

    expect(await listRecords(services, "photos")).toHaveLength(1);
  });

  test("a camera error is shown", async () => {
    const services = await startCapture();
    jest.spyOn(services.arTracking, "takePhoto").mockRejectedValue(new Error("No frame."));
    await press("Take Photo");

    expect(screen.getByText(/could not take that photo/)).toBeOnTheScreen();
  });
});

describe("live map", () => {
  test("a tap enlarges it", async () => {
    await startCapture();
    await press("Enlarge the live map");

    expect(screen.getByRole("button", { name: "Shrink the live map" })).toBeOnTheScreen();
  });

  test("its marker moves up and then right on a right turn", async () => {
    const services = await startCapture();
    await measureAt(services, { x: 0, z: -4 });
    await measureAt(services, { x: 2, z: -4 });
    layOutMap();

    async function getMarkerPointAt(position) {
      await moveTo(services, position);
      await advanceTime(50);
      const marker = screen.getByTestId("position-marker", { includeHiddenElements: true });
      const [{ translateX }, { translateY }] = marker.props.jestAnimatedStyle.value.transform;
      return { x: translateX, y: translateY };
    }
    const start = await getMarkerPointAt({ x: 0, z: 0 });
    const corner = await getMarkerPointAt({ x: 0, z: -4 });
    const end = await getMarkerPointAt({ x: 2, z: -4 });

    expect(corner.y).toBeLessThan(start.y);
    expect(end.x - corner.x).toBeCloseTo((start.y - corner.y) / 2);
  });

  test("unfolding gives it a pane, and keeps the camera and the capture", async () => {
    const services = await startCapture();
    const cameraView = screen.getByTestId("ar-camera", { includeHiddenElements: true });
    act(() => services.windowFold.controls.setState({ fold: VERTICAL_FOLD }));
    await measureAt(services, { x: 1 });

    expect(screen.getByLabelText("Live heatmap")).toBeOnTheScreen();
    expect(screen.getByTestId("ar-camera", { includeHiddenElements: true }) === cameraView).toBe(
      true,
    );
    expect(screen.getByLabelText(/^Recording, .*2 readings$/)).toBeOnTheScreen();
  });
});

describe("3D Scan and Terrain", () => {
  test.each([
    [true, "Depth sensor"],
    [false, "Camera only"],
  ])("with hasDepth %s the status reads %s", async (hasDepth, expectedStatus) => {
    const services = await createCaptureServices();
    services.arTracking.controls.setState({ hasDepth });
    await renderApp(services, "/capture/scan3d");

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test.each([
    ["scan3d", "pointCloudChunks"],
    ["terrain", "terrainMeshes"],
  ])("a %s walk stores %s before it is stopped", async (mode, table) => {
    const services = await createCaptureServices();
    services.arTracking.controls.setState({ motion: "route", route: "garden" });
    services.signalSource.controls.setState({ isRunning: true });
    await renderApp(services, `/capture/${mode}`);
    await press("Start");
    await advanceTime(6000);

    expect(await listRecords(services, table)).not.toEqual([]);
  });
});
