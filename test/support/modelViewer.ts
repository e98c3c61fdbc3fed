/** Drives the 3D viewer under Jest, which has neither layout nor a GL context. */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createProjector } from "~/lib/point-cloud/orbitCamera";
import { loadScanModel } from "~/lib/point-cloud/loadScanModel";
import { createPresetView } from "~/lib/point-cloud/modelView";

import { createTestServices } from "./createTestServices";
import { advanceTime, renderApp } from "./render";

const MODEL_VIEWPORT_SIZE = { width: 400, height: 500 };

/** Opens the viewer. Only the files in `bytesByPath` exist. */
export async function openScanViewer({ content, bytesByPath }) {
  const services = await createTestServices({
    scans: [content],
    settings: { unitSystem: "metric" },
  });
  services.fileStorage.files.clear();
  for (const [path, bytes] of Object.entries(bytesByPath))
    await services.fileStorage.writeFile(path, bytes);
  const app = await renderApp(services, `/scan/${content.scan.id}`);
  return { services, app };
}

/** Opens and lays out a scan that has points. `locate` gives a position's screen point in a preset view. */
export async function openModelViewer(scan) {
  const { services, app } = await openScanViewer(scan);
  const layout = { x: 0, y: 0, ...MODEL_VIEWPORT_SIZE };
  fireEvent(await screen.findByTestId("model-viewport"), "layout", { nativeEvent: { layout } });
  const loading = loadScanModel(services.fileStorage, scan.content);
  await advanceTime(10);
  const model = await loading;

  function locate(position, preset = "perspective") {
    const { camera } = createPresetView(model, preset, MODEL_VIEWPORT_SIZE);
    const { x, y } = createProjector(camera, MODEL_VIEWPORT_SIZE)(position);
    return { x, y };
  }
  return { services, app, locate };
}

export async function tapModel(point) {
  act(() => fireGestureHandler(getByGestureTestId("model-tap"), [point]));
  await advanceTime(10);
}
