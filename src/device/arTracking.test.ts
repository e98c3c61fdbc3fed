import { DeviceMotion } from "expo-sensors";

import { NativeArTracking } from "../../modules/ar-tracking";
import { createDeviceArTracking } from "./arTracking";

jest.mock("../../modules/ar-tracking", () => ({
  NativeArTracking: { addListener: jest.fn(), startAsync: jest.fn(), takePointsAsync: jest.fn() },
}));

jest.mock("expo-sensors", () => ({
  DeviceMotion: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

/** At (1, 2, 3), turned a quarter to the right. */
const CAMERA_MATRIX = [0, 0, 1, 0, 0, 1, 0, 0, -1, 0, 0, 0, 1, 2, 3, 1];

beforeEach(() => jest.useFakeTimers());

function receivePose(overrides) {
  const listener = jest.fn();
  createDeviceArTracking().subscribeToPoses(listener);
  const nativePose = { trackingState: "normal", cameraMatrix: CAMERA_MATRIX, planeYs: [] };
  NativeArTracking.addListener.mock.lastCall[1]({ ...nativePose, ...overrides });
  return listener.mock.lastCall[0];
}

async function subscribeToPoints({ hasDepth = true, values }) {
  NativeArTracking.startAsync.mockResolvedValue(hasDepth);
  NativeArTracking.takePointsAsync.mockResolvedValue(
    new Uint8Array(new Float32Array(values).buffer),
  );
  const arTracking = createDeviceArTracking();
  await arTracking.start();
  const listener = jest.fn();
  return { listener, unsubscribe: arTracking.subscribeToPoints(listener) };
}

test("a pose's position and direction come from the camera matrix", () => {
  expect(receivePose()).toMatchObject({ position: { x: 1, y: 2, z: 3 }, direction: { x: 1 } });
});

test("an absent tracking reason becomes null", () => {
  expect(receivePose().trackingReason).toBeNull();
});

test("a pose's floor is selected from its planes", () => {
  expect(receivePose({ planeYs: [1.4, 0.6] }).floorY).toBe(0.6);
});

test.each([
  [true, "depth"],
  [false, "features"],
])("with hasDepth %s, bytes arrive as %s points", async (hasDepth, source) => {
  const { listener } = await subscribeToPoints({ hasDepth, values: [1, 2, 3, 0.5] });

  await jest.advanceTimersByTimeAsync(200);

  expect(listener.mock.calls).toEqual([[{ source, values: new Float32Array([1, 2, 3, 0.5]) }]]);
});

test("an empty answer gives no batch", async () => {
  const { listener } = await subscribeToPoints({ values: [] });

  await jest.advanceTimersByTimeAsync(1000);

  expect(listener).not.toHaveBeenCalled();
});

test("a batch in flight is dropped by unsubscribing", async () => {
  const { listener, unsubscribe } = await subscribeToPoints({ values: [1, 2, 3, 1] });
  jest.advanceTimersByTime(200);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);

  expect(listener).not.toHaveBeenCalled();
});

describe("motion", () => {
  const gravity = { x: 0, y: -9.8, z: 0 };

  async function subscribeToMotion({ isAvailable }) {
    DeviceMotion.addListener.mockClear();
    DeviceMotion.isAvailableAsync.mockResolvedValue(isAvailable);
    const listener = jest.fn();
    createDeviceArTracking().subscribeToMotion(listener);
    await jest.advanceTimersByTimeAsync(0);
    return listener;
  }

  test("a measurement gives the total rotation rate and gravity", async () => {
    const listener = await subscribeToMotion({ isAvailable: true });

    DeviceMotion.addListener.mock.lastCall[0]({
      rotationRate: { alpha: 30, beta: 0, gamma: -40 },
      accelerationIncludingGravity: gravity,
    });

    expect(listener).toHaveBeenCalledWith({ timeMs: Date.now(), rotationRateDegPerS: 50, gravity });
  });

  test("a measurement from before the gyroscope's first report is ignored", async () => {
    const listener = await subscribeToMotion({ isAvailable: true });

    DeviceMotion.addListener.mock.lastCall[0]({ accelerationIncludingGravity: gravity });

    expect(listener).not.toHaveBeenCalled();
  });

  test("a missing sensor is not started", async () => {
    await subscribeToMotion({ isAvailable: false });

    expect(DeviceMotion.addListener).not.toHaveBeenCalled();
  });
});
