import fc from "fast-check";

import { MAX_PLAN_PIXELS, MAX_PLAN_SIDE_PX } from "~/lib/limits";

import { createFakeFileStorage } from "../../../test/fakes/createFakeFileStorage";
import { createFakeImageImporter } from "../../../test/fakes/createFakeImageImporter";
import { listPlanPages } from "./planFile";
import { createPagePreview, createPlanImage, NO_CROP } from "./planImport";

const A0_SIZE = { width: 3370, height: 2384 };
const LEFT_HALF = { x: 0, y: 0, width: 0.5, height: 1 };

function buildImageFile(widthPx, heightPx, mimeType = "image/png") {
  return { mimeType, imageSize: { widthPx, heightPx } };
}

function buildPdfFile(pageSizes, isPasswordProtected = false) {
  return { mimeType: "application/pdf", pdfInfo: { pageSizes, isPasswordProtected } };
}

async function importFile(nextFile, crop = NO_CROP) {
  const fileStorage = createFakeFileStorage();
  const services = { fileStorage, imageImporter: createFakeImageImporter(fileStorage) };
  services.imageImporter.controls.setState({ nextFile });
  const [page] = await listPlanPages(services, await services.imageImporter.pickFile("files"));
  return createPlanImage(services, page, await createPagePreview(services, page), crop);
}

describe("importing an image", () => {
  it.each([
    [2560, 831],
    [300, 200],
    [5000, 4000],
  ])("keeps %d by %d px as it is", async (widthPx, heightPx) => {
    expect(await importFile(buildImageFile(widthPx, heightPx))).toMatchObject({
      widthPx,
      heightPx,
    });
  });

  it("scales 8000 by 6000 px to 20 megapixels without distortion", async () => {
    expect(await importFile(buildImageFile(8000, 6000))).toMatchObject({
      widthPx: 5163,
      heightPx: 3872,
    });
  });

  it("stays within the limits at any accepted size", async () => {
    const side = fc.integer({ min: 3000, max: 10_400 });
    await fc.assert(
      fc.asyncProperty(side, side, async (width, height) => {
        const { widthPx, heightPx } = await importFile(buildImageFile(width, height));
        expect(Math.max(widthPx, heightPx)).toBeLessThanOrEqual(MAX_PLAN_SIDE_PX);
        expect(widthPx * heightPx).toBeLessThanOrEqual(MAX_PLAN_PIXELS);
      }),
    );
  });

  it.each([
    ["image/heic", "jpg"],
    ["image/webp", "png"],
  ])("stores %s with the extension %s", async (mimeType, extension) => {
    const { imagePath } = await importFile(buildImageFile(300, 200, mimeType));
    expect(imagePath.split(".").pop()).toBe(extension);
  });

  it("crops before it rotates", async () => {
    const image = await importFile(buildImageFile(1000, 400), {
      region: LEFT_HALF,
      quarterTurnCount: 1,
    });
    expect(image).toMatchObject({ widthPx: 400, heightPx: 500 });
  });
});

describe("importing a PDF page", () => {
  it("renders a small page at 300 dpi", async () => {
    expect(await importFile(buildPdfFile([{ width: 720, height: 360 }]))).toMatchObject({
      widthPx: 3000,
      heightPx: 1500,
    });
  });

  it("spends the whole pixel budget on the cropped part of a large sheet", async () => {
    const { widthPx, heightPx } = await importFile(buildPdfFile([A0_SIZE]), {
      ...NO_CROP,
      region: LEFT_HALF,
    });
    expect((widthPx * heightPx) / MAX_PLAN_PIXELS).toBeCloseTo(1, 2);
  });

  it("rotates the rendered page", async () => {
    const image = await importFile(buildPdfFile([{ width: 720, height: 360 }]), {
      ...NO_CROP,
      quarterTurnCount: 3,
    });
    expect(image).toMatchObject({ widthPx: 1500, heightPx: 3000 });
  });
});

describe("refusing a file", () => {
  it.each([
    ["unsupported", { mimeType: "image/vnd.dwg" }],
    ["unsupported", { mimeType: null }],
    ["tooManyBytes", { ...buildImageFile(300, 200), byteCount: 50_000_001 }],
    ["tooManyPixels", buildImageFile(11_000, 10_001)],
    ["passwordProtected", buildPdfFile([], true)],
  ])("reports %s (case %#)", async (problem, file) => {
    await expect(importFile(file)).rejects.toMatchObject({ problem });
  });

  it.each([
    ["has no pixels", buildImageFile(0, 0)],
    ["has no pages", buildPdfFile([])],
  ])("fails for a file that %s", async (message, file) => {
    await expect(importFile(file)).rejects.toThrow(message);
  });
});
