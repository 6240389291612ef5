import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate } from '../model';

function splitLocalDate(localDate: LocalDate): [year: number, monthIndex: number, day: number] {
  const [year, month, day] = localDate.split('-');
  return [Number(year), Number(month) - 1, Number(day)];
}

/** Returns the calendar date of date in the device's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the wall-clock time of date in the device's time zone: `2027-01-31T09:00`. */
export function toLocalDateTime(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the start of localDate in the device's time zone; `new Date(localDate)` would use UTC. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new Date(...splitLocalDate(localDate));
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isExists(...splitLocalDate(text));
}
