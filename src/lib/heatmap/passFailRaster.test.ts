import { getRasterRgba } from "../../../test/support/decodePng";
import { buildHeatmapGrid } from "./heatmapGrid";
import { formatHexColor } from "./palettes";
import { PASS_FAIL_COLORS, renderPassFailRaster } from "./passFailRaster";

test("a reading at the target passes, and one just below it fails", async () => {
  const readings = [
    { x: 0, y: 0, dbm: -67 },
    { x: 10, y: 0, dbm: -68 },
  ];
  const raster = await renderPassFailRaster(buildHeatmapGrid(readings), {
    clipBounds: null,
    targetDbm: -67,
  });
  const colors = readings.map((reading) => formatHexColor(getRasterRgba(raster, reading)));
  expect(colors).toEqual([PASS_FAIL_COLORS.pass, PASS_FAIL_COLORS.fail]);
});
