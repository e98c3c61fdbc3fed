import { createRandom } from "../../../dev/simulation/createRandom";
import { buildRoomPoints, packPoints } from "../../../test/builders/pointCloud";
import { measureCloud } from "./measureCloud";

const ROOM = buildRoomPoints({ length: 7.2, width: 4, height: 2.6 });

function expectRoomSize({ length, width, height }) {
  const errors = [length / 7.2, width / 4, height / 2.6].map((ratio) => Math.abs(ratio - 1));
  expect(Math.max(...errors)).toBeLessThan(0.01);
}

test.each([0, 17, 45, 90, 133])("measures a room that is rotated by %d°", (angleDeg) => {
  const [sine, cosine] = [Math.sin, Math.cos].map((getRatio) =>
    getRatio((angleDeg * Math.PI) / 180),
  );
  const points = ROOM.map(({ x, z, ...point }) => ({
    ...point,
    x: x * cosine - z * sine - 20,
    z: x * sine + z * cosine + 5,
  }));
  expectRoomSize(measureCloud(packPoints(points)));
});

test("is not stretched by 3% of outliers up to 10 m away", () => {
  const random = createRandom();
  const getCoordinate = () => 20 * random() - 8;
  const outliers = Array.from({ length: Math.round(0.03 * ROOM.length) }, () => ({
    x: getCoordinate(),
    y: getCoordinate(),
    z: getCoordinate(),
    dbm: -60,
  }));
  expectRoomSize(measureCloud(packPoints([...ROOM, ...outliers])));
});

test("measures to the middle of walls that noise has made 10 cm thick", () => {
  const random = createRandom();
  const addNoise = (value) => value + 0.05 * (random() - random());
  const points = ROOM.map(({ x, y, z, dbm }) => ({
    x: addNoise(x),
    y: addNoise(y),
    z: addNoise(z),
    dbm,
  }));
  expectRoomSize(measureCloud(packPoints(points)));
});

test("gives a single point no size", () => {
  const box = measureCloud(packPoints([{ x: 1, y: 2, z: 3, dbm: -60 }]));
  expect(box).toMatchObject({ length: 0, width: 0, height: 0 });
});
