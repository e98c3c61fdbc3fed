import type { Size } from "~/lib/geometry/types";
import type { PaperSize } from "~/services/pdfPrinter";

export type PaperName = "a4" | "letter";

export const PAPER_SIZES: Record<PaperName, PaperSize> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

/** The regions whose paper size is US Letter in Unicode's CLDR. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

const CSS_PX_PER_PT = 96 / 72;

/** Print engines round the sheet's height, and one pixel too many would add a blank sheet. */
const HEIGHT_TOLERANCE_PX = 2;

export const PAGE_MARGINS = { top: 76, side: 52, bottom: 64 };

export function getPaperName(regionCode: string | null): PaperName {
  return LETTER_REGION_CODES.includes(regionCode ?? "") ? "letter" : "a4";
}

/** Returns the size of a page in CSS pixels, the unit of all report layout. */
export function getPageSize(paperName: PaperName): Size {
  const { widthPt, heightPt } = PAPER_SIZES[paperName];
  return {
    width: Math.floor(widthPt * CSS_PX_PER_PT),
    height: Math.floor(heightPt * CSS_PX_PER_PT) - HEIGHT_TOLERANCE_PX,
  };
}

/** Returns the size of the area inside the margins. */
export function getBodySize(paperName: PaperName): Size {
  const { width, height } = getPageSize(paperName);
  return {
    width: width - 2 * PAGE_MARGINS.side,
    height: height - PAGE_MARGINS.top - PAGE_MARGINS.bottom,
  };
}
