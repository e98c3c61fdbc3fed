import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { press, renderComponent } from "../../../test/support/render";
import { PermissionsScreen } from "./PermissionsScreen";

async function renderWithCamera(camera) {
  const services = await createTestServices();
  services.permissions.controls.setState({ camera, location: "blocked" });
  await renderComponent(services, <PermissionsScreen />);
  return services.permissions.controls;
}

test("a permission that was never asked for can be allowed here", async () => {
  await renderWithCamera("undetermined");

  await press("Allow Camera");

  expect(await screen.findByText("On")).toBeOnTheScreen();
});

test("a blocked permission links to the system settings", async () => {
  const controls = await renderWithCamera("blocked");

  await press("Open settings for Camera");

  expect(controls.getState().settingsOpenCount).toBe(1);
});

test("the status refreshes on return to the app", async () => {
  const controls = await renderWithCamera("blocked");
  act(() => focusManager.setFocused(false));
  controls.setState({ camera: "granted" });

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText("On")).toBeOnTheScreen();
});
