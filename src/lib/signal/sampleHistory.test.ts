import { buildSample } from "../../../test/builders/samples";
import { appendSample, findRoamingSamples, splitAtGaps, summarizeSamples } from "./sampleHistory";

const buildHistory = (times) => times.map((ts) => buildSample({ ts }));
const getTimes = (samples) => samples.map(({ ts }) => ts);

test("appending drops the samples that are over a minute older", () => {
  const history = appendSample(buildHistory([0, 1000]), buildSample({ ts: 61_000 }));

  expect(getTimes(history)).toEqual([1000, 61_000]);
});

test("the history stays in time order after the clock is set back", () => {
  const history = appendSample(buildHistory([1000, 9000]), buildSample({ ts: 5000 }));

  expect(getTimes(history)).toEqual([1000, 5000]);
});

test("an interval over 2 s is a gap", () => {
  const segments = splitAtGaps(buildHistory([0, 2000, 4001, 5000]));

  expect(segments.map(getTimes)).toEqual([
    [0, 2000],
    [4001, 5000],
  ]);
});

test("roaming is a change between two known BSSIDs", () => {
  const history = ["a", null, "a", "b", null, "a"].map((bssid, ts) => buildSample({ bssid, ts }));

  expect(getTimes(findRoamingSamples(history))).toEqual([3, 5]);
});

test("the summary has the weakest, median and strongest values", () => {
  const history = [-58, -71, -49].map((rssi) => buildSample({ rssi }));

  expect(summarizeSamples(history)).toEqual({ weakestDbm: -71, medianDbm: -58, strongestDbm: -49 });
});
