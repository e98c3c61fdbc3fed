/** Usage: npx tsx scripts/renderExamplePhotos.ts. Writes the example photos in assets/examples. */
import { writeFileSync } from "node:fs";

import { buildSync } from "esbuild";

import { launchBrowser } from "../test/browser/support/launchBrowser";
import { PHOTO_VIEWPOINTS } from "./examples/photoViewpoints";

async function main(): Promise<void> {
  const { outputFiles } = buildSync({
    entryPoints: ["scripts/examples/photoPage.ts"],
    bundle: true,
    write: false,
    globalName: "photoPage",
  });
  const browser = await launchBrowser();
  const page = await browser.newPage();
  await page.addScriptTag({ content: outputFiles[0]!.text });
  const dataUris = await page.evaluate<string[]>("photoPage.renderPhotos()");
  await browser.close();
  for (const [index, { imagePath }] of PHOTO_VIEWPOINTS.entries())
    writeFileSync(imagePath, dataUris[index]!.split(",")[1]!, "base64");
}

void main();
