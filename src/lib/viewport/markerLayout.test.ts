import { layOutMarkers } from "./markerLayout";

const MARKERS = [0, 1, 3].map((x) => ({ x, y: 0 }));

it("collapses a marker that would cover an earlier one", () => {
  expect(layOutMarkers(MARKERS, 2)).toEqual({
    labeled: [MARKERS[0], MARKERS[2]],
    collapsed: [MARKERS[1]],
  });
});

it("labels every marker once there is room", () => {
  expect(layOutMarkers(MARKERS, 1).labeled).toEqual(MARKERS);
});
