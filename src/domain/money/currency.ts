export const CURRENCY_CODES = [
  'CNY',
  'USD',
  'JPY',
  'EUR',
  'GBP',
  'HKD',
  'TWD',
  'KRW',
  'AUD',
  'CAD',
] as const;

export type CurrencyCode = (typeof CURRENCY_CODES)[number];

export function isCurrencyCode(value: unknown): value is CurrencyCode {
  return CURRENCY_CODES.includes(value as CurrencyCode);
}

/** Returns the number of decimal digits of currency. */
export function getMinorUnits(currency: CurrencyCode): 0 | 2 {
  return currency === 'JPY' || currency === 'KRW' ? 0 : 2;
}
