export interface FileReader {
  readonly byteCount: number;
  /** Returns the next `maxByteCount` bytes, or fewer at the end of the file. */
  read(maxByteCount: number): Promise<Uint8Array>;
  close(): void;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * A `path` is relative to the documents directory, because iOS moves that directory on update.
 * A `uri` is absolute and may point outside it. Writes create missing parent directories and
 * replace an existing file.
 */
export interface FileStorage {
  getUri(path: string): string;
  /** Returns null if no file exists at `path`. */
  getByteCount(path: string): Promise<number | null>;
  getAvailableByteCount(): Promise<number>;
  /** Returns the names of the files and directories in `directoryPath`; none if it is missing. */
  listDirectory(directoryPath: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  openReader(uri: string): Promise<FileReader>;
  /** A string is written as UTF-8. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  /** Moves a file that a picker, the camera or an encoder left in the cache directory. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing if `path` is missing. */
  deletePath(path: string): Promise<void>;
  /** Deletes what pickers, the camera, encoders and the printer left in the cache directory. */
  deleteCachedCopies(): Promise<void>;
}
