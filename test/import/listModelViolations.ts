import sumBy from 'lodash/sumBy';

import { normalizeCategoryName } from '@/domain/categories/categoryNames';
import { isLocalDate } from '@/domain/dates/localDate';
import { countCharacters, MAX_AMOUNT_MINOR } from '@/domain/limits';
import { PRIORITIES, WISH_STATES, type AppData, type Deposit, type Wish } from '@/domain/model';
import { isCurrencyCode } from '@/domain/money/currency';
import { normalizeLink } from '@/domain/wishes/link';

function isText(value: unknown, minLength: number, maxLength: number) {
  return (
    typeof value === 'string' &&
    value.trim().length >= minLength &&
    countCharacters(value) <= maxLength
  );
}

function isAmount(value: number, minValue: number) {
  return Number.isInteger(value) && value >= minValue && value <= MAX_AMOUNT_MINOR;
}

function isTimestamp(value: string) {
  return value.length === 24 && new Date(value).toJSON() === value;
}

function hasUniqueValues(values: string[]) {
  return new Set(values).size === values.length;
}

function checkWish(wish: Wish, { categories, deposits }: AppData) {
  return {
    id: isText(wish.id, 1, 100),
    title: isText(wish.title, 1, 80),
    notes: isText(wish.notes, 0, 2000),
    targetMinor: wish.targetMinor === null || isAmount(wish.targetMinor, 0),
    savedMinor: isAmount(
      sumBy(
        deposits.filter(({ wishId }) => wishId === wish.id),
        'amountMinor',
      ),
      0,
    ),
    currency: isCurrencyCode(wish.currency),
    link: wish.link === null || normalizeLink(wish.link) === wish.link,
    categoryId: wish.categoryId === null || categories.some(({ id }) => id === wish.categoryId),
    priority: PRIORITIES.includes(wish.priority),
    state: WISH_STATES.includes(wish.state),
    pinned: typeof wish.pinned === 'boolean',
    sortIndex: Number.isFinite(wish.sortIndex),
    timestamps: [wish.createdAt, wish.updatedAt, wish.stateChangedAt].every(isTimestamp),
    reminderAt: wish.reminderAt === null ? !wish.reminderRepeat : isTimestamp(wish.reminderAt),
    targetDate: wish.targetDate === undefined || isLocalDate(wish.targetDate),
  };
}

function checkDeposit(deposit: Deposit, { wishes, deposits }: AppData) {
  const findWish = ({ wishId }: Deposit) => wishes.find(({ id }) => id === wishId);
  const counterparts = deposits.filter(
    (other) => other !== deposit && other.transferId && other.transferId === deposit.transferId,
  );
  return {
    depositWishId: findWish(deposit) !== undefined,
    depositAmountMinor: isAmount(Math.abs(deposit.amountMinor), 1),
    depositNote: isText(deposit.note, 0, 200),
    depositDates: isLocalDate(deposit.date) && isTimestamp(deposit.createdAt),
    depositTransferId: counterparts.every(
      (other) =>
        other.amountMinor === -deposit.amountMinor &&
        other.wishId !== deposit.wishId &&
        findWish(other)?.currency === findWish(deposit)?.currency,
    ),
  };
}

function checkCollections({ wishes, deposits, categories, settings }: AppData) {
  return {
    uniqueIds: [wishes, deposits, categories].every((records) =>
      hasUniqueValues(records.map(({ id }) => id)),
    ),
    categoryNames: categories.every(({ name }) => isText(name, 1, 30)),
    uniqueCategoryNames: hasUniqueValues(categories.map(({ name }) => normalizeCategoryName(name))),
    widgetJarWishId: [null, ...wishes.map(({ id }) => id)].includes(settings.widgetJarWishId),
  };
}

/** Returns the names of the data model rules that data breaks, independently of the import schemas. */
export function listModelViolations(data: AppData): string[] {
  return [
    checkCollections(data),
    ...data.wishes.map((wish) => checkWish(wish, data)),
    ...data.deposits.map((deposit) => checkDeposit(deposit, data)),
  ].flatMap((results) =>
    Object.entries(results).flatMap(([ruleName, isValid]) => (isValid ? [] : [ruleName])),
  );
}
