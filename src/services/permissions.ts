export type PermissionName = "camera" | "location";

/** After "denied" the system shows its prompt again; after "blocked" only its settings help. */
export type PermissionStatus = "undetermined" | "granted" | "denied" | "blocked";

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
