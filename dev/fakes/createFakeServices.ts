import { createFakeBilling } from "../../test/fakes/createFakeBilling";
import { createFakeAds } from "./createFakeAds";
import { createFakeArTracking } from "./createFakeArTracking";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakePermissions } from "./createFakePermissions";
import { createFakeSignalSource } from "./createFakeSignalSource";
import { createFakeWindowFold } from "./createFakeWindowFold";

/** The fakes that the control panel and the tests steer through their `controls` stores. */
export interface FakeServices {
  ads: ReturnType<typeof createFakeAds>;
  arTracking: ReturnType<typeof createFakeArTracking>;
  billing: ReturnType<typeof createFakeBilling>;
  network: ReturnType<typeof createFakeNetwork>;
  permissions: ReturnType<typeof createFakePermissions>;
  signalSource: ReturnType<typeof createFakeSignalSource>;
  windowFold: ReturnType<typeof createFakeWindowFold>;
}

export function createFakeServices({ isFeedRunning }: { isFeedRunning: boolean }): FakeServices {
  const network = createFakeNetwork();
  const signalSource = createFakeSignalSource({ isRunning: isFeedRunning, network });
  return {
    ads: createFakeAds(network),
    arTracking: createFakeArTracking(signalSource),
    billing: createFakeBilling(),
    network,
    permissions: createFakePermissions(),
    signalSource,
    windowFold: createFakeWindowFold(),
  };
}
