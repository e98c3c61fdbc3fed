import { markup, type Markup } from "../markup";
import type { Block } from "./paginate";
import { createTextBlock, type TextStyleName } from "./textBlocks";

const HEADER_HEIGHT = 26;
const ROW_PADDING = 6;
const CELL_GAP = 10;
const GRID_GAP = 14;

export interface Column {
  title: string;
  /** The column's width relative to the other columns. */
  weight: number;
  textStyle?: TextStyleName;
  isNumeric?: boolean;
}

/** Text wraps and makes its row taller. Markup must fit one line. */
export type Cell = string | Markup;

export function createTable(
  tableWidth: number,
  columns: readonly Column[],
  rows: readonly (readonly Cell[])[],
): { tableHeader: Block; rows: Block[] } {
  const totalWeight = columns.reduce((total, { weight }) => total + weight, 0);
  const widthPerWeight = (tableWidth - CELL_GAP * (columns.length - 1)) / totalWeight;

  function renderCell({ weight, isNumeric }: Column, content: Cell): Markup {
    const alignment = isNumeric ? "right" : "left";
    return markup`<div style="width:${weight * widthPerWeight}px;text-align:${alignment}">${content}</div>`;
  }

  function createRow(cells: readonly Cell[]): Block {
    let textHeight = 0;
    const renderedCells = columns.map((column, index) => {
      const cell = cells[index] ?? "";
      if (typeof cell !== "string") return renderCell(column, cell);
      const text = createTextBlock(
        cell,
        column.textStyle ?? "body",
        column.weight * widthPerWeight,
      );
      textHeight = Math.max(textHeight, text.height);
      return renderCell(column, text.markup);
    });
    return {
      markup: markup`<div class="row">${renderedCells}</div>`,
      height: textHeight + 2 * ROW_PADDING,
    };
  }

  const titles = columns.map((column) => renderCell(column, column.title));
  return {
    tableHeader: { markup: markup`<div class="row label">${titles}</div>`, height: HEADER_HEIGHT },
    rows: rows.map(createRow),
  };
}

/** Lays `items` out as rows of `columnCount` cells. `createCell` receives the width of a cell. */
export function createGridRows<Item>(
  gridWidth: number,
  columnCount: number,
  items: readonly Item[],
  createCell: (item: Item, width: number) => Block,
): Block[] {
  const width = Math.floor((gridWidth - GRID_GAP * (columnCount - 1)) / columnCount);
  const rows: Block[] = [];
  for (let start = 0; start < items.length; start += columnCount) {
    const cells = items.slice(start, start + columnCount).map((item) => createCell(item, width));
    const renderedCells = cells.map(
      (cell, index) =>
        markup`<div class="cell" style="left:${index * (width + GRID_GAP)}px;width:${width}px">${cell.markup}</div>`,
    );
    rows.push({
      markup: markup`<div class="grid">${renderedCells}</div>`,
      height: Math.max(...cells.map(({ height }) => height)) + GRID_GAP,
    });
  }
  return rows;
}
