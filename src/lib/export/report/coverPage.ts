import { COLORS } from "~/theme/colors";

import { formatSurveyDate, getExportNotice, listExportedReadings } from "../exportOptions";
import { markup, type Markup } from "../markup";
import { renderMapSvg } from "../svg/renderMapSvg";
import type { Section } from "./paginate";
import type { ReportContext, ReportData, ReportScan } from "./reportData";
import { omitAnnotations } from "./sections/mapSections";
import { renderModelSvg } from "./sections/modelSections";
import { createSection, createTextBlock, wrapStyledText } from "./textBlocks";

/** Longer notes get a section of their own. */
const MAX_COVER_NOTE_LINE_COUNT = 6;
const MAX_LISTED_SSID_COUNT = 3;
const MAX_LARGE_TITLE_LENGTH = 36;

/** The hero is scaled to the room that the texts leave, which is about this much. */
const HERO_HEIGHT = 570;

const ACCENT = COLORS.dark.primary;

const LOGO = markup`<svg width="26" height="26" viewBox="0 0 26 26" fill="none" stroke="${ACCENT}" stroke-width="2.6" stroke-linecap="round"><path d="M2 10a15.5 15.5 0 0 1 22 0M6.5 15a9.2 9.2 0 0 1 13 0"/><circle cx="13" cy="20.5" r="2.4" fill="${ACCENT}" stroke="none"/></svg>`;

const WAVES = markup`<svg class="waves" width="520" height="520" fill="none" stroke="${ACCENT}">${[
  40, 100, 160, 220, 280, 340, 400,
].map(
  (radius) =>
    markup`<circle cx="450" cy="66" r="${radius}" stroke-width="1.5" stroke-opacity="${24 / radius}"/>`,
)}<circle cx="450" cy="66" r="7" fill="${ACCENT}"/></svg>`;

function formatDateRange(scans: readonly ReportScan[]): string {
  const dates = scans.map(({ content }) => content.scan.createdAt).sort();
  const firstAndLast = [...dates.slice(0, 1), ...dates.slice(-1)].map(formatSurveyDate);
  return [...new Set(firstAndLast)].join(" – ");
}

function formatNetworks({ t }: ReportContext, scans: readonly ReportScan[]): string {
  const readings = scans.flatMap(({ content }) => listExportedReadings(content));
  const ssids = [...new Set(readings.map(({ ssid }) => ssid))];
  const names = ssids
    .slice(0, MAX_LISTED_SSID_COUNT)
    .map((ssid) => ssid ?? t("common:unknownNetwork"))
    .join(", ");
  const count = ssids.length - MAX_LISTED_SSID_COUNT;
  return count > 0 ? t("report.cover.moreNetworks", { names, count }) : names;
}

/** Returns the scan that the cover pictures. */
function getHeroScan(scans: readonly ReportScan[]): ReportScan | undefined {
  return scans.find(({ content }) => content.readings.length > 0) ?? scans[0];
}

function renderHero(context: ReportContext, scans: readonly ReportScan[]): Markup | null {
  const scan = getHeroScan(scans);
  const modelFigure = scan?.model?.figures[0];
  if (modelFigure) return renderModelSvg(context, modelFigure);
  const description = scan?.maps[0]?.description;
  if (description === undefined) return null;
  const size = { width: context.body.width, height: HERO_HEIGHT };
  return renderMapSvg(context, omitAnnotations(description), { size });
}

function wrapNotes({ project, body }: ReportContext): string[] {
  const notes = project.reportNotes.trim();
  return notes === "" ? [] : wrapStyledText(notes, "body", body.width);
}

/** Returns no section if the notes fit on the cover. */
export function createNotesSections(context: ReportContext): Section[] {
  const lines = wrapNotes(context);
  if (lines.length <= MAX_COVER_NOTE_LINE_COUNT) return [];
  const rows = lines.map((line) => createTextBlock(line, "body", Infinity));
  return [createSection(context, { title: context.t("details.notes"), rows })];
}

function renderFacts(context: ReportContext, { scans }: ReportData): Markup {
  const { t, project, surveyorName } = context;
  const facts = [
    [t("details.client"), project.clientName],
    [t("details.surveyor"), surveyorName],
    [t("report.cover.date"), formatDateRange(scans)],
    [t("report.cover.network"), formatNetworks(context, scans)],
  ] as const;
  const noteLines = wrapNotes(context);
  const notes =
    noteLines.length > MAX_COVER_NOTE_LINE_COUNT
      ? t("report.cover.notesOverleaf")
      : noteLines.join("\n");
  return markup`<dl class="facts">${[
    facts.map(
      ([label, value]) =>
        value !== "" && markup`<div><dt class="label">${label}</dt><dd>${value}</dd></div>`,
    ),
    notes !== "" &&
      markup`<div class="wide"><dt class="label">${t("details.notes")}</dt><dd><p class="body">${notes}</p></dd></div>`,
  ]}</dl>`;
}

function renderSubtitle(context: ReportContext, { isProjectReport, scans }: ReportData): Markup {
  const subtitle = isProjectReport
    ? context.t("report.cover.scanCount", { count: scans.length })
    : (scans[0]?.content.scan.name ?? "");
  const heroScan = getHeroScan(scans);
  const notice = heroScan ? getExportNotice(context, heroScan.content) : null;
  return markup`<div class="subtitle">${subtitle}</div>${notice && markup`<div class="notice">${notice}</div>`}`;
}

export function renderCoverPage(context: ReportContext, data: ReportData): Markup {
  const { t, project } = context;
  const titleSize = project.name.length > MAX_LARGE_TITLE_LENGTH ? 32 : 48;
  return markup`<section class="page cover"><div class="cover-band">${WAVES}<div class="brand">${LOGO}${t("common:appName")}</div><div class="overline">${t("report.title")}</div><h1 style="font-size:${titleSize}px">${project.name}</h1>${renderSubtitle(context, data)}</div><div class="hero">${renderHero(context, data.scans)}</div>${renderFacts(context, data)}</section>`;
}
