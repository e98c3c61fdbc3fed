import type { ComponentType } from "react";

import type { Ads } from "./ads";
import type { ArCameraViewProps, ArTracking } from "./arTracking";
import type { Billing } from "./billing";
import type { Crypto } from "./crypto";
import type { Database } from "./database";
import type { FileStorage } from "./fileStorage";
import type { HtmlPreviewProps } from "./htmlPreview";
import type { ImageImporter } from "./imageImporter";
import type { Network } from "./network";
import type { PdfPrinter } from "./pdfPrinter";
import type { Permissions } from "./permissions";
import type { ShareSheet } from "./shareSheet";
import type { SignalSource } from "./signalSource";
import type { WindowFold } from "./windowFold";

/** Everything that the app needs from the device. Each entry point builds its own. */
export interface Services {
  ads: Ads;
  arTracking: ArTracking;
  billing: Billing;
  crypto: Crypto;
  database: Database;
  fileStorage: FileStorage;
  imageImporter: ImageImporter;
  network: Network;
  pdfPrinter: PdfPrinter;
  permissions: Permissions;
  shareSheet: ShareSheet;
  signalSource: SignalSource;
  windowFold: WindowFold;
  ArCameraView: ComponentType<ArCameraViewProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
