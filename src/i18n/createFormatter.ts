import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { type CurrencyCode, getMinorUnits } from '@/domain/money/currency';

/** A date format shows the year only when it differs from the year of now. */
export interface Formatter {
  formatMoney(amountMinor: number, currency: CurrencyCode): string;
  /** Omits the decimals of a whole amount: `$35`. */
  formatShortMoney(amountMinor: number, currency: CurrencyCode): string;
  getCurrencyAffixes(currency: CurrencyCode): { prefix: string; suffix: string };
  /** percent is from 0 to 100. */
  formatPercent(percent: number): string;
  formatCount(count: number): string;
  formatFileSize(byteCount: number): string;
  formatDate(date: Date, now: Date): string;
  formatDateTime(date: Date, now: Date): string;
  formatMonth(date: Date, now: Date): string;
  formatShortMonth(date: Date): string;
}

type DateFormatFunction = (date: Date, now: Date) => string;

/** Intl objects are slow to construct on Hermes, so each is built on first use and then kept. */
export function createFormatter(locale: string): Formatter {
  const getDecimalFormat = once(() => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }));
  const getPercentFormat = once(() => new Intl.NumberFormat(locale, { style: 'percent' }));
  const getCurrencyFormat = memoize(
    (currency: CurrencyCode, digitCount: number) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
    (currency, digitCount) => `${currency}${digitCount}`,
  );

  function createDateFormat(options: Intl.DateTimeFormatOptions): (date: Date) => string {
    // A DateTimeFormat keeps the time zone of its construction, and the device's zone can change.
    const getFormat = memoize((_utcOffset: number) => new Intl.DateTimeFormat(locale, options));
    return (date) => getFormat(date.getTimezoneOffset()).format(date);
  }

  function createYearAwareFormat(options: Intl.DateTimeFormatOptions): DateFormatFunction {
    const formatWithoutYear = createDateFormat(options);
    const formatWithYear = createDateFormat({ ...options, year: 'numeric' });
    return (date, now) =>
      date.getFullYear() === now.getFullYear() ? formatWithoutYear(date) : formatWithYear(date);
  }

  return {
    formatMoney: (amountMinor, currency) =>
      getCurrencyFormat(currency, getMinorUnits(currency)).format(
        toMajorUnits(amountMinor, currency),
      ),
    formatShortMoney(amountMinor, currency) {
      const amount = toMajorUnits(amountMinor, currency);
      const digitCount = Number.isInteger(amount) ? 0 : getMinorUnits(currency);
      return getCurrencyFormat(currency, digitCount).format(amount);
    },
    getCurrencyAffixes(currency) {
      const [prefix = '', suffix = ''] = getCurrencyFormat(currency, 0).format(1).split('1');
      return { prefix: prefix.trim(), suffix: suffix.trim() };
    },
    formatPercent: (percent) => getPercentFormat().format(percent / 100),
    formatCount: (count) => getDecimalFormat().format(count),
    formatFileSize(byteCount) {
      // French counts in octets.
      const unit = locale.startsWith('fr') ? 'o' : 'B';
      if (byteCount >= 1e9) return `${getDecimalFormat().format(byteCount / 1e9)} G${unit}`;
      if (byteCount >= 1e6) return `${getDecimalFormat().format(byteCount / 1e6)} M${unit}`;
      return `${getDecimalFormat().format(Math.ceil(byteCount / 1e3))} K${unit}`;
    },
    formatDate: createYearAwareFormat({ month: 'short', day: 'numeric' }),
    formatDateTime: createYearAwareFormat({
      weekday: 'short',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
    formatMonth: createYearAwareFormat({ month: 'long' }),
    formatShortMonth: createDateFormat({ month: 'short' }),
  };
}

function toMajorUnits(amountMinor: number, currency: CurrencyCode): number {
  return amountMinor / 10 ** getMinorUnits(currency);
}
