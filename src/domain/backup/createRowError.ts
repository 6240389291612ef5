import type { RowError, RowErrorDetails } from './importResult';
import { exceedsLength, truncateText } from './textLength';

const MAX_VALUE_LENGTH = 40;

/** Shortens details.value, which the preview displays. */
export function createRowError(
  collection: RowError['collection'],
  rowNumber: number,
  details: RowErrorDetails,
): RowError {
  const rowError = { collection, rowNumber, ...details };
  const { value = '' } = details;
  if (!exceedsLength(value, MAX_VALUE_LENGTH)) return rowError;
  return { ...rowError, value: `${truncateText(value, MAX_VALUE_LENGTH)}…` };
}
