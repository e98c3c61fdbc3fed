import { buildSample } from "../../../test/builders/samples";
import { buildTracePaths, getPlotPoint } from "./signalPlot";

const PLOT = { left: 0, top: 0, right: 600, bottom: 60, minDbm: -90, maxDbm: -30, nowMs: 60_000 };

test("a sample lies at its age from the right and its strength from the bottom", () => {
  expect(getPlotPoint(PLOT, buildSample({ ts: 45_000, rssi: -45 }))).toEqual({ x: 450, y: 15 });
});

test("no line crosses a gap in the feed", () => {
  const history = [0, 1000, 9000].map((ts) => buildSample({ ts, rssi: -60 }));

  expect(buildTracePaths(PLOT, history).linePath).toBe("M0.0 30.0L10.0 30.0h0M90.0 30.0h0");
});

test("a plot of a shorter duration spreads its samples over the whole width", () => {
  const plot = { ...PLOT, durationMs: 5000 };

  expect(getPlotPoint(plot, buildSample({ ts: 55_000 })).x).toBe(0);
});
