import { RuleViolationError } from './change';

interface Identifiable {
  id: string;
}

/** Returns the record with id, or throws a recordNotFound violation. */
export function requireRecord<T extends Identifiable>(records: readonly T[], id: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RuleViolationError('recordNotFound', `No record has id "${id}"`);
  return record;
}

/** Substitutes replacements by id. The order and the identity of the other records are kept. */
export function replaceRecords<T extends Identifiable>(
  records: readonly T[],
  replacements: readonly T[],
): T[] {
  const replacementsById = new Map(replacements.map((record) => [record.id, record]));
  return records.map((record) => replacementsById.get(record.id) ?? record);
}
