import { common } from "./common";
import { backup } from "./backup";
import { capture } from "./capture";
import { cloud } from "./cloud";
import { connection } from "./connection";
import { examples } from "./examples";
import { help } from "./help";
import { hub } from "./hub";
import { map } from "./map";
import { plan } from "./plan";
import { quickScan } from "./quickScan";
import { scanExport } from "./scanExport";
import { settings } from "./settings";
import { signal } from "./signal";
import { speedTest } from "./speedTest";
import { survey } from "./survey";
import { upgrade } from "./upgrade";
import { viewer } from "./viewer";
import { webPage } from "./webPage";

/** One namespace per area of the app. */
export const en = {
  common,
  backup,
  capture,
  cloud,
  connection,
  examples,
  help,
  hub,
  map,
  plan,
  quickScan,
  scanExport,
  settings,
  signal,
  speedTest,
  survey,
  upgrade,
  viewer,
  webPage,
};
