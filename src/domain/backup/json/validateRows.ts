import type * as z from 'zod/mini';

import { MAX_AMOUNT_MINOR } from '../../limits';
import { createRowError } from '../createRowError';
import type { CollectionName, RowError, RowErrorDetails } from '../importResult';

export interface ValidRow<T> {
  rowNumber: number;
  record: T;
}

function describeIssue(
  collection: CollectionName,
  row: unknown,
  issue?: z.core.$ZodIssue,
): RowErrorDetails {
  const [fieldName] = issue?.path ?? [];
  // An issue without a path means that the row is not an object.
  if (typeof fieldName !== 'string') return { errorCode: 'invalidField', fieldName: collection };

  const value = (row as Record<string, unknown>)[fieldName];
  const maxLength: number | undefined =
    issue?.code === 'custom' ? issue.params?.maxLength : undefined;
  if (maxLength !== undefined) return { errorCode: 'textTooLong', fieldName, maxLength };
  if (fieldName === 'title') return { errorCode: 'missingTitle' };
  if (typeof value === 'string') {
    if (fieldName === 'currency') return { errorCode: 'unsupportedCurrency', value };
    if (fieldName === 'link') return { errorCode: 'invalidLink', value };
  }
  if (typeof value === 'number' && (fieldName === 'targetMinor' || fieldName === 'amountMinor')) {
    return Math.abs(value) > MAX_AMOUNT_MINOR
      ? { errorCode: 'amountLimit' }
      : { errorCode: 'invalidAmount', value: String(value) };
  }
  return { errorCode: 'invalidField', fieldName };
}

/** Separates the rows that match schema and have a unique id from the others. */
export function validateRows<T extends { id: string }>(
  collection: CollectionName,
  rows: readonly unknown[],
  schema: z.ZodMiniType<T>,
): { validRows: ValidRow<T>[]; rowErrors: RowError[] } {
  const usedIds = new Set<string>();
  const validRows: ValidRow<T>[] = [];
  const rowErrors: RowError[] = [];

  rows.forEach((row, index) => {
    const rowNumber = index + 1;
    const result = schema.safeParse(row);
    if (!result.success) {
      const details = describeIssue(collection, row, result.error.issues[0]);
      rowErrors.push(createRowError(collection, rowNumber, details));
    } else if (usedIds.has(result.data.id)) {
      rowErrors.push({ collection, rowNumber, errorCode: 'duplicateId' });
    } else {
      usedIds.add(result.data.id);
      validRows.push({ rowNumber, record: result.data });
    }
  });
  return { validRows, rowErrors };
}
