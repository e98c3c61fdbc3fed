import { createStubServer } from "../../../dev/speed-test/createStubServer";
import { navigate, tap } from "../support/appDriver";

function setServerUrl(page, speedTestUrl) {
  return page.evaluate((speedTestUrl) => wavewalk.updateSettings({ speedTestUrl }), speedTestUrl);
}

function setConnectionType(page, connectionType) {
  return page.evaluate(
    (connectionType) => wavewalk.fakes.network.controls.setState({ connectionType }),
    connectionType,
  );
}

function insertEarlierResults(page) {
  return page.evaluate(() =>
    wavewalk.services.database.run(`INSERT INTO speedResults VALUES
      ('a', '2027-01-09T18:42:00.000Z', 412.3, 108.6, 9, 'HomeNet', 0),
      ('b', '2027-01-08T09:05:00.000Z', 6.4, 1.9, 148, 'Harbor Street Conference Guest 5G', 0),
      ('c', '2027-01-02T12:30:00.000Z', 48.1, 12.2, 31, NULL, 1)`),
  );
}

async function captureStates(page, capture, serverUrl) {
  await setServerUrl(page, "");
  await navigate(page, "/speed");
  await capture("speed-no-server");
  await setServerUrl(page, serverUrl);
  await capture("speed-idle");
  await insertEarlierResults(page);
  await tap(page, "Run test");
  await page.waitForTimeout(4000);
  await capture("speed-running");
  await page.getByText("4 tests").waitFor();
  await capture("speed-done");
  await page.getByText("Mobile data", { exact: true }).scrollIntoViewIfNeeded();
  await capture("speed-history");

  await setServerUrl(page, new URL("/portal", serverUrl).href);
  await tap(page, "Run again");
  await page.getByText("The test failed").scrollIntoViewIfNeeded();
  await capture("speed-failed");
  await tap(page, "Speed-test server");
  await tap(page, "Check and save");
  await capture("speed-server");
  await tap(page, "Close");

  await setConnectionType(page, "cellular");
  await tap(page, "Run again");
  await capture("speed-mobile-data");
  await tap(page, "Cancel");
  await setConnectionType(page, "none");
  await page.getByText("No internet").scrollIntoViewIfNeeded();
  await capture("speed-offline");
}

export const scenes = [
  {
    name: "speed test",
    async run(page, capture) {
      const server = await createStubServer({ mbps: 60 });
      await captureStates(page, capture, server.url).finally(server.close);
    },
  },
];
