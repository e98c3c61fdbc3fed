import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createTestServices } from "../test/support/createTestServices";
import { press } from "../test/support/render";
import { AppProviders } from "./AppProviders";

async function renderWithFullDiskOnce() {
  const services = await createTestServices();
  jest.useFakeTimers();
  jest
    .spyOn(services.database, "execute")
    .mockRejectedValueOnce(new Error("database or disk is full"));
  render(
    <AppProviders services={services}>
      <Text>Ready</Text>
    </AppProviders>,
  );
}

test("a failed launch shows the recovery screen with its cause", async () => {
  await renderWithFullDiskOnce();

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test("Retry starts the app again", async () => {
  await renderWithFullDiskOnce();

  await press("Retry");

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});
