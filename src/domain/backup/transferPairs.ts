import groupBy from 'lodash/groupBy';

import type { Deposit, Wish } from '../model';
import { getWishesById } from '../wishes/wishIndex';

/** A transfer is one row on its own, or two opposite rows of different wishes in one currency. */
function isValidTransfer(sides: readonly Deposit[], wishes: readonly Wish[]): boolean {
  if (sides.length > 2 || sides.some((side) => side.depositType !== 'transfer')) return false;
  const [first, second] = sides;
  if (!first || !second) return true;

  const wishesById = getWishesById(wishes);
  return (
    first.amountMinor === -second.amountMinor &&
    first.wishId !== second.wishId &&
    wishesById.get(first.wishId)?.currency === wishesById.get(second.wishId)?.currency
  );
}

/**
 * Returns importedDeposits without each transferId that would link rows which are not one transfer.
 * Such a row keeps its amount, and editing or deleting it affects no other row.
 */
export function detachInvalidTransfers(
  importedDeposits: readonly Deposit[],
  existingDeposits: readonly Deposit[],
  wishes: readonly Wish[],
): Deposit[] {
  const linkedDeposits = [...existingDeposits, ...importedDeposits].filter(
    ({ transferId }) => transferId !== undefined,
  );
  const transfers = Object.values(groupBy(linkedDeposits, 'transferId'));
  const invalidSides = new Set(transfers.filter((sides) => !isValidTransfer(sides, wishes)).flat());

  return importedDeposits.map((deposit) => {
    if (!invalidSides.has(deposit)) return deposit;
    const { transferId, ...detachedDeposit } = deposit;
    return detachedDeposit;
  });
}
