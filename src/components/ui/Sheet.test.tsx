import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, Keyboard } from "react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { renderComponent } from "../../../test/support/render";
import { Sheet } from "./Sheet";

const PORTRAIT_WINDOW = { width: 393, height: 852, scale: 3, fontScale: 1 };
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 852, height: 393 };

async function renderSheet({ isOpen = true, window = PORTRAIT_WINDOW } = {}) {
  Dimensions.set({ window });
  await renderComponent(
    await createTestServices(),
    <Sheet isOpen={isOpen} title="Rename" onClose={jest.fn()} />,
  );
}

function showKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 184, width: 852, height: 209 };
  return act(async () => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates }));
}

test("dismisses a keyboard that would cover it when it opens", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  await renderSheet();
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("leaves the keyboard alone while it is closed", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  await renderSheet({ isOpen: false });
  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test("hides its header above the keyboard in a landscape window", async () => {
  await renderSheet({ window: LANDSCAPE_WINDOW });
  await showKeyboard();
  expect(screen.queryByText("Rename")).not.toBeOnTheScreen();
});

test("keeps its header above the keyboard in a portrait window", async () => {
  await renderSheet();
  await showKeyboard();
  expect(screen.getByText("Rename")).toBeOnTheScreen();
});
