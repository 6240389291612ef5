import { MAX_CATEGORY_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../limits';
import type { Timestamp, Wish } from '../../model';
import { normalizeLink } from '../../wishes/link';
import { exceedsLength } from '../textLength';
import { shortenTitle } from '../wishFields';
import { parseBoolean, parsePriority, parseState } from './cellKeywords';
import type { ColumnMap, CsvColumn } from './columns';
import { parseAmountCell, type AmountFormat } from './csvAmounts';
import { resolveRowCurrency, type RowCurrency } from './csvCurrency';
import { parseDateCell, type DateFormat } from './csvDates';
import { getCellText } from './csvTable';
import { InvalidRowError } from './InvalidRowError';
import type { CsvRow } from './splitRows';

/** What is decided once for all rows of a file. */
export interface FileFormat {
  columns: ColumnMap;
  amountFormat: AmountFormat;
  dateFormat: DateFormat;
  defaultCurrency: Wish['currency'];
}

export interface WishRow {
  source: CsvRow;
  fields: Pick<
    Wish,
    | 'title'
    | 'notes'
    | 'targetMinor'
    | 'currency'
    | 'link'
    | 'state'
    | 'priority'
    | 'pinned'
    | 'reminderAt'
  >;
  /** id and categoryName are '' for a blank cell. */
  id: string;
  categoryName: string;
  savedMinor: number;
  createdAt: Timestamp | null;
  rowCurrency: RowCurrency;
}

function assertLength(
  columns: ColumnMap,
  column: CsvColumn,
  text: string,
  maxLength: number,
): void {
  if (!exceedsLength(text, maxLength)) return;
  // Notes without a column hold only a shortened title.
  const fieldName = (columns[column] ?? columns.title)?.text;
  throw new InvalidRowError({ errorCode: 'textTooLong', fieldName, maxLength });
}

/** Throws an InvalidRowError for the first invalid cell. */
export function parseWishRow(row: CsvRow, fileFormat: FileFormat): WishRow {
  const { columns, amountFormat, dateFormat, defaultCurrency } = fileFormat;
  const getText = (column: CsvColumn): string => getCellText(columns, row, column);
  const parseDate = (text: string): Timestamp | null => parseDateCell(text, dateFormat.dateOrder);

  /** Returns null for a blank cell. */
  function parseCell<T>(column: CsvColumn, parseText: (text: string) => T | null): T | null {
    const text = getText(column);
    if (text === '') return null;
    const value = parseText(text);
    if (value !== null) return value;
    throw new InvalidRowError(
      column === 'link'
        ? { errorCode: 'invalidLink', value: text }
        : { errorCode: 'invalidField', fieldName: columns[column]?.text },
    );
  }

  const { title, notes } = shortenTitle(getText('title'), getText('notes'));
  if (title === '') throw new InvalidRowError({ errorCode: 'missingTitle' });
  assertLength(columns, 'notes', notes, MAX_NOTES_LENGTH);
  assertLength(columns, 'category', getText('category'), MAX_CATEGORY_NAME_LENGTH);

  const rowCurrency = resolveRowCurrency(columns, row, defaultCurrency);
  const { currency } = rowCurrency;
  const { decimalSeparator } = amountFormat;
  const targetMinor = parseAmountCell(getText('target'), currency, decimalSeparator);
  const savedMinor = parseAmountCell(getText('saved'), currency, decimalSeparator) ?? 0;
  if (targetMinor !== null && targetMinor < 0) {
    throw new InvalidRowError({ errorCode: 'invalidAmount', value: getText('target') });
  }
  if (savedMinor < 0) throw new InvalidRowError({ errorCode: 'savedBelowZero' });

  return {
    source: row,
    fields: {
      title,
      notes,
      targetMinor,
      currency,
      link: parseCell('link', normalizeLink),
      state: parseCell('state', parseState) ?? 'want',
      priority: parseCell('priority', parsePriority) ?? 'medium',
      pinned: parseCell('pinned', parseBoolean) === 'true',
      reminderAt: parseCell('reminderAt', parseDate),
    },
    id: getText('id'),
    categoryName: getText('category'),
    savedMinor,
    createdAt: parseCell('createdAt', parseDate),
    rowCurrency,
  };
}
