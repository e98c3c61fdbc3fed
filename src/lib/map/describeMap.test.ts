import { buildScanContent } from "../../../test/builders/records";
import { describeMap } from "./describeMap";
import { getMapGeometry } from "./mapGeometry";

function getPlanOpacity(display) {
  const content = buildScanContent();
  const geometry = getMapGeometry(content, "floorplan", null);
  return describeMap(geometry, null, { ...content.scan, ...display }).plan.opacity ?? 1;
}

test("the plan does not fade under the default heatmap", () => {
  expect(getPlanOpacity({})).toBe(1);
});

test("the plan fades under a fully opaque heatmap", () => {
  expect(getPlanOpacity({ heatmapOpacity: 1 })).toBeCloseTo(0.35);
});

test("the plan does not fade under a hidden heatmap", () => {
  expect(getPlanOpacity({ heatmapOpacity: 1, visibleLayers: ["plan"] })).toBe(1);
});
