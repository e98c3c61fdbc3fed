import { buildSurvey } from "../../builders/survey";
import { insertScan, navigate, tap } from "../support/appDriver";

async function chooseFile(page, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Choose a backup"),
  ]);
  await fileChooser.setFiles(file);
}

async function enterPassword(page, password) {
  await page.getByRole("textbox", { name: "Password", exact: true }).last().fill(password);
}

export const scenes = [
  {
    name: "backup and restore",
    async run(page, capture) {
      const { content, bytesByPath } = buildSurvey();
      await insertScan(page, content, bytesByPath);
      await navigate(page, "/backup");
      await capture("backup");
      await tap(page, "Protect with a password", "switch");
      await enterPassword(page, "abc1");
      await tap(page, "Create backup");
      await capture("backup-password-mismatch");
      await page.getByLabel("Repeat password").fill("abc1");
      await tap(page, "Create backup");
      await page.getByText("Your backup is ready").waitFor();
      await capture("backup-ready");
      const [download] = await Promise.all([
        page.waitForEvent("download"),
        tap(page, "Save or share"),
      ]);
      await tap(page, "Done");
      await tap(page, "Protect with a password", "switch");

      await chooseFile(page, {
        name: "notes.txt",
        mimeType: "text/plain",
        buffer: Buffer.from("Notes"),
      });
      await page.getByText("Nothing was restored").waitFor();
      await capture("restore-foreign-file");
      await page.evaluate(() => wavewalk.services.database.execute("DELETE FROM projects"));
      await chooseFile(page, await download.path());
      await enterPassword(page, "abc2");
      await tap(page, "Restore");
      await page.getByText("Password incorrect").waitFor();
      await capture("restore-password-incorrect");
      await enterPassword(page, "abc1");
      await tap(page, "Restore");
      await page.getByText("Backup restored").waitFor();
      await capture("restore-done");
      await tap(page, "Done");

      await page.evaluate(
        () =>
          (wavewalk.services.fileStorage.getAvailableByteCount = () =>
            new Promise(() => undefined)),
      );
      await tap(page, "Create backup");
      await capture("backup-progress");
    },
  },
];
