import {
  addEventListener,
  configure,
  NetInfoStateType,
  refresh,
  type NetInfoState,
} from "@react-native-community/netinfo";

import type { ConnectionType, Network } from "~/services/network";

function toConnectionType({ type, isConnected }: NetInfoState): ConnectionType {
  if (isConnected === false) return "none";
  if (type === NetInfoStateType.wifi) return "wifi";
  return type === NetInfoStateType.cellular ? "cellular" : "other";
}

export function createDeviceNetwork(): Network {
  // By default NetInfo probes a Google URL to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    getConnectionType: async () => toConnectionType(await refresh()),
    subscribe: (listener) => addEventListener((state) => listener(toConnectionType(state))),
  };
}
