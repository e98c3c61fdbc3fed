import { act, fireEvent, screen } from "@testing-library/react-native";
import axios from "axios";
import { AppState } from "react-native";

import { createFakeSpeedTestServer } from "../../../test/fakes/createFakeSpeedTestServer";
import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, press, renderComponent } from "../../../test/support/render";

import { insertRecords, selectRecords } from "~/lib/database/recordQueries";
import { getSettings } from "~/lib/settings/settings";

import { SpeedTestScreen } from "./SpeedTestScreen";

const SERVER_URL = "http://127.0.0.1:8787/test.bin";
const STORED_RESULT = {
  isMobileData: false,
  id: "result",
  at: "2027-01-09T12:00:00.000Z",
  downMbps: 412,
  upMbps: 38,
  latencyMs: 9,
  ssid: "HomeNet",
};

async function openSpeedTest({
  speedTestUrl = SERVER_URL,
  connectionType = "wifi",
  results = [],
  ...serverOptions
} = {}) {
  const server = createFakeSpeedTestServer(serverOptions);
  axios.defaults.adapter = server.adapter;
  const services = await createTestServices({ settings: { speedTestUrl } });
  services.network.controls.setState({ connectionType });
  await insertRecords(services.database, "speedResults", results);
  await renderComponent(services, <SpeedTestScreen />);
  return {
    ...services,
    server,
    getResults: () => selectRecords(services.database, "speedResults"),
  };
}

test("the gauge shows the live rate during a test", async () => {
  await openSpeedTest({ downMbps: 50 });

  await press("Run test");
  await advanceTime(6000);

  expect(screen.getByLabelText(/^Download (49|50)\.\d Mbps/)).toBeVisible();
});

test("cancelling stops the requests and stores nothing", async () => {
  const { server, getResults } = await openSpeedTest();
  await press("Run test");
  await advanceTime(3000);

  await press("Cancel test");
  const requestCount = server.requests.length;
  await advanceTime(30_000);

  expect(server.requests).toHaveLength(requestCount);
  expect(await getResults()).toEqual([]);
});

test("leaving the app cancels the test", async () => {
  AppState.addEventListener.mockClear();
  await openSpeedTest();
  await press("Run test");

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")));
  await advanceTime(10);

  expect(screen.getByRole("button", { name: "Run test" })).toBeVisible();
});

test("a test continues when the window is unfolded", async () => {
  const { windowFold, getResults } = await openSpeedTest();
  await press("Run test");

  act(() =>
    windowFold.controls.setState({
      fold: { orientation: "horizontal", offset: 400, thickness: 0 },
    }),
  );
  await advanceTime(25_000);

  expect(await getResults()).toHaveLength(1);
});

test.each([
  ["a timeout", { getLatencyMs: () => Infinity }, /took too long/],
  [
    "an error status",
    { overrideResponse: (method) => method === "post" && { status: 503 } },
    /error 503/,
  ],
  [
    "a captive portal",
    { overrideResponse: () => ({ headers: { "content-type": "text/html" } }) },
    /A web page answered/,
  ],
])(
  "%s shows a failure and stores nothing",
  async (_description, serverOptions, expectedMessage) => {
    const { getResults } = await openSpeedTest(serverOptions);

    await press("Run test");
    await advanceTime(25_000);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await getResults()).toEqual([]);
  },
);

test("offline it shows No internet and cannot run", async () => {
  await openSpeedTest({ connectionType: "none" });

  expect(screen.getByText("No internet")).toBeVisible();
  expect(screen.getByRole("button", { name: "Run test" })).toBeDisabled();
});

describe("on mobile data", () => {
  test("it asks before sending anything", async () => {
    const { server } = await openSpeedTest({ connectionType: "cellular" });

    await press("Run test");

    expect(screen.getByText("Test on mobile data?")).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  test("a test that began on Wi-Fi is cancelled", async () => {
    const { network, getResults } = await openSpeedTest();
    await press("Run test");

    act(() => network.controls.setState({ connectionType: "cellular" }));
    await advanceTime(25_000);

    expect(await getResults()).toEqual([]);
  });

  test("the result is listed as mobile data", async () => {
    await openSpeedTest({ connectionType: "cellular" });

    await press("Run test");
    await press("Run anyway");
    await advanceTime(25_000);

    expect(await screen.findByText("Mobile data")).toBeVisible();
  });

  test("the result stores no network name", async () => {
    const { getResults } = await openSpeedTest({ connectionType: "cellular" });

    await press("Run test");
    await press("Run anyway");
    await advanceTime(25_000);

    expect(await getResults()).toMatchObject([{ ssid: null, isMobileData: true }]);
  });
});

describe("the history", () => {
  test("an entry can be deleted", async () => {
    const { getResults } = await openSpeedTest({ results: [STORED_RESULT] });

    await press(/^Delete the result/);

    expect(await getResults()).toEqual([]);
  });

  test("a deletion can be undone", async () => {
    const { getResults } = await openSpeedTest({ results: [STORED_RESULT] });
    await press(/^Delete the result/);

    await press("Undo");

    expect(await getResults()).toEqual([STORED_RESULT]);
  });

  test("older entries show on request", async () => {
    const results = Array.from({ length: 25 }, (_, index) => ({
      ...STORED_RESULT,
      id: `${index}`,
    }));
    await openSpeedTest({ results });

    await press("Show older results");

    expect(screen.getAllByText("HomeNet")).toHaveLength(25);
  });
});

describe("without a server URL", () => {
  async function submitUrl(text, serverOptions) {
    const { database } = await openSpeedTest({ speedTestUrl: null, ...serverOptions });
    await press("Add server");
    fireEvent.changeText(await screen.findByLabelText("Address of the test file"), text);
    await press("Check and save");
    await advanceTime(1000);
    return (await getSettings(database)).speedTestUrl;
  }

  test("a URL whose server passes the check is stored", async () => {
    expect(await submitUrl(SERVER_URL)).toBe(SERVER_URL);
  });

  test("a malformed URL is refused", async () => {
    await submitUrl("my server");

    expect(screen.getByText(/starts with http/)).toBeOnTheScreen();
  });

  test("a server that refuses uploads is not stored", async () => {
    const storedUrl = await submitUrl(SERVER_URL, {
      overrideResponse: (method) => method === "post" && { status: 405 },
    });

    expect(storedUrl).toBeNull();
    expect(screen.getByText(/error 405/)).toBeOnTheScreen();
  });
});
