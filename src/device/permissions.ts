import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from "expo-location";

import type { Permissions, PermissionStatus } from "~/services/permissions";

/** Location is only ever a permission here: the system requires it to reveal a network's name. */
const PERMISSION_CALLS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

function toPermissionStatus({
  status,
  canAskAgain,
  android,
}: LocationPermissionResponse): PermissionStatus {
  // With approximate location Android hides the SSID and BSSID, until Settings allows precise.
  if (android?.accuracy === "coarse") return "blocked";
  return status === "denied" && !canAskAgain ? "blocked" : status;
}

export function createDevicePermissions(): Permissions {
  return {
    getStatus: async (name) => toPermissionStatus(await PERMISSION_CALLS[name].get()),
    request: async (name) => toPermissionStatus(await PERMISSION_CALLS[name].request()),
    openSystemSettings: openSettings,
  };
}
