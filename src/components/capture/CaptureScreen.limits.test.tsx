import { act, screen } from "@testing-library/react-native";

import { CAPTURE_MODES } from "~/lib/capture/captureState";

import { listRecords, measureAt, startCapture } from "../../../test/support/captureScreen";
import { advanceTime, press } from "../../../test/support/render";

jest.mock("~/lib/limits", () => ({
  ...jest.requireActual("~/lib/limits"),
  MAX_CLOUD_POINT_COUNT: 2,
  MAX_MAP_AREA_M2: 70,
  MAX_PHOTO_COUNT: 1,
}));

test("a photo past the limit is refused with the reason", async () => {
  const services = await startCapture();
  await press("Take Photo");
  await press("Take Photo");

  expect(screen.getByText(/A scan holds up to 1 photo/)).toBeOnTheScreen();
  expect(await listRecords(services, "photos")).toHaveLength(1);
});

test.each(CAPTURE_MODES)("a %s capture ends before it could pass the area limit", async (mode) => {
  const services = await startCapture({ mode });
  await measureAt(services, { x: 10 });
  await advanceTime(100);
  await measureAt(services, { x: 20 });

  expect(screen.getByText("This map is full")).toBeOnTheScreen();
  expect(await listRecords(services, "readings")).toHaveLength(2);
});

test("a 3D Scan says when it has reached the point limit", async () => {
  const { arTracking } = await startCapture({ mode: "scan3d" });
  act(() => arTracking.emitPoints([0, 0, -1, 1, 1, 0, -1, 1, 2, 0, -1, 1]));

  expect(screen.getByText("Point limit reached")).toBeOnTheScreen();
});
