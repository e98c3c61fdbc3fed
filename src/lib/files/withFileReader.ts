import type { FileReader, FileStorage } from "~/services/fileStorage";

export async function withFileReader<Result>(
  fileStorage: FileStorage,
  uri: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileStorage.openReader(uri);
  try {
    return await read(reader);
  } finally {
    reader.close();
  }
}
