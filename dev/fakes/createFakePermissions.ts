import { createStore, type StoreApi } from "zustand/vanilla";

import type { PermissionName, Permissions, PermissionStatus } from "~/services/permissions";

interface PermissionControls extends Record<PermissionName, PermissionStatus> {
  /** The status that the user's answer to a system prompt produces. */
  promptResult: PermissionStatus;
  settingsOpenCount: number;
}

export interface FakePermissions extends Permissions {
  controls: StoreApi<PermissionControls>;
}

export function createFakePermissions(): FakePermissions {
  const controls = createStore<PermissionControls>(() => ({
    camera: "granted",
    location: "granted",
    promptResult: "granted",
    settingsOpenCount: 0,
  }));
  return {
    controls,
    getStatus: async (name) => controls.getState()[name],
    async request(name) {
      const { [name]: status, promptResult } = controls.getState();
      if (status === "undetermined" || status === "denied")
        controls.setState({ [name]: promptResult });
      return controls.getState()[name];
    },
    async openSystemSettings() {
      controls.setState(({ settingsOpenCount }) => ({ settingsOpenCount: settingsOpenCount + 1 }));
    },
  };
}
