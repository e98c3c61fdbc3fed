import type { SharedFile, ShareSheet } from "~/services/shareSheet";

import type { FakeFileStorage } from "./createFakeFileStorage";

export interface FakeShareSheet extends ShareSheet {
  /** Each shared file, with the content that it had when it was shared. */
  sharedFiles: (SharedFile & { bytes: Uint8Array })[];
}

export function createFakeShareSheet(fileStorage: FakeFileStorage): FakeShareSheet {
  const sharedFiles: FakeShareSheet["sharedFiles"] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      const reader = await fileStorage.openReader(file.uri);
      sharedFiles.push({ ...file, bytes: await reader.read(reader.byteCount) });
      reader.close();
    },
  };
}
