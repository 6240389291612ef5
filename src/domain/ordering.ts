import { requireRecord } from './records';

/** Puts the record with id directly before or after the record with neighborId. */
export interface Move {
  id: string;
  neighborId: string;
  side: 'before' | 'after';
}

interface Sortable {
  id: string;
  sortIndex: number;
}

/** Returns null when no number lies strictly between the bounds. An omitted bound is open. */
function findSortIndexBetween(lowerBound = -Infinity, upperBound = Infinity): number | null {
  let sortIndex = (lowerBound + upperBound) / 2;
  if (lowerBound === -Infinity) sortIndex = upperBound - 1;
  if (upperBound === Infinity) sortIndex = lowerBound + 1;
  return lowerBound < sortIndex && sortIndex < upperBound ? sortIndex : null;
}

/**
 * Returns the records whose sortIndex changes under move: normally only the moved one. All are
 * renumbered when its new neighbors tie or floating-point precision is exhausted.
 */
export function calculateMovedRecords<T extends Sortable>(
  sortedRecords: readonly T[],
  move: Move,
): T[] {
  const movedRecord = requireRecord(sortedRecords, move.id);
  const neighbor = requireRecord(sortedRecords, move.neighborId);
  if (movedRecord === neighbor) return [];

  const records = sortedRecords.filter((record) => record !== movedRecord);
  const targetIndex = records.indexOf(neighbor) + (move.side === 'after' ? 1 : 0);
  if (sortedRecords[targetIndex] === movedRecord) return [];
  records.splice(targetIndex, 0, movedRecord);

  const sortIndex = findSortIndexBetween(
    records[targetIndex - 1]?.sortIndex,
    records[targetIndex + 1]?.sortIndex,
  );
  if (sortIndex !== null) return [{ ...movedRecord, sortIndex }];
  return records.flatMap((record, index) =>
    record.sortIndex === index ? [] : [{ ...record, sortIndex: index }],
  );
}
