import { markup, type MarkupValue } from "../markup";
import { renderInlinePin, type PinKind } from "../svg/mapSymbols";
import type { Block, Section } from "./paginate";
import type { ReportContext } from "./reportData";
import { wrapText } from "./wrapText";

/** The stylesheet has a class for each. `widthRatio` is the font's width relative to Sora's. */
export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 34, widthRatio: 0.92 },
  heading: { fontSize: 20, lineHeight: 26, widthRatio: 0.92 },
  subheading: { fontSize: 15, lineHeight: 21, widthRatio: 0.92 },
  body: { fontSize: 11.5, lineHeight: 18, widthRatio: 1 },
  strong: { fontSize: 11.5, lineHeight: 18, widthRatio: 1.03 },
  caption: { fontSize: 10, lineHeight: 15, widthRatio: 1 },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

export function wrapStyledText(text: string, styleName: TextStyleName, width: number): string[] {
  const { fontSize, widthRatio } = TEXT_STYLES[styleName];
  return wrapText(text, fontSize * widthRatio, width);
}

export function createTextBlock(text: string, styleName: TextStyleName, width: number): Block {
  const lines = wrapStyledText(text, styleName, width);
  return {
    markup: markup`<p class="${styleName}">${lines.join("\n")}</p>`,
    height: lines.length * TEXT_STYLES[styleName].lineHeight,
  };
}

export function createSpacer(height: number): Block {
  return { markup: markup``, height };
}

/** Joins blocks, one below the other, into a block that stays on one page. */
export function stackBlocks(blocks: readonly (Block | false | null)[]): Block {
  const parts: MarkupValue[] = [];
  let height = 0;
  for (const block of blocks) {
    if (!block) continue;
    parts.push(markup`<div style="height:${block.height}px">${block.markup}</div>`);
    height += block.height;
  }
  return { markup: markup`${parts}`, height };
}

export const PIN_COLUMN_WIDTH = 30;

export function prefixWithPin(kind: PinKind, label: string, block: Block): Block {
  return {
    markup: markup`<div class="pin-line">${renderInlinePin(kind, label)}${block.markup}</div>`,
    height: block.height,
  };
}

export function createHeading({ body }: ReportContext, title: string, intro?: string): Block {
  const { markup: titleMarkup, height } = createTextBlock(title, "heading", body.width);
  return stackBlocks([
    { markup: markup`<h2>${titleMarkup}</h2>`, height: height + 2 },
    intro !== undefined && createTextBlock(intro, "body", body.width),
    createSpacer(12),
  ]);
}

interface SectionOptions {
  title: string;
  intro?: string;
  /** Repeats below the heading on every page of the section. */
  tableHeader?: Block;
  rows: Block[];
}

export function createSection(
  context: ReportContext,
  { title, intro, tableHeader, rows }: SectionOptions,
): Section {
  const continuedTitle = context.t("report.continued", { title });
  return {
    header: stackBlocks([createHeading(context, title, intro), tableHeader ?? null]),
    continuation: stackBlocks([createHeading(context, continuedTitle), tableHeader ?? null]),
    rows,
  };
}
