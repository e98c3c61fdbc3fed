import { createStore, type StoreApi } from "zustand/vanilla";

import { FULL_REGION, rotateSize, toPixelRect } from "~/lib/floor-plan/imageRegion";
import type {
  EncodedImage,
  ImageImporter,
  ImageSize,
  ImageSource,
  PdfInfo,
} from "~/services/imageImporter";

import type { FakeFileStorage } from "./createFakeFileStorage";

/** What a picker returns. A file with neither `imageSize` nor `pdfInfo` is damaged. */
export interface FakeFile {
  fileName: string | null;
  mimeType: string | null;
  byteCount?: number;
  imageSize?: ImageSize;
  pdfInfo?: PdfInfo;
}

interface ImageImporterControls {
  /** Null makes the user cancel the picker. */
  nextFile: FakeFile | null;
  /** The source of each picker that was opened. */
  pickedSources: ImageSource[];
}

export interface FakeImageImporter extends ImageImporter {
  controls: StoreApi<ImageImporterControls>;
}

const DEFAULT_IMAGE_SIZE: ImageSize = { widthPx: 1000, heightPx: 400 };

/**
 * Each file that the fake writes holds its own description as JSON, so that it can be decoded after
 * a move. Any other file decodes as an image of 1000 by 400 px.
 */
export function createFakeImageImporter(fileStorage: FakeFileStorage): FakeImageImporter {
  const controls = createStore<ImageImporterControls>(() => ({
    nextFile: { fileName: "plan.png", mimeType: "image/png", imageSize: DEFAULT_IMAGE_SIZE },
    pickedSources: [],
  }));

  function writeFile(file: FakeFile): string {
    const uri = `file:///cache/${fileStorage.externalFiles.size}`;
    const content = JSON.stringify({ uri, ...file }).padEnd(file.byteCount ?? 0);
    fileStorage.externalFiles.set(uri, new TextEncoder().encode(content));
    return uri;
  }

  function writeImage(imageSize: ImageSize, format: string): EncodedImage {
    const uri = writeFile({ fileName: null, mimeType: `image/${format}`, imageSize });
    return { uri, ...imageSize };
  }

  async function readFile(uri: string): Promise<Partial<FakeFile>> {
    const reader = await fileStorage.openReader(uri);
    const content = new TextDecoder().decode(await reader.read(reader.byteCount));
    return content.startsWith('{"uri"') ? JSON.parse(content) : { imageSize: DEFAULT_IMAGE_SIZE };
  }

  async function getImageSize(uri: string): Promise<ImageSize> {
    const { imageSize } = await readFile(uri);
    if (imageSize === undefined) throw new Error(`Cannot decode the image at uri "${uri}".`);
    return imageSize;
  }

  return {
    controls,
    getImageSize,

    async pickFile(source) {
      const { nextFile: file, pickedSources } = controls.getState();
      controls.setState({ pickedSources: [...pickedSources, source] });
      return file && { uri: writeFile(file), fileName: file.fileName, mimeType: file.mimeType };
    },

    async encodeImage(uri, { maxSidePx, format, region = FULL_REGION, quarterTurnCount = 0 }) {
      const { widthPx, heightPx } = await getImageSize(uri);
      const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
      const scaledSize = {
        width: Math.round(widthPx * scale),
        height: Math.round(heightPx * scale),
      };
      const { width, height } = rotateSize(toPixelRect(region, scaledSize), quarterTurnCount);
      return writeImage({ widthPx: width, heightPx: height }, format);
    },

    async getPdfInfo(uri) {
      const { pdfInfo } = await readFile(uri);
      if (pdfInfo === undefined) throw new Error(`Cannot read a PDF document at uri "${uri}".`);
      return pdfInfo;
    },

    renderPdfPage: async (_uri, { widthPx, heightPx }) => writeImage({ widthPx, heightPx }, "png"),
  };
}
