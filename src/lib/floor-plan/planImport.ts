import { createTemporaryPath } from "~/lib/files/paths";
import type { Size } from "~/lib/geometry/types";
import { MAX_PLAN_PIXELS, MAX_PLAN_SIDE_PX } from "~/lib/limits";
import type {
  EncodedImage,
  ImageEncodingOptions,
  ImageRegion,
  ImageSize,
} from "~/services/imageImporter";
import type { Services } from "~/services/services";

import { FULL_REGION } from "./imageRegion";

type ImportServices = Pick<Services, "fileStorage" | "imageImporter">;

/** 300 dpi, at which the finest pen of a drawing is still a pixel wide. */
const PDF_PIXELS_PER_POINT = 300 / 72;
const PDF_PREVIEW_SIDE_PX = 1800;
const PDF_THUMBNAIL_SIDE_PX = 480;

/** An image in the documents directory. */
export interface PlanImageFile extends ImageSize {
  imagePath: string;
}

interface ImagePage {
  kind: "image";
  uri: string;
  size: Size;
  format: ImageEncodingOptions["format"];
}

export interface PdfPage {
  kind: "pdf";
  uri: string;
  /** In points. */
  size: Size;
  pageIndex: number;
}

/** An image file has one page. */
export type PlanPage = ImagePage | PdfPage;

/** The region is in the page's own orientation, so turning the page leaves it on the same content. */
export interface PlanCrop {
  region: ImageRegion;
  quarterTurnCount: number;
}

export const NO_CROP: PlanCrop = { region: FULL_REGION, quarterTurnCount: 0 };

/** Returns the largest factor by which `size` can be scaled and still be stored as a plan. */
function getMaxScale({ width, height }: Size): number {
  return Math.min(
    MAX_PLAN_SIDE_PX / Math.max(width, height),
    Math.sqrt(MAX_PLAN_PIXELS / (width * height)),
  );
}

/** Leaves room for an encoder to round the short side up. */
function getMaxSidePx({ width, height }: Size): number {
  const longSide = Math.max(width, height);
  const scale = getMaxScale({ width, height });
  if (scale >= 1) return longSide;
  const shortSidePx = Math.ceil(Math.min(width, height) * scale);
  return Math.min(Math.round(longSide * scale), Math.floor(MAX_PLAN_PIXELS / shortSidePx));
}

function renderPdfRegion(
  { imageImporter }: ImportServices,
  { uri, size, pageIndex }: PdfPage,
  region: ImageRegion,
  maxSidePx: number,
): Promise<EncodedImage> {
  const width = size.width * region.width;
  const height = size.height * region.height;
  const scale = Math.min(
    PDF_PIXELS_PER_POINT,
    maxSidePx / Math.max(width, height),
    getMaxScale({ width, height }),
  );
  const widthPx = Math.max(1, Math.floor(width * scale));
  const heightPx = Math.max(1, Math.floor(height * scale));
  return imageImporter.renderPdfPage(uri, { pageIndex, region, widthPx, heightPx });
}

/** The system may empty the cache directory at any time, so a draft cannot stay there. */
async function moveToTemporaryDirectory(
  { fileStorage }: ImportServices,
  page: PlanPage,
  { uri, widthPx, heightPx }: EncodedImage,
): Promise<PlanImageFile> {
  const isJpeg = page.kind === "image" && page.format === "jpeg";
  const imagePath = createTemporaryPath(isJpeg ? "plan.jpg" : "plan.png");
  await fileStorage.importFile(uri, imagePath);
  return { imagePath, widthPx, heightPx };
}

function encodePage(
  services: ImportServices,
  page: PlanPage,
  crop: PlanCrop,
): Promise<EncodedImage> {
  if (page.kind === "pdf") return encodePdfPage(services, page, crop);
  const { uri, size, format } = page;
  return services.imageImporter.encodeImage(uri, {
    maxSidePx: getMaxSidePx(size),
    format,
    ...crop,
  });
}

/** Only the region is rendered, so one floor of a large sheet gets the full resolution. */
async function encodePdfPage(
  services: ImportServices,
  page: PdfPage,
  { region, quarterTurnCount }: PlanCrop,
): Promise<EncodedImage> {
  const image = await renderPdfRegion(services, page, region, MAX_PLAN_SIDE_PX);
  if (quarterTurnCount === 0) return image;
  return services.imageImporter.encodeImage(image.uri, {
    maxSidePx: Math.max(image.widthPx, image.heightPx),
    format: "png",
    quarterTurnCount,
  });
}

export function createPageThumbnail(
  services: ImportServices,
  page: PdfPage,
): Promise<EncodedImage> {
  return renderPdfRegion(services, page, FULL_REGION, PDF_THUMBNAIL_SIDE_PX);
}

/** Returns the whole page, to be shown while it is cropped. */
export async function createPagePreview(
  services: ImportServices,
  page: PlanPage,
): Promise<PlanImageFile> {
  const image =
    page.kind === "pdf"
      ? await renderPdfRegion(services, page, FULL_REGION, PDF_PREVIEW_SIDE_PX)
      : await encodePage(services, page, NO_CROP);
  return moveToTemporaryDirectory(services, page, image);
}

/** Returns the image to store. An image file's preview is already that, unless it is cropped. */
export async function createPlanImage(
  services: ImportServices,
  page: PlanPage,
  preview: PlanImageFile,
  crop: PlanCrop,
): Promise<PlanImageFile> {
  if (page.kind === "image" && isUncropped(crop)) return preview;
  return moveToTemporaryDirectory(services, page, await encodePage(services, page, crop));
}

export function isUncropped({ region, quarterTurnCount }: PlanCrop): boolean {
  return region.width === 1 && region.height === 1 && quarterTurnCount === 0;
}
