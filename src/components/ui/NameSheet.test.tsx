import { fireEvent, screen } from "@testing-library/react-native";

import { createTestServices } from "../../../test/support/createTestServices";
import { press, renderComponent } from "../../../test/support/render";
import { NameSheet } from "./NameSheet";

async function typeName(text) {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderComponent(
    await createTestServices(),
    <NameSheet isOpen title="Rename" initialName="Attic" {...handlers} />,
  );
  fireEvent.changeText(await screen.findByDisplayValue("Attic"), text);
  return handlers;
}

test("submits the name without surrounding spaces", async () => {
  const { onSubmit } = await typeName("  Loft ");

  await press("Save");

  expect(onSubmit).toHaveBeenCalledWith("Loft");
});

test.each([
  [" ", "Enter a name."],
  ["x".repeat(81), "Use 80 characters or fewer."],
])("refuses an invalid name (%#) and says why", async (text, expectedMessage) => {
  const { onSubmit } = await typeName(text);

  await press("Save");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("asks before a dismissal discards the typed name", async () => {
  const { onClose } = await typeName("Loft");

  await press("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
