import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";

import { listRecords, measureAt, moveTo, startCapture } from "../../../test/support/captureScreen";
import { advanceTime, press } from "../../../test/support/render";

async function setAppState(appState) {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

function getButton(name) {
  return screen.getByRole("button", { name });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test("a hint says why tracking is limited", async () => {
  const { arTracking } = await startCapture();
  const limitedTracking = { trackingState: "limited", trackingReason: "insufficientLight" };
  act(() => arTracking.emitPose({ x: 0, y: 0, z: 0 }, limitedTracking));

  expect(screen.getByText("Too dark to track")).toBeOnTheScreen();
});

test("backgrounding pauses the capture until the user resumes it", async () => {
  const services = await startCapture();
  await setAppState("background");
  await setAppState("active");
  await measureAt(services, { x: 1 });

  expect(screen.getByText("Paused while you were away")).toBeOnTheScreen();
  expect(await listRecords(services, "readings")).toHaveLength(1);
});

test("a screen on top pauses the capture", async () => {
  const services = await startCapture();
  await act(async () => router.push("/link-setup"));
  await measureAt(services, { x: 1 });

  expect(await listRecords(services, "readings")).toHaveLength(1);
});

test("losing the camera pauses, says why, and allows Resume only once it is back", async () => {
  const { arTracking } = await startCapture();
  await act(async () => arTracking.controls.setState({ isInterrupted: true }));
  expect(screen.getByText("Paused: the camera was interrupted")).toBeOnTheScreen();
  expect(getButton("Resume")).toBeDisabled();

  await act(async () => arTracking.controls.setState({ isInterrupted: false }));
  expect(getButton("Resume")).toBeEnabled();
});

test("after a lost world frame the only choices are Save and Discard", async () => {
  const { arTracking } = await startCapture();
  await act(async () => arTracking.loseWorldFrame());

  expect(screen.queryByRole("button", { name: /Resume|Pause|Take Photo/ })).toBeNull();
  expect(getButton("Save scan")).toBeEnabled();
  expect(getButton("Discard")).toBeEnabled();
});

test("a full disk pauses the capture and says so", async () => {
  const services = await startCapture();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  jest.spyOn(services.database, "runTransaction").mockRejectedValue(new Error("SQLITE_FULL"));
  await measureAt(services, { x: 1 });

  expect(screen.getByText("Paused: the scan could not be stored")).toBeOnTheScreen();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

describe("off Wi-Fi", () => {
  async function walkOutOfRange() {
    const services = await startCapture();
    act(() => services.network.controls.setState({ connectionType: "cellular" }));
    for (const x of [1, 2, 3]) await moveTo(services, { x });
    return services;
  }

  test("the scan remembers it", async () => {
    const services = await walkOutOfRange();

    expect(await listRecords(services, "scans")).toMatchObject([{ wasOffWifi: true }]);
  });

  test("the user can mark the place", async () => {
    const services = await walkOutOfRange();
    await press("Mark no Wi-Fi here");

    expect(await listRecords(services, "noSignalMarkers")).toMatchObject([{ x: 3 }]);
  });
});

describe("another network", () => {
  async function joinGuestNetwork() {
    const services = await startCapture();
    await measureAt(services, { x: 1 }, { ssid: "Guest" });
    return services;
  }

  async function listSsids(services) {
    return (await listRecords(services, "readings")).map(({ ssid }) => ssid);
  }

  test("its readings count only after the user accepts it", async () => {
    const services = await joinGuestNetwork();
    await press("Count it");
    await measureAt(services, { x: 2 }, { ssid: "Guest" });

    expect(await listSsids(services)).toEqual(["HomeNet", "Guest"]);
  });

  test("Resume is unavailable on a refused network", async () => {
    await joinGuestNetwork();
    await press("Don’t count");

    expect(await screen.findByRole("button", { name: "Resume" })).toBeDisabled();
  });

  test("after a refusal, the capture waits for the first network", async () => {
    const services = await joinGuestNetwork();
    await press("Don’t count");
    await advanceTime(500);
    await measureAt(services, { x: 2 }, { ssid: "Guest" });
    await measureAt(services, { x: 3 });

    expect(await listSsids(services)).toEqual(["HomeNet", "HomeNet"]);
  });
});
