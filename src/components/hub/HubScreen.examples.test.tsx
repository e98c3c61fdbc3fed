import { screen } from "@testing-library/react-native";
import { Asset } from "expo-asset";

import { deleteScan } from "~/lib/scans/deleteScans";
import { installExamples } from "~/lib/examples/installExamples";

import { createFirstLaunchServices, EXAMPLES_URI } from "../../../test/support/examplesArchive";
import { advanceTime, press, renderApp } from "../../../test/support/render";

const INSTALLATION_TIMEOUT = { timeout: 60_000 };

const downloadArchive = jest.fn();

jest.mock("../../../assets/examples/examples.zip", () => "examples.zip");

async function createInstalledServices() {
  jest.useRealTimers();
  const services = await createFirstLaunchServices();
  await installExamples(services, EXAMPLES_URI);
  return services;
}

beforeAll(() => {
  const { fromModule } = Asset;
  jest
    .spyOn(Asset, "fromModule")
    .mockImplementation((module) =>
      module === "examples.zip" ? { downloadAsync: downloadArchive } : fromModule(module),
    );
});

beforeEach(() => downloadArchive.mockReset().mockResolvedValue({ localUri: EXAMPLES_URI }));

test("the first launch lists four examples as simulated", async () => {
  await renderApp(await createFirstLaunchServices());

  const cards = await screen.findAllByRole("button", { name: /Simulated$/ }, INSTALLATION_TIMEOUT);

  expect(cards).toHaveLength(4);
});

test("the hub is usable while the examples are being installed", async () => {
  downloadArchive.mockReturnValue(new Promise(() => undefined));
  await renderApp(await createFirstLaunchServices());

  await press("New scan");

  expect(await screen.findByRole("button", { name: "Floor Plan" })).toBeEnabled();
});

test("a failed installation leaves an empty hub", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  downloadArchive.mockRejectedValue(new Error("The asset is missing."));

  await renderApp(await createFirstLaunchServices());

  expect(await screen.findByRole("button", { name: "Start a scan" })).toBeOnTheScreen();
});

test("an example opens without a signal feed, labelled as simulated", async () => {
  await renderApp(await createInstalledServices());

  await press(/^City apartment,/);

  expect(await screen.findByText("Simulated example")).toBeOnTheScreen();
});

test("a deleted example stays deleted at the next launch", async () => {
  const services = await createInstalledServices();
  await deleteScan(services, "example-floorplan");

  await renderApp(services);
  await screen.findByRole("button", { name: /^Back garden,/ });
  await advanceTime(1000);

  expect(downloadArchive).not.toHaveBeenCalled();
});
