import { layOutMap } from "./mapLayout";

const PAGE_SIZE = { width: 689, height: 800 };

function layOut(width, height) {
  return layOutMap({ x: 0, y: 0, width, height }, PAGE_SIZE);
}

test("a map of ordinary proportions stays whole", () => {
  expect(layOut(25, 10).regions).toEqual([{ x: 0, y: 0, width: 25, height: 10 }]);
});

test("a long, wide map is cut into parts one below the other", () => {
  expect(layOut(96, 12)).toMatchObject({
    direction: "column",
    regions: [
      { x: 0, width: 48 },
      { x: 48, width: 48 },
    ],
  });
});

test("a long, tall map is cut into parts side by side", () => {
  expect(layOut(12, 96)).toMatchObject({
    direction: "row",
    regions: [
      { y: 0, height: 48 },
      { y: 48, height: 48 },
    ],
  });
});
