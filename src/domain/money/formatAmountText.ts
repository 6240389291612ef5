import { getMinorUnits, type CurrencyCode } from './currency';
import type { DecimalSeparator } from './parseAmount';

/** Formats amountMinor without grouping or symbol (`1200.00`), for amount fields and CSV cells. */
export function formatAmountText(
  amountMinor: number,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): string {
  const minorUnits = getMinorUnits(currency);
  if (minorUnits === 0) return String(amountMinor);

  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(minorUnits + 1, '0');
  return sign + digits.slice(0, -minorUnits) + decimalSeparator + digits.slice(-minorUnits);
}
