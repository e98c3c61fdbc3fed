import { formatArea, formatDbm, formatNumber, formatPercent } from "~/lib/units/format";

import { formatSurveyDate, getExportNotice } from "../exportOptions";
import { markup } from "../markup";
import type { Block, Section } from "./paginate";
import type { ReportContext, ReportMap, ReportScan } from "./reportData";
import { createAccessPointSections } from "./sections/accessPointSections";
import { createHeatmapSection, createPassFailSection } from "./sections/mapSections";
import { createModelSections } from "./sections/modelSections";
import { createPhotoSection } from "./sections/photoSection";
import { createHistogramSection, createQualitySection } from "./sections/qualitySections";
import { createSummarySection } from "./sections/summarySection";
import { createWeakAreaSections } from "./sections/weakAreaSections";
import { createTable } from "./tableBlocks";
import { createSection, createSpacer, createTextBlock, stackBlocks } from "./textBlocks";

/** The findings of one map. A chapter starts on a new page. */
export interface Chapter {
  title: string;
  map: ReportMap;
  sections: Section[];
}

function createTitleBlock({ t, body }: ReportContext, title: string, map: ReportMap): Block {
  const { mode, createdAt } = map.content.scan;
  const overline = [
    t("report.summary.title"),
    t(`common:mode.${mode}`),
    formatSurveyDate(createdAt),
  ];
  return stackBlocks([
    { markup: markup`<div class="overline">${overline.join(" · ")}</div>`, height: 16 },
    createTextBlock(title, "title", body.width),
    createSpacer(14),
  ]);
}

export function createChapters(
  context: ReportContext,
  { content, maps, model }: ReportScan,
): Chapter[] {
  const { t } = context;
  return maps.map((map, index) => {
    const { storeyNumber, statistics, description } = map;
    const storey = storeyNumber === null ? [] : [t("storey", { number: storeyNumber })];
    const title = [content.scan.name, ...storey].join(" · ");
    const isSurveyed = statistics.coverage !== null;
    const sections = [
      createSummarySection(context, map, createTitleBlock(context, title, map)),
      isSurveyed && createQualitySection(context, map),
      statistics.readingCount > 0 && createHistogramSection(context, map),
      index === 0 && model && createModelSections(context, model, description.colorSettings),
      (isSurveyed || description.plan) && createHeatmapSection(context, map),
      isSurveyed && createPassFailSection(context, map),
      statistics.weakAreas.length > 0 && createWeakAreaSections(context, map),
      createAccessPointSections(context, map),
      description.photos.length > 0 && createPhotoSection(context, map),
    ];
    return { title, map, sections: sections.flatMap((section) => section || []) };
  });
}

/** The table of a project's scans. `pageNumbers` holds the first page of each chapter. */
export function createOverviewSection(
  context: ReportContext,
  chapters: readonly Chapter[],
  pageNumbers: readonly number[],
): Section {
  const { t, body, unitSystem, targetDbm } = context;
  const figureColumns = (["area", "median", "weakAreas", "coverage"] as const).map((name) => ({
    title: t(`report.summary.${name}`),
    weight: name === "area" ? 15 : 12,
    isNumeric: true,
  }));
  const table = createTable(
    body.width,
    [
      { title: t("report.overview.scan"), weight: 42, textStyle: "strong" },
      ...figureColumns,
      { title: t("report.overview.page"), weight: 7, isNumeric: true },
    ],
    chapters.map(({ title, map: { statistics, content } }, index) => [
      [title, getExportNotice(context, content) ?? ""].join("\n").trim(),
      formatArea(statistics.surveyedAreaM2, unitSystem),
      statistics.medianDbm === null ? t("report.noValue") : formatDbm(statistics.medianDbm),
      formatNumber(statistics.weakAreas.length),
      statistics.coverage === null ? t("report.noValue") : formatPercent(statistics.coverage),
      `${pageNumbers[index] ?? ""}`,
    ]),
  );
  return createSection(context, {
    title: t("report.overview.title"),
    intro: t("report.overview.intro", { target: formatDbm(targetDbm) }),
    ...table,
  });
}
