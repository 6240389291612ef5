import * as z from 'zod/mini';

import { isLocalDate } from '../../dates/localDate';
import { MAX_AMOUNT_MINOR, MAX_CATEGORY_NAME_LENGTH, MAX_DEPOSIT_NOTE_LENGTH } from '../../limits';
import { DEPOSIT_TYPES, PRIORITIES, REPEAT_INTERVALS, WISH_STATES } from '../../model';
import { CURRENCY_CODES } from '../../money/currency';
import { ACCENT_NAMES, APPEARANCES, LANGUAGES, THEME_NAMES } from '../../settings';
import { normalizeLink } from '../../wishes/link';
import { parseTimestamp } from '../parseTimestamp';
import { BACKUP_FORMAT } from '../serializeJsonBackup';
import { exceedsLength } from '../textLength';
import { MAX_ID_LENGTH } from '../wishFields';

/** Far below 2^53, so that adding or subtracting 1 always gives another sortIndex. */
const MAX_SORT_INDEX = 1e15;

/** Accepts the strings for which parseText returns a value, and outputs that value. */
function createTextSchema(parseText: (text: string) => string | null): z.ZodMiniType<string> {
  return z.pipe(z.pipe(z.string(), z.transform(parseText)), z.string());
}

function createLengthCheck(maxLength: number): z.core.$ZodCheck<string> {
  return z.refine((text: string) => !exceedsLength(text, maxLength), { params: { maxLength } });
}

function isLocalDateTime(text: string): boolean {
  return /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d$/.test(text) && isLocalDate(text.slice(0, 10));
}

const idSchema = z.string().check(z.minLength(1), createLengthCheck(MAX_ID_LENGTH));
const nameSchema = z.string().check(z.regex(/\S/));
const timestampSchema = createTextSchema(parseTimestamp);
const localDateSchema = z.string().check(z.refine(isLocalDate));
const sortIndexSchema = z.number().check(z.gte(-MAX_SORT_INDEX), z.lte(MAX_SORT_INDEX));
const amountSchema = z.int().check(z.gte(-MAX_AMOUNT_MINOR), z.lte(MAX_AMOUNT_MINOR));
const rowsSchema = z.custom<unknown[]>(Array.isArray);

/** The part of a backup that every version has in common. */
export const versionSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().check(z.gte(1)),
});

/** Rows are validated one at a time, so that an invalid one does not reject the file. */
export const contentSchema = z.object({
  settings: z.optional(z.unknown()),
  categories: rowsSchema,
  wishes: rowsSchema,
  deposits: rowsSchema,
});

export const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES),
  accent: z.enum(ACCENT_NAMES),
  appearance: z.enum(APPEARANCES),
  language: z.enum([...LANGUAGES, 'system']),
  defaultCurrency: z.enum(CURRENCY_CODES),
  widgetJarWishId: z.nullable(z.string()),
});

export const categorySchema = z.object({
  id: idSchema,
  name: nameSchema.check(createLengthCheck(MAX_CATEGORY_NAME_LENGTH)),
  sortIndex: sortIndexSchema,
});

/** Omits images and notificationId, which are ignored. parseWishes checks the text lengths. */
export const wishSchema = z.object({
  id: idSchema,
  title: nameSchema,
  targetMinor: z.nullable(amountSchema.check(z.gte(0))),
  currency: z.enum(CURRENCY_CODES),
  link: z.nullable(createTextSchema(normalizeLink)),
  notes: z.string(),
  categoryId: z.nullable(z.string()),
  priority: z.enum(PRIORITIES),
  state: z.enum(WISH_STATES),
  pinned: z.boolean(),
  sortIndex: sortIndexSchema,
  reminderAt: z.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  stateChangedAt: timestampSchema,
  targetDate: z.optional(localDateSchema),
  reminderRepeat: z.optional(
    z.object({
      interval: z.enum(REPEAT_INTERVALS),
      localStart: z.string().check(z.refine(isLocalDateTime)),
    }),
  ),
});

export const depositSchema = z.object({
  id: idSchema,
  wishId: z.string(),
  amountMinor: amountSchema.check(z.refine((amountMinor) => amountMinor !== 0)),
  note: z.string().check(createLengthCheck(MAX_DEPOSIT_NOTE_LENGTH)),
  date: localDateSchema,
  createdAt: timestampSchema,
  depositType: z.optional(z.enum(DEPOSIT_TYPES)),
  transferId: z.optional(idSchema),
});
