import { createFakeFileStorage } from "../../../test/fakes/createFakeFileStorage";
import { createExportFile, createExportFileName, deleteExpiredExports } from "./exportFile";

const DATE = "2027-01-08T10:00:00";
const MINUTE_MS = 60_000;

describe("createExportFileName", () => {
  test.each([
    [["Harbor Street", "Ground floor"], "Harbor Street - Ground floor - 2027-01-08.pdf"],
    [["Café 🧊", "J & L"], "Café 🧊 - J & L - 2027-01-08.pdf"],
    [["Floor 1/2", 'Hall: "A"?'], "Floor 1 2 - Hall A - 2027-01-08.pdf"],
    [["../Home", "???"], "Home - 2027-01-08.pdf"],
  ])("names %j as %s", (names, expectedName) => {
    expect(createExportFileName(names, DATE, "pdf")).toBe(expectedName);
  });

  test("keeps three long names within 255 bytes", () => {
    const fileName = createExportFileName(Array(3).fill("🧊".repeat(40)), DATE, "pdf");
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});

describe("export files", () => {
  afterEach(() => jest.useRealTimers());

  function writeCsv(fileStorage) {
    const write = (path) => fileStorage.writeFile(path, "time");
    return createExportFile(fileStorage, { format: "csv", fileName: "a.csv", write });
  }

  test("a failed export leaves no file behind", async () => {
    const fileStorage = createFakeFileStorage();
    async function write(path) {
      await fileStorage.writeFile(path, "partial");
      throw new Error("Write failed.");
    }

    await expect(
      createExportFile(fileStorage, { format: "csv", fileName: "a.csv", write }),
    ).rejects.toThrow("Write failed.");
    expect(fileStorage.files.size).toBe(0);
  });

  test.each([
    [5, 1],
    [61, 0],
  ])("after %i minutes, cleanup leaves %i files", async (minutes, expectedCount) => {
    jest.useFakeTimers();
    const fileStorage = createFakeFileStorage();
    await writeCsv(fileStorage);

    jest.advanceTimersByTime(minutes * MINUTE_MS);
    await deleteExpiredExports(fileStorage);

    expect(fileStorage.files.size).toBe(expectedCount);
  });
});
