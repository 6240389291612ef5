import uniqBy from 'lodash/uniqBy';

import { getMinorUnits } from '../../money/currency';
import type { ImportNotice } from '../importResult';
import { AMOUNT_COLUMNS } from './columns';
import { isAmbiguousAmount } from './csvAmounts';
import { isAmbiguousCurrency } from './csvCurrency';
import { hasAmbiguousYear, isAmbiguousDate } from './csvDates';
import { getCellText, listIgnoredColumns, type CsvTable } from './csvTable';
import type { FileFormat, WishRow } from './parseWishRow';
import { findSplitAmount } from './shiftedRows';

function findAmbiguousCurrency(
  wishRows: readonly WishRow[],
  { defaultCurrency }: FileFormat,
): ImportNotice | null {
  const rowCurrencies = wishRows
    .map(({ rowCurrency }) => rowCurrency)
    .filter(({ currency }) => currency !== defaultCurrency);
  const example = uniqBy(rowCurrencies, ({ markerTexts }) =>
    markerTexts.join().replace(/\d/g, ''),
  ).find(isAmbiguousCurrency);
  if (!example) return null;
  const [text = ''] = example.markerTexts;
  return { noticeCode: 'ambiguousCurrency', text, currency: example.currency };
}

/** Finds an amount whose separator was assumed, or whose decimals may be in the next cell. */
function findAmbiguousAmount(
  table: CsvTable,
  wishRows: readonly WishRow[],
  { amountFormat }: FileFormat,
): ImportNotice | null {
  for (const { source, fields, savedMinor } of wishRows) {
    for (const column of AMOUNT_COLUMNS) {
      const { currency } = fields;
      const amountMinor = column === 'saved' ? savedMinor : (fields.targetMinor ?? 0);
      const notice = { noticeCode: 'ambiguousAmount', amountMinor, currency } as const;

      const splitAmount = findSplitAmount(table, source, column);
      if (splitAmount?.nextColumnType === 'text') return { ...notice, text: splitAmount.text };
      const text = getCellText(table.columns, source, column);
      const mayHaveDecimals = amountFormat.isAssumed && getMinorUnits(currency) > 0;
      if (mayHaveDecimals && isAmbiguousAmount(text)) return { ...notice, text };
    }
  }
  return null;
}

function findAmbiguousDate(
  wishRows: readonly WishRow[],
  { columns, dateFormat }: FileFormat,
): ImportNotice | null {
  const example = wishRows
    .flatMap(({ source, fields, createdAt }) => [
      { text: getCellText(columns, source, 'reminderAt'), date: fields.reminderAt },
      { text: getCellText(columns, source, 'createdAt'), date: createdAt },
    ])
    .find(({ text }) => hasAmbiguousYear(text) || (dateFormat.isAssumed && isAmbiguousDate(text)));
  if (!example?.date) return null;
  return { noticeCode: 'ambiguousDate', text: example.text, date: example.date };
}

/** Lists what was assumed or adjusted to read wishRows. */
export function listCsvNotices(
  table: CsvTable,
  wishRows: readonly WishRow[],
  fileFormat: FileFormat,
): ImportNotice[] {
  const unmarkedRows = wishRows.filter(({ rowCurrency }) => rowCurrency.markerTexts.length === 0);
  const shortenedRows = wishRows.filter(
    ({ source, fields }) => fields.title !== getCellText(table.columns, source, 'title'),
  );
  const columnNames = listIgnoredColumns(table);
  const currency = fileFormat.defaultCurrency;

  const notices: (ImportNotice | null)[] = [
    unmarkedRows.length > 0
      ? { noticeCode: 'defaultCurrency', count: unmarkedRows.length, currency }
      : null,
    findAmbiguousCurrency(wishRows, fileFormat),
    findAmbiguousAmount(table, wishRows, fileFormat),
    findAmbiguousDate(wishRows, fileFormat),
    shortenedRows.length > 0
      ? { noticeCode: 'titlesShortened', count: shortenedRows.length }
      : null,
    table.totalRow && { noticeCode: 'totalRowSkipped', rowNumber: table.totalRow.rowNumber },
    columnNames.length > 0 ? { noticeCode: 'columnsIgnored', columnNames } : null,
  ];
  return notices.filter((notice) => notice !== null);
}
