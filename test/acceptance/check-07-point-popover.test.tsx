import { screen } from "@testing-library/react-native";

import { buildCloudScan, buildRoomPoints, buildTerrainScan } from "../builders/pointCloud";
import { openModelViewer, tapModel } from "../support/modelViewer";

test("a tap on a point of a 3D Scan shows that point's dBm", async () => {
  const lamp = { x: 3, y: 1.5, z: 2, dbm: -93 };
  const chunks = [buildRoomPoints().filter((point) => point.y === 0), [lamp]];
  const steps = [{ x: 3, y: 1, z: 2, dbm: -60 }];
  const { locate } = await openModelViewer(buildCloudScan({ chunks, steps }));

  await tapModel(locate(lamp));

  expect(screen.getByTestId("point-popover")).toHaveTextContent(/^−93 dBm/);
});

test("a tap on a terrain shows the dBm of the ground there", async () => {
  const { locate } = await openModelViewer(buildTerrainScan());

  await tapModel(locate({ x: 3.1, y: 3.1 / 6, z: 2.1 }));

  expect(screen.getByTestId("point-popover")).toHaveTextContent(/^−6[2-5] dBm/);
});
