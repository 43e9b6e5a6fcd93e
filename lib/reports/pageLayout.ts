import { sumValues } from '@/lib/collections';

import type { DocumentTable } from './document';

// Sizes in CSS pixels. The page is A4 without its margins at the scale of iOS, which prints largest.
const PAGE_WIDTH = 640;
const PAGE_HEIGHT = 930;
const TABLE_TITLE_HEIGHT = 46;
export const LINE_HEIGHT = 13;
export const CELL_PADDING = 4;

const MAX_REGULAR_COLUMN_COUNT = 9;
const MAX_COLUMN_CHARACTERS = 40;
const MAX_UNBROKEN_CHARACTERS = 11;
const CHARACTER_WIDTH_EM = 0.55;

export interface TableLayout {
  table: DocumentTable;
  fontSize: number;
  /** Fractions of the page width. */
  columnWidths: number[];
  /** The rows of each page. */
  pages: string[][][];
}

/**
 * Splits tables into pages, below usedHeight of other content. WebKit does not repeat a table's header
 * when it prints, so each page gets a table of its own.
 */
export function layOutTables(tables: DocumentTable[], usedHeight: number): TableLayout[] {
  let freeHeight = PAGE_HEIGHT - usedHeight;
  return tables.map((table) => {
    const fontSize = table.columns.length > MAX_REGULAR_COLUMN_COUNT ? 8 : 10;
    const characterWidth = fontSize * CHARACTER_WIDTH_EM;
    const columnWidths = calculateColumnWidths(table, characterWidth);
    const lineLengths = columnWidths.map((width) =>
      Math.max(1, Math.round((width * PAGE_WIDTH - 2 * CELL_PADDING) / characterWidth)),
    );
    const headerHeight = estimateRowHeight(
      table.columns.map((column) => column.label),
      lineLengths,
    );

    const pages: string[][][] = [[]];
    freeHeight -= TABLE_TITLE_HEIGHT + headerHeight;
    for (const row of table.rows) {
      const rowHeight = estimateRowHeight(row, lineLengths);
      if (rowHeight > freeHeight) {
        pages.push([]);
        freeHeight = PAGE_HEIGHT - TABLE_TITLE_HEIGHT - headerHeight;
      }
      pages[pages.length - 1].push(row);
      freeHeight -= rowHeight;
    }
    return { table, fontSize, columnWidths, pages: pages.filter((rows) => rows.length > 0) };
  });
}

/** Gives short values, such as dates, a whole line, and shares the remaining width among the longer ones. */
function calculateColumnWidths({ columns, rows, totalRow }: DocumentTable, characterWidth: number): number[] {
  const lengths = columns.map(({ label }, index) => {
    // A bold heading needs about one more character.
    const headingLength = Math.max(...label.split(' ').map((word) => word.length)) + 1;
    const texts = [...rows.map((row) => row[index]), totalRow?.[index] ?? ''];
    return Math.min(MAX_COLUMN_CHARACTERS, Math.max(headingLength, ...texts.map((text) => text.length)));
  });
  const baseWidths = lengths.map(
    (length) => Math.min(length, MAX_UNBROKEN_CHARACTERS) * characterWidth + 2 * CELL_PADDING,
  );
  const extraWidths = lengths.map((length) => Math.max(0, length - MAX_UNBROKEN_CHARACTERS) * characterWidth);
  const extraFraction = Math.min(
    1,
    Math.max(0, PAGE_WIDTH - sumValues(baseWidths)) / (sumValues(extraWidths) || 1),
  );
  const widths = baseWidths.map((width, index) => width + extraWidths[index] * extraFraction);
  return widths.map((width) => width / sumValues(widths));
}

function estimateRowHeight(cells: string[], lineLengths: number[]): number {
  const lineCount = Math.max(...cells.map((text, index) => countLines(text, lineLengths[index])));
  const borderWidth = 1;
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING + borderWidth;
}

function countLines(text: string, lineLength: number): number {
  let lineCount = 0;
  let freeLength = 0;
  for (const word of text.split(' ')) {
    if (word.length < freeLength) {
      freeLength -= word.length + 1;
    } else {
      const wordLineCount = Math.max(1, Math.ceil(word.length / lineLength));
      lineCount += wordLineCount;
      freeLength = wordLineCount * lineLength - word.length;
    }
  }
  return lineCount;
}
