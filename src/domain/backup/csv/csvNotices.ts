import { getMinorUnits } from '../../money/currency';
import type { ImportNotice } from '../importResult';
import { isAmbiguousAmount } from './csvAmounts';
import { isAmbiguousCurrency } from './csvCurrency';
import { hasAmbiguousYear, isAmbiguousDate } from './csvDates';
import { getCellText, listIgnoredColumns, type CsvTable } from './csvTable';
import type { FileFormat, WishRow } from './parseWishRow';

function findAmbiguousCurrency(
  wishRows: readonly WishRow[],
  { defaultCurrency }: FileFormat,
): ImportNotice | null {
  for (const { rowCurrency } of wishRows) {
    const { currency, markerTexts } = rowCurrency;
    const [text] = markerTexts;
    if (text && currency !== defaultCurrency && isAmbiguousCurrency(rowCurrency)) {
      return { noticeCode: 'ambiguousCurrency', text, currency };
    }
  }
  return null;
}

function findAmbiguousAmount(
  wishRows: readonly WishRow[],
  { columns, amountFormat }: FileFormat,
): ImportNotice | null {
  if (!amountFormat.isAssumed) return null;
  const example = wishRows
    .flatMap(({ source, fields: { currency, targetMinor }, savedMinor }) => [
      { text: getCellText(columns, source, 'target'), amountMinor: targetMinor ?? 0, currency },
      { text: getCellText(columns, source, 'saved'), amountMinor: savedMinor, currency },
    ])
    .find(({ text, currency }) => getMinorUnits(currency) > 0 && isAmbiguousAmount(text));
  return example ? { noticeCode: 'ambiguousAmount', ...example } : null;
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
    findAmbiguousAmount(wishRows, fileFormat),
    findAmbiguousDate(wishRows, fileFormat),
    shortenedRows.length > 0
      ? { noticeCode: 'titlesShortened', count: shortenedRows.length }
      : null,
    table.totalRow && { noticeCode: 'totalRowSkipped', rowNumber: table.totalRow.rowNumber },
    columnNames.length > 0 ? { noticeCode: 'columnsIgnored', columnNames } : null,
  ];
  return notices.filter((notice) => notice !== null);
}
