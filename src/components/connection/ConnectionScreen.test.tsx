import { act, screen } from "@testing-library/react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderApp } from "../../../test/support/render";

async function openConnection({
  samples = [],
  location = "granted",
  connectionType = "wifi",
} = {}) {
  const services = await createTestServices();
  services.permissions.controls.setState({ location });
  services.network.controls.setState({ connectionType });
  await renderApp(services, "/signal");
  for (const sample of samples) {
    await act(async () => services.signalSource.emitSample(sample));
    await advanceTime(1000);
  }
  return services;
}

test("the gauge shows the dBm with its meaning", async () => {
  await openConnection({ samples: [{ rssi: -54 }] });

  expect(screen.getByLabelText("Signal −54 dBm. Fine for video calls")).toBeVisible();
});

test.each(["🧊", "J & L", "a+b", "100%"])("the network name %s is shown exactly", async (ssid) => {
  await openConnection({ samples: [{ ssid }] });

  expect(screen.getByRole("heading", { name: ssid })).toBeVisible();
});

test("the figures summarize the last minute", async () => {
  await openConnection({ samples: [{ rssi: -58 }, { rssi: -71 }, { rssi: -49 }] });

  for (const label of ["Weakest: −71", "Median: −58", "Strongest: −49"])
    expect(screen.getByLabelText(label)).toBeVisible();
});

test("a change of access point is noted", async () => {
  await openConnection({
    samples: [{ bssid: "a4:2b:b0:5e:10:01" }, { bssid: "a4:2b:b0:5e:20:01" }],
  });

  expect(screen.getByText("Access point change")).toBeVisible();
});

test("a stopped feed can be restarted", async () => {
  await openConnection({ samples: [{}] });

  await advanceTime(2000);

  expect(screen.getByRole("button", { name: "Restart feed" })).toBeVisible();
});

test("the graph empties a minute after the feed stopped", async () => {
  await openConnection({ samples: [{}] });

  await advanceTime(2000);
  await advanceTime(60_000);

  expect(screen.getByText("No readings in the last minute")).toBeVisible();
});

test("a fresh install leads to Link setup", async () => {
  await openConnection();

  await press("Set up the link");

  expect(screen).toHavePathname("/link-setup");
});

test("a phone off Wi-Fi is told so", async () => {
  await openConnection({ samples: [{}], connectionType: "cellular" });

  await advanceTime(2000);

  expect(screen.getByText("Not on Wi-Fi")).toBeVisible();
});

test("with location denied the network is Unknown, and the reason is given", async () => {
  await openConnection({ samples: [{ ssid: "HomeNet" }], location: "denied" });

  expect(screen.getByRole("heading", { name: "Unknown" })).toBeVisible();
  expect(screen.getByText("The network name is hidden")).toBeVisible();
});

test("it links to the speed test", async () => {
  await openConnection();

  await press("Run a speed test");

  expect(screen).toHavePathname("/speed");
});
