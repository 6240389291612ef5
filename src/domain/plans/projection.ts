import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { parseLocalDate, toLocalDate } from '../dates/localDate';
import { isRegularDeposit } from '../deposits/depositHistory';
import type { Deposit, LocalDate, Wish } from '../model';
import { calculateProgress } from '../money/progress';

const MAX_WINDOW_DAY_COUNT = 90;
/** Keeps two deposits on consecutive days from being extrapolated as a daily rate. */
const MIN_WINDOW_DAY_COUNT = 30;
const MIN_DEPOSIT_COUNT = 2;
const MAX_PROJECTED_DAY_COUNT = 100 * 365;

/** The window omits the days before the first deposit, which would understate a new wish's rate. */
function countWindowDays(history: readonly Deposit[], now: Date): number {
  const firstDate = history.reduce(
    (earliestDate, { date }) => (date < earliestDate ? date : earliestDate),
    toLocalDate(now),
  );
  const dayCount = differenceInCalendarDays(now, parseLocalDate(firstDate)) + 1;
  return clamp(dayCount, MIN_WINDOW_DAY_COUNT, MAX_WINDOW_DAY_COUNT);
}

/**
 * Extrapolates the net saving of the last 90 days to the date on which the target is reached.
 * history is all deposits of wish. Returns null for a wish with a targetDate, which has a plan.
 */
export function projectCompletionDate(
  wish: Wish,
  history: readonly Deposit[],
  now: Date,
): LocalDate | null {
  const { remainingMinor } = calculateProgress(sumBy(history, 'amountMinor'), wish.targetMinor);
  if (wish.state !== 'want' || wish.targetDate !== undefined || remainingMinor === 0) return null;

  const windowDayCount = countWindowDays(history, now);
  const startDate = toLocalDate(addDays(now, 1 - windowDayCount));
  const endDate = toLocalDate(now);
  const recentDeposits = history.filter(
    (deposit) => isRegularDeposit(deposit) && deposit.date >= startDate && deposit.date <= endDate,
  );
  const netMinor = sumBy(recentDeposits, 'amountMinor');
  const depositCount = recentDeposits.filter((deposit) => deposit.amountMinor > 0).length;
  if (depositCount < MIN_DEPOSIT_COUNT || netMinor <= 0) return null;

  const dayCount = Math.ceil((remainingMinor * windowDayCount) / netMinor);
  return dayCount > MAX_PROJECTED_DAY_COUNT ? null : toLocalDate(addDays(now, dayCount));
}
