import { configure, refresh } from "@react-native-community/netinfo";

import { createDeviceNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  NetInfoStateType: { wifi: "wifi", cellular: "cellular" },
}));

test("the reachability probe is off", () => {
  createDeviceNetwork();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ type: "wifi", isConnected: true, isInternetReachable: false }, "wifi"],
  [{ type: "cellular", isConnected: true }, "cellular"],
  [{ type: "vpn", isConnected: true }, "other"],
  [{ type: "none", isConnected: false }, "none"],
])("the state %j is the connection type %s", async (state, expectedType) => {
  refresh.mockResolvedValue(state);

  expect(await createDeviceNetwork().getConnectionType()).toBe(expectedType);
});
