import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Deposit } from '../model';

const getSavedTotals = memoizeByIdentity(
  (deposits: readonly Deposit[]): ReadonlyMap<string, number> => {
    const totalsByWishId = new Map<string, number>();
    for (const { wishId, amountMinor } of deposits) {
      totalsByWishId.set(wishId, (totalsByWishId.get(wishId) ?? 0) + amountMinor);
    }
    return totalsByWishId;
  },
);

/** Runs in constant time after one pass per deposits array. */
export function getSavedMinor(deposits: readonly Deposit[], wishId: string): number {
  return getSavedTotals(deposits).get(wishId) ?? 0;
}
