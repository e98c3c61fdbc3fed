import { buildCloudScan } from "../../builders/pointCloud";
import { buildProject } from "../../builders/records";
import { buildSurvey } from "../../builders/survey";
import { insertScan, navigate, tap } from "../support/appDriver";

const project = buildProject({ name: "Harbor Street" });

async function openExportSheet(page, { content, bytesByPath }) {
  await insertScan(page, content, bytesByPath, project);
  await navigate(page, `/scan/${content.scan.id}`);
  await tap(page, "Export");
  await page.getByRole("dialog").getByText("Made with Wavewalk").waitFor();
}

function waitForReport(page) {
  return page.frameLocator("iframe").getByRole("heading", { name: "Harbor Street" }).waitFor();
}

export const scenes = [
  {
    name: "export-sheet",
    async run(page, capture) {
      await openExportSheet(page, buildSurvey());
      await capture("export-png");
      await page.evaluate(() => wavewalk.fakes.ads.controls.setState({ result: "skipped" }));
      await tap(page, "Watch an ad to remove the watermark once");
      await capture("export-ad-skipped");
      await tap(page, "CSV data", "radio");
      await capture("export-csv");
      await page.evaluate(() => (wavewalk.services.fileStorage.availableByteCount = 0));
      await tap(page, "Share");
      await capture("export-failed");
      await tap(page, "PDF report", "radio");
      await capture("export-pdf");

      await page.evaluate(() => {
        wavewalk.fakes.billing.controls.setState({ isPro: true });
        wavewalk.services.pdfPrinter.printToFile = () => new Promise(() => undefined);
      });
      await tap(page, "Share");
      await capture("export-progress");
    },
  },
  {
    name: "export-variants",
    async run(page, capture) {
      const name =
        "Wing West, Mezzanine above the Warehouse and the Workshop (Buildings M, W and Q)";
      await openExportSheet(page, buildSurvey({ name, filterApId: "scan1ap2" }));
      await capture("export-filtered");
      await tap(page, "Close");
      await openExportSheet(page, buildCloudScan({ scan: { id: "cloud" } }));
      await capture("export-cloud");
    },
  },
  {
    name: "export-report",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey();
      await insertScan(page, content, bytesByPath, project);
      await navigate(page, "/report?scanId=scan1");
      await waitForReport(page);
      await capture("report");
      await tap(page, "Edit the cover");
      await page.getByLabel("Client").fill("Example Ltd");
      await capture("report-cover-details");
    },
  },
];
