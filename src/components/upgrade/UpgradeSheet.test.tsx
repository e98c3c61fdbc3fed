import { act, screen } from "@testing-library/react-native";

import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { STORE_TIMEOUT_MS } from "~/hooks/upgrade/usePurchase";
import { getIsPro, setIsPro } from "~/lib/entitlements/entitlement";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";
import { UpgradeHost } from "./UpgradeHost";

const BUY_LABEL = "Get Pro · $14.99 once";

async function openSheet(storeState = {}, reason = "general") {
  const services = await createTestServices();
  await renderComponent(services, <UpgradeHost />);
  services.billing.controls.setState(storeState);
  act(() => openUpgradeSheet(reason));
  await advanceTime(10);
  return services;
}

test("names the limit that was reached", async () => {
  await openSheet({}, "terrain");

  expect(screen.getByText("The free plan holds 2 terrain maps")).toBeOnTheScreen();
});

test("a purchase unlocks Pro", async () => {
  const { database } = await openSheet();

  await press(BUY_LABEL);

  expect(screen.getByText("You have Pro")).toBeOnTheScreen();
  expect(await getIsPro(database)).toBe(true);
});

test.each([
  ["cancelled", "You have not been charged."],
  ["pending", /once the payment is approved/],
  ["unreachable", /could not be reached/],
  ["notAllowed", /Purchases are turned off/],
  ["productUnavailable", /not on sale/],
  ["unverified", /could not verify/],
  ["storeError", /reported a problem/],
])("the result %s is explained and keeps the free tier", async (purchaseResult, expectedText) => {
  const { database } = await openSheet({ purchaseResult });

  await press(BUY_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await getIsPro(database)).toBe(false);
});

test("a slow store shows progress", async () => {
  await openSheet({ delayMs: 5000 });

  await press(BUY_LABEL);

  expect(screen.getByText("Waiting for the store")).toBeOnTheScreen();
});

test("a timeout offers Retry", async () => {
  await openSheet({ delayMs: 2 * STORE_TIMEOUT_MS });
  await press(BUY_LABEL);

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

test("a purchase that completes after the timeout still unlocks", async () => {
  const { database } = await openSheet({ delayMs: STORE_TIMEOUT_MS + 5000 });
  await press(BUY_LABEL);

  await advanceTime(STORE_TIMEOUT_MS + 5000);

  expect(await getIsPro(database)).toBe(true);
});

test("a pending purchase unlocks once it is approved", async () => {
  const { billing } = await openSheet({ purchaseResult: "pending" });
  await press(BUY_LABEL);

  act(() => billing.controls.setState({ isPro: true }));

  expect(await screen.findByText("You have Pro")).toBeOnTheScreen();
});

test("a restore without a purchase says so", async () => {
  await openSheet();

  await press("Restore purchase");

  expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
});

test("a restore of an earlier purchase unlocks Pro", async () => {
  const { billing, database } = await openSheet();
  billing.restore = async () => ({ status: "purchased" });

  await press("Restore purchase");

  expect(await getIsPro(database)).toBe(true);
});

test("retrying a failed restore does not buy", async () => {
  const { billing } = await openSheet({ purchaseResult: "unreachable" });
  await press("Restore purchase");
  billing.controls.setState({ purchaseResult: "purchased" });

  await press("Retry");

  expect(screen.getByText("Nothing to restore")).toBeOnTheScreen();
});

test.each([
  ["no definite answer keeps", null, true],
  ["a refund removes", false, false],
])("at launch, %s Pro", async (_, storeAnswer, expectedIsPro) => {
  const services = await createTestServices();
  await setIsPro(services.database, true);
  services.billing.controls.setState({ isPro: storeAnswer });

  await renderComponent(services, <UpgradeHost />);

  expect(await getIsPro(services.database)).toBe(expectedIsPro);
});
