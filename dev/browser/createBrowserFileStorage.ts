import { del, entries, set } from "idb-keyval";

import {
  createFakeFileStorage,
  type FakeFileStorage,
} from "../../test/fakes/createFakeFileStorage";

const MIME_TYPES: Record<string, string> = {
  png: "image/png",
  jpg: "image/jpeg",
  jpeg: "image/jpeg",
};

/** Keeps files in memory and in IndexedDB, and serves them to the page as blob URLs. */
export async function createBrowserFileStorage(): Promise<FakeFileStorage> {
  const blobUrls = new Map<string, string>();
  const storage = createFakeFileStorage({
    files: new Map(await entries<string, Uint8Array>()),
    readUnknownUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    onChange(path, bytes) {
      blobUrls.delete(path);
      return bytes === null ? del(path) : set(path, bytes);
    },
  });

  storage.getUri = (path) => {
    const type = MIME_TYPES[path.slice(path.lastIndexOf(".") + 1)];
    const blobUrl =
      blobUrls.get(path) ??
      URL.createObjectURL(new Blob([new Uint8Array(storage.files.get(path) ?? [])], { type }));
    blobUrls.set(path, blobUrl);
    return blobUrl;
  };
  return storage;
}
