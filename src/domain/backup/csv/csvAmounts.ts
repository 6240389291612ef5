import uniq from 'lodash/uniq';

import { InvalidRowError } from './InvalidRowError';
import type { CurrencyCode } from '../../money/currency';
import { normalizeAmountText } from '../../money/normalizeAmountText';
import { parseAmountResult, type DecimalSeparator } from '../../money/parseAmount';

export interface AmountFormat {
  decimalSeparator: DecimalSeparator;
  /** True when no amount in the file reveals the separator, or the amounts contradict each other. */
  isAssumed: boolean;
}

const EXPONENT_PATTERN = /^(-?)(\d)(?:[.,](\d+))?E([+-]\d\d)$/i;

function extractNumberText(text: string): string {
  return /[.,]?\d[\d.,]*/.exec(normalizeAmountText(text))?.[0] ?? '';
}

/** Returns true for `1,200` and `3.000`, where the separator may group digits or start decimals. */
export function isAmbiguousAmount(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(extractNumberText(text));
}

function detectDecimalSeparator(text: string): DecimalSeparator | null {
  const numberText = extractNumberText(text);
  if (/^[\d,]*\.\d{1,2}$|^\d{1,3}(?:,\d{3}){2,}$/.test(numberText)) return '.';
  if (/^[\d.]*,\d{1,2}$|^\d{1,3}(?:\.\d{3}){2,}$/.test(numberText)) return ',';
  return null;
}

/** Decides the decimal separator of a file from all of its amounts. */
export function inferAmountFormat(
  amountTexts: readonly string[],
  fallbackSeparator: DecimalSeparator,
): AmountFormat {
  const separators = uniq(amountTexts.map(detectDecimalSeparator)).filter((item) => item !== null);
  const [decimalSeparator] = separators;
  if (decimalSeparator && separators.length === 1) return { decimalSeparator, isAssumed: false };

  // No supported currency has three decimals, so `1,200` is read as 1200 on every device.
  const hasCommaGroups = amountTexts.some((text) => /[,，]/.test(text) && isAmbiguousAmount(text));
  return { decimalSeparator: hasCommaGroups ? '.' : fallbackSeparator, isAssumed: true };
}

/** Rewrites the scientific format of spreadsheets, `1.20E+03`, as a plain decimal. */
function expandExponent(text: string): string {
  const [, sign, firstDigit, fractionDigits = '', exponentText] = EXPONENT_PATTERN.exec(text) ?? [];
  if (firstDigit === undefined) return text;
  const exponent = Number(exponentText);
  const integerLength = 1 + Math.max(0, exponent);
  const leadingZeros = '0'.repeat(Math.max(0, -exponent));
  // At least four decimals, because exactly three could be read as a digit group.
  const digits = `${leadingZeros}${firstDigit}${fractionDigits}`.padEnd(integerLength + 4, '0');
  return `${sign}${digits.slice(0, integerLength)}.${digits.slice(integerLength)}`;
}

/** A dash stands for zero in the accounting format (`$ -`) and in German prices (`49,- €`). */
function replaceZeroDash(text: string): string {
  return text
    .replace(/^([^\d-]{0,5})-([^\d-]{0,5})$/, '$1 0 $2')
    .replace(/(\d)[.,][-–]+(?!\d)/, '$1');
}

/** Returns minor units, or null for a blank cell. Throws an InvalidRowError. */
export function parseAmountCell(
  text: string,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): number | null {
  if (text === '') return null;
  const result = parseAmountResult(
    replaceZeroDash(expandExponent(text)),
    currency,
    decimalSeparator,
  );
  if (result.isValid) return result.amountMinor;
  throw new InvalidRowError(
    result.errorCode === 'amountLimit'
      ? { errorCode: 'amountLimit' }
      : { errorCode: 'invalidAmount', value: text },
  );
}
