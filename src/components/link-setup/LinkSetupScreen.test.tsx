import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderApp } from "../../../test/support/render";

import { redirectSystemPath } from "~/app/+native-intent";
import { getSettings } from "~/lib/settings/settings";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

async function openLinkSetup({ controls = {}, settings } = {}) {
  const services = await createTestServices({ settings });
  services.signalSource.controls.setState(controls);
  await renderApp(services, "/link-setup");
  return services;
}

test("it waits for the first reading, and cannot be continued", async () => {
  await openLinkSetup();

  expect(screen.getByText("Waiting for first reading")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Continue" })).toBeNull();
});

test("installing and running the shortcut links the signal", async () => {
  await openLinkSetup({ controls: { dbm: -54 } });

  await press("Install shortcut");
  await press("Run shortcut");

  expect(screen.getByText("−54 dBm on HomeNet")).toBeVisible();
});

test("help opens when running the shortcut brings no reading", async () => {
  await openLinkSetup();

  await press("Run shortcut");
  await advanceTime(8000);

  expect(await screen.findByText("Check the name")).toBeOnTheScreen();
});

test("a reading that is too old to use is explained", async () => {
  const { signalSource } = await openLinkSetup();

  await act(async () => signalSource.emitSample({ ts: 1718000000000 }));
  await advanceTime(10);

  expect(screen.getByText(/It was too old to map/)).toBeVisible();
});

test("a failure to open Shortcuts is reported", async () => {
  const { signalSource } = await openLinkSetup();
  jest.spyOn(signalSource.driver, "install").mockRejectedValue(new Error("Unable to open URL"));

  await press("Install shortcut");

  expect(screen.getByText(/Shortcuts did not open/)).toBeOnTheScreen();
});

test("the steps are collapsed when the build has a signed shortcut", async () => {
  await openLinkSetup({ controls: { hasSignedShortcut: true } });

  expect(screen.queryByText("Name the shortcut")).toBeNull();
});

test("the shortcut's name can be copied", async () => {
  await openLinkSetup();

  await press("Copy name");

  expect(setStringAsync).toHaveBeenCalledWith("Wavewalk Signal");
});

test("Continue leaves Link setup once the feed is live", async () => {
  await openLinkSetup({ controls: { isRunning: true } });

  await press("Continue");

  expect(screen).toHavePathname("/");
});

describe("on Android", () => {
  test("the switch links the signal", async () => {
    await openLinkSetup({ controls: { platform: "android" } });

    await press("Read signal strength", "switch");

    expect(screen.getByText("Signal linked")).toBeVisible();
  });

  test("the switch is stored", async () => {
    const { database } = await openLinkSetup({ controls: { platform: "android" } });

    await press("Read signal strength", "switch");

    expect((await getSettings(database)).isSignalPollingEnabled).toBe(true);
  });

  test("polling resumes at launch", async () => {
    await openLinkSetup({
      controls: { platform: "android" },
      settings: { isSignalPollingEnabled: true },
    });

    expect(screen.getByText("Signal linked")).toBeVisible();
  });

  test("turning the switch off stops the feed", async () => {
    await openLinkSetup({
      controls: { platform: "android" },
      settings: { isSignalPollingEnabled: true },
    });

    await press("Read signal strength", "switch");
    await advanceTime(2100);

    expect(screen.getByText("Linked, but the feed has stopped")).toBeVisible();
  });
});

describe("incoming URLs", () => {
  test.each(["wavewalk://link?rssi=-61", "app://link?rssi=loud"])(
    "%s does not navigate",
    (path) => {
      expect(redirectSystemPath({ path, initial: false })).toBeNull();
    },
  );

  test("a link URL that launches the app opens the hub", () => {
    expect(redirectSystemPath({ path: "app://link?rssi=-61", initial: true })).toBe("/");
  });

  test("any other URL navigates", () => {
    expect(redirectSystemPath({ path: "wavewalk://link-setup", initial: false })).toBe(
      "wavewalk://link-setup",
    );
  });
});
