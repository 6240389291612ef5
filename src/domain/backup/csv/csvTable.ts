import dropWhile from 'lodash/dropWhile';
import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';

import { isPlaceholder, isTotalLabel } from './cellKeywords';
import {
  AMOUNT_COLUMNS,
  CSV_COLUMNS,
  mapColumns,
  TEXT_COLUMNS,
  type ColumnMap,
  type CsvColumn,
} from './columns';
import { unescapeFormula } from './formulaEscape';
import { splitRows, type CsvRow } from './splitRows';
import { MAX_WISH_COUNT } from '../../limits';

export interface CsvTable {
  delimiter: string;
  headerRow: CsvRow;
  columns: ColumnMap;
  /** The rows below the header, without totalRow. */
  rows: CsvRow[];
  totalRow: CsvRow | null;
}

type CsvHeader = Pick<CsvTable, 'delimiter' | 'headerRow' | 'columns'>;

const DELIMITERS = [',', ';', '\t'];
/** Excel reads the delimiter from this first line, and does not show the line as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=([,;\t|])"?[,;\t ]*\n/i;
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;
/** Enough rows to tell that a file exceeds MAX_WISH_COUNT, wherever its header and total are. */
const MAX_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_WISH_COUNT + 2;
const TOTAL_COLUMNS: readonly CsvColumn[] = [...AMOUNT_COLUMNS, 'currency'];

/** Returns '' for a column that the file or the row lacks. */
export function getCellText(columns: ColumnMap, row: CsvRow, column: CsvColumn): string {
  const headerCell = columns[column];
  const text = unescapeFormula((headerCell && row.cells[headerCell.index]) ?? '').trim();
  return isPlaceholder(text) && !TEXT_COLUMNS.includes(column) ? '' : text;
}

function countColumns({ columns }: CsvHeader): number {
  return Object.keys(columns).length;
}

function isHeader(candidate: CsvHeader): boolean {
  return candidate.columns.title !== undefined && countColumns(candidate) > 1;
}

/** The first row that qualifies may hold group names, so the row below it is a candidate too. */
function listHeaderCandidates(text: string, delimiter: string): CsvHeader[] {
  const rows = splitRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT);
  const toHeader = (headerRow: CsvRow): CsvHeader => ({
    delimiter,
    headerRow,
    columns: mapColumns(headerRow.cells),
  });
  return dropWhile(rows, (row) => !isHeader(toHeader(row)))
    .slice(0, 2)
    .map(toHeader)
    .filter(isHeader);
}

/** The delimiter is the one under which a header names the most columns. */
function findHeader(text: string, delimiters: readonly string[]): CsvHeader | undefined {
  return maxBy(
    delimiters.flatMap((delimiter) => listHeaderCandidates(text, delimiter)),
    countColumns,
  );
}

/** Where Excel expects semicolons, it opens each exported row as one cell and saves it in quotes. */
function unwrapRow(row: CsvRow, delimiter: string): CsvRow {
  if (row.cells.length > 1) return row;
  const [innerRow, nextRow] = splitRows(row.cells.join(''), delimiter, 2);
  const isExportedRow = innerRow?.cells.length === CSV_COLUMNS.length && !nextRow;
  return isExportedRow ? { ...innerRow, rowNumber: row.rowNumber } : row;
}

function isTotalRow(columns: ColumnMap, row: CsvRow): boolean {
  const wishTexts = CSV_COLUMNS.filter((column) => !TOTAL_COLUMNS.includes(column)).map((column) =>
    getCellText(columns, row, column),
  );
  return row.cells.some(isTotalLabel) && wishTexts.every((text) => !text || isTotalLabel(text));
}

/** Only rows without an amount, such as a footnote, may follow the total. */
function findTotalRow(columns: ColumnMap, rows: readonly CsvRow[]): CsvRow | null {
  const candidateRow = findLast(
    rows,
    (row) =>
      isTotalRow(columns, row) ||
      AMOUNT_COLUMNS.some((column) => getCellText(columns, row, column)),
  );
  return candidateRow && isTotalRow(columns, candidateRow) ? candidateRow : null;
}

/** Priorities given as numbers or stars are not imported: their scale and direction are unknown. */
function omitNumericPriority(columns: ColumnMap, rows: readonly CsvRow[]): ColumnMap {
  const isNumeric = rows.every((row) =>
    /^[\d/★☆⭐\ufe0f*]*$/.test(getCellText(columns, row, 'priority')),
  );
  const { priority, ...otherColumns } = columns;
  return isNumeric ? otherColumns : columns;
}

/** Returns null when no row near the top names a title column and one other known column. */
export function findCsvTable(fileText: string): CsvTable | null {
  const normalizedText = fileText.replace(/\r\n?/g, '\n');
  const [separatorLine = '', declaredDelimiter] = SEPARATOR_LINE_PATTERN.exec(normalizedText) ?? [];
  const text = normalizedText.slice(separatorLine.length);
  const header = findHeader(
    text,
    declaredDelimiter ? [declaredDelimiter, ...DELIMITERS] : DELIMITERS,
  );
  if (!header) return null;

  const bodyRows = splitRows(text, header.delimiter, MAX_ROW_COUNT)
    .filter((row) => row.rowNumber > header.headerRow.rowNumber)
    .map((row) => unwrapRow(row, header.delimiter));
  const totalRow = findTotalRow(header.columns, bodyRows);
  const rows = bodyRows.filter((row) => row !== totalRow);
  return { ...header, columns: omitNumericPriority(header.columns, rows), rows, totalRow };
}

/** Names the unknown columns that hold values. A column without a header is named `#3`. */
export function listIgnoredColumns({ headerRow, columns, rows }: CsvTable): string[] {
  const filledIndexes = new Set<number>();
  for (const { cells } of rows) {
    cells.slice(0, headerRow.cells.length).forEach((cell, index) => {
      if (cell !== '') filledIndexes.add(index);
    });
  }
  for (const { index } of Object.values(columns)) filledIndexes.delete(index);
  return headerRow.cells.flatMap((text, index) =>
    filledIndexes.has(index) ? [text || `#${index + 1}`] : [],
  );
}
