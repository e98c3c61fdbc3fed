import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildScanContent } from "../../../test/builders/records";
import { createTestServices } from "../../../test/support/createTestServices";
import { press, renderApp } from "../../../test/support/render";

async function renderHub() {
  const services = await createTestServices({ scans: [buildScanContent()] });
  await renderApp(services);
  await screen.findByRole("button", { name: /^Ground floor,/ });
  const setFold = (orientation) =>
    act(() =>
      services.windowFold.controls.setState({ fold: { orientation, offset: 400, thickness: 0 } }),
    );
  return { setFold };
}

test("a vertical fold shows the selected scan beside the list", async () => {
  const { setFold } = await renderHub();

  setFold("vertical");

  expect(await screen.findByRole("button", { name: "Export" })).toBeOnTheScreen();
});

test("folding keeps a typed project name", async () => {
  const { setFold } = await renderHub();
  await press("Project options");
  await press("Rename project");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Depot");

  setFold("horizontal");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Depot");
});
