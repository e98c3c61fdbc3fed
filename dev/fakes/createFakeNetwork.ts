import { createStore, type StoreApi } from "zustand/vanilla";

import type { ConnectionType, Network } from "~/services/network";

export interface FakeNetwork extends Network {
  controls: StoreApi<{ connectionType: ConnectionType }>;
}

export function createFakeNetwork(): FakeNetwork {
  const controls: FakeNetwork["controls"] = createStore(() => ({ connectionType: "wifi" }));
  return {
    controls,
    getConnectionType: async () => controls.getState().connectionType,
    subscribe(listener) {
      listener(controls.getState().connectionType);
      return controls.subscribe(({ connectionType }) => listener(connectionType));
    },
  };
}
