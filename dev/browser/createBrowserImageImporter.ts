import { Asset } from "expo-asset";
import { getDocumentAsync } from "expo-document-picker";

import { FULL_REGION, rotateSize, toPixelRect } from "~/lib/floor-plan/imageRegion";
import type {
  EncodedImage,
  ImageEncodingOptions,
  ImageImporter,
  ImageSource,
  PickedFile,
} from "~/services/imageImporter";

import { getPdfInfo, renderPdfPage } from "./browserPdf";
import { createCanvasContext, encodeCanvas } from "./canvas";
import { ROOM_PICTURE_URI } from "./roomPicture";

const PLAN_SETUP_PATH_PATTERN = /\/(plan\/new|align)$/;

/** "files" opens the file chooser. The other sources answer at once with a picture that suits the screen. */
async function pickFile(source: ImageSource): Promise<PickedFile | null> {
  if (source === "files") {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, fileName: asset.name, mimeType: asset.mimeType ?? null }
      : null;
  }
  if (!PLAN_SETUP_PATH_PATTERN.test(location.pathname))
    return { uri: ROOM_PICTURE_URI, fileName: null, mimeType: "image/svg+xml" };
  const { uri } = Asset.fromModule(require("../../assets/examples/sample-plan.png"));
  return { uri, fileName: source === "photos" ? "Garden flat.png" : null, mimeType: "image/png" };
}

function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`Cannot decode the image at uri "${uri}".`));
    image.src = uri;
  });
}

async function encodeImage(uri: string, options: ImageEncodingOptions): Promise<EncodedImage> {
  const { maxSidePx, format, region = FULL_REGION, quarterTurnCount = 0 } = options;
  const image = await loadImage(uri);
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const crop = toPixelRect(region, { width, height });
  const outputSize = rotateSize(crop, quarterTurnCount);

  const context = createCanvasContext(outputSize.width, outputSize.height);
  context.translate(outputSize.width / 2, outputSize.height / 2);
  context.rotate((quarterTurnCount * Math.PI) / 2);
  context.drawImage(image, -crop.x - crop.width / 2, -crop.y - crop.height / 2, width, height);
  return encodeCanvas(context.canvas, format);
}

export function createBrowserImageImporter(): ImageImporter {
  return {
    pickFile,
    encodeImage,
    getPdfInfo,
    renderPdfPage,
    async getImageSize(uri) {
      const { width, height } = await loadImage(uri);
      return { widthPx: width, heightPx: height };
    },
  };
}
