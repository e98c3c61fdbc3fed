import { createBundledAds } from "~/lib/ads/createBundledAds";
import type { Services } from "~/services/services";

import { ArCameraView } from "./ArCameraView";
import { createDeviceArTracking } from "./arTracking";
import { createDeviceBilling } from "./billing";
import { createDeviceCrypto } from "./crypto";
import { createDeviceDatabase } from "./database";
import { createDeviceFileStorage } from "./fileStorage";
import { HtmlPreview } from "./HtmlPreview";
import { createDeviceImageImporter } from "./imageImporter";
import { createDeviceNetwork } from "./network";
import { createDevicePdfPrinter } from "./pdfPrinter";
import { createDevicePermissions } from "./permissions";
import { createDeviceShareSheet } from "./shareSheet";
import { createDeviceSignalSource } from "./signalSource";
import { createDeviceWindowFold } from "./windowFold";

export function createDeviceServices(): Services {
  const network = createDeviceNetwork();
  return {
    ads: createBundledAds(network),
    arTracking: createDeviceArTracking(),
    billing: createDeviceBilling(network),
    crypto: createDeviceCrypto(),
    database: createDeviceDatabase(),
    fileStorage: createDeviceFileStorage(),
    imageImporter: createDeviceImageImporter(),
    network,
    pdfPrinter: createDevicePdfPrinter(),
    permissions: createDevicePermissions(),
    shareSheet: createDeviceShareSheet(),
    signalSource: createDeviceSignalSource(),
    windowFold: createDeviceWindowFold(),
    ArCameraView,
    HtmlPreview,
  };
}
