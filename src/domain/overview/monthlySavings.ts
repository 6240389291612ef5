import { toLocalDate } from '../dates/localDate';
import { isRegularDeposit } from '../deposits/depositHistory';
import type { Deposit, LocalDate, Wish } from '../model';

export interface MonthlySaving {
  /** The first day of the month. */
  month: LocalDate;
  /** Deposits minus withdrawals, so it can be negative. */
  amountMinor: number;
}

const MONTH_COUNT = 6;

function getYearMonth(date: LocalDate): string {
  return date.slice(0, 'yyyy-MM'.length);
}

/** Sums the regular deposits of wishes for the six months up to the month of now, oldest first. */
export function calculateMonthlySavings(
  wishes: readonly Wish[],
  deposits: readonly Deposit[],
  now: Date,
): MonthlySaving[] {
  const savings = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const monthIndex = now.getMonth() - (MONTH_COUNT - 1) + index;
    return { month: toLocalDate(new Date(now.getFullYear(), monthIndex, 1)), amountMinor: 0 };
  });
  const savingsByYearMonth = new Map(savings.map((saving) => [getYearMonth(saving.month), saving]));

  const wishIds = new Set(wishes.map((wish) => wish.id));
  const startDate = savings[0]?.month ?? '';
  for (const deposit of deposits) {
    if (deposit.date < startDate) continue;
    if (!wishIds.has(deposit.wishId) || !isRegularDeposit(deposit)) continue;
    const saving = savingsByYearMonth.get(getYearMonth(deposit.date));
    if (saving) saving.amountMinor += deposit.amountMinor;
  }
  return savings;
}
