import { RuleViolationError, type ChangeContext } from '../change';
import { toLocalDateTime } from '../dates/localDate';
import { addOpeningDeposit } from '../deposits/depositChanges';
import type { AppData, LocalDate, RepeatInterval, Wish } from '../model';
import { getTopSortIndex, sortInHomeOrder } from './sortWishes';
import { assertWishCount } from '../assertRecordCounts';
import { assertAmountInRange } from '../money/assertAmountInRange';
import { calculateMovedRecords, type Move } from '../ordering';
import { replaceRecords, requireRecord } from '../records';
import { renewNotificationId } from '../reminders/notificationId';

type EditableFields = Pick<
  Wish,
  | 'title'
  | 'images'
  | 'targetMinor'
  | 'currency'
  | 'link'
  | 'notes'
  | 'categoryId'
  | 'priority'
  | 'reminderAt'
>;

export interface WishInput extends EditableFields {
  repeatInterval: RepeatInterval | null;
  targetDate: LocalDate | null;
}

/** The category and the reminder time are checked only when they differ from previousWish. */
function assertValidInput(data: AppData, input: WishInput, now: Date, previousWish?: Wish): void {
  const { targetMinor, categoryId, reminderAt } = input;
  if (targetMinor !== null) assertAmountInRange(targetMinor, 0);
  if (categoryId !== null && categoryId !== previousWish?.categoryId) {
    requireRecord(data.categories, categoryId);
  }
  const isNewReminder = reminderAt !== null && reminderAt !== previousWish?.reminderAt;
  if (isNewReminder && new Date(reminderAt) <= now) {
    throw new RuleViolationError(
      'reminderInPast',
      `reminderAt ${reminderAt} is not after ${now.toISOString()}`,
    );
  }
}

/** Unset optional fields are omitted, so that a wish equals its JSON round trip. */
function toWishFields(
  { repeatInterval, targetDate, ...editableFields }: WishInput,
  previousWish?: Wish,
): EditableFields & Pick<Wish, 'targetDate' | 'reminderRepeat'> {
  const fields = targetDate === null ? editableFields : { ...editableFields, targetDate };
  if (fields.reminderAt === null || repeatInterval === null) return fields;

  // An unchanged reminder keeps its wall-clock time, even if it was set in another time zone.
  const localStart =
    previousWish?.reminderRepeat && previousWish.reminderAt === fields.reminderAt
      ? previousWish.reminderRepeat.localStart
      : toLocalDateTime(new Date(fields.reminderAt));
  return { ...fields, reminderRepeat: { interval: repeatInterval, localStart } };
}

/**
 * Adds a wish at the top of the unpinned group, with an opening deposit unless openingMinor is 0.
 * Repeating the call with the same wishId changes nothing.
 */
export function addWish(
  data: AppData,
  wishId: string,
  input: WishInput,
  openingMinor: number,
  context: ChangeContext,
): AppData {
  if (data.wishes.some((wish) => wish.id === wishId)) return data;
  assertWishCount(data.wishes.length + 1);
  assertValidInput(data, input, context.now);

  const timestamp = context.now.toISOString();
  const wish: Wish = {
    ...toWishFields(input),
    id: wishId,
    state: 'want',
    pinned: false,
    sortIndex: getTopSortIndex(data.wishes, false),
    notificationId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    stateChangedAt: timestamp,
  };
  const nextData = { ...data, wishes: [...data.wishes, renewNotificationId(wish, context)] };
  return openingMinor === 0 ? nextData : addOpeningDeposit(nextData, wishId, openingMinor, context);
}

export function isCurrencyLocked({ deposits }: AppData, wishId: string): boolean {
  return deposits.some((deposit) => deposit.wishId === wishId);
}

export function editWish(
  data: AppData,
  wishId: string,
  input: WishInput,
  context: ChangeContext,
): AppData {
  const previousWish = requireRecord(data.wishes, wishId);
  assertValidInput(data, input, context.now, previousWish);
  const isCurrencyChanged = input.currency !== previousWish.currency;
  if (isCurrencyChanged && isCurrencyLocked(data, wishId)) {
    throw new RuleViolationError(
      'currencyLocked',
      `Wish "${wishId}" has deposits in ${previousWish.currency}`,
    );
  }

  const { targetDate, reminderRepeat, ...requiredFields } = previousWish;
  const wish: Wish = {
    ...requiredFields,
    ...toWishFields(input, previousWish),
    updatedAt: context.now.toISOString(),
  };
  return { ...data, wishes: replaceRecords(data.wishes, [renewNotificationId(wish, context)]) };
}

/** Deletes the wishes with their deposits. The other side of a transfer stays with its wish. */
export function deleteWishes(data: AppData, wishIds: Iterable<string>): AppData {
  const deletedIds = new Set<string | null>(wishIds);
  const wishes = data.wishes.filter((wish) => !deletedIds.has(wish.id));
  if (wishes.length === data.wishes.length) return data;

  const deposits = data.deposits.filter((deposit) => !deletedIds.has(deposit.wishId));
  return {
    ...data,
    wishes,
    deposits: deposits.length === data.deposits.length ? data.deposits : deposits,
    settings: deletedIds.has(data.settings.widgetJarWishId)
      ? { ...data.settings, widgetJarWishId: null }
      : data.settings,
  };
}

/** Moves a wish within its pinned or unpinned group; a move past the boundary stops there. */
export function moveWish(data: AppData, move: Move): AppData {
  const { pinned } = requireRecord(data.wishes, move.id);
  const group = sortInHomeOrder(data.wishes).filter((wish) => wish.pinned === pinned);
  const boundaryWish = pinned ? group[group.length - 1] : group[0];
  const isPastBoundary = requireRecord(data.wishes, move.neighborId).pinned !== pinned;
  const clampedMove: Move =
    isPastBoundary && boundaryWish
      ? { id: move.id, neighborId: boundaryWish.id, side: pinned ? 'after' : 'before' }
      : move;

  const movedWishes = calculateMovedRecords(group, clampedMove);
  if (movedWishes.length === 0) return data;
  return { ...data, wishes: replaceRecords(data.wishes, movedWishes) };
}
