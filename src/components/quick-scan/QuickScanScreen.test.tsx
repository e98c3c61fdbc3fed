import { act, screen } from "@testing-library/react-native";

import { advanceTime, press, renderApp } from "../../../test/support/render";

import { Canvas } from "@react-three/fiber";

import { createTestServices } from "../../../test/support/createTestServices";

async function openQuickScan(prepareServices = () => undefined) {
  const services = await createTestServices({
    isFeedRunning: true,
    settings: { hasReceivedSample: true },
  });
  prepareServices(services);
  await renderApp(services, "/quick-scan");
  await screen.findByTestId("ar-camera", { includeHiddenElements: true });
  await advanceTime(100);
  return services;
}

/** The canvas is mocked, so this reads the props of the effects that it was given. */
function getEffectProps() {
  const [, group] = screen.UNSAFE_getByType(Canvas).props.children;
  const [, effects] = group.props.children;
  return effects.props;
}

test("the current signal is shown", async () => {
  await openQuickScan(({ signalSource }) => signalSource.controls.setState({ dbm: -63 }));

  expect(await screen.findByText("−63")).toBeOnTheScreen();
});

test("switching the style keeps what has been painted", async () => {
  await openQuickScan();
  await advanceTime(3000);

  await press("Balls", "radio");

  expect(getEffectProps().effectStyle).toBe("balls");
  expect(getEffectProps().field.readings).not.toHaveLength(0);
});

test("nothing is painted while tracking is limited", async () => {
  await openQuickScan(({ arTracking }) =>
    arTracking.controls.setState({ trackingReason: "excessiveMotion" }),
  );

  await advanceTime(3000);

  expect(getEffectProps().field.readings).toHaveLength(0);
});

test("a lost world frame clears the paint", async () => {
  const { arTracking } = await openQuickScan();
  await advanceTime(3000);

  act(() => arTracking.loseWorldFrame());

  expect(getEffectProps().field.readings).toHaveLength(0);
});

test("the clear button clears the paint", async () => {
  await openQuickScan();
  await advanceTime(3300);

  await press("Clear and start over");

  expect(getEffectProps().field.readings).toHaveLength(0);
});

test("a walk writes nothing", async () => {
  const { database, fileStorage } = await openQuickScan();
  const countChanges = () => database.getAll("SELECT total_changes()");
  const changesAtStart = await countChanges();

  await advanceTime(10_000);

  expect(await countChanges()).toEqual(changesAtStart);
  expect(fileStorage.files.size).toBe(0);
});

test("a stopped feed shows its banner", async () => {
  const { signalSource } = await openQuickScan();

  act(() => signalSource.controls.setState({ isRunning: false }));
  await advanceTime(3000);

  expect(screen.getByText("No signal feed")).toBeOnTheScreen();
});

test("denied location is explained", async () => {
  await openQuickScan(({ permissions }) => permissions.controls.setState({ location: "blocked" }));

  expect(await screen.findByText("The network name is hidden")).toBeOnTheScreen();
});

test("a fresh install shows Link setup in place of the camera", async () => {
  await renderApp(await createTestServices(), "/quick-scan");
  await advanceTime(1000);

  expect(screen.queryByTestId("ar-camera", { includeHiddenElements: true })).toBeNull();
});
