import { act } from "@testing-library/react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, renderComponent } from "../../../test/support/render";

import { SignalFeedHost } from "~/components/link-setup/SignalFeedHost";
import { getSettings } from "~/lib/settings/settings";

import { getFreshSample, subscribeToSamples, useFeedStatus, useFreshSample } from "./feed";

/** Mounts the feed beside a component that records the value of `useValue` at each render. */
async function renderFeed({ useValue = useFeedStatus, location = "granted" } = {}) {
  const services = await createTestServices();
  services.permissions.controls.setState({ location });
  const renderedValues = [];
  function Probe() {
    renderedValues.push(useValue());
    return null;
  }
  await renderComponent(
    services,
    <>
      <SignalFeedHost />
      <Probe />
    </>,
  );
  const emitSample = (overrides) => act(async () => services.signalSource.emitSample(overrides));
  return { services, renderedValues, emitSample };
}

test("a sample is fresh at an age of 2 s", async () => {
  const { emitSample } = await renderFeed();

  await emitSample({ rssi: -61 });
  await advanceTime(2000);

  expect(getFreshSample().rssi).toBe(-61);
});

test("a sample is stale after 2 s", async () => {
  const { emitSample } = await renderFeed();

  await emitSample();
  await advanceTime(2001);

  expect(getFreshSample()).toBeNull();
});

test("a sample does not replace a newer one that is still fresh", async () => {
  const { emitSample } = await renderFeed();

  await emitSample({ rssi: -50 });
  await emitSample({ rssi: -80, ts: Date.now() - 500 });

  expect(getFreshSample().rssi).toBe(-50);
});

test("samples are accepted again after the clock is set back", async () => {
  const { emitSample } = await renderFeed();
  await emitSample({ rssi: -50 });

  jest.setSystemTime(Date.now() - 3_600_000);
  await emitSample({ rssi: -80 });

  expect(getFreshSample().rssi).toBe(-80);
});

test("subscribers receive only fresh samples", async () => {
  const { emitSample } = await renderFeed();
  const listener = jest.fn();
  const unsubscribe = subscribeToSamples(listener);

  await emitSample({ rssi: -80, ts: Date.now() - 5000 });
  await emitSample({ rssi: -50 });
  await advanceTime(3000);
  unsubscribe();

  expect(listener.mock.calls).toMatchObject([[{ rssi: -50 }]]);
});

test("the network name is removed when location is denied", async () => {
  const { emitSample } = await renderFeed({ location: "denied" });

  await emitSample({ ssid: "HomeNet" });

  expect(getFreshSample().ssid).toBeNull();
});

test("the first sample is remembered across launches", async () => {
  const { services, emitSample } = await renderFeed();

  await emitSample();
  await advanceTime(10);

  expect((await getSettings(services.database)).hasReceivedSample).toBe(true);
});

test("the status goes from unlinked to live, stopped and off Wi-Fi", async () => {
  const { services, renderedValues, emitSample } = await renderFeed();

  await emitSample();
  await advanceTime(10);
  await advanceTime(2000);
  act(() => services.network.controls.setState({ connectionType: "cellular" }));

  expect([...new Set(renderedValues)]).toEqual(["unlinked", "live", "stopped", "offWifi"]);
});

test.each([
  ["the status", useFeedStatus],
  [
    "a paused sample",
    function usePausedSample() {
      return useFreshSample({ isPaused: true });
    },
  ],
])("a sample does not re-render a component that reads %s", async (_description, useValue) => {
  const { renderedValues, emitSample } = await renderFeed({ useValue });
  await emitSample();
  await advanceTime(1000);
  const renderCount = renderedValues.length;

  await emitSample();

  expect(renderedValues).toHaveLength(renderCount);
});
