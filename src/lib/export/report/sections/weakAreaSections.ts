import type { Point } from "~/lib/geometry/types";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { getWeakAreaTexts } from "~/lib/heatmap/summaryText";
import { listRectCorners } from "~/lib/map/rects";
import { formatLength } from "~/lib/units/format";

import { markup } from "../../markup";
import { renderInlinePin, type Pin } from "../../svg/mapSymbols";
import { createMapFigure } from "../mapBlocks";
import { getCloseUpRegion } from "../mapLayout";
import type { Block, Section } from "../paginate";
import type { ReportContext, ReportMap } from "../reportData";
import { createTable, type Cell } from "../tableBlocks";
import {
  createSection,
  createSpacer,
  createTextBlock,
  PIN_COLUMN_WIDTH,
  prefixWithPin,
  stackBlocks,
} from "../textBlocks";
import { omitAnnotations } from "./mapSections";

/** The largest areas get a close-up each, and the others a table row. */
const MAX_CLOSE_UP_COUNT = 9;
const CLOSE_UP_SIZE = { width: 240, height: 136 };
const MIN_CLOSE_UP_SIDE_M = 5;

/** A plan that is magnified more than this is only a blur. */
const MAX_CLOSE_UP_ZOOM = 12;

const COLUMN_GAP = 22;
const ROW_GAP = 12;

/** Measures from the plan's corner. Returns null without an upright plan to measure from. */
function formatOffsets(
  { unitSystem }: ReportContext,
  { description: { plan } }: ReportMap,
  position: Point | null,
): { x: string; y: string } | null {
  if (position === null || plan?.rotationDeg !== 0) return null;
  const formatOffset = (meters: number): string =>
    formatLength(Math.round(meters * 10) / 10, unitSystem);
  return {
    x: formatOffset(position.x - plan.bounds.x),
    y: formatOffset(position.y - plan.bounds.y),
  };
}

function createCloseUp(context: ReportContext, map: ReportMap, weakArea: WeakArea): Block {
  const { t } = context;
  const { bounds, wiredPosition, meshPosition } = weakArea;
  const pins: Pin[] = [{ ...wiredPosition, kind: "wired", label: t("legend.wiredLetter") }];
  if (meshPosition) pins.push({ ...meshPosition, kind: "mesh", label: t("legend.meshLetter") });
  const { width, height } = map.description.bounds;
  const minSideM = Math.max(MIN_CLOSE_UP_SIDE_M, Math.max(width, height) / MAX_CLOSE_UP_ZOOM);
  return createMapFigure(context, omitAnnotations(map.description), {
    size: CLOSE_UP_SIZE,
    region: getCloseUpRegion([wiredPosition, ...pins, ...listRectCorners(bounds)], minSideM),
    extraPins: pins,
  });
}

function createCard(context: ReportContext, map: ReportMap, weakArea: WeakArea): Block {
  const { t, viewerT, unitSystem, body } = context;
  const { detail, wiredSuggestion, meshSuggestion } = getWeakAreaTexts(
    viewerT,
    weakArea,
    unitSystem,
  );
  const textWidth = body.width - CLOSE_UP_SIZE.width - COLUMN_GAP - PIN_COLUMN_WIDTH;

  function createSuggestion(kind: "wired" | "mesh", text: string, position: Point | null): Block {
    const offsets = formatOffsets(context, map, position);
    const textBlock = stackBlocks([
      createTextBlock(text, "body", textWidth),
      offsets && createTextBlock(t("report.weakAreas.position", offsets), "caption", textWidth),
      createSpacer(8),
    ]);
    return prefixWithPin(kind, t(`legend.${kind}Letter`), textBlock);
  }

  const text = stackBlocks([
    createSpacer(6),
    prefixWithPin(
      "weakArea",
      `${weakArea.number}`,
      createTextBlock(detail, "subheading", textWidth),
    ),
    createSpacer(10),
    createSuggestion("wired", wiredSuggestion, weakArea.wiredPosition),
    createSuggestion("mesh", meshSuggestion, weakArea.meshPosition),
  ]);
  const closeUp = createCloseUp(context, map, weakArea);
  return {
    markup: markup`<div class="grid">${closeUp.markup}<div class="cell" style="left:${CLOSE_UP_SIZE.width + COLUMN_GAP}px">${text.markup}</div></div>`,
    height: Math.max(closeUp.height, text.height) + ROW_GAP,
  };
}

function createTableSection(context: ReportContext, map: ReportMap, areas: WeakArea[]): Section {
  const { t, viewerT, body, unitSystem } = context;

  function describeArea(weakArea: WeakArea): Cell[] {
    const texts = getWeakAreaTexts(viewerT, weakArea, unitSystem);
    const wiredOffsets = formatOffsets(context, map, weakArea.wiredPosition);
    const meshOffsets = formatOffsets(context, map, weakArea.meshPosition);
    return [
      renderInlinePin("weakArea", `${weakArea.number}`),
      texts.detail,
      wiredOffsets ? t("report.weakAreas.position", wiredOffsets) : texts.wiredSuggestion,
      meshOffsets ? t("report.weakAreas.position", meshOffsets) : texts.meshSuggestion,
    ];
  }

  const table = createTable(
    body.width,
    [
      { title: "", weight: 3.5 },
      { title: t("legend.weakArea"), weight: 28, textStyle: "strong" },
      { title: t("legend.wired"), weight: 34, textStyle: "caption" },
      { title: t("legend.mesh"), weight: 34, textStyle: "caption" },
    ],
    areas.map(describeArea),
  );
  return createSection(context, { title: t("report.weakAreas.smaller"), ...table });
}

export function createWeakAreaSections(context: ReportContext, map: ReportMap): Section[] {
  const { t } = context;
  const { weakAreas } = map.statistics;
  const smallerAreas = weakAreas.slice(MAX_CLOSE_UP_COUNT);
  const cardSection = createSection(context, {
    title: t("report.weakAreas.title"),
    intro: t("report.weakAreas.intro"),
    rows: weakAreas.slice(0, MAX_CLOSE_UP_COUNT).map((area) => createCard(context, map, area)),
  });
  if (smallerAreas.length === 0) return [cardSection];
  return [cardSection, createTableSection(context, map, smallerAreas)];
}
