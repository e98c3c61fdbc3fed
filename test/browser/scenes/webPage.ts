import { buildProject } from "../../builders/records";
import { buildSurvey } from "../../builders/survey";
import { insertScan, navigate, tap } from "../support/appDriver";

export const scenes = [
  {
    name: "web-page",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey();
      await insertScan(page, content, bytesByPath, buildProject({ name: "Harbor Street" }));
      await navigate(page, `/scan/${content.scan.id}`);
      await tap(page, "Export");
      await tap(page, "Web page", "radio");
      await capture("web-page-sheet");
      await tap(page, "Preview");
      await page.frameLocator("iframe").getByText("is covered").waitFor();
      await capture("web-page-preview");
    },
  },
];
