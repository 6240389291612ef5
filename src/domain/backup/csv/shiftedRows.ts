import { AMOUNT_COLUMNS } from './columns';
import type { CsvTable } from './csvTable';
import type { CsvRow } from './splitRows';

/** The two cells that an unquoted comma makes of `499,90 €` or `$1,299.00`. */
const AMOUNT_START_PATTERN = /^[^\d.]{0,4}\d+(?:[. ]\d{3})*$/;
const AMOUNT_END_PATTERN = /^(?:\d{1,2}|\d{3}(?:\.\d+)?) ?(?:[$€£¥₩円元원]|[A-Z]{3})?$/;

/**
 * Two adjacent numbers can also be a target and a saved amount, so they count as one split amount
 * only with further evidence.
 */
function hasSplitAmount(table: CsvTable, row: CsvRow, hasUnevenRows: boolean): boolean {
  const { columns, headerRow } = table;
  return AMOUNT_COLUMNS.some((column) => {
    const index = columns[column]?.index;
    if (index === undefined) return false;
    const [amountCell = '', nextCell = ''] = row.cells.slice(index, index + 2);
    if (!AMOUNT_START_PATTERN.test(amountCell) || !AMOUNT_END_PATTERN.test(nextCell)) return false;

    const hasExtraCell = row.cells.length > headerRow.cells.length;
    const hasLeadingZero = /^0\d/.test(nextCell);
    const isNumberUnexpected =
      headerRow.cells[index + 1] === '' ||
      [columns.title, columns.category, columns.notes].some((cell) => cell?.index === index + 1);
    return hasExtraCell || hasLeadingZero || (hasUnevenRows && isNumberUnexpected);
  });
}

/** Returns the rows in which an unquoted delimiter has moved cells out of their columns. */
export function findShiftedRows(table: CsvTable): Set<CsvRow> {
  const columnCount = table.headerRow.cells.length;
  // A spreadsheet quotes its cells and writes rows of equal length.
  const hasUnevenRows = table.rows.some((row) => row.cells.length !== columnCount);
  return new Set(
    table.rows.filter(
      (row) =>
        row.cells.slice(columnCount).some((cell) => cell !== '') ||
        (table.delimiter === ',' && hasSplitAmount(table, row, hasUnevenRows)),
    ),
  );
}
