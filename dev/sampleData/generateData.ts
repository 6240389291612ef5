import { toLocalDate, toLocalDateTime } from '@/domain/dates/localDate';
import { MAX_DEPOSIT_COUNT, MAX_WISH_COUNT } from '@/domain/limits';
import type { AppData, Category, Deposit, Wish } from '@/domain/model';
import { createEmptyData, PRIORITIES, REPEAT_INTERVALS } from '@/domain/model';
import { CURRENCY_CODES } from '@/domain/money/currency';
import { renewNotificationId } from '@/domain/reminders/notificationId';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { createSeededRandom, type SeededRandom } from './seededRandom';
import {
  ADJECTIVES,
  DEPOSIT_NOTES,
  INTERNATIONAL_TITLES,
  LINK_HOSTS,
  PRODUCTS_BY_CATEGORY,
  TITLE_SUFFIXES,
  WISH_NOTES,
} from './vocabulary';

export interface GenerationOptions {
  wishCount: number;
  depositCount: number;
  seed: number;
  now: Date;
}

const HISTORY_DAY_COUNT = 730;
/** Scales the deposits of a wish that has no target. */
const FALLBACK_TARGET_MINOR = 50_000;

function pickDateBetween(random: SeededRandom, start: Date, end: Date): Date {
  return new Date(random.pickInteger(start.getTime(), end.getTime()));
}

function generateTitle(random: SeededRandom, category: Category): string {
  if (random.pickBoolean(0.06)) return random.pickItem(INTERNATIONAL_TITLES);
  const product = random.pickItem(PRODUCTS_BY_CATEGORY[category.name] ?? []);
  const title = `${random.pickItem(ADJECTIVES)} ${product}`;
  return random.pickBoolean(0.4) ? `${title} ${random.pickItem(TITLE_SUFFIXES)}` : title;
}

function generateReminder(random: SeededRandom, now: Date): Partial<Wish> {
  const day = startOfDay(addDays(now, random.pickInteger(1, 180)));
  const date = setHours(day, random.pickInteger(8, 20));
  const reminderRepeat = {
    interval: random.pickItem(REPEAT_INTERVALS),
    localStart: toLocalDateTime(date),
  };
  return { reminderAt: date.toISOString(), ...(random.pickBoolean(0.25) && { reminderRepeat }) };
}

function generateWish(
  random: SeededRandom,
  category: Category,
  sortIndex: number,
  now: Date,
): Wish {
  const creationDate = pickDateBetween(random, addDays(now, -HISTORY_DAY_COUNT), now);
  const createdAt = creationDate.toISOString();
  const updatedAt = pickDateBetween(random, creationDate, now).toISOString();
  const state = random.pickBoolean(0.75) ? 'want' : random.pickItem(['owned', 'letGo'] as const);
  const link = `https://${random.pickItem(LINK_HOSTS)}/p/${random.pickInteger(1_000, 999_999)}`;
  const targetDate = toLocalDate(addDays(now, random.pickInteger(-30, 400)));
  const wish: Wish = {
    id: random.createId(),
    title: generateTitle(random, category),
    images: [],
    targetMinor: random.pickBoolean(0.9) ? random.pickInteger(4, 600) * 500 : null,
    currency: random.pickBoolean(0.65) ? 'USD' : random.pickItem(CURRENCY_CODES),
    link: random.pickBoolean(0.5) ? link : null,
    notes: random.pickBoolean(0.4) ? random.pickItem(WISH_NOTES) : '',
    categoryId: random.pickBoolean(0.85) ? category.id : null,
    priority: random.pickItem(PRIORITIES),
    state,
    pinned: random.pickBoolean(0.05),
    sortIndex,
    reminderAt: null,
    notificationId: null,
    createdAt,
    updatedAt,
    stateChangedAt: state === 'want' ? createdAt : updatedAt,
    ...(random.pickBoolean(0.2) && { targetDate }),
    ...(random.pickBoolean(0.12) && generateReminder(random, now)),
  };
  return renewNotificationId(wish, { now, createId: random.createId });
}

/** Returns deposits in time order. No withdrawal exceeds what its wish has saved by then. */
function generateDeposits(
  random: SeededRandom,
  wishes: Wish[],
  { depositCount, now }: GenerationOptions,
): Deposit[] {
  const events = times(depositCount, () => {
    const wish = random.pickItem(wishes);
    return { wish, date: pickDateBetween(random, new Date(wish.createdAt), now) };
  });
  const depositsPerWish = Math.max(1, depositCount / wishes.length);
  const savedByWishId = new Map<string, number>();

  return sortBy(events, ({ date }) => date.getTime()).map(({ wish, date }) => {
    const evenShareMinor = (wish.targetMinor ?? FALLBACK_TARGET_MINOR) / depositsPerWish;
    const magnitudeMinor = 100 * Math.ceil((evenShareMinor * random.pickInteger(10, 130)) / 10_000);
    const savedMinor = savedByWishId.get(wish.id) ?? 0;
    const isWithdrawal = savedMinor >= magnitudeMinor && random.pickBoolean(0.06);
    const amountMinor = isWithdrawal ? -magnitudeMinor : magnitudeMinor;
    savedByWishId.set(wish.id, savedMinor + amountMinor);
    return {
      id: random.createId(),
      wishId: wish.id,
      amountMinor,
      note: !isWithdrawal && random.pickBoolean(0.25) ? random.pickItem(DEPOSIT_NOTES) : '',
      date: toLocalDate(date),
      createdAt: date.toISOString(),
    };
  });
}

function assertCount(name: string, count: number, maxCount: number): void {
  if (!Number.isInteger(count) || count < 0 || count > maxCount) {
    throw new RangeError(`${name} must be an integer from 0 to ${maxCount}, but is ${count}`);
  }
}

/** Equal options give equal data. The wishes have no images. */
export function generateData(options: GenerationOptions): AppData {
  const { wishCount, depositCount, seed, now } = options;
  assertCount('wishCount', wishCount, MAX_WISH_COUNT);
  assertCount('depositCount', depositCount, wishCount === 0 ? 0 : MAX_DEPOSIT_COUNT);

  const random = createSeededRandom(seed);
  const categories = Object.keys(PRODUCTS_BY_CATEGORY).map((name, sortIndex) => ({
    id: random.createId(),
    name,
    sortIndex,
  }));
  const wishes = times(wishCount, (sortIndex) =>
    generateWish(random, random.pickItem(categories), sortIndex, now),
  );
  const deposits = generateDeposits(random, wishes, options);
  return { ...createEmptyData('USD'), categories, wishes, deposits };
}
