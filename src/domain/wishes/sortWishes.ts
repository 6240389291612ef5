import sortBy from 'lodash/sortBy';

import { getSavedMinor } from '../deposits/savedTotals';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { PRIORITIES, type AppData, type Wish } from '../model';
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
  /** Ascending keys, most significant first; false sorts before true. */
  sortKeys: ((wish: Wish) => boolean | number | string)[];
  /** The input besides the wishes that the keys read. A different value invalidates the cache. */
  dependency?: unknown;
}

const MILLISECONDS_PER_MINUTE = 60_000;

/** Pinned wishes first, then by sortIndex. */
export const sortInHomeOrder = memoizeByIdentity((wishes: readonly Wish[]): readonly Wish[] =>
  [...wishes].sort(
    (left, right) => Number(right.pinned) - Number(left.pinned) || left.sortIndex - right.sortIndex,
  ),
);

/** Returns a sortIndex that precedes all wishes of the pinned or the unpinned group. */
export function getTopSortIndex(wishes: readonly Wish[], pinned: boolean): number {
  const topWish = sortInHomeOrder(wishes).find((wish) => wish.pinned === pinned);
  return topWish ? topWish.sortIndex - 1 : 0;
}

function createSortRule(
  { deposits, settings }: AppData,
  sortOrder: Exclude<SortOrder, 'manual'>,
  now: Date,
): SortRule {
  switch (sortOrder) {
    case 'priority':
      return { sortKeys: [(wish) => -PRIORITIES.indexOf(wish.priority)] };
    case 'target':
      return {
        sortKeys: [
          (wish) => wish.targetMinor === null,
          (wish) => wish.currency !== settings.defaultCurrency,
          (wish) => wish.currency,
          (wish) => -(wish.targetMinor ?? 0),
        ],
        dependency: settings.defaultCurrency,
      };
    case 'progress':
      return {
        sortKeys: [
          (wish) => wish.targetMinor === null,
          (wish) => -calculatePercent(getSavedMinor(deposits, wish.id), wish.targetMinor),
        ],
        dependency: deposits,
      };
    case 'created':
      return { sortKeys: [(wish) => -Date.parse(wish.createdAt)] };
    case 'reminder':
      return {
        sortKeys: [
          (wish) => wish.reminderAt === null,
          (wish) => getNextOccurrence(wish, now)?.getTime() ?? Infinity,
        ],
        dependency: Math.floor(now.getTime() / MILLISECONDS_PER_MINUTE),
      };
  }
}

const getSortCache = memoizeByIdentity(
  (_wishes: readonly Wish[]) =>
    new Map<SortOrder, { dependency: unknown; sortedWishes: readonly Wish[] }>(),
);

/** Pinned wishes come first, wishes without the sorted value last, and ties keep home order. */
export function sortWishes(data: AppData, sortOrder: SortOrder, now: Date): readonly Wish[] {
  const homeWishes = sortInHomeOrder(data.wishes);
  if (sortOrder === 'manual') return homeWishes;

  const { sortKeys, dependency } = createSortRule(data, sortOrder, now);
  const cache = getSortCache(data.wishes);
  const cacheEntry = cache.get(sortOrder);
  if (cacheEntry && cacheEntry.dependency === dependency) return cacheEntry.sortedWishes;

  const sortedWishes = sortBy(homeWishes, [(wish) => !wish.pinned, ...sortKeys]);
  cache.set(sortOrder, { dependency, sortedWishes });
  return sortedWishes;
}
