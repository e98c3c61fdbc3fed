import { navigate, tap } from "../support/appDriver";

export const scenes = [
  {
    name: "settings",
    async run(page, capture) {
      await tap(page, "Settings", "tab");
      await capture("settings");
      await page.getByRole("button", { name: /^Coverage target/ }).tap();
      await capture("settings-target");
      await tap(page, "Done");
      await page.getByRole("button", { name: /^Default colors/ }).tap();
      await capture("settings-colors");
      await tap(page, "Done");
      await page.getByRole("button", { name: "Licenses" }).scrollIntoViewIfNeeded();
      await capture("settings-end");
      await tap(page, "Delete all data");
      await capture("settings-delete-all");
      await tap(page, "Cancel");
      await tap(page, "Licenses");
      await capture("licenses");
      await page.getByRole("button", { name: /^axios/ }).tap();
      await capture("license-text");
    },
  },
  {
    name: "help",
    async run(page, capture) {
      await navigate(page, "/help/tips");
      await capture("help-tips");
      await page.getByText("In a corner").scrollIntoViewIfNeeded();
      await capture("help-tips-placement");
      await navigate(page, "/help/privacy");
      await capture("help-privacy");
      await page.evaluate(() =>
        wavewalk.fakes.permissions.controls.setState({ location: "undetermined" }),
      );
      await page.evaluate(() => wavewalk.refresh());
      await navigate(page, "/help/permissions");
      await capture("help-permissions");
    },
  },
];
