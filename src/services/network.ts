export type ConnectionType = "wifi" | "cellular" | "other" | "none";

export interface Network {
  getConnectionType(): Promise<ConnectionType>;
  /** Calls `listener` with the current type and on each change. Returns an unsubscribe function. */
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
