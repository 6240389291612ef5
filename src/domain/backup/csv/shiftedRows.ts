import { AMOUNT_COLUMNS, TEXT_COLUMNS, type AmountColumn, type CsvColumn } from './columns';
import type { CsvTable } from './csvTable';
import type { CsvRow } from './splitRows';

/** An amount cell and the cell after it, which may be one amount with an unquoted comma. */
interface SplitAmount {
  /** The two cells joined by the comma. */
  text: string;
  /** What the column of the second cell holds. A column without a header counts as text. */
  nextColumnType: 'text' | 'amount' | 'other';
  /** True when a third number follows, as in `499,90,0`. */
  precedesNumber: boolean;
}

/** Matches `499,90`, `1.499,90 €` and `$1,299.00`. */
const SPLIT_AMOUNT_PATTERN =
  /^[^\d.,]{0,4}\d+(?:[. ]\d{3})*,(?:\d{1,2}|\d{3}(?:\.\d+)?) ?(?:[$€£¥₩円元원]|[A-Z]{3})?$/;

/** Forms that make no sense as two values: `1,000`, `$1,299` and `499,90 €`. */
const SINGLE_AMOUNT_PATTERNS = [/,0\d/, /^\D+\d\d?,\d{3}/, /^\d.*\D$/];

export function findSplitAmount(
  { delimiter, columns, headerRow }: CsvTable,
  row: CsvRow,
  column: AmountColumn,
): SplitAmount | null {
  const index = columns[column]?.index;
  if (delimiter !== ',' || index === undefined || !row.cells[index + 1]) return null;
  const text = row.cells.slice(index, index + 2).join(',');
  if (!SPLIT_AMOUNT_PATTERN.test(text)) return null;

  const precedesNumber = /^\d/.test(row.cells[index + 2] ?? '');
  const isNextColumn = (candidate: CsvColumn): boolean => columns[candidate]?.index === index + 1;
  if (AMOUNT_COLUMNS.some(isNextColumn)) return { text, precedesNumber, nextColumnType: 'amount' };
  const isText = headerRow.cells[index + 1] === '' || TEXT_COLUMNS.some(isNextColumn);
  return { text, precedesNumber, nextColumnType: isText ? 'text' : 'other' };
}

/** Returns the rows in which an unquoted delimiter has moved cells out of their columns. */
export function findShiftedRows(table: CsvTable): Set<CsvRow> {
  const { headerRow, rows } = table;
  const columnCount = headerRow.cells.length;
  const hasExtraValue = (row: CsvRow): boolean => row.cells.slice(columnCount).some(Boolean);
  const listSplitAmounts = (row: CsvRow): SplitAmount[] =>
    AMOUNT_COLUMNS.flatMap((column) => findSplitAmount(table, row, column) ?? []);

  // A spreadsheet writes rows of equal length, and would have quoted the amount.
  const hasUnequalRowLengths = rows.some((row) => row.cells.length !== columnCount);
  const hasUnquotedAmounts = rows.some(
    (row) => hasExtraValue(row) && listSplitAmounts(row).some((item) => item.precedesNumber),
  );

  /** `499,90` can also be a target and a saved amount, so it takes further evidence. */
  function isSingleAmount(row: CsvRow, { text, nextColumnType }: SplitAmount): boolean {
    if (hasUnquotedAmounts || row.cells.length > columnCount) return true;
    if (nextColumnType === 'other') return false;
    if (nextColumnType === 'text' && hasUnequalRowLengths) return true;
    return SINGLE_AMOUNT_PATTERNS.some((pattern) => pattern.test(text));
  }

  return new Set(
    rows.filter(
      (row) =>
        hasExtraValue(row) || listSplitAmounts(row).some((item) => isSingleAmount(row, item)),
    ),
  );
}
