/** Runs expo-file-system's own JavaScript over the in-memory native module that it ships for Jest. */
import { Directory, File, Paths } from "expo-file-system";

import { createDeviceFileStorage } from "./fileStorage";

const fileStorage = createDeviceFileStorage();
const bytes = Uint8Array.of(1, 2, 3);

beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));

describe.each([
  ["Ground floor.pdf", "Ground%20floor.pdf"],
  ["Room #2?.pdf", "Room%20%232%3F.pdf"],
  ["100%25.pdf", "100%2525.pdf"],
  ["Café📶.pdf", "Caf%C3%A9%F0%9F%93%B6.pdf"],
])("the file name %s", (fileName, expectedUriSegment) => {
  test("is percent-encoded once in its URI", () => {
    expect(fileStorage.getUri(`tmp/${fileName}`)).toBe(
      `${Paths.document.uri}tmp/${expectedUriSegment}`,
    );
  });

  test("is listed unchanged", async () => {
    await fileStorage.writeFile(`tmp/${fileName}`, bytes);

    expect(await fileStorage.listDirectory("tmp")).toEqual([fileName]);
  });

  test("opens through its URI", async () => {
    await fileStorage.writeFile(fileName, bytes);

    const reader = await fileStorage.openReader(fileStorage.getUri(fileName));

    expect(await reader.read(reader.byteCount)).toEqual(bytes);
  });
});

test("a write creates missing parent directories", async () => {
  await fileStorage.writeFile("scans/a/plan.png", bytes);

  expect(await fileStorage.readBytes("scans/a/plan.png")).toEqual(bytes);
});

test("a writer replaces a longer file with its chunks", async () => {
  await fileStorage.writeFile("backup", new Uint8Array(10));

  const writer = await fileStorage.openWriter("backup");
  await writer.write(bytes.subarray(0, 1));
  await writer.write(bytes.subarray(1));
  await writer.close();

  expect(await fileStorage.readBytes("backup")).toEqual(bytes);
});

test("a reader returns a shorter last chunk", async () => {
  await fileStorage.writeFile("backup", bytes);

  const reader = await fileStorage.openReader(fileStorage.getUri("backup"));

  expect([await reader.read(2), await reader.read(2)]).toEqual([
    Uint8Array.of(1, 2),
    Uint8Array.of(3),
  ]);
});

test("an import moves the file out of the cache directory", async () => {
  const pickedFile = new File(Paths.cache, "picked.png");
  pickedFile.write(bytes);

  await fileStorage.importFile(pickedFile.uri, "scans/a/plan.png");

  expect(await fileStorage.readBytes("scans/a/plan.png")).toEqual(bytes);
  expect(pickedFile.exists).toBe(false);
});

test.each(["copyFile", "moveFile"])("%s replaces an existing destination", async (methodName) => {
  await fileStorage.writeFile("source", bytes);
  await fileStorage.writeFile("destination", "previous content");

  await fileStorage[methodName]("source", "destination");

  expect(await fileStorage.readBytes("destination")).toEqual(bytes);
});

test.each(["scans/a/plan.png", "scans/a"])("deleting %s removes the file", async (path) => {
  await fileStorage.writeFile("scans/a/plan.png", bytes);

  await fileStorage.deletePath(path);

  expect(await fileStorage.getByteCount("scans/a/plan.png")).toBeNull();
});

test("deleting a missing path does nothing", async () => {
  await expect(fileStorage.deletePath("missing")).resolves.toBeUndefined();
});

test("a missing directory has no entries", async () => {
  expect(await fileStorage.listDirectory("missing")).toEqual([]);
});

test("deleting cached copies leaves the rest of the cache", async () => {
  new Directory(Paths.cache, "ImagePicker").create();
  new File(Paths.cache, "ImagePicker", "original.jpg").write(bytes);
  new File(Paths.cache, "3F2504E0-4F89-11D3-9A0C-0305E82C3301.jpg").write(bytes);
  new File(Paths.cache, "ExponentAsset-font.ttf").write(bytes);

  await fileStorage.deleteCachedCopies();

  expect(Paths.cache.list().map(({ name }) => name)).toEqual(["ExponentAsset-font.ttf"]);
});
