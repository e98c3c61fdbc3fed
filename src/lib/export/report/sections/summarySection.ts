import { getCoverageGrade, getSummaryNotes, getSummaryText } from "~/lib/heatmap/summaryText";
import { formatArea, formatDbm, formatNumber, formatPercent } from "~/lib/units/format";

import { listExportedReadings } from "../../exportOptions";
import { markup, type Markup } from "../../markup";
import type { Block, Section } from "../paginate";
import type { ReportContext, ReportMap } from "../reportData";
import { createSpacer, createTextBlock, stackBlocks } from "../textBlocks";

const GAUGE_RADIUS = 44;
const GAUGE_COLUMN_WIDTH = 170;
const MIN_CARD_HEIGHT = 132;
const FIGURES_HEIGHT = 124;

function renderGauge({ t }: ReportContext, coverage: number | null): Markup {
  const circumference = 2 * Math.PI * GAUGE_RADIUS;
  const label = coverage === null ? t("report.noValue") : formatPercent(coverage);
  return markup`<svg class="gauge" width="104" height="104" viewBox="-52 -52 104 104"><circle r="${GAUGE_RADIUS}"/><circle class="arc" r="${GAUGE_RADIUS}" transform="rotate(-90)" stroke-dasharray="${(coverage ?? 0) * circumference} ${circumference}"/><text y="5" font-size="25">${label}</text><text class="label" y="20">${t("report.summary.coverage")}</text></svg>`;
}

function createStatusCard(context: ReportContext, map: ReportMap): Block {
  const { t, viewerT, unitSystem, body } = context;
  const { statistics, content } = map;
  const { coverage } = statistics;
  const grade = coverage === null ? "empty" : getCoverageGrade(coverage);
  const notes = getSummaryNotes(viewerT, content.scan);
  if (content.scan.state !== "saved") notes.push(t("report.summary.unfinished"));
  const width = body.width - GAUGE_COLUMN_WIDTH;
  const text = stackBlocks([
    createTextBlock(getSummaryText(viewerT, statistics, unitSystem), "heading", width),
    createSpacer(6),
    createTextBlock(notes.join(" "), "body", width),
  ]);
  return {
    markup: markup`<div class="status-card ${grade}">${renderGauge(context, coverage)}<div>${text.markup}</div></div>`,
    height: Math.max(MIN_CARD_HEIGHT, text.height + 36),
  };
}

function createKeyFigures({ t, unitSystem }: ReportContext, map: ReportMap): Block {
  const { statistics, content } = map;
  const formatSignal = (dbm: number | null): string =>
    dbm === null ? t("report.noValue") : formatDbm(dbm);
  const bssids = new Set(listExportedReadings(content).flatMap(({ bssid }) => bssid ?? []));
  const accessPointCount = map.description.filter ? 1 : content.accessPoints.length || bssids.size;
  const figures = [
    ["area", formatArea(statistics.surveyedAreaM2, unitSystem)],
    ["readings", formatNumber(statistics.readingCount)],
    ["accessPoints", accessPointCount > 0 ? formatNumber(accessPointCount) : t("report.noValue")],
    ["weakAreas", formatNumber(statistics.weakAreas.length)],
    ["target", formatDbm(statistics.targetDbm)],
    ["weakest", formatSignal(statistics.minDbm)],
    ["median", formatSignal(statistics.medianDbm)],
    ["strongest", formatSignal(statistics.maxDbm)],
  ] as const;
  const cells = figures.map(
    ([name, value]) =>
      markup`<div><b>${value}</b><span class="label">${t(`report.summary.${name}`)}</span></div>`,
  );
  return { markup: markup`<div class="key-figures">${cells}</div>`, height: FIGURES_HEIGHT };
}

export function createSummarySection(
  context: ReportContext,
  map: ReportMap,
  header: Block,
): Section {
  const blocks = [createStatusCard(context, map), createSpacer(12), createKeyFigures(context, map)];
  return { header, rows: [stackBlocks(blocks)] };
}
