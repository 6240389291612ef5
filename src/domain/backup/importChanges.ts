import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { RuleViolationError, type ChangeContext } from '../change';
import type { AppData, Deposit, Wish } from '../model';
import type { ParsedImport } from './importResult';
import { mergeCategories } from './mergeCategories';
import { detachInvalidTransfers } from './transferPairs';
import { assertDepositCount, assertWishCount } from '../assertRecordCounts';
import { renewNotificationId } from '../reminders/notificationId';
import { getWishesById } from '../wishes/wishIndex';

function getContentKey({ title, currency, targetMinor }: Wish): string {
  return `${currency} ${targetMinor} ${title.normalize('NFC')}`;
}

function listNewWishes(data: AppData, parsed: ParsedImport): Wish[] {
  const existingWishes = getWishesById(data.wishes);
  const existingContentKeys = new Set(data.wishes.map(getContentKey));
  const generatedIds = new Set(parsed.generatedWishIds);
  return parsed.wishes.filter(
    (wish) =>
      !existingWishes.has(wish.id) &&
      !(generatedIds.has(wish.id) && existingContentKeys.has(getContentKey(wish))),
  );
}

/** Returns the deposits of newWishes. One whose id is already in use gets a new id. */
function listNewDeposits(
  data: AppData,
  parsed: ParsedImport,
  newWishes: readonly Wish[],
  createId: () => string,
): Deposit[] {
  const newWishesById = getWishesById(newWishes);
  const existingIds = new Set(data.deposits.map(({ id }) => id));
  return parsed.deposits
    .filter(({ wishId }) => newWishesById.has(wishId))
    .map((deposit) => (existingIds.has(deposit.id) ? { ...deposit, id: createId() } : deposit));
}

function appendRecords<T>(records: readonly T[], newRecords: readonly T[]): readonly T[] {
  return newRecords.length === 0 ? records : [...records, ...newRecords];
}

/** A wish exists if its id does or, for a row without an id, if title, currency and target match. */
export function planMerge(
  data: AppData,
  parsed: ParsedImport,
): { newWishIds: string[]; skippedWishCount: number } {
  const newWishIds = listNewWishes(data, parsed).map(({ id }) => id);
  return { newWishIds, skippedWishCount: parsed.wishes.length - newWishIds.length };
}

/** Adds the new wishes above the existing ones, in the file's order. No existing record changes. */
export function mergeImport(data: AppData, parsed: ParsedImport, context: ChangeContext): AppData {
  const { createId } = context;
  const newWishes = listNewWishes(data, parsed);
  const newDeposits = listNewDeposits(data, parsed, newWishes, createId);
  const { newCategories, categoryIdsByFileId } = mergeCategories(
    data.categories,
    parsed,
    newWishes,
    createId,
  );
  if (newWishes.length === 0 && newCategories.length === 0) return data;
  assertWishCount(data.wishes.length + newWishes.length);
  assertDepositCount(data.deposits.length + newDeposits.length);

  const firstSortIndex = (minBy(data.wishes, 'sortIndex')?.sortIndex ?? 0) - newWishes.length;
  const addedWishes = sortBy(newWishes, 'sortIndex').map((wish, index) => {
    const categoryId = categoryIdsByFileId.get(wish.categoryId) ?? null;
    return renewNotificationId({ ...wish, categoryId, sortIndex: firstSortIndex + index }, context);
  });
  const wishes = appendRecords(data.wishes, addedWishes);
  const addedDeposits = detachInvalidTransfers(newDeposits, data.deposits, wishes);
  return {
    ...data,
    wishes,
    deposits: appendRecords(data.deposits, addedDeposits),
    categories: appendRecords(data.categories, newCategories),
  };
}

/** A parsed wish without images takes those of the existing wish with its id. */
function inheritImages(data: AppData, parsed: ParsedImport): Wish[] {
  const existingWishes = getWishesById(data.wishes);
  return parsed.wishes.map((wish) => {
    const existingWish = existingWishes.get(wish.id);
    return existingWish && wish.images.length === 0
      ? { ...wish, images: existingWish.images }
      : wish;
  });
}

/** Replaces all records, and the settings if parsed has them. Rejects a file without a valid wish. */
export function replaceWithImport(
  data: AppData,
  parsed: ParsedImport,
  context: ChangeContext,
): AppData {
  if (parsed.wishes.length === 0) {
    throw new RuleViolationError('recordNotFound', 'parsed.wishes is empty');
  }
  const wishes = inheritImages(data, parsed).map((wish) => renewNotificationId(wish, context));
  const settings = parsed.settings ?? data.settings;
  const hasJarWish = wishes.some(({ id }) => id === settings.widgetJarWishId);
  return {
    wishes,
    deposits: parsed.deposits,
    categories: parsed.categories,
    settings: hasJarWish ? settings : { ...settings, widgetJarWishId: null },
  };
}

/** Counts what replaceWithImport removes: all wishes and deposits, and the photos it cannot keep. */
export function summarizeReplacement(
  data: AppData,
  parsed: ParsedImport,
): { wishCount: number; depositCount: number; photoCount: number } {
  const keptImages = new Set(inheritImages(data, parsed).flatMap(({ images }) => images));
  const existingImages = data.wishes.flatMap(({ images }) => images);
  return {
    wishCount: data.wishes.length,
    depositCount: data.deposits.length,
    photoCount: existingImages.filter((path) => !keptImages.has(path)).length,
  };
}
