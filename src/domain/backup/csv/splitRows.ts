import escapeRegExp from 'lodash/escapeRegExp';
import Papa from 'papaparse';

export interface CsvRow {
  /** Counts blank rows, and counts a row with line breaks in a cell once, as a spreadsheet does. */
  rowNumber: number;
  /** Without outer padding. */
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** A lone surrogate, which text decoded from UTF-8 cannot contain. */
const STRAY_QUOTE_MARKER = '\udfff';

/** Also matches the cells of a horizontal rule or a code fence. */
const BLANK_CELL_PATTERN = /^[-–—=_`]*$/;

/**
 * papaparse lets a malformed quoted cell consume the rows after it, and ignores a quote that follows
 * a space. This replaces each opening quote without a proper end by STRAY_QUOTE_MARKER, and removes
 * the spaces around the other quoted cells.
 */
function normalizeQuotes(text: string, delimiter: string): string {
  const boundary = `${escapeRegExp(delimiter)}|\\n`;
  const quotedCellPattern = new RegExp(
    `(^|${boundary}) *"(?:([^"]*(?:""[^"]*){0,10000})" *(?=${boundary}|$))?`,
    'g',
  );
  return text.replace(quotedCellPattern, (_match, prefix: string, content?: string) =>
    content === undefined ? prefix + STRAY_QUOTE_MARKER : `${prefix}"${content}"`,
  );
}

/** A cell such as `"Dune" poster` closes its quote before its end, and is read literally. */
function isUnclosed(cell: string): boolean {
  return cell.startsWith(STRAY_QUOTE_MARKER) && (cell.match(/"/g) ?? []).length % 2 === 0;
}

function restoreQuote(cell: string): string {
  return cell.startsWith(STRAY_QUOTE_MARKER) ? `"${cell.slice(1)}` : cell;
}

/** Returns the first maxRowCount rows that are not blank. The lines of text must end in `\n`. */
export function splitRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(normalizeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode would split the whole text before the first step.
    fastMode: false,
    step: ({ data: rawCells }, parser) => {
      rowNumber += 1;
      const cells = rawCells.map((cell) => restoreQuote(cell).trim());
      if (cells.every((cell) => BLANK_CELL_PATTERN.test(cell))) return;
      rows.push({ rowNumber, cells, hasUnclosedQuote: rawCells.some(isUnclosed) });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}
