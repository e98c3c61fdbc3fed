import { createFakeNetwork } from "../../dev/fakes/createFakeNetwork";
import { StoreBilling } from "../../modules/store-billing";
import { createDeviceBilling } from "./billing";

jest.mock("../../modules/store-billing", () => ({
  StoreBilling: {
    getPrice: jest.fn(),
    getOwnership: jest.fn(),
    purchase: jest.fn(),
    addListener: jest.fn(),
  },
}));

function createBilling(connectionType = "wifi") {
  const network = createFakeNetwork();
  network.controls.setState({ connectionType });
  return createDeviceBilling(network);
}

test.each([
  ["owned", "none", true],
  ["notOwned", "wifi", false],
  ["notOwned", "none", null],
  ["unknown", "wifi", null],
])(
  "ownership %s with connection %s gives isPro %s",
  async (ownership, connectionType, expectedIsPro) => {
    StoreBilling.getOwnership.mockResolvedValue(ownership);

    expect(await createBilling(connectionType).isPro()).toBe(expectedIsPro);
  },
);

test("a failed ownership query is no definite answer", async () => {
  StoreBilling.getOwnership.mockRejectedValue(new Error("Service disconnected."));

  expect(await createBilling().isPro()).toBeNull();
});

test.each([
  ["purchased", { status: "purchased" }],
  ["pending", { status: "pending" }],
  ["notAllowed", { status: "refused", reason: "notAllowed" }],
])("store status %s becomes its purchase result", async (status, expectedResult) => {
  StoreBilling.purchase.mockResolvedValue(status);

  expect(await createBilling().purchasePro()).toEqual(expectedResult);
});

test("a native exception becomes a refusal", async () => {
  StoreBilling.purchase.mockRejectedValue(new Error("No activity."));

  expect(await createBilling().purchasePro()).toEqual({ status: "refused", reason: "storeError" });
});

test("a store update reports the new ownership", async () => {
  StoreBilling.getOwnership.mockResolvedValue("owned");
  const listener = jest.fn();
  createBilling().subscribe(listener);

  await StoreBilling.addListener.mock.lastCall[1]();

  expect(listener).toHaveBeenCalledWith(true);
});
