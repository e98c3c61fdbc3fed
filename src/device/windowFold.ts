import type { WindowFold } from "~/services/windowFold";

export function createDeviceWindowFold(): WindowFold {
  return {} as WindowFold;
}
