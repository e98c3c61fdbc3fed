import { navigate, startAppDriver } from "./support/appDriver";

let driver;

beforeAll(async () => {
  driver = await startAppDriver();
});

afterAll(() => driver.close());

test.each([
  { orientation: "vertical", offset: 400, start: "x", extent: "width" },
  { orientation: "horizontal", offset: 350, start: "y", extent: "height" },
])(
  "a $orientation fold lies between the gauge and the graph",
  async ({ orientation, offset, start, extent }) => {
    const page = await driver.openApp({ windowName: "unfolded" });
    const fold = { orientation, offset, thickness: 24 };
    await page.evaluate((fold) => wavewalk.fakes.windowFold.controls.setState({ fold }), fold);

    await navigate(page, "/signal");
    await page.getByRole("button", { name: "Run a speed test" }).waitFor();

    const gaugeBox = await page.getByLabel(/^Signal −\d+ dBm/).boundingBox();
    const graphBox = await page.getByLabel(/^Signal over the last/).boundingBox();
    expect(gaugeBox[start] + gaugeBox[extent]).toBeLessThanOrEqual(fold.offset);
    expect(graphBox[start]).toBeGreaterThanOrEqual(fold.offset + fold.thickness);
  },
);
