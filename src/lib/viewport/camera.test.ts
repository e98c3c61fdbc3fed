import fc from "fast-check";

import { applyCamera, clampCamera, FITTED_CAMERA, getCenteredCamera, zoomCamera } from "./camera";
import { getFitTransform, toContentPoint, toScreenRect } from "./transform";

const SIZE = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };
const BOUNDS = { x: -5, y: 10, width: 20, height: 30 };
const FIT = getFitTransform(BOUNDS, SIZE);
const LIMITS = { size: SIZE, fittedRect: toScreenRect(FIT, BOUNDS), maxZoom: 8 };

function getContentPoint(camera, screenPoint) {
  return toContentPoint(applyCamera(FIT, camera, SIZE), screenPoint);
}

function matchPoint({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it("keeps the content under the fingers in place while zooming in", () => {
  const focusPoints = fc.record({ x: fc.nat(SIZE.width), y: fc.nat(SIZE.height) });
  fc.assert(
    fc.property(focusPoints, fc.double({ min: 1, max: 20, noNaN: true }), (focus, factor) => {
      const camera = zoomCamera(FITTED_CAMERA, factor, focus, LIMITS);
      expect(getContentPoint(camera, focus)).toEqual(
        matchPoint(getContentPoint(FITTED_CAMERA, focus)),
      );
    }),
  );
});

it.each([
  [0.1, 1],
  [100, 8],
])("limits a zoom by %d to %d", (factor, expectedZoom) => {
  expect(zoomCamera(FITTED_CAMERA, factor, CENTER, LIMITS).zoom).toBe(expectedZoom);
});

it("stops a pan when the content's corner reaches the center of the view", () => {
  const camera = clampCamera({ zoom: 3, x: 9000, y: -9000 }, LIMITS);
  expect(getContentPoint(camera, CENTER)).toEqual(matchPoint({ x: -5, y: 40 }));
});

it("centers a content point at the requested scale", () => {
  const camera = getCenteredCamera({ x: 2, y: 15 }, 50, FIT, LIMITS);
  expect(getContentPoint(camera, { x: CENTER.x + 50, y: CENTER.y })).toEqual(
    matchPoint({ x: 3, y: 15 }),
  );
});
