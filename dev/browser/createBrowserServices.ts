import { createDeviceDatabase } from "~/device/database";
import type { Services } from "~/services/services";

import { createFakeCrypto } from "../../test/fakes/createFakeCrypto";
import type { FakeServices } from "../fakes/createFakeServices";
import { SimulatedCameraView } from "../simulation/SimulatedCameraView";
import { BrowserHtmlPreview } from "./BrowserHtmlPreview";
import { correctSnapshotText } from "./correctSnapshotText";
import { createBrowserFileStorage } from "./createBrowserFileStorage";
import { createBrowserImageImporter } from "./createBrowserImageImporter";
import { createBrowserPdfPrinter } from "./createBrowserPdfPrinter";
import { createBrowserShareSheet } from "./createBrowserShareSheet";

/** In the browser only SQLite is the real thing. */
export async function createBrowserServices(fakes: FakeServices): Promise<Services> {
  correctSnapshotText();
  return {
    ...fakes,
    crypto: createFakeCrypto(),
    database: createDeviceDatabase(),
    fileStorage: await createBrowserFileStorage(),
    imageImporter: createBrowserImageImporter(),
    pdfPrinter: createBrowserPdfPrinter(),
    shareSheet: createBrowserShareSheet(),
    ArCameraView: SimulatedCameraView,
    HtmlPreview: BrowserHtmlPreview,
  };
}
