import { buildDeposit, buildWish } from '@test/builders';
import { describeInTimeZones } from '@test/describeInTimeZones';

import { calculateMonthlySavings } from './monthlySavings';

function calculateSavings(...depositOverrides) {
  const deposits = depositOverrides.map((overrides) => buildDeposit(overrides));
  return calculateMonthlySavings([buildWish()], deposits, new Date(2027, 0, 31, 23, 30));
}

describeInTimeZones('calculateMonthlySavings', () => {
  it('returns the net amount of each of the last six months, oldest first', () => {
    const savings = calculateSavings(
      { date: '2027-01-31', amountMinor: 30 },
      { date: '2027-01-01', amountMinor: 20 },
      { date: '2026-12-31', amountMinor: -40 },
      { date: '2026-08-01', amountMinor: 100 },
    );
    expect(savings).toEqual([
      { month: '2026-08-01', amountMinor: 100 },
      { month: '2026-09-01', amountMinor: 0 },
      { month: '2026-10-01', amountMinor: 0 },
      { month: '2026-11-01', amountMinor: 0 },
      { month: '2026-12-01', amountMinor: -40 },
      { month: '2027-01-01', amountMinor: 50 },
    ]);
  });

  it.each([
    { depositType: 'opening' },
    { depositType: 'transfer' },
    { wishId: 'other' },
    { date: '2026-07-31' },
    { date: '2027-02-01' },
  ])('ignores a deposit with %j', (overrides) => {
    expect(calculateSavings(overrides).map(({ amountMinor }) => amountMinor)).toEqual(
      Array(6).fill(0),
    );
  });
});
