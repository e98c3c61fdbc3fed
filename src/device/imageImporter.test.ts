import { getDocumentAsync } from "expo-document-picker";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import { createDeviceImageImporter } from "./imageImporter";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: "current" },
}));
jest.mock("../../modules/pdf-rasterizer", () => ({ PdfRasterizer: {} }));

const imageImporter = createDeviceImageImporter();
const ENCODING_OPTIONS = { maxSidePx: 3000, format: "png" };

/** Android reports a loaded image in points, here at a density of 3, and a rendered one in pixels. */
function mockDecoder() {
  const decodedImage = { width: 1000, height: 500, release: jest.fn() };
  const renderedImage = {
    width: 3000,
    height: 1500,
    saveAsync: jest.fn(async () => ({ uri: "file:///cache/out.png", width: 3000, height: 1500 })),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn(),
    rotate: jest.fn(),
    renderAsync: async () => renderedImage,
    release: jest.fn(),
  };
  Image.loadAsync.mockResolvedValue(decodedImage);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { decodedImage, renderedImage, context };
}

describe("pickFile", () => {
  it.each([
    ["photos", launchImageLibraryAsync],
    ["camera", launchCameraAsync],
    ["files", getDocumentAsync],
  ])("resolves to null when the picker for %s is cancelled", async (source, picker) => {
    picker.mockResolvedValue({ canceled: true, assets: null });
    expect(await imageImporter.pickFile(source)).toBeNull();
  });

  it("returns a document's name and type", async () => {
    const file = { uri: "file:///cache/1.pdf", mimeType: "application/pdf" };
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ ...file, name: "Level 2.pdf" }],
    });
    expect(await imageImporter.pickFile("files")).toEqual({ ...file, fileName: "Level 2.pdf" });
  });
});

describe("encodeImage", () => {
  it("gives the manipulator a downsampled image, never the file", async () => {
    const { decodedImage } = mockDecoder();
    await imageImporter.encodeImage("file:///cache/in.png", ENCODING_OPTIONS);

    expect(Image.loadAsync).toHaveBeenLastCalledWith("file:///cache/in.png", {
      maxWidth: 3000,
      maxHeight: 3000,
    });
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(decodedImage);
  });

  it("crops in pixels, not in points", async () => {
    const { context } = mockDecoder();
    const region = { x: 0.5, y: 0, width: 0.5, height: 1 };
    await imageImporter.encodeImage("file:///cache/in.png", { ...ENCODING_OPTIONS, region });

    expect(context.crop).toHaveBeenCalledWith({
      originX: 1500,
      originY: 0,
      width: 1500,
      height: 1500,
    });
  });

  it("releases its bitmaps when saving fails", async () => {
    const { decodedImage, renderedImage, context } = mockDecoder();
    renderedImage.saveAsync.mockRejectedValue(new Error("ENOSPC"));

    await expect(
      imageImporter.encodeImage("file:///cache/in.png", ENCODING_OPTIONS),
    ).rejects.toThrow("ENOSPC");
    for (const sharedObject of [decodedImage, renderedImage, context])
      expect(sharedObject.release).toHaveBeenCalled();
  });
});
