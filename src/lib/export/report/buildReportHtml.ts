import { getExportNotice } from "../exportOptions";
import { markup, type Markup } from "../markup";
import { createImageRegistry } from "../svg/imageRegistry";
import { HATCH_PATTERN } from "../svg/mapSymbols";
import { createChapters, createOverviewSection, type Chapter } from "./chapters";
import { createNotesSections, renderCoverPage } from "./coverPage";
import { paginate, type PlacedBlock } from "./paginate";
import { getBodySize, getPageSize } from "./paper";
import type { ReportContext, ReportData, ReportOptions } from "./reportData";
import { createReportCss, PREVIEW_MARGIN } from "./reportStyles";
import { createMethodSection } from "./sections/methodSection";

const FIRST_PAGE_AFTER_COVER = 2;

export interface Report {
  html: string;
  pageCount: number;
}

interface Page {
  blocks: PlacedBlock[];
  /** Null on a page about the whole report. */
  chapter: Chapter | null;
}

function layOutPages(context: ReportContext, { isProjectReport, scans }: ReportData): Page[] {
  const { height } = context.body;
  const chapters = scans.flatMap((scan) => createChapters(context, scan));
  const methodSection = createMethodSection(context, scans);

  // The method applies to all chapters, so with several it goes before them, below the overview.
  const chapterPages = chapters.flatMap((chapter, index) => {
    const endsReport = !isProjectReport && index === chapters.length - 1;
    const sections = endsReport ? [...chapter.sections, methodSection] : chapter.sections;
    return paginate(sections, height).map((blocks) => ({ blocks, chapter }));
  });

  function layOutFrontPages(pageNumbers: number[]): Page[] {
    const projectSections = isProjectReport
      ? [createOverviewSection(context, chapters, pageNumbers), methodSection]
      : [];
    const sections = [...createNotesSections(context), ...projectSections];
    return paginate(sections, height).map((blocks) => ({ blocks, chapter: null }));
  }

  // The overview lists page numbers that depend on its own length, so it is laid out twice.
  const firstChapterPage = FIRST_PAGE_AFTER_COVER + layOutFrontPages([]).length;
  const pageNumbers = chapters.map(
    (chapter) => firstChapterPage + chapterPages.findIndex((page) => page.chapter === chapter),
  );
  return [...layOutFrontPages(pageNumbers), ...chapterPages];
}

function renderPage(context: ReportContext, page: Page, number: number, count: number): Markup {
  const { t, project } = context;
  const { blocks, chapter } = page;
  const notice = chapter && getExportNotice(context, chapter.map.content);
  const header = markup`<header class="caption"><span class="truncated">${project.name}</span><span class="truncated">${chapter?.title ?? ""}</span></header>`;
  const footerText = notice
    ? markup`<span class="truncated notice">${notice}</span>`
    : markup`<span>${t("report.title")} · ${t("common:appName")}</span>`;
  const footer = markup`<footer class="caption">${footerText}<span>${t("report.pageNumber", { number, count })}</span></footer>`;
  const content = blocks.map(
    (block) =>
      markup`<div style="top:${block.top}px;height:${block.height}px">${block.markup}</div>`,
  );
  return markup`<section class="page">${header}<main>${content}</main>${footer}</section>`;
}

/** Returns fixed-size pages that carry their own numbers, which iOS needs, for print and preview. */
export function buildReportHtml(data: ReportData, options: ReportOptions): Report {
  const pageSize = getPageSize(options.paperName);
  const context: ReportContext = {
    ...options,
    body: getBodySize(options.paperName),
    images: createImageRegistry(),
    imageUriByPath: data.imageUriByPath,
  };
  const pages = layOutPages(context, data);
  const pageCount = pages.length + 1;
  const renderedPages = [
    renderCoverPage(context, data),
    pages.map((page, index) =>
      renderPage(context, page, FIRST_PAGE_AFTER_COVER + index, pageCount),
    ),
  ];

  const head = markup`<head><meta charset="utf-8"><meta name="viewport" content="width=${pageSize.width + 2 * PREVIEW_MARGIN}"><meta name="format-detection" content="telephone=no"><title>${options.project.name} · ${options.t("report.title")}</title><style>${{ source: createReportCss(pageSize) }}</style></head>`;
  const definitions = markup`<svg class="definitions" aria-hidden="true"><defs>${HATCH_PATTERN}${context.images.renderDefinitions()}</defs></svg>`;
  const root = markup`<!doctype html><html lang="en">${head}<body>${definitions}${renderedPages}</body></html>`;
  return { html: root.source, pageCount };
}
