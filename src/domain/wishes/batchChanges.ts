import type { ChangeContext } from '../change';
import type { AppData, Wish } from '../model';
import { replaceRecords, requireRecord } from '../records';
import { getTopSortIndex, sortInHomeOrder } from './sortWishes';
import { getWishesById } from './wishIndex';
import { renewNotificationId } from '../reminders/notificationId';

export type WishPatch = Pick<Wish, 'state'> | Pick<Wish, 'categoryId'> | Pick<Wish, 'pinned'>;

function isChangedByPatch(wish: Wish, patch: WishPatch): boolean {
  if ('state' in patch) return wish.state !== patch.state;
  if ('pinned' in patch) return wish.pinned !== patch.pinned;
  return wish.categoryId !== patch.categoryId;
}

/** Returns the wishes among wishIds that patch would change, in home order. */
export function findAffectedWishes(
  wishes: readonly Wish[],
  wishIds: Iterable<string>,
  patch: WishPatch,
): Wish[] {
  const selectedIds = new Set(wishIds);
  return sortInHomeOrder(wishes).filter(
    (wish) => selectedIds.has(wish.id) && isChangedByPatch(wish, patch),
  );
}

/** Wishes that get pinned or unpinned go to the top of their new group, in their current order. */
export function patchWishes(
  data: AppData,
  wishIds: Iterable<string>,
  patch: WishPatch,
  context: ChangeContext,
): AppData {
  const updatedAt = context.now.toISOString();
  let patchedWishes = findAffectedWishes(data.wishes, wishIds, patch).map((wish): Wish => ({
    ...wish,
    ...patch,
    updatedAt,
  }));
  if (patchedWishes.length === 0) return data;

  if ('state' in patch) {
    patchedWishes = patchedWishes.map((wish) =>
      renewNotificationId({ ...wish, stateChangedAt: updatedAt }, context),
    );
  } else if ('pinned' in patch) {
    const firstSortIndex = getTopSortIndex(data.wishes, patch.pinned) - (patchedWishes.length - 1);
    patchedWishes = patchedWishes.map((wish, index) => ({
      ...wish,
      sortIndex: firstSortIndex + index,
    }));
  } else if (patch.categoryId !== null) {
    requireRecord(data.categories, patch.categoryId);
  }
  return { ...data, wishes: replaceRecords(data.wishes, patchedWishes) };
}

/** Undoes a change of state. Later edits are kept, and wishes deleted since are skipped. */
export function restoreWishStates(
  data: AppData,
  previousWishes: readonly Wish[],
  context: ChangeContext,
): AppData {
  const wishesById = getWishesById(data.wishes);
  const updatedAt = context.now.toISOString();
  const restoredWishes = previousWishes.flatMap(({ id, state, stateChangedAt }) => {
    const wish = wishesById.get(id);
    if (!wish || wish.state === state) return [];
    return [renewNotificationId({ ...wish, state, stateChangedAt, updatedAt }, context)];
  });
  if (restoredWishes.length === 0) return data;
  return { ...data, wishes: replaceRecords(data.wishes, restoredWishes) };
}
