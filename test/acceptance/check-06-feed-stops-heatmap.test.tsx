import { screen } from "@testing-library/react-native";

import { listRecords, measureAt, moveTo, startCapture } from "../support/captureScreen";

async function walkThreeSecondsWithoutFeed() {
  const services = await startCapture();
  for (const x of [0.1, 0.2, 3]) await moveTo(services, { x });
  return services;
}

test("after 3 s without the feed, a Heatmap shows the banner and has stored no new reading", async () => {
  const services = await walkThreeSecondsWithoutFeed();

  expect(screen.getByText("No signal feed")).toBeOnTheScreen();
  expect(await listRecords(services, "readings")).toHaveLength(1);
});

test("when the feed returns, the banner goes and the trail begins a new segment", async () => {
  const services = await walkThreeSecondsWithoutFeed();
  await measureAt(services, { x: 4 });

  expect(screen.queryByText("No signal feed")).toBeNull();
  expect(await listRecords(services, "trailPoints")).toMatchObject([
    { x: 0, segmentIndex: 0 },
    { x: 4, segmentIndex: 1 },
  ]);
});
