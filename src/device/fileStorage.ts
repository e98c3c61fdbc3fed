import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileStorage } from "~/services/fileStorage";

/** The directories of four Expo packages, and the UUID-named images of our own native modules. */
const CACHED_COPY_PATTERN =
  /^(ImagePicker|DocumentPicker|ImageManipulator|Print|[\da-f-]{36}\.(png|jpg))$/i;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(path: string): File {
  const file = prepareDestination(path);
  file.create({ overwrite: true });
  return file;
}

export function createDeviceFileStorage(): FileStorage {
  return {
    getUri: (path) => getFile(path).uri,
    getAvailableByteCount: async () => Paths.availableDiskSpace,
    readBytes: (path) => getFile(path).bytes(),
    readBase64: (path) => getFile(path).base64(),
    writeFile: async (path, content) => createEmptyFile(path).write(content),
    importFile: async (sourceUri, path) =>
      new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
    copyFile: async (sourcePath, path) =>
      getFile(sourcePath).copy(prepareDestination(path), { overwrite: true }),
    moveFile: async (sourcePath, path) =>
      getFile(sourcePath).move(prepareDestination(path), { overwrite: true }),

    async getByteCount(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async listDirectory(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async openReader(uri) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        read: async (maxByteCount) => handle.readBytes(maxByteCount),
        close: () => handle.close(),
      };
    },

    async openWriter(path) {
      const handle = createEmptyFile(path).open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async deleteCachedCopies() {
      for (const entry of Paths.cache.list()) {
        if (CACHED_COPY_PATTERN.test(entry.name)) entry.delete();
      }
    },

    async deletePath(path) {
      // Each class reports `exists` only for an entry of its own kind.
      for (const entry of [getFile(path), new Directory(Paths.document, path)]) {
        if (entry.exists) entry.delete();
      }
    },
  };
}
