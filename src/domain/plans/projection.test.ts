import { buildDeposit, buildWish } from '@test/builders';
import { describeInTimeZones } from '@test/describeInTimeZones';

import { MAX_AMOUNT_MINOR } from '../limits';
import { projectCompletionDate } from './projection';

// On 9 January 2027, the last 90 days start on 12 October 2026.
const FIRST_DEPOSIT = buildDeposit({ amountMinor: 4_500, date: '2026-10-12' });
const LAST_DEPOSIT = buildDeposit({ amountMinor: 4_500, date: '2027-01-09' });

function projectDate(history, wishOverrides = {}) {
  const wish = buildWish({ targetMinor: 12_000, ...wishOverrides });
  return projectCompletionDate(wish, history, new Date(2027, 0, 9, 23, 30));
}

describeInTimeZones('projectCompletionDate', () => {
  it('projects 30 days for 30.00 remaining after 90.00 in 90 days', () => {
    expect(projectDate([LAST_DEPOSIT, FIRST_DEPOSIT])).toBe('2027-02-08');
  });

  it('subtracts withdrawals from the rate', () => {
    const withdrawal = buildDeposit({ amountMinor: -3_000, date: '2026-12-01' });
    expect(projectDate([LAST_DEPOSIT, withdrawal, FIRST_DEPOSIT])).toBe('2027-04-09');
  });

  it.each([
    { depositType: 'opening' },
    { depositType: 'transfer' },
    { date: '2026-10-11' },
    { date: '2027-01-10' },
  ] as const)('counts a deposit with %j as saved but not toward the rate', (depositOverrides) => {
    const deposit = buildDeposit({ amountMinor: 2_000, ...depositOverrides });
    expect(projectDate([deposit, LAST_DEPOSIT, FIRST_DEPOSIT])).toBe('2027-01-19');
  });

  it('measures the rate over 45 days when the history is 45 days long', () => {
    expect(projectDate([LAST_DEPOSIT, { ...FIRST_DEPOSIT, date: '2026-11-26' }])).toBe(
      '2027-01-24',
    );
  });

  it('measures the rate over at least 30 days', () => {
    expect(projectDate([LAST_DEPOSIT, { ...FIRST_DEPOSIT, date: '2027-01-08' }])).toBe(
      '2027-01-19',
    );
  });

  it('returns null with fewer than two recent deposits', () => {
    expect(projectDate([LAST_DEPOSIT, { ...FIRST_DEPOSIT, date: '2026-10-11' }])).toBeNull();
  });

  it('returns null without net saving', () => {
    expect(
      projectDate([LAST_DEPOSIT, buildDeposit({ amountMinor: -9_000 }), FIRST_DEPOSIT]),
    ).toBeNull();
  });

  it.each([
    ['has a target date', { targetDate: '2027-04-03' }],
    ['has no target', { targetMinor: null }],
    ['is fully saved', { targetMinor: 9_000 }],
    ['is let go', { state: 'letGo' }],
    ['would take over a century', { targetMinor: MAX_AMOUNT_MINOR }],
  ])('returns null for a wish that %s', (_description, wishOverrides) => {
    expect(projectDate([LAST_DEPOSIT, FIRST_DEPOSIT], wishOverrides)).toBeNull();
  });
});
