import isEqual from 'lodash/isEqual';

import { MAX_WISH_COUNT } from '../../limits';
import { createRowError } from '../createRowError';
import type { ImportOptions, ImportResult, RowError } from '../importResult';
import { AMOUNT_COLUMNS, DATE_COLUMNS, type CsvColumn } from './columns';
import { createRecords } from './createRecords';
import { inferAmountFormat } from './csvAmounts';
import { inferDateFormat } from './csvDates';
import { listCsvNotices } from './csvNotices';
import { findCsvTable, getCellText, type CsvTable } from './csvTable';
import { InvalidRowError } from './InvalidRowError';
import { parseWishRow, type FileFormat, type WishRow } from './parseWishRow';
import { findShiftedRows } from './shiftedRows';

function inferFileFormat(
  { delimiter, columns, rows }: CsvTable,
  { defaultCurrency, decimalSeparator = '.' }: ImportOptions,
): FileFormat {
  const listTexts = (selectedColumns: readonly CsvColumn[]): string[] =>
    rows.flatMap((row) => selectedColumns.map((column) => getCellText(columns, row, column)));

  // Spreadsheets write semicolons in the regions that have a decimal comma.
  const fallbackSeparator = delimiter === ';' ? ',' : decimalSeparator;
  const amountFormat = inferAmountFormat(listTexts(AMOUNT_COLUMNS), fallbackSeparator);
  const isUsFormat = defaultCurrency === 'USD' && amountFormat.decimalSeparator === '.';
  const dateFormat = inferDateFormat(
    listTexts(DATE_COLUMNS),
    isUsFormat ? 'monthFirst' : 'dayFirst',
  );
  return { columns, amountFormat, dateFormat, defaultCurrency };
}

function parseRows(
  table: CsvTable,
  fileFormat: FileFormat,
): { wishRows: WishRow[]; rowErrors: RowError[] } {
  const shiftedRows = findShiftedRows(table);
  const usedIds = new Set<string>();
  const wishRows: WishRow[] = [];
  const rowErrors: RowError[] = [];

  for (const row of table.rows) {
    // Lists that were pasted below each other repeat the header.
    if (isEqual(row.cells, table.headerRow.cells)) continue;
    try {
      if (row.hasUnclosedQuote) throw new InvalidRowError({ errorCode: 'unclosedQuote' });
      if (shiftedRows.has(row)) throw new InvalidRowError({ errorCode: 'shiftedCells' });
      const wishRow = parseWishRow(row, fileFormat);
      if (usedIds.has(wishRow.id)) throw new InvalidRowError({ errorCode: 'duplicateId' });
      if (wishRow.id !== '') usedIds.add(wishRow.id);
      wishRows.push(wishRow);
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      rowErrors.push(createRowError(null, row.rowNumber, error.details));
    }
  }
  return { wishRows, rowErrors };
}

/** Returns null when text is not a table of wishes. */
export function parseCsv(text: string, options: ImportOptions): ImportResult | null {
  const table = findCsvTable(text);
  if (!table) return null;
  if (table.rows.length > MAX_WISH_COUNT) return { isValid: false, errorCode: 'wishLimit' };

  const fileFormat = inferFileFormat(table, options);
  const { wishRows, rowErrors } = parseRows(table, fileFormat);
  return {
    isValid: true,
    format: 'csv',
    ...createRecords(wishRows, options),
    settings: null,
    rowErrors,
    notices: listCsvNotices(table, wishRows, fileFormat),
  };
}
