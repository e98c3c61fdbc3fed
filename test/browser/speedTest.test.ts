import { createStubServer } from "../../dev/speed-test/createStubServer";
import { navigate, startAppDriver, tap } from "./support/appDriver";

let driver;
let server;

beforeAll(async () => {
  [driver, server] = await Promise.all([startAppDriver(), createStubServer({ mbps: 20 })]);
});

afterAll(async () => {
  server.close();
  await driver.close();
});

async function submitServerUrl(url) {
  const page = await driver.openApp();
  await navigate(page, "/speed");
  await tap(page, "Speed-test server");
  await page.getByLabel("Address of the test file").fill(url);
  await tap(page, "Check and save");
  return page;
}

test("a test against the stub server is added to the history", async () => {
  const page = await submitServerUrl(server.url);
  await page.getByText("Server saved").waitFor();

  await tap(page, "Run test");

  const entry = page.getByLabel(/on HomeNet: download/);
  expect(await entry.getAttribute("aria-label", { timeout: 60_000 })).toMatch(
    /download [\d.]+ Mbps, upload [\d.]+ Mbps, latency \d+ ms/,
  );
});

test("the server check recognizes a captive portal", async () => {
  const page = await submitServerUrl(new URL("/portal", server.url).href);

  expect(await page.getByRole("alert").textContent()).toMatch(/A web page answered/);
});
