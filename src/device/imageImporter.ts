import { getDocumentAsync } from "expo-document-picker";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from "expo-image-picker";
import { Image as NativeImage } from "react-native";

import { toPixelRect } from "~/lib/floor-plan/imageRegion";
import type {
  EncodedImage,
  ImageEncodingOptions,
  ImageImporter,
  ImageSource,
  PickedFile,
} from "~/services/imageImporter";

import { PdfRasterizer } from "../../modules/pdf-rasterizer";

const JPEG_QUALITY = 0.88;

/** With these options both systems copy the file. With any others they decode it at full size. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: "images",
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

async function pickFile(source: ImageSource): Promise<PickedFile | null> {
  if (source === "files") {
    const { assets } = await getDocumentAsync({ type: ["image/*", "application/pdf"] });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, fileName: asset.name, mimeType: asset.mimeType ?? null }
      : null;
  }
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
  if (asset === undefined) return null;
  return { uri: asset.uri, fileName: asset.fileName ?? null, mimeType: asset.mimeType ?? null };
}

async function encodeImage(uri: string, options: ImageEncodingOptions): Promise<EncodedImage> {
  const { maxSidePx, format, region, quarterTurnCount = 0 } = options;
  // expo-image downsamples while it decodes, whereas the manipulator would decode at full size.
  const decodedImage = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  const context = ImageManipulator.manipulate(decodedImage);
  const renderedImages: ImageRef[] = [];
  try {
    if (region) {
      // expo-image reports its size in points, and a crop needs pixels.
      const uprightImage = await context.renderAsync();
      renderedImages.push(uprightImage);
      const { x, y, width, height } = toPixelRect(region, uprightImage);
      context.crop({ originX: x, originY: y, width, height });
    }
    if (quarterTurnCount !== 0) context.rotate(quarterTurnCount * 90);
    const finalImage = await context.renderAsync();
    renderedImages.push(finalImage);
    const file = await finalImage.saveAsync(
      format === "png"
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
    );
    return { uri: file.uri, widthPx: file.width, heightPx: file.height };
  } finally {
    // Each holds a bitmap of up to 80 MB, which must not wait for the garbage collector.
    for (const sharedObject of [...renderedImages, context, decodedImage]) sharedObject.release();
  }
}

export function createDeviceImageImporter(): ImageImporter {
  return {
    pickFile,
    encodeImage,

    async getImageSize(uri) {
      const { width, height } = await NativeImage.getSize(uri);
      return { widthPx: width, heightPx: height };
    },

    getPdfInfo: (uri) => PdfRasterizer.getInfoAsync(uri),

    async renderPdfPage(uri, options) {
      const imageUri = await PdfRasterizer.renderPageAsync(uri, options);
      return { uri: imageUri, widthPx: options.widthPx, heightPx: options.heightPx };
    },
  };
}
