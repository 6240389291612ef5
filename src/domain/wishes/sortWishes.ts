import { getSavedMinor } from '../deposits/savedTotals';
import { MAX_AMOUNT_MINOR } from '../limits';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { PRIORITIES, type AppData, type Deposit, type Wish } from '../model';
import { CURRENCY_CODES, type CurrencyCode } from '../money/currency';
import { calculatePercent } from '../money/progress';
import { getNextOccurrence } from '../reminders/occurrences';

export const SORT_ORDERS = [
  'manual',
  'priority',
  'target',
  'progress',
  'created',
  'reminder',
] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

interface SortRule {
  /** A lower rank sorts first. */
  getRank: (wish: Wish) => number;
  /** What getRank reads besides the wish. A different value invalidates the cached order. */
  dependency?: unknown;
}

const MILLISECONDS_PER_MINUTE = 60_000;
const MISSING_VALUE_RANK = Number.MAX_SAFE_INTEGER;
const PAST_REMINDER_RANK = MISSING_VALUE_RANK - 1;

/** Pinned wishes first, then by sortIndex. */
export const sortInHomeOrder = memoizeByIdentity((wishes: readonly Wish[]): readonly Wish[] =>
  sortByRank(wishes, (wish) => wish.sortIndex),
);

/** Returns a sortIndex that precedes all wishes of the pinned or the unpinned group. */
export function getTopSortIndex(wishes: readonly Wish[], pinned: boolean): number {
  const topWish = sortInHomeOrder(wishes).find((wish) => wish.pinned === pinned);
  return topWish ? topWish.sortIndex - 1 : 0;
}

/** Gives each currency its own range of ranks, defaultCurrency first; larger targets lead. */
function getTargetRank({ currency, targetMinor }: Wish, defaultCurrency: CurrencyCode): number {
  if (targetMinor === null) return MISSING_VALUE_RANK;
  const currencyIndex = currency === defaultCurrency ? -1 : CURRENCY_CODES.indexOf(currency);
  return currencyIndex * (MAX_AMOUNT_MINOR + 1) - targetMinor;
}

function getProgressRank({ id, targetMinor }: Wish, deposits: readonly Deposit[]): number {
  if (targetMinor === null) return MISSING_VALUE_RANK;
  return -calculatePercent(getSavedMinor(deposits, id), targetMinor);
}

function getReminderRank(wish: Wish, now: Date): number {
  if (wish.reminderAt === null) return MISSING_VALUE_RANK;
  return getNextOccurrence(wish, now)?.getTime() ?? PAST_REMINDER_RANK;
}

function createSortRule(
  { deposits, settings }: AppData,
  sortOrder: Exclude<SortOrder, 'manual'>,
  now: Date,
): SortRule {
  switch (sortOrder) {
    case 'priority':
      return { getRank: (wish) => -PRIORITIES.indexOf(wish.priority) };
    case 'target':
      return {
        getRank: (wish) => getTargetRank(wish, settings.defaultCurrency),
        dependency: settings.defaultCurrency,
      };
    case 'progress':
      return { getRank: (wish) => getProgressRank(wish, deposits), dependency: deposits };
    case 'created':
      return { getRank: (wish) => -Date.parse(wish.createdAt) };
    case 'reminder':
      return {
        getRank: (wish) => getReminderRank(wish, now),
        dependency: Math.floor(now.getTime() / MILLISECONDS_PER_MINUTE),
      };
  }
}

function sortByRank(wishes: readonly Wish[], getRank: SortRule['getRank']): Wish[] {
  return wishes
    .map((wish) => ({ wish, groupIndex: wish.pinned ? 0 : 1, rank: getRank(wish) }))
    .sort((left, right) => left.groupIndex - right.groupIndex || left.rank - right.rank)
    .map(({ wish }) => wish);
}

const getSortCache = memoizeByIdentity(
  (_wishes: readonly Wish[]) =>
    new Map<SortOrder, { dependency: unknown; sortedWishes: readonly Wish[] }>(),
);

/** Pinned wishes come first, wishes without the sorted value last, and ties keep home order. */
export function sortWishes(data: AppData, sortOrder: SortOrder, now: Date): readonly Wish[] {
  const homeWishes = sortInHomeOrder(data.wishes);
  if (sortOrder === 'manual') return homeWishes;

  const { getRank, dependency } = createSortRule(data, sortOrder, now);
  const cache = getSortCache(data.wishes);
  const cacheEntry = cache.get(sortOrder);
  if (cacheEntry && cacheEntry.dependency === dependency) return cacheEntry.sortedWishes;

  const sortedWishes = sortByRank(homeWishes, getRank);
  cache.set(sortOrder, { dependency, sortedWishes });
  return sortedWishes;
}
