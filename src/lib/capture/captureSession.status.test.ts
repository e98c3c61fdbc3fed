import { CapReachedError } from "~/lib/entitlements/caps";

import { buildScan, buildScanContent } from "../../../test/builders/records";
import { createTestCapture, startTestCapture } from "../../../test/support/captureSession";
import { getDurationMs } from "./captureState";

jest.mock("~/lib/limits", () => ({ ...jest.requireActual("~/lib/limits"), MAX_READING_COUNT: 5 }));

test("Start is refused at the free cap", async () => {
  const scans = ["a", "b", "c"].map((id) =>
    buildScanContent({ scan: buildScan({ id, mode: "heatmap" }) }),
  );
  const { session } = await createTestCapture({ scans });

  await expect(session.start()).rejects.toThrow(CapReachedError);
});

test("the duration leaves out the pauses", async () => {
  const capture = await startTestCapture();
  capture.advanceClock(5000);
  capture.session.pause("user");
  capture.advanceClock(60_000);
  capture.session.resume();
  capture.advanceClock(2000);

  expect(getDurationMs(capture.getState(), capture.getNowMs())).toBe(7000);
});

test("the capture ends at the reading limit and keeps what it has", async () => {
  const capture = await startTestCapture();
  for (let x = 0; x < 7; x++) capture.measureAt({ x });

  expect(capture.getState().status).toEqual({ kind: "ended", reason: "readingLimit" });
  expect((await capture.readStoredContent()).readings).toHaveLength(5);
});

describe("storeys", () => {
  test.each([2, -2])("a floor %i m from the first one pauses a Heatmap", async (y) => {
    const capture = await startTestCapture();
    capture.measureAt({ y: 1.35 });
    capture.measureAt({ y: 1.35 + y * 1.001 });

    expect(capture.getState().status).toEqual({ kind: "paused", reason: "storeyChanged" });
    expect((await capture.readStoredContent()).readings).toHaveLength(1);
  });

  test("a split level does not pause it", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ y: 0 });
    capture.measureAt({ y: 1.9 });

    expect(capture.getState().status.kind).toBe("recording");
  });

  test("a floor that is detected down a stairwell does not pause it", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ y: 0 });
    capture.emitPose({ y: 0 }, { floorY: -4.1 });

    expect(capture.getState().status.kind).toBe("recording");
  });

  test("it cannot resume on a storey that was reached during a pause", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ y: 0 });
    capture.session.pause("user");
    capture.emitPose({ y: 2.8 });
    capture.session.resume();

    expect(capture.getState().status.kind).toBe("paused");
  });

  test("it can resume back on its own storey", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ y: 0 });
    capture.emitPose({ y: 2.8 });
    capture.emitPose({ y: 0 });
    capture.session.resume();

    expect(capture.getState().status.kind).toBe("recording");
  });

  test.each(["scan3d", "terrain"])("mode %s goes on across storeys", async (mode) => {
    const capture = await startTestCapture({ mode });
    capture.measureAt({ y: 0 });
    capture.measureAt({ y: 2.8 });

    expect((await capture.readStoredContent()).readings).toHaveLength(2);
  });
});

describe("a lost world frame", () => {
  test("nothing is added in the new frame, even after a pause and a resume", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.session.handleWorldFrameLoss();
    capture.session.pause("background");
    capture.session.resume();
    capture.measureAt({ x: 1 });

    expect((await capture.readStoredContent()).readings).toHaveLength(1);
  });

  test("the scan can still be saved", async () => {
    const capture = await startTestCapture();
    capture.measureAt({ x: 0 });
    capture.session.handleWorldFrameLoss();
    await capture.session.save("Hall");

    expect((await capture.readStoredContent()).scan.state).toBe("saved");
  });

  test("an empty capture goes on in the new frame", async () => {
    const capture = await startTestCapture();
    capture.session.handleWorldFrameLoss();

    expect(capture.getState().status.kind).toBe("recording");
  });
});
