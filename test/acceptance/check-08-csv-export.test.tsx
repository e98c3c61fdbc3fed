import { setIsPro } from "~/lib/entitlements/entitlement";

import { buildSurvey } from "../builders/survey";
import { createTestServices } from "../support/createTestServices";
import { advanceTime, press, renderApp } from "../support/render";

const READING_COUNT = 45;

/** Returns the lines of the shared file that follow its header. */
async function exportCsvLines({ isPro }) {
  const services = await createTestServices({ scans: [buildSurvey({}, READING_COUNT).content] });
  services.billing.controls.setState({ isPro });
  await setIsPro(services.database, isPro);
  await renderApp(services, "/scan/scan1");

  await press("Export");
  await press("CSV data", "radio");
  await press("Share");
  await advanceTime(100);

  const [{ bytes }] = services.shareSheet.sharedFiles;
  return new TextDecoder().decode(bytes).trimEnd().split("\r\n").slice(1);
}

const readingRow = expect.stringMatching(/^2027-01-08T[\d:.]+Z,-\d+,Harbor-Staff,/);

test("the free CSV has 20 rows and a notice line", async () => {
  expect(await exportCsvLines({ isPro: false })).toEqual([
    ...Array(20).fill(readingRow),
    expect.stringContaining("first 20 of 45 readings"),
  ]);
});

test("the Pro CSV has every row and no notice", async () => {
  expect(await exportCsvLines({ isPro: true })).toEqual(Array(READING_COUNT).fill(readingRow));
});
