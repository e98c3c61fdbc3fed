import { getCapturePanes } from "./capturePanes";

const WINDOW_SIZE = { width: 840, height: 700 };

test("without a fold the camera fills the window", () => {
  expect(getCapturePanes(WINDOW_SIZE, null)).toEqual({
    camera: { x: 0, y: 0, ...WINDOW_SIZE },
    companion: null,
  });
});

test("a vertical fold splits the window left and right of the hinge", () => {
  expect(
    getCapturePanes(WINDOW_SIZE, { orientation: "vertical", offset: 410, thickness: 20 }),
  ).toEqual({
    camera: { x: 0, y: 0, width: 410, height: 700 },
    companion: { x: 430, y: 0, width: 410, height: 700 },
  });
});

test("a horizontal fold splits the window above and below the hinge", () => {
  expect(
    getCapturePanes(WINDOW_SIZE, { orientation: "horizontal", offset: 340, thickness: 20 }),
  ).toEqual({
    camera: { x: 0, y: 0, width: 840, height: 340 },
    companion: { x: 0, y: 360, width: 840, height: 340 },
  });
});
