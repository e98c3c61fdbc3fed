export type ImageSource = "photos" | "files" | "camera";

export interface PickedFile {
  uri: string;
  fileName: string | null;
  mimeType: string | null;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface EncodedImage extends ImageSize {
  uri: string;
}

/** Part of an upright image or page. Each value is a fraction of its width or height. */
export interface ImageRegion {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ImageEncodingOptions {
  /** The image is scaled down, never up, until its long side is at most this. */
  maxSidePx: number;
  /** Only "png" keeps transparency. With "jpeg", transparent pixels may turn black. */
  format: "png" | "jpeg";
  /** Cropped after scaling. */
  region?: ImageRegion;
  /** Clockwise, applied after cropping. */
  quarterTurnCount?: number;
}

export interface PdfInfo {
  isPasswordProtected: boolean;
  /** In points, as a reader shows each page. Empty for a password-protected document. */
  pageSizes: { width: number; height: number }[];
}

/** `region` is drawn to fill an image of this size. */
export interface PdfRenderOptions extends ImageSize {
  pageIndex: number;
  region: ImageRegion;
}

/** Every method that reads a file rejects if it cannot be decoded. */
export interface ImageImporter {
  /** Resolves to null if the user cancels. The source "camera" needs the camera permission. */
  pickFile(source: ImageSource): Promise<PickedFile | null>;
  /** Returns the upright size without decoding the pixels. */
  getImageSize(uri: string): Promise<ImageSize>;
  /** Writes an upright copy of the image at `uri`, without metadata, to the cache directory. */
  encodeImage(uri: string, options: ImageEncodingOptions): Promise<EncodedImage>;
  getPdfInfo(uri: string): Promise<PdfInfo>;
  /** Writes a PNG with a white background to the cache directory. */
  renderPdfPage(uri: string, options: PdfRenderOptions): Promise<EncodedImage>;
}
