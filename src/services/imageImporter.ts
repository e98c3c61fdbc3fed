export type ImageSource = "photos" | "files" | "camera";

export interface PickedFile {
  uri: string;
  fileName: string | null;
}

export interface EncodedImage {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageEncodingOptions {
  /** The image is scaled down, never up, until its long side is at most this. */
  maxSidePx: number;
  format: "png" | "jpeg";
}

export interface ImageImporter {
  /** Resolves to null if the user cancels. */
  pickFile(source: ImageSource): Promise<PickedFile | null>;
  /** Writes an upright copy of the image at `uri`, without metadata, to the cache directory. */
  encodeImage(uri: string, options: ImageEncodingOptions): Promise<EncodedImage>;
}
