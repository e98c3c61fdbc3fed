import { fireEvent, screen } from "@testing-library/react-native";

import { createTestServices } from "./createTestServices";
import { advanceTime, press, renderApp } from "./render";
import { dragGesture, layOutViewport } from "./viewport";

/** In a view of this size, the fake's plan of 1000 by 400 px is drawn at one point per pixel. */
const VIEW_SIZE = { width: 1048, height: 516 };

export async function renderPlanSetup({ url = "/plan/new", ...options } = {}) {
  const services = await createTestServices({
    ...options,
    settings: { hasReceivedSample: true, unitSystem: "metric", ...options.settings },
  });
  return { services, app: await renderApp(services, url) };
}

export async function continueToScale() {
  await press(/^Photos/);
  await press("Continue");
  await layOutViewport(VIEW_SIZE);
}

export function drawLine(lengthPx) {
  return dragGesture("viewport-drag", { x: 100, y: 200 }, { x: 100 + lengthPx, y: 200 });
}

export async function enterLength(text) {
  fireEvent.changeText(await screen.findByLabelText("Real length of the line"), text);
  await advanceTime(10);
}
