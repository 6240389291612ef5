import { formatAmountText } from './formatAmountText';

describe('formatAmountText', () => {
  it.each([
    [120_000, 'USD', '.', '1200.00'],
    [120_050, 'EUR', ',', '1200,50'],
    [30_000, 'TWD', '.', '300.00'],
    [0, 'USD', '.', '0.00'],
    [-5, 'USD', '.', '-0.05'],
    [37_500, 'JPY', '.', '37500'],
    [-100, 'KRW', ',', '-100'],
  ] as const)(
    'formats %d in %s with separator %j as %j',
    (amount, currency, separator, expected) => {
      expect(formatAmountText(amount, currency, separator)).toBe(expected);
    },
  );
});
