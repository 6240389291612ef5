import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { sortCategories } from '../categories/categoryNames';
import { getSavedMinor } from '../deposits/savedTotals';
import type { AppData, Category, Deposit, Wish, WishState } from '../model';
import { calculateMonthlySavings, type MonthlySaving } from './monthlySavings';
import { CURRENCY_CODES, type CurrencyCode } from '../money/currency';
import { calculatePercent, calculateProgress } from '../money/progress';
import { calculateMonthlyAmount, calculateSavingsPlan } from '../plans/savingsPlan';
import { countWishesByCategory, countWishesByState } from '../wishes/wishCounts';

/** Covers the wishes in the "want" state that have a target. */
interface BudgetTotals {
  wishCount: number;
  targetMinor: number;
  savedMinor: number;
  /** The sum of each wish's remaining amount: the surplus of one does not pay for another. */
  remainingMinor: number;
  overMinor: number;
  percent: number;
}

interface CategoryCount {
  categoryId: string | null;
  count: number;
}

export interface Overview {
  totals: BudgetTotals;
  stateCounts: Record<WishState, number>;
  categoryCounts: CategoryCount[];
  monthlySavings: MonthlySaving[];
  neededPerMonthMinor: number;
  /** The number of wishes with an active savings plan, which neededPerMonthMinor covers. */
  datedWishCount: number;
}

function calculateTotals(wishes: readonly Wish[], deposits: readonly Deposit[]): BudgetTotals {
  const totals = { wishCount: 0, targetMinor: 0, savedMinor: 0, remainingMinor: 0, overMinor: 0 };
  for (const { id, state, targetMinor } of wishes) {
    if (state !== 'want' || targetMinor === null) continue;
    const savedMinor = getSavedMinor(deposits, id);
    const { remainingMinor, overMinor } = calculateProgress(savedMinor, targetMinor);
    totals.wishCount += 1;
    totals.targetMinor += targetMinor;
    totals.savedMinor += savedMinor;
    totals.remainingMinor += remainingMinor;
    totals.overMinor += overMinor;
  }
  const percent = calculatePercent(totals.targetMinor - totals.remainingMinor, totals.targetMinor);
  return { ...totals, percent };
}

/** Largest count first; ties keep the category order, with uncategorized wishes last. */
function listCategoryCounts(
  wishes: readonly Wish[],
  categories: readonly Category[],
): CategoryCount[] {
  const countsByCategoryId = countWishesByCategory(wishes);
  const categoryCounts = [...sortCategories(categories).map((category) => category.id), null]
    .map((categoryId) => ({ categoryId, count: countsByCategoryId.get(categoryId) ?? 0 }))
    .filter(({ count }) => count > 0);
  return sortBy(categoryCounts, ({ count }) => -count);
}

/** Returns the monthly amount of each active savings plan, including the weekly plans. */
function listMonthlyAmounts(
  wishes: readonly Wish[],
  deposits: readonly Deposit[],
  now: Date,
): number[] {
  return wishes.flatMap((wish) => {
    const savedMinor = getSavedMinor(deposits, wish.id);
    const plan = calculateSavingsPlan(wish, savedMinor, now);
    if (plan?.status !== 'active') return [];
    const { remainingMinor } = calculateProgress(savedMinor, wish.targetMinor);
    return [calculateMonthlyAmount(remainingMinor, plan.targetDate, now)];
  });
}

/** Returns the currencies of wishes in any state, the default currency first. */
export function listCurrenciesInUse({ wishes, settings }: AppData): CurrencyCode[] {
  const usedCurrencies = new Set(wishes.map((wish) => wish.currency));
  const currencies = CURRENCY_CODES.filter((currency) => usedCurrencies.has(currency));
  return sortBy(currencies, (currency) => currency !== settings.defaultCurrency);
}

export function calculateOverview(data: AppData, currency: CurrencyCode, now: Date): Overview {
  const wishes = data.wishes.filter((wish) => wish.currency === currency);
  const monthlyAmounts = listMonthlyAmounts(wishes, data.deposits, now);
  return {
    totals: calculateTotals(wishes, data.deposits),
    stateCounts: countWishesByState(wishes),
    categoryCounts: listCategoryCounts(wishes, data.categories),
    monthlySavings: calculateMonthlySavings(wishes, data.deposits, now),
    neededPerMonthMinor: sum(monthlyAmounts),
    datedWishCount: monthlyAmounts.length,
  };
}
