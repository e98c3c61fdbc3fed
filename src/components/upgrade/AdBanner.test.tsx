import { screen } from "@testing-library/react-native";

import { setIsPro } from "~/lib/entitlements/entitlement";

import { createTestServices } from "../../../test/support/createTestServices";
import { advanceTime, renderComponent } from "../../../test/support/render";
import { AdBanner } from "./AdBanner";

test("the free tier sees a banner that is marked as an ad", async () => {
  await renderComponent(await createTestServices(), <AdBanner />);

  expect(await screen.findByText("Ad")).toBeOnTheScreen();
});

test.each([
  ["for Pro", ({ database }) => setIsPro(database, true)],
  ["offline", ({ network }) => network.controls.setState({ connectionType: "none" })],
])("there is no banner %s", async (_, arrange) => {
  const services = await createTestServices();
  await arrange(services);

  await renderComponent(services, <AdBanner />);
  await advanceTime(100);

  expect(screen.queryByText("Ad")).toBeNull();
});
