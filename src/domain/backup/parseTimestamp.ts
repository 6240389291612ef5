import { parseISO } from 'date-fns/parseISO';

import type { Timestamp } from '../model';

/** parseISO alone would also accept `20` as a century, and ignore a malformed offset. */
const ISO_PATTERN =
  /^\d{4}-\d\d-\d\d(?:[T ]\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/;

/** Returns null for an invalid date, and for a year that toISOString does not write as 4 digits. */
export function toTimestamp(date: Date): Timestamp | null {
  const year = date.getUTCFullYear();
  return year >= 0 && year <= 9999 ? date.toISOString() : null;
}

/** Parses an ISO 8601 date or date and time. Text without an offset is local time. */
export function parseTimestamp(text: string): Timestamp | null {
  if (!ISO_PATTERN.test(text)) return null;
  // Backups hold thousands of timestamps that are already normalized; parseISO is much slower.
  return toTimestamp(new Date(text)) === text ? text : toTimestamp(parseISO(text));
}
