import { useEffect, useState } from "react";

import type { ConnectionType } from "~/services/network";
import { useServices } from "~/services/ServicesContext";

/** Returns undefined until the system has answered. */
export function useConnectionType(): ConnectionType | undefined {
  const { network } = useServices();
  const [connectionType, setConnectionType] = useState<ConnectionType>();
  useEffect(() => network.subscribe(setConnectionType), [network]);
  return connectionType;
}
