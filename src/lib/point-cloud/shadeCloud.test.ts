import { createRandom } from "../../../dev/simulation/createRandom";
import { packPoints } from "../../../test/builders/pointCloud";
import { createCloudModel } from "./scanModel";

const RISE_M = 0.2;
const TREAD_M = 0.26;

/** Returns the points of eight steps that climb along +x, each moved by up to `noiseM`. */
function buildStairs(noiseM) {
  const random = createRandom();
  const addNoise = (value) => value + noiseM * (random() - random());
  return Array.from({ length: 2400 }, (_, index) => {
    const step = index % 8;
    const isTread = random() < 0.7;
    const x = (step + (isTread ? random() : 0)) * TREAD_M;
    const y = (step + (isTread ? 1 : 0.3 + 0.4 * random())) * RISE_M;
    return { x: addNoise(x), y: addNoise(y), z: random(), dbm: -60, isTread };
  });
}

test.each([0.005, 0.04])("with %d m of noise, risers are darker than treads", (noiseM) => {
  const points = buildStairs(noiseM);
  const trail = [1, 3, 5, 7].map((step) => ({ x: step * TREAD_M, y: step * RISE_M, z: 0.5 }));

  const { shades } = createCloudModel(packPoints(points), trail);

  const [treadShade, riserShade] = [true, false].map((isTread) => {
    const values = shades.filter((_, index) => points[index].isTread === isTread);
    return values.reduce((sum, value) => sum + value, 0) / values.length;
  });
  expect(riserShade / treadShade).toBeLessThan(0.8);
});
