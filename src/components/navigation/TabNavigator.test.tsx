import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { press, renderApp } from "../../../test/support/render";

test("a tab opens its screen", async () => {
  const app = await renderApp(await createTestServices());

  await press("Settings", "tab");

  expect(app.getPathname()).toBe("/settings");
});

test("an unknown address offers the way back to the surveys", async () => {
  await renderApp(await createTestServices(), "/missing");

  expect(screen.getByRole("button", { name: "Go to surveys" })).toBeOnTheScreen();
});
