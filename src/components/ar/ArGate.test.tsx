import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { press, renderComponent } from "../../../test/support/render";

import { Text } from "~/components/ui/Text";

import { createTestServices } from "../../../test/support/createTestServices";
import { ArGate } from "./ArGate";

afterEach(() => jest.restoreAllMocks());

async function renderGate({ permissions = {}, availability = "ready", settings } = {}) {
  const services = await createTestServices({ settings });
  services.permissions.controls.setState(permissions);
  services.arTracking.controls.setState({ availability });
  await renderComponent(
    services,
    <ArGate>
      <Text>Scene</Text>
    </ArGate>,
  );
  return services;
}

test("the camera's purpose is explained before the system prompt", async () => {
  const services = await renderGate({ permissions: { camera: "undetermined" } });

  expect(await screen.findByText("See your Wi-Fi as you walk")).toBeOnTheScreen();
  expect(services.permissions.controls.getState().camera).toBe("undetermined");
});

test("granting the camera opens the scene", async () => {
  await renderGate({ permissions: { camera: "undetermined" } });

  await press("Continue");

  expect(await screen.findByText("Scene")).toBeOnTheScreen();
});

test("refusing the camera explains what is disabled", async () => {
  await renderGate({ permissions: { camera: "undetermined", promptResult: "blocked" } });

  await press("Continue");

  expect(await screen.findByText("The camera is turned off for Wavewalk")).toBeOnTheScreen();
});

test("a camera that was denied once can be requested again", async () => {
  await renderGate({ permissions: { camera: "denied" } });

  await press("Allow camera");

  expect(await screen.findByText("Scene")).toBeOnTheScreen();
});

test.each([
  ["a blocked camera", { permissions: { camera: "blocked" } }],
  ["an unsupported device", { availability: "unsupported" }],
])("%s links to the system settings", async (_name, device) => {
  const services = await renderGate(device);

  await press("Open settings");

  expect(services.permissions.controls.getState().settingsOpenCount).toBe(1);
});

test("an unsupported device is not asked for the camera", async () => {
  await renderGate({ availability: "unsupported", permissions: { camera: "undetermined" } });

  expect(await screen.findByText("This device can’t run AR")).toBeOnTheScreen();
});

describe("on Android", () => {
  beforeEach(() => jest.replaceProperty(Platform, "OS", "android"));

  test("the ARCore notice comes before the first use", async () => {
    await renderGate();

    expect(await screen.findByText(/governed by the Google Privacy Policy/)).toBeOnTheScreen();
    expect(screen.queryByText("Scene")).toBeNull();
  });

  test("acknowledging the notice opens the scene", async () => {
    await renderGate();

    await press("Continue");

    expect(await screen.findByText("Scene")).toBeOnTheScreen();
  });

  test("installing ARCore opens the scene", async () => {
    await renderGate({ availability: "needsInstall", settings: { hasSeenArCoreNotice: true } });

    await press("Install");

    expect(await screen.findByText("Scene")).toBeOnTheScreen();
  });

  test("an install that cannot start says so", async () => {
    const settings = { hasSeenArCoreNotice: true };
    const services = await renderGate({ availability: "needsInstall", settings });
    jest.spyOn(services.arTracking, "requestInstall").mockRejectedValue(new Error("No store."));

    await press("Install");

    expect(await screen.findByText(/The install did not start/)).toBeOnTheScreen();
  });
});
