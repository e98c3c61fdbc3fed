import { getForegroundPermissionsAsync } from "expo-location";

import { createDevicePermissions } from "./permissions";

jest.mock("expo-camera", () => ({ Camera: {} }));
jest.mock("expo-location", () => ({ getForegroundPermissionsAsync: jest.fn() }));

test.each([
  ["undetermined", true, "undetermined"],
  ["granted", true, "granted"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("status %s with canAskAgain %s is %s", async (status, canAskAgain, expectedStatus) => {
  getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await createDevicePermissions().getStatus("location")).toBe(expectedStatus);
});

test.each([
  ["fine", "granted"],
  ["coarse", "blocked"],
])("location granted with %s accuracy on Android is %s", async (accuracy, expectedStatus) => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: "granted", android: { accuracy } });

  expect(await createDevicePermissions().getStatus("location")).toBe(expectedStatus);
});
