import { getSavedMinor } from '../deposits/savedTotals';
import { memoizeByIdentity } from '../memoizeByIdentity';
import type { AppData, Wish, WishState } from '../model';
import { calculateProgress } from '../money/progress';

export const countWishesByState = memoizeByIdentity(
  (wishes: readonly Wish[]): Readonly<Record<WishState, number>> => {
    const counts = { want: 0, owned: 0, letGo: 0 };
    for (const { state } of wishes) counts[state] += 1;
    return counts;
  },
);

/** The null key counts uncategorized wishes. A category without wishes has no entry. */
export const countWishesByCategory = memoizeByIdentity(
  (wishes: readonly Wish[]): ReadonlyMap<string | null, number> => {
    const counts = new Map<string | null, number>();
    for (const { categoryId } of wishes) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
    return counts;
  },
);

/** Counts the wishes in the "want" state that have reached their target. */
export function countFullySavedWishes({ wishes, deposits }: AppData): number {
  return wishes.filter(
    (wish) =>
      wish.state === 'want' &&
      calculateProgress(getSavedMinor(deposits, wish.id), wish.targetMinor).isComplete,
  ).length;
}
