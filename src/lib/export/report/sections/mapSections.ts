import type { ColorSettings } from "~/lib/database/records";
import { REACH_M } from "~/lib/heatmap/gridTiles";
import { PASS_FAIL_COLORS } from "~/lib/heatmap/passFailRaster";
import type { MapDescription } from "~/lib/map/mapDescription";
import { formatArea, formatDbm, formatLength, formatPercent } from "~/lib/units/format";

import { markup, type Markup } from "../../markup";
import {
  renderDimensionLine,
  renderInlinePin,
  renderPin,
  renderTrail,
  type Pin,
} from "../../svg/mapSymbols";
import { createColorBar, createKey, listKeyEntries, renderSwatch } from "../legendBlocks";
import { createFigure, createLargeMap } from "../mapBlocks";
import type { Block, Section } from "../paginate";
import type { ModelFigure, ReportContext, ReportMap, ReportModel } from "../reportData";
import { createHeading, createSpacer, stackBlocks } from "../textBlocks";

/** The room that a map leaves for what shares its page: a summary, or the first weak area. */
const SUMMARY_HEIGHT = 400;
const FIRST_WEAK_AREA_HEIGHT = 280;

/** Keeps the colors and the plan, or the trail where that is the only means of orientation. */
export function omitAnnotations(description: MapDescription): MapDescription {
  const trailSegments = description.plan ? [] : description.trailSegments;
  return { ...description, readings: [], trailSegments, photos: [], dimensionBounds: null };
}

interface MapSectionOptions {
  header: Block;
  legend: Block;
  sharedHeight: number;
  extraPins?: Pin[];
}

function createMapSection(
  context: ReportContext,
  description: MapDescription,
  { header, legend, sharedHeight, extraPins }: MapSectionOptions,
): Section {
  const reservedHeight = header.height + legend.height + sharedHeight;
  const map = createLargeMap(context, description, { reservedHeight, extraPins });
  return { header, rows: [stackBlocks([map, legend])] };
}

export function createHeatmapSection(context: ReportContext, map: ReportMap): Section {
  const { t, unitSystem } = context;
  const { description, statistics } = map;
  const radius = formatLength(REACH_M, unitSystem);
  const intro = description.raster ? t("report.heatmap.intro", { radius }) : undefined;
  return createMapSection(context, description, {
    header: createHeading(
      context,
      t(description.raster ? "report.heatmap.title" : "report.heatmap.plainTitle"),
      intro,
    ),
    sharedHeight: statistics.coverage === null ? SUMMARY_HEIGHT : 0,
    legend: stackBlocks([
      description.raster && createColorBar(context, description.colorSettings),
      createKey(listKeyEntries(context, description)),
    ]),
  });
}

export function createPassFailSection(context: ReportContext, map: ReportMap): Section {
  const { t, unitSystem } = context;
  const { targetDbm, coverage, surveyedAreaM2, weakAreas } = map.statistics;
  const target = formatDbm(targetDbm);
  const description = { ...omitAnnotations(map.description), raster: map.passFailRaster };
  const weakAreaEntry = { symbol: renderInlinePin("weakArea", "1"), label: t("legend.weakArea") };
  const intro = t("report.passFail.intro", {
    coverage: formatPercent(coverage ?? 0),
    area: formatArea(surveyedAreaM2, unitSystem),
  });
  return createMapSection(context, description, {
    header: createHeading(context, t("report.passFail.title", { target }), intro),
    sharedHeight: weakAreas.length > 0 ? FIRST_WEAK_AREA_HEIGHT : 0,
    legend: createKey([
      { symbol: renderSwatch(PASS_FAIL_COLORS.pass), label: t("legend.pass", { target }) },
      { symbol: renderSwatch(PASS_FAIL_COLORS.fail), label: t("legend.fail", { target }) },
      ...(weakAreas.length > 0 ? [weakAreaEntry] : []),
      ...listKeyEntries(context, description),
    ]),
    extraPins: weakAreas.map(({ number, wiredPosition }) => ({
      ...wiredPosition,
      kind: "weakArea",
      label: `${number}`,
    })),
  });
}

export function renderModelSvg(context: ReportContext, figure: ModelFigure): Markup {
  const { size, imageUri, dimensionLines, trailPath, photoPins } = figure;
  const lines = dimensionLines.map(({ start, end, lengthM }) =>
    renderDimensionLine(start, end, formatLength(lengthM, context.unitSystem)),
  );
  return markup`<svg class="map" width="${size.width}" height="${size.height}" viewBox="0 0 ${size.width} ${size.height}">${context.images.drawImage(imageUri, { x: 0, y: 0, ...size })}${renderTrail(trailPath)}${lines}${photoPins.map((pin) => renderPin(pin))}</svg>`;
}

export function createModelSection(
  context: ReportContext,
  { box, figures, isDamaged }: ReportModel,
  colorSettings: ColorSettings,
): Section {
  const { t, unitSystem } = context;
  const dimensions = t("report.model.intro", {
    length: formatLength(box.length, unitSystem),
    width: formatLength(box.width, unitSystem),
    height: formatLength(box.height, unitSystem),
  });
  const intro = isDamaged ? `${dimensions}\n${t("report.model.damaged")}` : dimensions;
  const views = figures.flatMap((figure) => [
    createFigure(
      renderModelSvg(context, figure),
      figure.size.height,
      markup`<b>${t(`report.model.${figure.viewName}`)}</b>`,
    ),
    createSpacer(12),
  ]);
  return {
    header: createHeading(context, t("report.model.title"), intro),
    rows: [stackBlocks([...views, createColorBar(context, colorSettings)])],
  };
}
