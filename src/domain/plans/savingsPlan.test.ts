import { addDays, addMonths, addWeeks } from 'date-fns';
import * as fc from 'fast-check';

import { buildWish } from '@test/builders';
import { describeInTimeZones } from '@test/describeInTimeZones';

import { toLocalDate } from '../dates/localDate';
import { MAX_AMOUNT_MINOR } from '../limits';
import { calculateSavingsPlan } from './savingsPlan';

const MONTHLY_REMINDER = {
  reminderAt: '2027-01-31T09:00:00.000Z',
  reminderRepeat: { interval: 'monthly', localStart: '2027-01-31T09:00' },
};

function calculatePlan(wishOverrides, { savedMinor = 0, now = new Date(2027, 0, 9, 23, 30) } = {}) {
  return calculateSavingsPlan(buildWish(wishOverrides), savedMinor, now);
}

describeInTimeZones('calculateSavingsPlan', () => {
  it('suggests 35.00 a week for 420.00 remaining from 9 January to 3 April', () => {
    const wish = { targetMinor: 120_000, targetDate: '2027-04-03' };
    expect(calculatePlan(wish, { savedMinor: 78_000 })).toEqual({
      status: 'active',
      amountMinor: 3_500,
      period: 'week',
      targetDate: '2027-04-03',
    });
  });

  it('suggests 16.67 a month for 50.00 over three months with a monthly reminder', () => {
    const wish = { ...MONTHLY_REMINDER, targetMinor: 5_000, targetDate: '2027-04-09' };
    expect(calculatePlan(wish)).toMatchObject({ amountMinor: 1_667, period: 'month' });
  });

  it('suggests ¥334 a week for ¥1,000 over three weeks', () => {
    const wish = { currency: 'JPY', targetMinor: 1_000, targetDate: '2027-01-30' };
    expect(calculatePlan(wish)).toMatchObject({ amountMinor: 334, period: 'week' });
  });

  it.each([
    ['week', '2027-07-08'],
    ['month', '2027-07-09'],
  ])('uses the period %j from 9 January to %s', (period, targetDate) => {
    expect(calculatePlan({ targetDate })).toMatchObject({ period });
  });

  it('counts 31 January to 30 April as three months', () => {
    const wish = { ...MONTHLY_REMINDER, targetMinor: 300, targetDate: '2027-04-30' };
    expect(calculatePlan(wish, { now: new Date(2027, 0, 31) })).toMatchObject({ amountMinor: 100 });
  });

  it.each(['2027-01-09', '2027-01-15'])(
    'suggests the whole amount for %s, under a week away',
    (targetDate) => {
      expect(calculatePlan({ targetMinor: 500, targetDate })).toMatchObject({ amountMinor: 500 });
    },
  );

  it('reports a date before today as passed', () => {
    expect(calculatePlan({ targetDate: '2027-01-08' })).toEqual({
      status: 'passed',
      targetDate: '2027-01-08',
    });
  });

  it.each([
    ['has no date', { targetDate: undefined }],
    ['has no target', { targetMinor: null }],
    ['is fully saved', { targetMinor: 100 }],
    ['is owned', { state: 'owned' }],
  ])('returns null for a wish that %s', (_description, wishOverrides) => {
    expect(
      calculatePlan({ targetDate: '2027-04-03', ...wishOverrides }, { savedMinor: 100 }),
    ).toBeNull();
  });

  it('suggests the smallest amount that reaches the target when paid each period', () => {
    fc.assert(
      fc.property(
        fc.date({ min: new Date(2027, 0, 1), max: new Date(2029, 0, 1), noInvalidDate: true }),
        fc.nat(800),
        fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom({}, MONTHLY_REMINDER),
        (now, dayCount, targetMinor, reminder) => {
          const targetDate = toLocalDate(addDays(now, dayCount));
          const { amountMinor, period } = calculatePlan(
            { ...reminder, targetMinor, targetDate },
            { now },
          );

          // Payments fall at the end of each period; without a whole period there is one, today.
          const addPeriods = period === 'week' ? addWeeks : addMonths;
          let paymentCount = 1;
          while (toLocalDate(addPeriods(now, paymentCount + 1)) <= targetDate) paymentCount += 1;

          expect(amountMinor * paymentCount).toBeGreaterThanOrEqual(targetMinor);
          expect((amountMinor - 1) * paymentCount).toBeLessThan(targetMinor);
        },
      ),
    );
  });
});
