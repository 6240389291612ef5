import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { MAX_AMOUNT_MINOR } from '../../limits';
import type { Deposit, Wish } from '../../model';
import type { RowError } from '../importResult';
import { detachInvalidTransfers } from '../transferPairs';
import { depositSchema } from './backupSchemas';
import { validateRows, type ValidRow } from './validateRows';

/**
 * Takes the deposits of one wish. If their total is negative, rejects the withdrawals that the
 * other rows cannot cover; if it exceeds MAX_AMOUNT_MINOR, rejects the deposits that pass it.
 */
function listTotalErrors(rows: readonly ValidRow<Deposit>[]): RowError[] {
  const totalMinor = sumBy(rows, ({ record }) => record.amountMinor);
  if (totalMinor >= 0 && totalMinor <= MAX_AMOUNT_MINOR) return [];

  const isBelowZero = totalMinor < 0;
  const errorCode = isBelowZero ? 'savedBelowZero' : 'amountLimit';
  const [excessRows, oppositeRows] = partition(
    rows,
    ({ record }) => Math.sign(record.amountMinor) === Math.sign(totalMinor),
  );
  const rowErrors: RowError[] = [];
  let savedMinor = sumBy(oppositeRows, ({ record }) => record.amountMinor);
  for (const { rowNumber, record } of excessRows) {
    const nextSavedMinor = savedMinor + record.amountMinor;
    if (isBelowZero ? nextSavedMinor < 0 : nextSavedMinor > MAX_AMOUNT_MINOR) {
      rowErrors.push({ collection: 'deposits', rowNumber, errorCode });
    } else {
      savedMinor = nextSavedMinor;
    }
  }
  return rowErrors;
}

export function parseDeposits(
  rows: readonly unknown[],
  wishesByFileId: ReadonlyMap<string, Wish>,
): { deposits: Deposit[]; rowErrors: RowError[] } {
  const { validRows, rowErrors } = validateRows('deposits', rows, depositSchema);
  const linkedRows: ValidRow<Deposit>[] = [];
  for (const { rowNumber, record } of validRows) {
    const wish = wishesByFileId.get(record.wishId);
    if (wish) linkedRows.push({ rowNumber, record: { ...record, wishId: wish.id } });
    else rowErrors.push({ collection: 'deposits', rowNumber, errorCode: 'missingWish' });
  }

  const rowsByWishId = groupBy(linkedRows, ({ record }) => record.wishId);
  const totalErrors = Object.values(rowsByWishId).flatMap(listTotalErrors);
  const rejectedRowNumbers = new Set(totalErrors.map(({ rowNumber }) => rowNumber));
  const deposits = linkedRows
    .filter(({ rowNumber }) => !rejectedRowNumbers.has(rowNumber))
    .map(({ record }) => record);
  return {
    deposits: detachInvalidTransfers(deposits, [], [...wishesByFileId.values()]),
    rowErrors: [...rowErrors, ...totalErrors],
  };
}
