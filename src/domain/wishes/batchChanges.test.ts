import { buildCategory, buildContext, buildData, buildWish, NOW } from '@test/builders';
import { expectRuleViolation } from '@test/expectRuleViolation';

import { findAffectedWishes, patchWishes, restoreWishStates } from './batchChanges';
import { sortInHomeOrder } from './sortWishes';
import { listUpcomingReminders } from '../reminders/occurrences';

const DATA = buildData({
  wishes: [
    buildWish({
      id: 'a',
      sortIndex: 0,
      reminderAt: '2027-02-01T09:00:00.000Z',
      notificationId: 'previous',
    }),
    buildWish({ id: 'b', sortIndex: 1, state: 'owned' }),
    buildWish({ id: 'c', sortIndex: 2, categoryId: 'category-1' }),
    buildWish({ id: 'p', sortIndex: 1.5, pinned: true }),
  ],
  categories: [buildCategory()],
});

function applyPatch(wishIds, patch, data = DATA) {
  return patchWishes(data, wishIds, patch, buildContext());
}

function joinIds(wishes) {
  return wishes.map((wish) => wish.id).join('');
}

describe('findAffectedWishes', () => {
  it.each([
    [{ state: 'owned' }, 'pc'],
    [{ pinned: true }, 'bc'],
    [{ categoryId: null }, 'c'],
  ] as const)('returns the selected wishes that %j changes', (patch, expectedIds) => {
    expect(joinIds(findAffectedWishes(DATA.wishes, ['b', 'c', 'p', 'missing'], patch))).toBe(
      expectedIds,
    );
  });
});

describe('patchWishes', () => {
  it('records the time of a change of state', () => {
    expect(applyPatch(['a'], { state: 'owned' }).wishes[0]).toMatchObject({
      state: 'owned',
      stateChangedAt: NOW.toISOString(),
    });
  });

  it.each(['owned', 'letGo'])('clears notificationId in the %s state', (state) => {
    expect(applyPatch(['a'], { state }).wishes[0].notificationId).toBeNull();
  });

  it('leaves exactly one reminder after want, letGo, want', () => {
    const { wishes } = applyPatch(['a'], { state: 'want' }, applyPatch(['a'], { state: 'letGo' }));
    expect(listUpcomingReminders(wishes, NOW)).toMatchObject([{ identifier: 'id-1' }]);
  });

  it('puts newly pinned wishes at the top in their previous order', () => {
    expect(joinIds(sortInHomeOrder(applyPatch(['c', 'b'], { pinned: true }).wishes))).toBe('bcpa');
  });

  it('puts an unpinned wish at the top of the unpinned group', () => {
    expect(sortInHomeOrder(applyPatch(['p'], { pinned: false }).wishes)[0]).toMatchObject({
      id: 'p',
      pinned: false,
    });
  });

  it('sets the category', () => {
    expect(applyPatch(['a'], { categoryId: 'category-1' }).wishes[0].categoryId).toBe('category-1');
  });

  it('rejects a category that does not exist', () => {
    expectRuleViolation(() => applyPatch(['a'], { categoryId: 'missing' }), 'recordNotFound');
  });

  it('keeps the identity of a selected wish that already matches', () => {
    expect(applyPatch(['a', 'b'], { state: 'owned' }).wishes[1]).toBe(DATA.wishes[1]);
  });

  it('returns the same data when no wish changes', () => {
    expect(applyPatch(['p'], { pinned: true })).toBe(DATA);
  });
});

describe('restoreWishStates', () => {
  const previousWish = DATA.wishes[0];
  const changedData = applyPatch(['a'], { state: 'letGo' });

  function applyUndo(data) {
    return restoreWishStates(data, [previousWish], buildContext());
  }

  it('restores state and stateChangedAt', () => {
    expect(applyUndo(changedData).wishes[0]).toMatchObject({
      state: 'want',
      stateChangedAt: previousWish.stateChangedAt,
    });
  });

  it('assigns a new notificationId to a reminder that is still ahead', () => {
    expect(applyUndo(changedData).wishes[0].notificationId).toBe('id-1');
  });

  it('keeps later changes to other fields', () => {
    expect(applyUndo(applyPatch(['a'], { pinned: true }, changedData)).wishes[0].pinned).toBe(true);
  });

  it('does not recreate a deleted wish', () => {
    const emptyData = buildData();
    expect(applyUndo(emptyData)).toBe(emptyData);
  });
});
