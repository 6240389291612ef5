import { describeInTimeZones } from '@test/describeInTimeZones';

import { createFormatter } from './createFormatter';

describe('formatMoney', () => {
  it.each([
    ['en-US', 120_000, 'USD', '$1,200.00'],
    ['en-US', 37_500, 'JPY', '¥37,500'],
    ['en-US', 99_999_999_999, 'KRW', '₩99,999,999,999'],
    ['en-US', 99_999_999_999, 'USD', '$999,999,999.99'],
    ['zh-Hant-TW', 30_050, 'TWD', '$300.50'],
    ['de', 123_456, 'EUR', '1.234,56\u00A0€'],
  ] as const)(
    'formats in %s %d minor units of %s as %s',
    (locale, amountMinor, currency, expected) => {
      expect(createFormatter(locale).formatMoney(amountMinor, currency)).toBe(expected);
    },
  );
});

describe('formatShortMoney', () => {
  it.each([
    [3_500, '$35'],
    [3_550, '$35.50'],
  ])('formats %d minor units as %s', (amountMinor, expected) => {
    expect(createFormatter('en-US').formatShortMoney(amountMinor, 'USD')).toBe(expected);
  });
});

describe('getCurrencyAffixes', () => {
  it.each([
    ['en-US', { prefix: '€', suffix: '' }],
    ['fr', { prefix: '', suffix: '€' }],
  ])('positions the symbol for %s', (locale, expected) => {
    expect(createFormatter(locale).getCurrencyAffixes('EUR')).toEqual(expected);
  });
});

// One formatter serves every time zone, as it does when the device's zone changes.
const britishFormatter = createFormatter('en-GB');

describeInTimeZones('formatDate', () => {
  it('puts the day first for en-GB', () => {
    expect(britishFormatter.formatDate(new Date(2027, 3, 3), new Date(2027, 0, 9))).toBe('3 Apr');
  });

  it('adds the year when it differs from the year of now', () => {
    expect(britishFormatter.formatDate(new Date(2026, 3, 3), new Date(2027, 0, 9))).toBe(
      '3 Apr 2026',
    );
  });
});
