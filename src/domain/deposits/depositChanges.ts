import isEqual from 'lodash/isEqual';

import { RuleViolationError, type ChangeContext } from '../change';
import { toLocalDate } from '../dates/localDate';
import type { AppData, Deposit } from '../model';
import { findTransferCounterpart } from './depositHistory';
import { concatDeposits, getSavedMinor } from './savedTotals';
import { assertDepositCount } from '../assertRecordCounts';
import { assertAmountInRange } from '../money/assertAmountInRange';
import type { CurrencyCode } from '../money/currency';
import { replaceRecords, requireRecord } from '../records';

export type DepositInput = Pick<Deposit, 'amountMinor' | 'note' | 'date'>;

interface Transfer {
  sourceWishId: string;
  destinationWishId: string;
  amountMinor: number;
}

/** Returns data with deposits, after checking the saved total of each wish in changedDeposits. */
function setDeposits(
  data: AppData,
  deposits: readonly Deposit[],
  changedDeposits: readonly Deposit[],
): AppData {
  for (const { wishId } of changedDeposits) {
    const savedMinor = getSavedMinor(deposits, wishId);
    if (savedMinor < 0) {
      throw new RuleViolationError(
        'savedBelowZero',
        `savedMinor of wish "${wishId}" would be ${savedMinor}`,
      );
    }
    assertAmountInRange(savedMinor, 0);
  }
  return { ...data, deposits };
}

function appendDeposits(data: AppData, newDeposits: readonly Deposit[]): AppData {
  assertDepositCount(data.deposits.length + newDeposits.length);
  for (const { wishId, amountMinor } of newDeposits) {
    requireRecord(data.wishes, wishId);
    assertAmountInRange(Math.abs(amountMinor), 1);
  }
  return setDeposits(data, concatDeposits(data.deposits, newDeposits), newDeposits);
}

function createDeposit(wishId: string, amountMinor: number, context: ChangeContext): Deposit {
  return {
    id: context.createId(),
    wishId,
    amountMinor,
    note: '',
    date: toLocalDate(context.now),
    createdAt: context.now.toISOString(),
  };
}

/** Returns the deposit with depositId and, for a transfer, its counterpart. */
function listLinkedDeposits(deposits: readonly Deposit[], depositId: string): Deposit[] {
  const deposit = requireRecord(deposits, depositId);
  const counterpart = findTransferCounterpart(deposits, deposit);
  return counterpart ? [deposit, counterpart] : [deposit];
}

export function addDeposit(
  data: AppData,
  wishId: string,
  { amountMinor, note, date }: DepositInput,
  context: ChangeContext,
): AppData {
  return appendDeposits(data, [{ ...createDeposit(wishId, amountMinor, context), note, date }]);
}

export function addOpeningDeposit(
  data: AppData,
  wishId: string,
  amountMinor: number,
  context: ChangeContext,
): AppData {
  return appendDeposits(data, [
    { ...createDeposit(wishId, amountMinor, context), depositType: 'opening' },
  ]);
}

/** Edits both sides of a transfer, which keep their direction whatever the sign of amountMinor. */
export function editDeposit(
  data: AppData,
  depositId: string,
  { amountMinor, note, date }: DepositInput,
): AppData {
  const magnitudeMinor = Math.abs(amountMinor);
  assertAmountInRange(magnitudeMinor, 1);
  const linkedDeposits = listLinkedDeposits(data.deposits, depositId);
  const editedDeposits = linkedDeposits.map((deposit) => {
    const isTransfer = deposit.depositType === 'transfer' || linkedDeposits.length > 1;
    const sign = Math.sign(isTransfer ? deposit.amountMinor : amountMinor);
    return { ...deposit, amountMinor: sign * magnitudeMinor, note, date };
  });
  if (isEqual(editedDeposits, linkedDeposits)) return data;
  return setDeposits(data, replaceRecords(data.deposits, editedDeposits), editedDeposits);
}

/** Deletes both sides of a transfer. */
export function deleteDeposit(data: AppData, depositId: string): AppData {
  const deletedDeposits = listLinkedDeposits(data.deposits, depositId);
  const deposits = data.deposits.filter((deposit) => !deletedDeposits.includes(deposit));
  return setDeposits(data, deposits, deletedDeposits);
}

/** Undoes deleteDeposit. Deleting a last deposit unlocks the currency, so it is checked again. */
export function restoreDeposits(
  data: AppData,
  deletedDeposits: readonly Deposit[],
  currency: CurrencyCode,
): AppData {
  const missingDeposits = deletedDeposits.filter(
    ({ id }) => !data.deposits.some((deposit) => deposit.id === id),
  );
  if (missingDeposits.length === 0) return data;

  for (const { wishId } of missingDeposits) {
    if (requireRecord(data.wishes, wishId).currency !== currency) {
      throw new RuleViolationError('currencyLocked', `Wish "${wishId}" is not in ${currency}`);
    }
  }
  return appendDeposits(data, missingDeposits);
}

export function transferSavings(
  data: AppData,
  { sourceWishId, destinationWishId, amountMinor }: Transfer,
  context: ChangeContext,
): AppData {
  const source = requireRecord(data.wishes, sourceWishId);
  const destination = requireRecord(data.wishes, destinationWishId);
  if (source === destination || source.currency !== destination.currency || amountMinor <= 0) {
    throw new RuleViolationError(
      'invalidTransfer',
      `Cannot transfer amountMinor ${amountMinor} from wish "${source.id}" (${source.currency}) ` +
        `to wish "${destination.id}" (${destination.currency})`,
    );
  }

  const transferFields = { depositType: 'transfer', transferId: context.createId() } as const;
  return appendDeposits(data, [
    { ...createDeposit(sourceWishId, -amountMinor, context), ...transferFields },
    { ...createDeposit(destinationWishId, amountMinor, context), ...transferFields },
  ]);
}
