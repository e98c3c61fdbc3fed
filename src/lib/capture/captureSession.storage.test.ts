import { selectRecords } from "~/lib/database/recordQueries";

import { startTestCapture } from "../../../test/support/captureSession";

const DISK_FULL_ERROR = new Error("database or disk is full");
const POINT_BATCH = { source: "depth", values: Float32Array.of(1, 0, 1, 1) };

function createStubRecorder(overrides = {}) {
  return {
    addPoints: jest.fn(),
    flush: jest.fn(async () => undefined),
    getPointCount: () => 1,
    isFull: () => false,
    ...overrides,
  };
}

/** Makes every transaction reject. Returns a function that ends the failure. */
function failTransactions({ services }) {
  const spy = jest.spyOn(services.database, "runTransaction").mockRejectedValue(DISK_FULL_ERROR);
  return () => spy.mockRestore();
}

function waitForWrites() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function storePhoto({ services, session }) {
  services.fileStorage.externalFiles.set("file:///cache/photo.jpg", Uint8Array.of(1));
  await session.storePhoto("file:///cache/photo.jpg", { x: 1, y: 2, z: 3 });
}

describe("records", () => {
  test("a killed app finds every reading in an unfinished scan", async () => {
    const capture = await startTestCapture();
    for (let x = 0; x < 20; x++) capture.measureAt({ x });

    const { scan, readings } = await capture.readStoredContent();
    expect([scan.state, readings.length]).toEqual(["recording", 20]);
  });

  test("a capture that measures nothing leaves no scan and no project", async () => {
    const capture = await startTestCapture();
    capture.emitPose({ x: 0 });
    capture.session.pause("user");

    expect(await capture.readStoredContent()).toBeNull();
    expect(await selectRecords(capture.services.database, "projects")).toEqual([]);
  });

  test("a pause stores the trail since the last reading", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.emitPose({ x: 1 });
    capture.session.pause("background");

    expect(await capture.readStoredContent()).toMatchObject({
      scan: { state: "paused" },
      trailPoints: [{ x: 0 }, { x: 1 }],
    });
  });

  test("saving names the scan and includes a reading whose write is in flight", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    await capture.session.save("Upstairs");

    expect(await capture.readStoredContent()).toMatchObject({
      scan: { name: "Upstairs", state: "saved" },
      readings: [{ x: 0 }],
    });
  });

  test("a pause after saving leaves the scan saved", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    await capture.session.save("Upstairs");
    capture.session.pause("background");

    expect((await capture.readStoredContent()).scan.state).toBe("saved");
  });

  test("a photo is stored with its position", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    await storePhoto(capture);

    const [photo] = (await capture.readStoredContent()).photos;
    expect(photo).toMatchObject({ x: 1, y: 2, z: 3 });
    expect(capture.services.fileStorage.files.has(photo.uri)).toBe(true);
  });

  test("discarding deletes the scan and its files", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    await storePhoto(capture);
    await capture.session.discard();

    expect(await capture.readStoredContent()).toBeNull();
    expect(capture.services.fileStorage.files.size).toBe(0);
  });
});

describe("a failed write", () => {
  test("it pauses the capture and is reported", async () => {
    const capture = await startTestCapture();
    failTransactions(capture);
    capture.measureAt({ x: 0 });
    await waitForWrites();

    expect(capture.getState().status).toEqual({ kind: "paused", reason: "writeFailed" });
    expect(capture.onWriteError).toHaveBeenCalledWith(DISK_FULL_ERROR);
  });

  test("its readings are stored once writes work again", async () => {
    const capture = await startTestCapture();
    const endFailure = failTransactions(capture);
    capture.measureAt({ x: 0 });
    await waitForWrites();
    endFailure();
    capture.session.resume();
    capture.measureAt({ x: 1 });

    expect((await capture.readStoredContent()).readings).toMatchObject([{ x: 0 }, { x: 1 }]);
  });

  test("it makes saving reject", async () => {
    const capture = await startTestCapture();
    failTransactions(capture);
    capture.measureAt({ x: 0 });

    await expect(capture.session.save("Hall")).rejects.toBe(DISK_FULL_ERROR);
  });
});

describe("points", () => {
  async function startCloudCapture(recorderOverrides) {
    const surfaceRecorder = createStubRecorder(recorderOverrides);
    const capture = await startTestCapture({ mode: "scan3d", surfaceRecorder });
    capture.measureAt({ x: 2 }, { rssi: -55 });
    return { ...capture, surfaceRecorder };
  }

  test("they reach the recorder with the camera position and the current dBm", async () => {
    const { session, surfaceRecorder } = await startCloudCapture();
    session.handlePoints(POINT_BATCH);

    expect(surfaceRecorder.addPoints).toHaveBeenCalledWith(
      POINT_BATCH.values,
      { x: 2, y: 0, z: 0 },
      -55,
    );
  });

  test.each([
    [
      "without a fresh sample",
      (capture) => {
        capture.advanceClock(2001);
        capture.emitPose({ x: 2 });
      },
    ],
    ["while tracking is limited", (capture) => capture.emitPose({}, { trackingState: "limited" })],
    ["while paused", (capture) => capture.session.pause("user")],
  ])("they are dropped %s", async (_, interruptWalk) => {
    const capture = await startCloudCapture();
    interruptWalk(capture);
    capture.session.handlePoints(POINT_BATCH);

    expect(capture.surfaceRecorder.addPoints).not.toHaveBeenCalled();
  });

  test("they are stored every three seconds of the walk", async () => {
    const capture = await startCloudCapture();
    for (let x = 0; x < 9; x++) capture.measureAt({ x });
    await waitForWrites();

    expect(capture.surfaceRecorder.flush).toHaveBeenCalledTimes(4);
  });

  test("a failure to store them pauses the capture", async () => {
    const capture = await startCloudCapture({ flush: () => Promise.reject(DISK_FULL_ERROR) });
    await waitForWrites();

    expect(capture.getState().status).toEqual({ kind: "paused", reason: "writeFailed" });
  });

  test("readings go on at the point limit", async () => {
    const capture = await startCloudCapture({ isFull: () => true });
    capture.session.handlePoints(POINT_BATCH);
    capture.measureAt({ x: 3 });

    expect(capture.getState().isPointLimitReached).toBe(true);
    expect((await capture.readStoredContent()).readings).toHaveLength(2);
  });
});
