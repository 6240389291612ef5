import { AMOUNT_COLUMNS, type ColumnMap } from './columns';
import { getCellText } from './csvTable';
import { InvalidRowError } from './InvalidRowError';
import type { CsvRow } from './splitRows';
import { CURRENCY_CODES, type CurrencyCode } from '../../money/currency';
import { findCurrencyMarker } from '../../money/currencySymbols';

export interface RowCurrency {
  currency: CurrencyCode;
  /** The cells and header units that name the currency. Empty when it is the default currency. */
  markerTexts: string[];
}

/** Abbreviations in a header such as `Price (incl. VAT)` that look like currency codes. */
const PRICE_REMARK_PATTERN = /\b(?:VAT|TAX|GST|TTC|TVA|IVA|UVP|RRP|NET|INC|EST|AVG|MIN|MAX|PER)\b/g;

/** An amount names its own currency, or else leaves that to its header. */
function listMarkerTexts(columns: ColumnMap, row: CsvRow, defaultCurrency: CurrencyCode): string[] {
  const hasMarker = (text: string): boolean => findCurrencyMarker(text, defaultCurrency) !== null;
  const amounts = AMOUNT_COLUMNS.map((column) => ({
    text: getCellText(columns, row, column),
    unitText: columns[column]?.unitText.replace(PRICE_REMARK_PATTERN, '') ?? '',
  }));
  const markerTexts = [
    getCellText(columns, row, 'currency'),
    ...amounts
      .filter(({ text }) => /[\d０-９]/.test(text))
      .map(({ text, unitText }) => [text, unitText].find(hasMarker) ?? ''),
  ].filter((text) => text !== '');
  if (markerTexts.length > 0) return markerTexts;

  const headerUnit = amounts.map(({ unitText }) => unitText).find(hasMarker);
  return headerUnit ? [headerUnit] : [];
}

/** Throws an InvalidRowError unless all markers in the row name one supported currency. */
export function resolveRowCurrency(
  columns: ColumnMap,
  row: CsvRow,
  defaultCurrency: CurrencyCode,
): RowCurrency {
  const markerTexts = listMarkerTexts(columns, row, defaultCurrency);
  let currency: CurrencyCode | null = null;
  for (const text of markerTexts) {
    const marker = findCurrencyMarker(text, currency ?? defaultCurrency);
    if (marker === null || 'unsupportedMarker' in marker) {
      const value = marker?.unsupportedMarker ?? text;
      throw new InvalidRowError({ errorCode: 'unsupportedCurrency', value });
    }
    if (currency !== null && marker.currency !== currency) {
      throw new InvalidRowError({ errorCode: 'currencyMismatch', value: text });
    }
    currency = marker.currency;
  }
  return { currency: currency ?? defaultCurrency, markerTexts };
}

/** Returns true when the markers, such as `$` or `¥`, fit another currency as well. */
export function isAmbiguousCurrency({ currency, markerTexts }: RowCurrency): boolean {
  if (markerTexts.includes(currency)) return false;
  return CURRENCY_CODES.some((candidate) => {
    const marker = findCurrencyMarker(markerTexts.join(' '), candidate);
    return marker !== null && 'currency' in marker && marker.currency !== currency;
  });
}
