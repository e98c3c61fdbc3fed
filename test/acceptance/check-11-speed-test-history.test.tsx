import { screen } from "@testing-library/react-native";
import axios from "axios";

import { createFakeSpeedTestServer } from "../fakes/createFakeSpeedTestServer";
import { createTestServices } from "../support/createTestServices";
import { advanceTime, press, renderApp } from "../support/render";

test("a speed test run online is added to the history with its date", async () => {
  axios.defaults.adapter = createFakeSpeedTestServer({ downMbps: 200, upMbps: 20 }).adapter;
  const services = await createTestServices({
    isFeedRunning: true,
    settings: { speedTestUrl: "http://127.0.0.1:8787/test.bin" },
  });
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 14, 32) });
  await renderApp(services, "/speed");

  await press("Run test");
  await advanceTime(25_000);

  expect(
    await screen.findByLabelText(/^11 Jan 2027, 14:32 on HomeNet: download 200 Mbps/),
  ).toBeVisible();
});
