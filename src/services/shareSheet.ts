export interface SharedFile {
  uri: string;
  mimeType: string;
  /** The Uniform Type Identifier that iOS needs, such as "com.adobe.pdf". */
  uti: string;
}

export interface ShareSheet {
  /** Resolves when the system sheet closes. */
  shareFile(file: SharedFile): Promise<void>;
}
