import type { MapDescription } from "~/lib/map/mapDescription";
import { formatLength } from "~/lib/units/format";
import { getScaleBarLength } from "~/lib/viewport/scaleBar";

import { markup, type Markup } from "../markup";
import type { Pin } from "../svg/mapSymbols";
import { getPixelsPerMeter, renderMapSvg, type MapSvgOptions } from "../svg/renderMapSvg";
import { layOutMap } from "./mapLayout";
import type { Block } from "./paginate";
import type { ReportContext } from "./reportData";
import { createGridRows } from "./tableBlocks";
import { createSpacer, stackBlocks } from "./textBlocks";

const FIGURE_FOOTER_HEIGHT = 28;
const FIGURE_GAP = 12;
const MAX_SCALE_BAR_WIDTH = 140;

/** A framed picture with a strip below it, so that the scale bar never covers the picture. */
export function createFigure(picture: Markup, pictureHeight: number, footer: Markup): Block {
  return {
    markup: markup`<figure>${picture}<figcaption style="height:${FIGURE_FOOTER_HEIGHT}px">${footer}</figcaption></figure>`,
    height: pictureHeight + FIGURE_FOOTER_HEIGHT,
  };
}

export function createMapFigure(
  context: ReportContext,
  description: MapDescription,
  options: MapSvgOptions & { caption?: string },
): Block {
  const { size, region = description.bounds, caption = "" } = options;
  const scaleBar = getScaleBarLength(
    getPixelsPerMeter(region, size),
    Math.min(MAX_SCALE_BAR_WIDTH, size.width / 3),
    context.unitSystem,
  );
  return createFigure(
    renderMapSvg(context, description, options),
    size.height,
    markup`<span class="scale-bar" style="width:${scaleBar.width}px"></span><b>${formatLength(scaleBar.meters, context.unitSystem)}</b><i>${caption}</i>`,
  );
}

interface LargeMapOptions {
  /** The height of everything else that must share the page with the map. */
  reservedHeight: number;
  extraPins?: readonly Pin[];
}

/** Draws the map as large as a page allows. */
export function createLargeMap(
  context: ReportContext,
  description: MapDescription,
  { reservedHeight, extraPins }: LargeMapOptions,
): Block {
  const { body, t } = context;
  const { direction, partSize, regions } = layOutMap(description.bounds, {
    width: body.width,
    height: body.height - reservedHeight - FIGURE_FOOTER_HEIGHT - FIGURE_GAP - 2,
  });
  const count = regions.length;
  const parts = regions.map((region, index) =>
    createMapFigure(context, description, {
      size: partSize,
      region,
      extraPins,
      caption: count > 1 ? t("report.part", { number: index + 1, count }) : "",
    }),
  );
  return direction === "row"
    ? stackBlocks(createGridRows(body.width, count, parts, (part) => part))
    : stackBlocks(parts.flatMap((part) => [part, createSpacer(FIGURE_GAP)]));
}
