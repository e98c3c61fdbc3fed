export interface SharedFile {
  uri: string;
  /** The name of the file at `uri`. It titles the share sheet on Android. */
  fileName: string;
  mimeType: string;
  /** The Uniform Type Identifier that iOS needs, such as "com.adobe.pdf". */
  uti: string;
}

export interface ShareSheet {
  /** Resolves when the system sheet closes. On Android the receiving app may read the file later. */
  shareFile(file: SharedFile): Promise<void>;
}
