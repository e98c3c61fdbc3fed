import type { Markup } from "../markup";

/** A part of a page that is never split. */
export interface Block {
  markup: Markup;
  height: number;
}

/** `header` stays with the first row. If the rows reach another page, `continuation` opens it. */
export interface Section {
  header: Block;
  continuation?: Block;
  rows: Block[];
}

export const SECTION_GAP = 28;

export interface PlacedBlock extends Block {
  /** The distance from the top of the page's body. */
  top: number;
}

export function paginate(sections: readonly Section[], bodyHeight: number): PlacedBlock[][] {
  const pages: PlacedBlock[][] = [];
  let top = Infinity;

  function startPage(): void {
    pages.push([]);
    top = 0;
  }

  function placeBlock(block: Block): void {
    pages.at(-1)?.push({ ...block, top });
    top += block.height;
  }

  for (const { header, continuation, rows } of sections) {
    top += SECTION_GAP;
    if (top + header.height + (rows[0]?.height ?? 0) > bodyHeight) startPage();
    placeBlock(header);
    rows.forEach((row, index) => {
      if (index > 0 && top + row.height > bodyHeight) {
        startPage();
        if (continuation) placeBlock(continuation);
      }
      placeBlock(row);
    });
  }
  return pages;
}
