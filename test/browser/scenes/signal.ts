import { navigate, tap } from "../support/appDriver";

function setSignal(page, changes) {
  return page.evaluate(
    (changes) => wavewalk.fakes.signalSource.controls.setState(changes),
    changes,
  );
}

/** Replays a minute of the fake signal, with a gap in it, by moving the page's clock. */
function replayMinute(page) {
  return page.evaluate(() => {
    const getNow = Date.now;
    const endMs = getNow();
    for (let ageS = 58; ageS > 0; ageS--) {
      Date.now = () => endMs - ageS * 1000;
      if (ageS < 42 || ageS > 46) wavewalk.fakes.signalSource.emitSample();
    }
    Date.now = getNow;
    wavewalk.fakes.signalSource.controls.setState({ isRunning: true });
  });
}

export const scenes = [
  {
    name: "link setup",
    launchOptions: { isFeedRunning: false },
    async run(page, capture) {
      await navigate(page, "/link-setup");
      await capture("link-setup");
      await page.getByText("Add “Get Network Details” three times").scrollIntoViewIfNeeded();
      await capture("link-setup-steps");
      await page.getByLabel("Wait 1 second").scrollIntoViewIfNeeded();
      await capture("link-setup-last-steps");
      await tap(page, "Nothing arriving?");
      await capture("link-setup-help");
      await tap(page, "Close");

      await tap(page, "Back");
      await setSignal(page, { hasSignedShortcut: true });
      await navigate(page, "/link-setup");
      await capture("link-setup-signed");
      await tap(page, "Back");
      await setSignal(page, { platform: "android" });
      await navigate(page, "/link-setup");
      await tap(page, "Read signal strength", "switch");
      await capture("link-setup-android-linked");
    },
  },
  {
    name: "connection",
    launchOptions: { isFeedRunning: false },
    async run(page, capture) {
      await navigate(page, "/signal");
      await capture("connection-unlinked");
      await replayMinute(page);
      await capture("connection");

      await page.evaluate(() => {
        wavewalk.fakes.permissions.controls.setState({ location: "blocked" });
        return wavewalk.refresh();
      });
      await page.getByRole("heading", { name: "Unknown" }).waitFor();
      await capture("connection-location-denied");

      await setSignal(page, { isRunning: false });
      await page.getByText("No signal feed").waitFor();
      await capture("connection-stopped");

      await page.evaluate(() =>
        wavewalk.fakes.network.controls.setState({ connectionType: "cellular" }),
      );
      await capture("connection-off-wifi");
    },
  },
];
