import { chooseCorner } from "./chooseCorner";

const SIZE = { width: 400, height: 600 };
const RADIUS = 70;

test("the top corner away from the finger comes first", () => {
  const corner = chooseCorner(SIZE, RADIUS, { x: 350, y: 300 }, { x: 50, y: 300 });
  expect(corner).toEqual({ x: 70, y: 70 });
});

test("a line along the top edge sends the circle to the bottom", () => {
  const corner = chooseCorner(SIZE, RADIUS, { x: 350, y: 60 }, { x: 50, y: 60 });
  expect(corner).toEqual({ x: 70, y: 530 });
});
