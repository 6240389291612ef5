import { isExists } from 'date-fns/isExists';
import uniq from 'lodash/uniq';

import type { Timestamp } from '../../model';
import { parseTimestamp, toTimestamp } from '../parseTimestamp';
import { normalizeKeyword, splitKeywords } from './keywords';

type DateOrder = 'dayFirst' | 'monthFirst';
type DateParts = [year: number, month: number, day: number];

export interface DateFormat {
  dateOrder: DateOrder;
  /** True when no date in the file reveals the order, or the dates contradict each other. */
  isAssumed: boolean;
}

const MAX_DATE_LENGTH = 60;
const SECONDS_PER_DAY = 86_400;

/** The days since 30 December 1899, which a spreadsheet saves when a cell has no date format. */
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
/** Captures a leading period of the day, hours, minutes, seconds and a trailing period. */
const TIME_PATTERN =
  /,?(?: at| um| à)? ?(AM|PM|午前|午後|上午|下午|오전|오후)? ?\b(\d\d?):(\d\d)(?::(\d\d))? ?(AM|PM)?$/i;
/** `2026/4/25`, `2026. 4. 25.`, `2026年4月25日` */
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.年년] ?(\d\d?)[-/.月월] ?(\d\d?)[.日일]?$/;
/** `25.04.2026`, `4/25/26` */
const YEAR_LAST_PATTERN = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
/** `25-Apr-26`, `25. April 2026` */
const DAY_MONTH_NAME_PATTERN = /^(\d\d?)\.?[ -]([^\d ,-]+),?[ -](\d{4}|\d\d)$/;
/** `Apr 25, 2026` */
const MONTH_NAME_DAY_PATTERN = /^([^\d ,-]+) (\d\d?),? (\d{4})$/;
const WEEKDAY_PATTERN = /^[a-z]+, /i;

const MONTH_NAMES = [
  'jan, january, Januar, janv, janvier, gen, gennaio',
  'feb, february, Februar, févr, février, febbraio',
  'mar, march, Mrz, März, mars, marzo',
  'apr, april, avr, avril, aprile',
  'may, Mai, mag, maggio',
  'jun, june, Juni, juin, giu, giugno',
  'jul, july, Juli, juil, juillet, lug, luglio',
  'aug, august, août, ago, agosto',
  'sep, sept, september, septembre, set, settembre',
  'oct, october, Okt, Oktober, octobre, ott, ottobre',
  'nov, november, novembre',
  'dec, december, Dez, Dezember, décembre, dic, dicembre',
].map(splitKeywords);

function normalizeDateText(text: string): string {
  return text.length > MAX_DATE_LENGTH ? '' : text.normalize('NFKC').replace(/\s+/g, ' ');
}

/** Returns the two leading numbers of a date such as `03/04/2026 12:00`. */
function extractDayAndMonth(text: string): [number, number] | null {
  const match = YEAR_LAST_PATTERN.exec(normalizeDateText(text).replace(TIME_PATTERN, ''));
  return match && [Number(match[1]), Number(match[2])];
}

function detectDateOrder(text: string): DateOrder | null {
  const [first, second] = extractDayAndMonth(text) ?? [0, 0];
  if (first > 12 && second <= 12) return 'dayFirst';
  if (second > 12 && first <= 12) return 'monthFirst';
  return null;
}

/** Returns true when swapping the day and the month gives another valid date. */
export function isAmbiguousDate(text: string): boolean {
  const [first, second] = extractDayAndMonth(text) ?? [0, 0];
  return first !== second && first <= 12 && second <= 12;
}

/** Returns true for `26/04/25`, which starts with the year in East Asia. */
export function hasAmbiguousYear(text: string): boolean {
  return /^[23]\d[-/.]\d\d?[-/.]\d\d\b/.test(text);
}

/** Decides the day and month order of a file from all of its dates. */
export function inferDateFormat(
  dateTexts: readonly string[],
  fallbackOrder: DateOrder,
): DateFormat {
  const dateOrders = uniq(dateTexts.map(detectDateOrder)).filter((item) => item !== null);
  const [dateOrder] = dateOrders;
  if (dateOrder && dateOrders.length === 1) return { dateOrder, isAssumed: false };

  const hasDottedDate = dateTexts.some((text) => /^\d\d?\./.test(text));
  return { dateOrder: hasDottedDate ? 'dayFirst' : fallbackOrder, isAssumed: true };
}

function parseYear(digits = ''): number {
  return Number(digits) + (digits.length === 2 ? 2000 : 0);
}

/** Returns 0 for an unknown name. */
function parseMonthName(name = ''): number {
  const keyword = normalizeKeyword(name);
  return MONTH_NAMES.findIndex((names) => names.includes(keyword)) + 1;
}

function parseDateParts(text: string, dateOrder: DateOrder): DateParts | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return (detectDateOrder(text) ?? dateOrder) === 'dayFirst'
      ? [parseYear(year), Number(second), Number(first)]
      : [parseYear(year), Number(first), Number(second)];
  }

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return [parseYear(dayFirst[3]), parseMonthName(dayFirst[2]), Number(dayFirst[1])];

  const nameFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  return nameFirst && [parseYear(nameFirst[3]), parseMonthName(nameFirst[1]), Number(nameFirst[2])];
}

/** Returns midnight for text without a time, and null for a time that does not exist. */
function parseTimeParts(text: string): [hours: number, minutes: number, seconds: number] | null {
  const [, leadingPeriod, hours = 0, minutes = 0, seconds = 0, trailingPeriod] =
    TIME_PATTERN.exec(text) ?? [];
  const period = leadingPeriod ?? trailingPeriod;
  if (Number(hours) > (period ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59)
    return null;
  if (!period) return [Number(hours), Number(minutes), Number(seconds)];

  const isAfternoon = /PM|午後|下午|오후/i.test(period);
  return [(Number(hours) % 12) + (isAfternoon ? 12 : 0), Number(minutes), Number(seconds)];
}

function parseSerialDate(text: string): Date {
  const dayCount = Number(text.replace(',', '.'));
  const seconds = Math.round((dayCount % 1) * SECONDS_PER_DAY);
  return new Date(1899, 11, 30 + Math.floor(dayCount), 0, 0, seconds);
}

/** Parses ISO 8601 and the formats that spreadsheets write. Text without an offset is local time. */
export function parseDateCell(cellText: string, dateOrder: DateOrder): Timestamp | null {
  const text = normalizeDateText(cellText);
  const timestamp = parseTimestamp(text.replace(/ UTC$/, 'Z').replace(/ (?=[+-])/, ''));
  if (timestamp !== null) return timestamp;
  if (SERIAL_PATTERN.test(text)) return toTimestamp(parseSerialDate(text));

  const dateText = text.replace(TIME_PATTERN, '').replace(WEEKDAY_PATTERN, '');
  const dateParts = parseDateParts(dateText, dateOrder);
  const timeParts = parseTimeParts(text);
  if (!dateParts || !timeParts) return null;

  const [year, month, day] = dateParts;
  if (!isExists(year, month - 1, day)) return null;
  return toTimestamp(new Date(year, month - 1, day, ...timeParts));
}
