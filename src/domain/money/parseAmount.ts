import { MAX_AMOUNT_MINOR } from '../limits';
import { getMinorUnits, type CurrencyCode } from './currency';
import { hasOnlyMarkersOf } from './currencySymbols';
import { normalizeAmountText } from './normalizeAmountText';

export type DecimalSeparator = '.' | ',';
export type AmountErrorCode = 'invalidAmount' | 'tooManyDecimals' | 'noDecimals' | 'amountLimit';

type AmountResult =
  { isValid: true; amountMinor: number } | { isValid: false; errorCode: AmountErrorCode };

/** Captures the text before the number, the number with its separators, and the text after it. */
const AMOUNT_PATTERN = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;
const THOUSANDS_GROUPING_PATTERN = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?(?:,\d{2})+,\d{3}$/;

function isGroupedInteger(text: string): boolean {
  return THOUSANDS_GROUPING_PATTERN.test(text) || INDIAN_GROUPING_PATTERN.test(text);
}

function parseIntegerDigits(text: string): string | null {
  return /^\d*$/.test(text) || isGroupedInteger(text) ? text.replace(/\D/g, '') : null;
}

/** A separator groups digits where the groups are well formed; otherwise it starts the fraction. */
function splitDigits(numberText: string): { integerDigits: string; fractionDigits: string } | null {
  const digits = parseIntegerDigits(numberText);
  if (digits !== null) return { integerDigits: digits, fractionDigits: '' };

  const [, integerText = '', separator, fractionDigits = ''] =
    DECIMAL_PATTERN.exec(numberText) ?? [];
  if (separator === undefined || integerText.includes(separator)) return null;
  const integerDigits = parseIntegerDigits(integerText);
  return integerDigits === null ? null : { integerDigits, fractionDigits };
}

/**
 * Parses a typed amount or a spreadsheet cell into minor units, without floating-point arithmetic.
 * Both `.` and `,` can start a fraction; decimalSeparator only decides texts such as `3.000`.
 */
export function parseAmountResult(
  text: string,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): AmountResult {
  const [, prefix = '', numberText, suffix = ''] =
    AMOUNT_PATTERN.exec(normalizeAmountText(text)) ?? [];
  const markerText = `${prefix.replace(/[+-]/, ' ')} ${suffix}`;
  const digits = numberText && splitDigits(numberText);
  if (!digits || !hasOnlyMarkersOf(markerText, currency)) {
    return { isValid: false, errorCode: 'invalidAmount' };
  }

  const minorUnits = getMinorUnits(currency);
  // With decimalSeparator '.', `3.000` could be meant as 3 or as 3000, so it is rejected too.
  const hasThreeDecimals =
    isGroupedInteger(numberText) && numberText.split(decimalSeparator).length === 2;
  if (hasThreeDecimals || /[1-9]/.test(digits.fractionDigits.slice(minorUnits))) {
    return { isValid: false, errorCode: minorUnits === 0 ? 'noDecimals' : 'tooManyDecimals' };
  }

  const minorDigits = digits.fractionDigits.slice(0, minorUnits).padEnd(minorUnits, '0');
  const magnitudeMinor = Number(digits.integerDigits + minorDigits);
  if (magnitudeMinor > MAX_AMOUNT_MINOR) return { isValid: false, errorCode: 'amountLimit' };

  const isNegative = prefix.includes('-') && magnitudeMinor !== 0;
  return { isValid: true, amountMinor: isNegative ? -magnitudeMinor : magnitudeMinor };
}

/** Returns minor units, or null for text that parseAmountResult rejects. */
export function parseAmount(
  text: string,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): number | null {
  const result = parseAmountResult(text, currency, decimalSeparator);
  return result.isValid ? result.amountMinor : null;
}
