import { act, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";

import { useNetworkChangeGuard } from "~/hooks/signal/useNetworkChangeGuard";

import { FeedBanner } from "./FeedBanner";
import { LocationNotice } from "./LocationNotice";
import { NetworkChangePrompt } from "./NetworkChangePrompt";
import { RequireSignalLink } from "./RequireSignalLink";
import { SignalFeedHost } from "./SignalFeedHost";

const LINKED = { isFeedRunning: true, settings: { hasReceivedSample: true } };

async function renderWithFeed(element, serviceOptions = LINKED, permissions = {}) {
  const services = await createTestServices(serviceOptions);
  services.permissions.controls.setState(permissions);
  await renderComponent(
    services,
    <>
      <SignalFeedHost />
      {element}
    </>,
  );
  return services;
}

/** Changes a fake, and waits until the previous sample has expired and sheets have closed. */
async function changeFake(fake, changes) {
  act(() => fake.controls.setState(changes));
  await advanceTime(2100);
  await advanceTime(500);
}

describe("RequireSignalLink", () => {
  const gate = (
    <RequireSignalLink>
      <Text>Capture</Text>
    </RequireSignalLink>
  );

  test("shows Link setup in place of its children on a fresh install", async () => {
    await renderWithFeed(gate, {});

    expect(screen.getByText("Waiting for first reading")).toBeVisible();
    expect(screen.queryByText("Capture")).toBeNull();
  });

  test("continues by itself after the first sample", async () => {
    const { signalSource } = await renderWithFeed(gate, {});

    await changeFake(signalSource, { isRunning: true });
    await advanceTime(1500);

    expect(screen.getByText("Capture")).toBeVisible();
  });

  test("lets a linked install through while the feed is stopped", async () => {
    await renderWithFeed(gate, { ...LINKED, isFeedRunning: false });

    expect(screen.getByText("Capture")).toBeVisible();
  });
});

describe("FeedBanner", () => {
  test("is absent while the feed is live", async () => {
    await renderWithFeed(<FeedBanner />);

    expect(screen.queryByText("No signal feed")).toBeNull();
  });

  test.each(["ios", "android"])("restarts a stopped feed with one tap on %s", async (platform) => {
    const { signalSource } = await renderWithFeed(<FeedBanner />);
    await changeFake(signalSource, { platform, isRunning: false });

    await press("Restart feed");

    expect(screen.queryByText("No signal feed")).toBeNull();
  });

  test("offers to mark the place when the phone loses Wi-Fi", async () => {
    const onMarkNoWifi = jest.fn();
    const { network } = await renderWithFeed(<FeedBanner onMarkNoWifi={onMarkNoWifi} />);
    await changeFake(network, { connectionType: "cellular" });

    await press("Mark no Wi-Fi here");

    expect(onMarkNoWifi).toHaveBeenCalledTimes(1);
  });
});

describe("LocationNotice", () => {
  test("is absent when location is granted", async () => {
    await renderWithFeed(<LocationNotice />);

    expect(screen.queryByText(/location access/i)).toBeNull();
  });

  test("explains a refusal of the system prompt", async () => {
    await renderWithFeed(<LocationNotice />, LINKED, {
      location: "undetermined",
      promptResult: "denied",
    });

    await press("Continue");

    expect(screen.getByText("The network name is hidden")).toBeOnTheScreen();
  });

  test("stays closed once dismissed", async () => {
    await renderWithFeed(<LocationNotice />, LINKED, { location: "denied" });

    await press("OK");
    await advanceTime(5000);

    expect(screen.queryByText("The network name is hidden")).toBeNull();
  });

  test("leads to the system settings when location is blocked", async () => {
    const { permissions } = await renderWithFeed(<LocationNotice />, LINKED, {
      location: "blocked",
    });

    await press("Open settings");

    expect(permissions.controls.getState().settingsOpenCount).toBe(1);
  });
});

describe("a change of network", () => {
  function Capture(options) {
    const guard = useNetworkChangeGuard(options);
    return (
      <>
        <Text>{guard.uncountedSsid === null ? "Measuring" : "Paused"}</Text>
        <NetworkChangePrompt guard={guard} />
      </>
    );
  }

  async function joinNetwork(ssid, options = {}) {
    const services = await renderWithFeed(<Capture {...options} />);
    await changeFake(services.signalSource, { ssid });
    return services;
  }

  test("asks about the other network", async () => {
    await joinNetwork("Guest");

    expect(screen.getByText(/This phone is now on “Guest”/)).toBeOnTheScreen();
  });

  test("measures again once the network is counted", async () => {
    await joinNetwork("Guest");

    await press("Count it");

    expect(screen.getByText("Measuring")).toBeVisible();
  });

  test("stays paused once the network is declined", async () => {
    await joinNetwork("Guest");

    await press("Don’t count");

    expect(screen.getByText("Paused")).toBeVisible();
  });

  test("measures again back on the first network", async () => {
    const { signalSource } = await joinNetwork("Guest");
    await press("Don’t count");

    await changeFake(signalSource, { ssid: "HomeNet" });

    expect(screen.getByText("Measuring")).toBeVisible();
  });

  test.each([
    ["without a name", null, {}],
    ["that the scan already has", "Guest", { initialSsids: ["HomeNet", "Guest"] }],
    ["before the capture starts", "Guest", { isActive: false }],
  ])("does not ask about a network %s", async (_description, ssid, options) => {
    await joinNetwork(ssid, options);

    expect(screen.getByText("Measuring")).toBeVisible();
  });
});
