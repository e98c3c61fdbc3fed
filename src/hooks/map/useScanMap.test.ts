import { act, renderHook } from "@testing-library/react-native";

import { getDbmAt, MapTooLargeError } from "~/lib/heatmap/heatmapGrid";

import { buildReading, buildScanContent } from "../../../test/builders/records";
import { useScanMap } from "./useScanMap";

jest.mock("~/lib/limits", () => ({ MAX_MAP_AREA_M2: 100 }));
jest.useFakeTimers();

const content = buildScanContent({ readings: [buildReading({ x: 2, y: 2, dbm: -50 })] });
const extendedContent = {
  ...content,
  readings: [...content.readings, buildReading({ x: 12, y: 2, dbm: -80 })],
};

function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderScanMap(initialContent, options) {
  const { result, rerender } = renderHook((current) => useScanMap(current, options), {
    initialProps: initialContent,
  });
  await advanceTime();
  async function setContent(nextContent) {
    rerender(nextContent);
    await advanceTime();
  }
  return { result, setContent };
}

test("a new reading reaches the grid at once", async () => {
  const { result, setContent } = await renderScanMap(content);
  await setContent(extendedContent);
  expect(getDbmAt(result.current.grid, 12, 2)).toBe(-80);
});

test("no statistics are computed without a target", async () => {
  const { result } = await renderScanMap(content);
  expect(result.current.statistics).toBeNull();
});

test("the statistics follow a new reading after 3 s, not at once", async () => {
  const { result, setContent } = await renderScanMap(content, { targetDbm: -67 });
  await setContent(extendedContent);
  expect(result.current.statistics.readingCount).toBe(1);
  await advanceTime(3000);
  expect(result.current.statistics.readingCount).toBe(2);
});

test("a new palette changes only the start of the image", async () => {
  const { result, setContent } = await renderScanMap(content);
  const previousUri = result.current.description.raster.imageUri;
  await setContent({ ...content, scan: { ...content.scan, paletteId: "thermal" } });
  const { imageUri } = result.current.description.raster;
  expect(imageUri).not.toBe(previousUri);
  expect(imageUri.slice(1500)).toBe(previousUri.slice(1500));
});

test("a map beyond the area limit reports the error and keeps its plan", async () => {
  const readings = [0, 10, 20, 30].map((x) => buildReading({ x }));
  const { result } = await renderScanMap({ ...content, readings });
  expect(result.current.error).toBeInstanceOf(MapTooLargeError);
  expect(result.current.description.plan).not.toBeNull();
});
