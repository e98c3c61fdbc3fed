import { fromByteArray } from "base64-js";

import { concatBytes } from "~/lib/files/concatBytes";
import type { FileStorage } from "~/services/fileStorage";

const URI_PREFIX = "file:///documents/";

export interface FakeFileStorage extends FileStorage {
  /** File contents by path. */
  files: Map<string, Uint8Array>;
  /** Contents by URI of files outside the documents directory, such as a picker's result. */
  externalFiles: Map<string, Uint8Array>;
  /** A write of more bytes than this fails as it does on a full disk. */
  availableByteCount: number;
}

export interface FakeFileStorageOptions {
  files?: Map<string, Uint8Array>;
  /** Reads a URI that is in neither `files` nor `externalFiles`. */
  readUnknownUri?: (uri: string) => Promise<Uint8Array>;
  /** Called after each change, with null for a deleted file. */
  onChange?: (path: string, bytes: Uint8Array | null) => Promise<void>;
}

export function createFakeFileStorage(options: FakeFileStorageOptions = {}): FakeFileStorage {
  const { files = new Map<string, Uint8Array>(), readUnknownUri, onChange } = options;

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`File "${path}" does not exist.`);
    return bytes.slice();
  }

  async function readUri(uri: string): Promise<Uint8Array> {
    if (uri.startsWith(URI_PREFIX)) return readBytes(uri.slice(URI_PREFIX.length));
    const bytes = storage.externalFiles.get(uri) ?? (await readUnknownUri?.(uri));
    if (bytes === undefined) throw new Error(`File "${uri}" does not exist.`);
    return bytes;
  }

  async function writeFile(path: string, content: Uint8Array | string): Promise<void> {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content.slice();
    if (bytes.length > storage.availableByteCount) {
      throw new Error(`Cannot write "${path}": No space left on device`);
    }
    files.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function deletePath(path: string): Promise<void> {
    for (const filePath of [...files.keys()]) {
      if (filePath !== path && !filePath.startsWith(`${path}/`)) continue;
      files.delete(filePath);
      await onChange?.(filePath, null);
    }
  }

  const storage: FakeFileStorage = {
    files,
    externalFiles: new Map(),
    availableByteCount: 10_000_000_000,
    readBytes,
    writeFile,
    deletePath,
    // Tests place external files before the app launches, so these stay.
    deleteCachedCopies: async () => undefined,
    getUri: (path) => URI_PREFIX + path,
    getByteCount: async (path) => files.get(path)?.length ?? null,
    getAvailableByteCount: async () => storage.availableByteCount,
    readBase64: async (path) => fromByteArray(await readBytes(path)),
    importFile: async (sourceUri, path) => writeFile(path, await readUri(sourceUri)),
    copyFile: async (sourcePath, path) => writeFile(path, await readBytes(sourcePath)),

    async moveFile(sourcePath, path) {
      await storage.copyFile(sourcePath, path);
      await deletePath(sourcePath);
    },

    async listDirectory(directoryPath) {
      const prefix = `${directoryPath}/`;
      const paths = [...files.keys()].filter((path) => path.startsWith(prefix));
      return [...new Set(paths.map((path) => path.slice(prefix.length).replace(/\/.*/, "")))];
    },

    async openReader(uri) {
      const bytes = await readUri(uri);
      let offset = 0;
      return {
        byteCount: bytes.length,
        async read(maxByteCount) {
          const chunk = bytes.slice(offset, offset + maxByteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },

    async openWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        write: async (bytes) => void chunks.push(bytes.slice()),
        close: () => writeFile(path, concatBytes(chunks)),
      };
    },
  };
  return storage;
}
