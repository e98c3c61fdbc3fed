import { addEventListener, getLinkingURL, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { AppState, Platform } from "react-native";

import { WifiSignal } from "../../modules/wifi-signal";
import { createDeviceSignalSource } from "./signalSource";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
  openURL: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../../modules/wifi-signal", () => ({
  WifiSignal: {
    addListener: jest.fn(),
    getSignedShortcutUri: jest.fn(),
    readConnection: jest.fn(),
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  getLinkingURL.mockReturnValue(null);
  WifiSignal.getSignedShortcutUri.mockReturnValue(null);
  WifiSignal.readConnection.mockResolvedValue({ rssi: "-58", ssid: "HomeNet" });
  AppState.currentState = "active";
});

function subscribeToSource(platform) {
  Platform.OS = platform;
  const source = createDeviceSignalSource();
  const samples = [];
  source.subscribe((sample) => samples.push(sample));
  return { source, driver: source.driver, samples };
}

const receiveUrl = (url) => addEventListener.mock.lastCall[1]({ url });
const runIntent = (fields) => WifiSignal.addListener.mock.lastCall[1](fields);

describe.each(["ios", "android"])("link URLs on %s", (platform) => {
  test("deliver a sample", () => {
    const { samples } = subscribeToSource(platform);

    receiveUrl("app://link?rssi=-61&ssid=100%25");

    expect(samples).toEqual([{ rssi: -61, ssid: "100%", bssid: null, ts: Date.now() }]);
  });

  test("are ignored when malformed", () => {
    const { samples } = subscribeToSource(platform);

    receiveUrl("app://link?rssi=62");

    expect(samples).toEqual([]);
  });

  test("deliver the launch sample only once", () => {
    getLinkingURL.mockReturnValue("wavewalk://link?rssi=-70");
    const { source, samples } = subscribeToSource(platform);

    source.subscribe(jest.fn());

    expect(samples).toMatchObject([{ rssi: -70 }]);
  });
});

describe("the shortcut on iOS", () => {
  test("delivers the intent's fields, timestamped on receipt", () => {
    const { samples } = subscribeToSource("ios");

    runIntent({ rssi: "−54 dBm", ssid: "J & L", bssid: "A4:2B:B0:5:10:1" });

    expect(samples).toEqual([
      { rssi: -54, ssid: "J & L", bssid: "a4:2b:b0:05:10:01", ts: Date.now() },
    ]);
  });

  test("delivers nothing for the empty fields of a dead zone", () => {
    const { samples } = subscribeToSource("ios");

    runIntent({});

    expect(samples).toEqual([]);
  });

  test("runs by name", async () => {
    await subscribeToSource("ios").driver.run("Wavewalk Signal");

    expect(openURL).toHaveBeenCalledWith("shortcuts://run-shortcut?name=Wavewalk%20Signal");
  });

  test("installs through the editor when the build has no signed file", async () => {
    await subscribeToSource("ios").driver.install();

    expect(openURL).toHaveBeenCalledWith("shortcuts://create-shortcut");
  });

  test("installs from the build's signed file", async () => {
    WifiSignal.getSignedShortcutUri.mockReturnValue("file:///app/Wavewalk%20Signal.shortcut");

    await subscribeToSource("ios").driver.install();

    expect(shareAsync).toHaveBeenCalledWith("file:///app/Wavewalk%20Signal.shortcut");
  });
});

describe("polling on Android", () => {
  async function pollFor(durationMs) {
    const subscription = subscribeToSource("android");
    subscription.driver.start();
    await jest.advanceTimersByTimeAsync(durationMs);
    return subscription;
  }

  test("reads nothing until it is started", async () => {
    subscribeToSource("android");

    await jest.advanceTimersByTimeAsync(3000);

    expect(WifiSignal.readConnection).not.toHaveBeenCalled();
  });

  test("delivers a sample at once, then every second", async () => {
    const { samples } = await pollFor(3000);

    expect(samples).toHaveLength(4);
  });

  test("ends when it is stopped", async () => {
    const { driver, samples } = await pollFor(0);

    driver.stop();
    await jest.advanceTimersByTimeAsync(3000);

    expect(samples).toHaveLength(1);
  });

  test("reads nothing in the background", async () => {
    AppState.currentState = "background";

    await pollFor(3000);

    expect(WifiSignal.readConnection).not.toHaveBeenCalled();
  });

  test("keeps the strength when the system withholds the name and the BSSID", async () => {
    WifiSignal.readConnection.mockResolvedValue({
      rssi: "-58",
      ssid: "<unknown ssid>",
      bssid: "02:00:00:00:00:00",
    });

    const { samples } = await pollFor(0);

    expect(samples).toMatchObject([{ rssi: -58, ssid: null, bssid: null }]);
  });

  test.each([null, { rssi: "-127" }])("delivers nothing for the connection %j", async (fields) => {
    WifiSignal.readConnection.mockResolvedValue(fields);

    const { samples } = await pollFor(2000);

    expect(samples).toEqual([]);
  });
});
