import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { parseLocalDate } from '../dates/localDate';
import type { LocalDate, Wish } from '../model';
import { calculateProgress } from '../money/progress';

type SavingsPlan =
  | { status: 'active'; amountMinor: number; period: 'week' | 'month'; targetDate: LocalDate }
  | { status: 'passed'; targetDate: LocalDate };

const MIN_MONTHLY_PLAN_MONTH_COUNT = 6;

/** A month that starts on the 31st ends on the last day of a shorter month, as reminders do. */
function countWholeMonths(now: Date, targetDate: LocalDate): number {
  const targetDay = parseLocalDate(targetDate);
  const monthCount = differenceInCalendarMonths(targetDay, now);
  const isLastMonthPartial = addMonths(now, monthCount).getDate() > targetDay.getDate();
  return isLastMonthPartial ? monthCount - 1 : monthCount;
}

function calculateInstallment(remainingMinor: number, periodCount: number): number {
  return Math.ceil(remainingMinor / Math.max(1, periodCount));
}

/** Returns the amount per whole month that covers remainingMinor by targetDate. */
export function calculateMonthlyAmount(
  remainingMinor: number,
  targetDate: LocalDate,
  now: Date,
): number {
  return calculateInstallment(remainingMinor, countWholeMonths(now, targetDate));
}

/** Returns null unless wish is in the "want" state, has a targetDate and has an amount remaining. */
export function calculateSavingsPlan(
  wish: Wish,
  savedMinor: number,
  now: Date,
): SavingsPlan | null {
  const { targetDate } = wish;
  if (targetDate === undefined || wish.state !== 'want') return null;
  const { remainingMinor } = calculateProgress(savedMinor, wish.targetMinor);
  if (remainingMinor === 0) return null;

  const dayCount = differenceInCalendarDays(parseLocalDate(targetDate), now);
  if (dayCount < 0) return { status: 'passed', targetDate };

  const monthCount = countWholeMonths(now, targetDate);
  const isMonthly =
    monthCount >= MIN_MONTHLY_PLAN_MONTH_COUNT || wish.reminderRepeat?.interval === 'monthly';
  const periodCount = isMonthly ? monthCount : Math.floor(dayCount / 7);
  return {
    status: 'active',
    amountMinor: calculateInstallment(remainingMinor, periodCount),
    period: isMonthly ? 'month' : 'week',
    targetDate,
  };
}
