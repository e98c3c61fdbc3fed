import { REACH_M } from "~/lib/heatmap/gridTiles";
import { PASS_FAIL_COLORS } from "~/lib/heatmap/passFailRaster";
import type { MapDescription } from "~/lib/map/mapDescription";
import { formatArea, formatDbm, formatLength, formatPercent } from "~/lib/units/format";

import { hasModel } from "../../exportOptions";
import { renderInlinePin, type Pin } from "../../svg/mapSymbols";
import { createColorBar, createKey, listKeyEntries, renderSwatch } from "../legendBlocks";
import { createLargeMap } from "../mapBlocks";
import { SECTION_GAP, type Block, type Section } from "../paginate";
import type { ReportContext, ReportMap } from "../reportData";
import { createHeading, stackBlocks } from "../textBlocks";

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

function getHalfPageHeight({ body }: ReportContext): number {
  return (body.height + SECTION_GAP) / 2 + 2;
}

/** Beside the 3D views of a scan, its 2D maps are secondary and share a page. */
function getHeatmapSharedHeight(
  context: ReportContext,
  { content, statistics }: ReportMap,
): number {
  if (statistics.coverage === null) return SUMMARY_HEIGHT;
  return hasModel(content.scan) ? getHalfPageHeight(context) : 0;
}

function getPassFailSharedHeight(context: ReportContext, map: ReportMap): number {
  if (map.description.plan === null) return getHalfPageHeight(context);
  return map.statistics.weakAreas.length > 0 ? FIRST_WEAK_AREA_HEIGHT : 0;
}

export function createHeatmapSection(context: ReportContext, map: ReportMap): Section {
  const { t, unitSystem } = context;
  const { description } = map;
  const radius = formatLength(REACH_M, unitSystem);
  const intro = description.raster ? t("report.heatmap.intro", { radius }) : undefined;
  return createMapSection(context, description, {
    header: createHeading(
      context,
      t(description.raster ? "report.heatmap.title" : "report.heatmap.plainTitle"),
      intro,
    ),
    sharedHeight: getHeatmapSharedHeight(context, map),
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
  const intro = t(
    weakAreas.length > 0 ? "report.passFail.intro" : "report.passFail.introNoWeakArea",
    {
      coverage: formatPercent(coverage ?? 0),
      area: formatArea(surveyedAreaM2, unitSystem),
    },
  );
  return createMapSection(context, description, {
    header: createHeading(context, t("report.passFail.title", { target }), intro),
    sharedHeight: getPassFailSharedHeight(context, map),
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
