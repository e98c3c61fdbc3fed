import { getMapGeometry, getTrailLength } from "~/lib/map/mapGeometry";

import { createTestCapture, startTestCapture } from "../../../test/support/captureSession";
import { MAX_TRAIL_DOT_COUNT } from "./captureState";

const LIMITED_TRACKING = { trackingState: "limited", trackingReason: "excessiveMotion" };

function getTrailSegments(content) {
  return getMapGeometry(content, "heatmap", null).trailSegments;
}

describe("readings", () => {
  test("a sample becomes one reading at the pose of that moment", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 1 });
    capture.emitPose({ x: 2, y: 0.1, z: -3 });
    capture.emitSample({ rssi: -71, ssid: "J & L", bssid: "aa:bb:cc:dd:ee:ff" });
    capture.emitPose({ x: 3 });

    expect((await capture.readStoredContent()).readings).toMatchObject([
      { x: 2, y: 0.1, z: -3, dbm: -71, ssid: "J & L", bssid: "aa:bb:cc:dd:ee:ff" },
    ]);
  });

  test("a sample that is delivered twice becomes one reading", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.emitSample();

    expect((await capture.readStoredContent()).readings).toHaveLength(1);
  });

  test.each([
    [2000, 2],
    [2001, 1],
  ])("after a sample that is %i ms old there are %i readings", async (ageMs, readingCount) => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.measureAt({ x: 1 }, { ts: capture.getNowMs() + 1000 - ageMs });

    expect((await capture.readStoredContent()).readings).toHaveLength(readingCount);
  });

  test("nothing is recorded before Start", async () => {
    const capture = await createTestCapture();
    capture.measureAt({ x: 0 });

    expect(await capture.readStoredContent()).toBeNull();
  });

  test("a sample is dropped while tracking is limited", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 0 });
    capture.emitPose({ x: 0 }, LIMITED_TRACKING);
    capture.emitSample();

    expect(await capture.readStoredContent()).toBeNull();
  });

  test("a sample is dropped when the poses have stopped", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 0 });
    capture.advanceClock(1500);
    capture.emitSample();

    expect(await capture.readStoredContent()).toBeNull();
  });
});

describe("trail", () => {
  test("it starts at the first normally tracked position, on the floor", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 0 }, { trackingState: "limited", trackingReason: "initializing" });
    capture.emitSample();
    capture.advanceClock(1000);
    capture.emitPose({ x: 5 }, { floorY: -1.2 });
    capture.emitSample();

    expect((await capture.readStoredContent()).trailPoints).toMatchObject([{ x: 5, y: -1.2 }]);
  });

  test("it follows the poses between two samples", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.emitPose({ x: 0.5 });
    capture.measureAt({ x: 1 });

    const { trailPoints } = await capture.readStoredContent();
    expect(trailPoints.map(({ x }) => x)).toEqual([0, 0.5, 1]);
  });

  test("a swaying phone adds no length", async () => {
    const capture = await startTestCapture();
    for (const x of [0, 0.1, -0.1, 0.15, -0.15]) capture.measureAt({ x });

    expect(getTrailLength(getTrailSegments(await capture.readStoredContent()))).toBe(0);
  });

  test.each([
    [
      "limited tracking",
      (capture) => {
        capture.emitPose({ x: 3 }, LIMITED_TRACKING);
      },
    ],
    [
      "a stale feed",
      (capture) => {
        capture.advanceClock(2001);
        capture.emitPose({ x: 3 });
      },
    ],
    [
      "a pause",
      (capture) => {
        capture.session.pause("user");
        capture.measureAt({ x: 3 });
        capture.session.resume();
      },
    ],
  ])("%s leaves a gap with no point in it and no line across it", async (_, interruptWalk) => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.measureAt({ x: 1 });
    interruptWalk(capture);
    capture.measureAt({ x: 5 });
    capture.measureAt({ x: 6 });

    const segments = getTrailSegments(await capture.readStoredContent());
    expect(segments.map((segment) => segment.map(({ x }) => x))).toEqual([
      [0, 1],
      [5, 6],
    ]);
  });

  test("4 m ahead and then 2 m to the right is a right turn on the map", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0, z: 0 });
    capture.measureAt({ x: 0, z: -4 });
    capture.measureAt({ x: 2, z: -4 });

    // The map's y axis points down, so this goes up the screen and then to its right.
    expect(getTrailSegments(await capture.readStoredContent())).toEqual([
      [
        { x: 0, y: 0 },
        { x: 0, y: -4 },
        { x: 2, y: -4 },
      ],
    ]);
  });

  test("each dot has the dBm that was current where it lies", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 }, { rssi: -40 });
    capture.emitPose({ x: 1 });
    capture.measureAt({ x: 1.1 }, { rssi: -80 });
    capture.emitPose({ x: 2 });

    expect(capture.getState().trailDots.map(({ dbm }) => dbm)).toEqual([-40, -40, -80]);
  });

  test("only the most recent dots are kept", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    for (let x = 1; x <= MAX_TRAIL_DOT_COUNT; x++) capture.emitPose({ x });

    const { trailDots } = capture.getState();
    expect([trailDots.length, trailDots[0].x]).toEqual([MAX_TRAIL_DOT_COUNT, 1]);
  });

  test("a pose that places nothing does not notify the screen", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    const listener = jest.fn();
    capture.session.store.subscribe(listener);
    capture.emitPose({ x: 0.01 });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe("off Wi-Fi", () => {
  test("the scan remembers a loss of Wi-Fi", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.session.handleWifiLoss();

    expect((await capture.readStoredContent()).scan.wasOffWifi).toBe(true);
  });

  test("a loss of Wi-Fi before the first reading is remembered too", async () => {
    const capture = await startTestCapture();
    capture.session.handleWifiLoss();
    capture.measureAt({ x: 0 });

    expect((await capture.readStoredContent()).scan.wasOffWifi).toBe(true);
  });

  test("a marker is stored where the user stands, and is not a reading", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 7, z: 2 });
    capture.session.markNoWifi();

    expect(await capture.readStoredContent()).toMatchObject({
      readings: [],
      noSignalMarkers: [{ x: 7, z: 2 }],
    });
  });

  test("a marker is refused while tracking is limited", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 7 }, LIMITED_TRACKING);

    expect(capture.session.markNoWifi()).toBe(false);
  });
});
