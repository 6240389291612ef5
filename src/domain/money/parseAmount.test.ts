import * as fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from '../limits';
import { LANGUAGES } from '../settings';
import { CURRENCY_CODES, getMinorUnits } from './currency';
import { formatAmountText } from './formatAmountText';
import { parseAmount, parseAmountResult } from './parseAmount';

const SEPARATORS = ['.', ','] as const;

describe('parseAmount', () => {
  it.each([
    ['4.35', 'USD', '.', 435],
    ['.5', 'USD', '.', 50],
    ['25,000', 'USD', '.', 2_500_000],
    ['3.000', 'EUR', ',', 300_000],
    ['$1,200', 'USD', '.', 120_000],
    ['-110.7 €', 'EUR', '.', -11_070],
    ['\u2212100,00', 'EUR', ',', -10_000],
    ['１２５００', 'JPY', '.', 12_500],
    ['12,500円', 'JPY', '.', 12_500],
    ['￥１２，５００', 'JPY', '.', 12_500],
    ['12500.00', 'JPY', '.', 12_500],
    ['15,000원', 'KRW', '.', 15_000],
  ] as const)('parses %j in %s with separator %j as %d', (text, currency, separator, expected) => {
    expect(parseAmount(text, currency, separator)).toBe(expected);
  });

  describe.each(SEPARATORS)('with decimal separator %j', (separator) => {
    it.each([
      ['12,5', 1_250],
      ['12.50', 1_250],
      ['12。5', 1_250],
      ['12.', 1_200],
      ['+12', 1_200],
      [' 007 ', 700],
      ['-0', 0],
      ['0.500', 50],
      ['1200.000', 120_000],
      ['1,234.56', 123_456],
      ['1.234,56', 123_456],
      ['1 234,56', 123_456],
      ['1\u00a0234,56', 123_456],
      ['1\u202f234,56', 123_456],
      ['1\u3000234,56', 123_456],
      ["1'234.56", 123_456],
      ['1’234.56', 123_456],
      ['1.234.567', 123_456_700],
      ['1,234,567', 123_456_700],
      ['\u200e12.50', 1_250],
      ['999,999,999.99', MAX_AMOUNT_MINOR],
    ])('parses %j as %d', (text, expected) => {
      expect(parseAmount(text, 'EUR', separator)).toBe(expected);
    });

    it.each([
      ['US$ 1,200.00', 'USD', 120_000],
      ['US $12.99', 'USD', 1_299],
      ['USD$5', 'USD', 500],
      ['5 usd', 'USD', 500],
      ['-$5.00', 'USD', -500],
      ['$-5.00', 'USD', -500],
      ['$.99', 'USD', 99],
      ['1.200,00 EUR', 'EUR', 120_000],
      ['NT$300', 'TWD', 30_000],
      ['NT$300元', 'TWD', 30_000],
      ['$5 CAD', 'CAD', 500],
      ['$5', 'HKD', 500],
      ['¥5', 'CNY', 500],
      ['¥5', 'JPY', 5],
    ] as const)('accepts the marker in %j for %s', (text, currency, expected) => {
      expect(parseAmount(text, currency, separator)).toBe(expected);
    });

    it.each([
      ['€5', 'USD'],
      ['$5', 'EUR'],
      ['HK$5', 'USD'],
      ['S$10.50', 'USD'],
      ['$5 CAD', 'USD'],
      ['5円', 'CNY'],
    ] as const)('rejects the marker in %j for %s', (text, currency) => {
      expect(parseAmount(text, currency, separator)).toBeNull();
    });

    it.each([
      ...['', ' ', '.', ',', '-', '$', '12abc', '1e5', '5万', '5万円', '5k', '0x10', 'Infinity'],
      ...['1.2.3', '1,23,4', '1,234,56', '12 34', '1 234,567.89', '1..2', '5..', '.,5', '.5.'],
      ...['--5', '+-5', '5-', '10-20', '(5)', '5%', '$$5', '12²', '1½'],
    ])('reports %j as invalid in every currency', (text) => {
      for (const currency of CURRENCY_CODES) {
        expect(parseAmountResult(text, currency, separator)).toEqual({
          isValid: false,
          errorCode: 'invalidAmount',
        });
      }
    });
  });

  it.each([
    ['3.456', 'USD', '.', 'tooManyDecimals'],
    ['3.000', 'USD', '.', 'tooManyDecimals'],
    ['25,000', 'EUR', ',', 'tooManyDecimals'],
    ['0,125', 'USD', '.', 'tooManyDecimals'],
    ['1 234,567', 'USD', '.', 'tooManyDecimals'],
    ['100.5', 'JPY', '.', 'noDecimals'],
    ['12.000', 'KRW', '.', 'noDecimals'],
    ['1000000000', 'USD', '.', 'amountLimit'],
    ['-100000000000', 'JPY', '.', 'amountLimit'],
    ['9'.repeat(30), 'USD', '.', 'amountLimit'],
  ] as const)(
    'reports %j in %s with separator %j as %s',
    (text, currency, separator, errorCode) => {
      expect(parseAmountResult(text, currency, separator)).toEqual({ isValid: false, errorCode });
    },
  );
});

const REGIONAL_LOCALES = ['en-GB', 'en-AU', 'en-CA', 'en-IN', 'de-AT', 'de-CH', 'fr-CA', 'zh-HK'];

describe.each([...LANGUAGES, ...REGIONAL_LOCALES])('amount round trip in locale %s', (locale) => {
  const separator = new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.';
  const amountArbitrary = fc
    .integer({ min: 1, max: String(MAX_AMOUNT_MINOR).length })
    .chain((digitCount) => fc.integer({ min: 1 - 10 ** digitCount, max: 10 ** digitCount - 1 }));

  function assertRoundTrip(currency, formatText) {
    fc.assert(
      fc.property(amountArbitrary, (amountMinor) => {
        expect(parseAmount(formatText(amountMinor), currency, separator)).toBe(amountMinor);
      }),
      { numRuns: 50 },
    );
  }

  it('parses the text of an amount field back to the amount in each currency', () => {
    for (const currency of CURRENCY_CODES) {
      assertRoundTrip(currency, (amountMinor) =>
        formatAmountText(amountMinor, currency, separator),
      );
    }
  });

  it('parses Intl currency text back to the amount in each currency', () => {
    for (const currency of CURRENCY_CODES) {
      const { format } = new Intl.NumberFormat(locale, { style: 'currency', currency });
      assertRoundTrip(currency, (amountMinor) =>
        format(amountMinor / 10 ** getMinorUnits(currency)),
      );
    }
  });
});
