import { buildSurvey } from "../../builders/survey";
import { insertScan, tap } from "../support/appDriver";

function setStore(page, state) {
  return page.evaluate((state) => wavewalk.fakes.billing.controls.setState(state), state);
}

export const scenes = [
  {
    name: "upgrade sheet",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey();
      await insertScan(page, content, bytesByPath);
      await tap(page, "New project");
      await page.getByRole("dialog").waitFor();
      await capture("upgrade");
      await tap(page, "Restore purchase");
      await capture("upgrade-nothing-to-restore");

      const buy = () => page.getByRole("button", { name: /^(Get Pro|Retry)/ }).tap();
      for (const purchaseResult of ["cancelled", "pending", "unreachable"]) {
        await setStore(page, { purchaseResult });
        await buy();
        await capture(`upgrade-${purchaseResult}`);
      }
      await page.clock.install();
      await setStore(page, { purchaseResult: "purchased", delayMs: 60_000 });
      await buy();
      await capture("upgrade-working");
      await page.clock.fastForward(46_000);
      await capture("upgrade-timeout");
      await page.clock.fastForward(15_000);
      await capture("upgrade-success");
    },
  },
  {
    name: "full-screen ads",
    async run(page, capture) {
      for (const [index, methodName] of [
        "showInterstitial",
        "showRewarded",
        "showInterstitial",
        "showRewarded",
      ].entries()) {
        await page.evaluate((methodName) => void wavewalk.services.ads[methodName](), methodName);
        await capture(`ad-${index + 1}`);
        await tap(page, "Close the ad");
      }
    },
  },
];
