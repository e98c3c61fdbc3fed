import { Platform } from "react-native";

import type { Services } from "~/services/services";

import type { FakeServices } from "./fakes/createFakeServices";

/** The imports are lazy because native modules throw when a browser loads them. */
export async function createDevServices(fakes: FakeServices): Promise<Services> {
  if (Platform.OS === "web") {
    const { createBrowserServices } = await import("./browser/createBrowserServices");
    return createBrowserServices(fakes);
  }
  const { createDeviceServices } = await import("~/device/createDeviceServices");
  const { ads, billing, signalSource } = fakes;
  return { ...createDeviceServices(), ads, billing, signalSource };
}
