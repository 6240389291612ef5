import sortBy from 'lodash/sortBy';

import type { Deposit } from '../model';

/** Returns the deposits of wishId, newest first: by date, then by when they were recorded. */
export function getDepositHistory(deposits: readonly Deposit[], wishId: string): Deposit[] {
  const wishDeposits = deposits.filter((deposit) => deposit.wishId === wishId);
  return sortBy(wishDeposits, ['date', 'createdAt']).reverse();
}

/**
 * Returns the other side of a transfer, if it still exists. The amounts must cancel out: a side
 * that was edited on its own does not pair with an older copy of the other side from a backup.
 */
export function findTransferCounterpart(
  deposits: readonly Deposit[],
  deposit: Deposit,
): Deposit | undefined {
  if (deposit.transferId === undefined) return undefined;
  return deposits.find(
    ({ transferId, amountMinor }) =>
      transferId === deposit.transferId && amountMinor === -deposit.amountMinor,
  );
}

/** Returns false for opening amounts and transfers, which are not money saved on their date. */
export function isRegularDeposit(deposit: Deposit): boolean {
  return deposit.depositType === undefined;
}
