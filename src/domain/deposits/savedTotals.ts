import type { Deposit } from '../model';

type SavedTotals = ReadonlyMap<string, number>;

const totalsByDeposits = new WeakMap<readonly Deposit[], SavedTotals>();

function sumByWishId(deposits: readonly Deposit[], initialTotals?: SavedTotals): SavedTotals {
  const totals = new Map(initialTotals);
  for (const { wishId, amountMinor } of deposits) {
    totals.set(wishId, (totals.get(wishId) ?? 0) + amountMinor);
  }
  return totals;
}

function getSavedTotals(deposits: readonly Deposit[]): SavedTotals {
  let totals = totalsByDeposits.get(deposits);
  if (!totals) {
    totals = sumByWishId(deposits);
    totalsByDeposits.set(deposits, totals);
  }
  return totals;
}

/** Runs in constant time after one pass per deposits array. */
export function getSavedMinor(deposits: readonly Deposit[], wishId: string): number {
  return getSavedTotals(deposits).get(wishId) ?? 0;
}

/** Returns deposits followed by newDeposits, and caches its totals from those of deposits. */
export function concatDeposits(
  deposits: readonly Deposit[],
  newDeposits: readonly Deposit[],
): readonly Deposit[] {
  const allDeposits = deposits.concat(newDeposits);
  totalsByDeposits.set(allDeposits, sumByWishId(newDeposits, getSavedTotals(deposits)));
  return allDeposits;
}
