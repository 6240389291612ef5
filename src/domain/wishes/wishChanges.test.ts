import {
  buildContext,
  buildData,
  buildDeposit,
  buildWish,
  buildWishInput,
  NOW,
} from '@test/builders';
import { describeInTimeZones } from '@test/describeInTimeZones';
import { expectRuleViolation } from '@test/expectRuleViolation';

import { MAX_AMOUNT_MINOR, MAX_WISH_COUNT } from '../limits';
import { sortInHomeOrder } from './sortWishes';
import { addWish, deleteWishes, editWish, moveWish } from './wishChanges';

const PAST_TIMESTAMP = '2027-01-02T09:00:00.000Z';
const FUTURE_TIMESTAMP = '2027-02-01T09:00:00.000Z';
const INPUT = buildWishInput({ title: 'Tent', targetMinor: 50_000, priority: 'high' });

function applyAddition(inputOverrides = {}, { data = buildData(), openingMinor = 0 } = {}) {
  return addWish(data, 'new', { ...INPUT, ...inputOverrides }, openingMinor, buildContext());
}

function applyEdit(wishOverrides, inputOverrides, deposits = []) {
  const data = buildData({ wishes: [buildWish(wishOverrides)], deposits });
  return editWish(data, 'wish-1', { ...INPUT, ...inputOverrides }, buildContext());
}

function listHomeIds(data) {
  return sortInHomeOrder(data.wishes).map((wish) => wish.id);
}

const GROUPED_DATA = buildData({
  wishes: [
    buildWish({ id: 'a', sortIndex: 0 }),
    buildWish({ id: 'b', sortIndex: 1, state: 'owned' }),
    buildWish({ id: 'c', sortIndex: 2 }),
    buildWish({ id: 'p', sortIndex: 5, pinned: true }),
    buildWish({ id: 'q', sortIndex: 6, pinned: true }),
  ],
});

describe('addWish', () => {
  it('creates an unpinned "want" wish without the unset optional fields', () => {
    const timestamp = NOW.toISOString();
    expect(applyAddition().wishes).toStrictEqual([
      buildWish({
        id: 'new',
        title: 'Tent',
        targetMinor: 50_000,
        priority: 'high',
        createdAt: timestamp,
        updatedAt: timestamp,
        stateChangedAt: timestamp,
      }),
    ]);
  });

  it('sorts the wish to the top of the unpinned group', () => {
    expect(listHomeIds(applyAddition({}, { data: GROUPED_DATA }))).toEqual([
      'p',
      'q',
      'new',
      'a',
      'b',
      'c',
    ]);
  });

  it('keeps the identity and the array index of the existing wishes', () => {
    const { wishes } = applyAddition({}, { data: GROUPED_DATA });
    GROUPED_DATA.wishes.forEach((wish, index) => expect(wishes[index]).toBe(wish));
  });

  it('records openingMinor as an opening deposit', () => {
    expect(applyAddition({}, { openingMinor: 2_500 }).deposits).toMatchObject([
      { wishId: 'new', amountMinor: 2_500, depositType: 'opening', date: '2027-01-09' },
    ]);
  });

  it('records no deposit when openingMinor is 0', () => {
    expect(applyAddition({}, { data: GROUPED_DATA }).deposits).toBe(GROUPED_DATA.deposits);
  });

  it('ignores a repeated call with the same wishId', () => {
    const data = applyAddition({}, { openingMinor: 100 });
    expect(applyAddition({}, { data, openingMinor: 100 })).toBe(data);
  });

  it('accepts a target of 0', () => {
    expect(applyAddition({ targetMinor: 0 }).wishes[0].targetMinor).toBe(0);
  });

  it('assigns a notificationId for a future reminder', () => {
    expect(applyAddition({ reminderAt: FUTURE_TIMESTAMP }).wishes[0].notificationId).toBe('id-1');
  });

  it('drops a repeat interval without a reminder', () => {
    expect(applyAddition({ repeatInterval: 'weekly' }).wishes[0]).not.toHaveProperty(
      'reminderRepeat',
    );
  });

  it.each([
    [{ reminderAt: NOW.toISOString() }, 0, 'reminderInPast'],
    [{ targetMinor: MAX_AMOUNT_MINOR + 1 }, 0, 'amountLimit'],
    [{ targetMinor: -1 }, 0, 'amountLimit'],
    [{ categoryId: 'missing' }, 0, 'recordNotFound'],
    [{}, -1, 'savedBelowZero'],
  ] as const)('rejects input %j with openingMinor %d as %s', (input, openingMinor, ruleCode) => {
    expectRuleViolation(() => applyAddition(input, { openingMinor }), ruleCode);
  });

  it('rejects a wish beyond MAX_WISH_COUNT', () => {
    const data = buildData({ wishes: Array(MAX_WISH_COUNT).fill(buildWish()) });
    expectRuleViolation(() => applyAddition({}, { data }), 'wishLimit');
  });
});

describe('editWish', () => {
  it('changes only the input fields and updatedAt', () => {
    const keptFields = { state: 'owned', pinned: true, sortIndex: 7 } as const;
    expect(applyEdit(keptFields, {}).wishes).toStrictEqual([
      buildWish({
        ...keptFields,
        title: 'Tent',
        targetMinor: 50_000,
        priority: 'high',
        updatedAt: NOW.toISOString(),
      }),
    ]);
  });

  it('keeps the deposits when the target is cleared', () => {
    const deposits = [buildDeposit()];
    expect(applyEdit({}, { targetMinor: null }, deposits).deposits).toBe(deposits);
  });

  it('changes the currency of a wish without deposits', () => {
    expect(applyEdit({}, { currency: 'JPY' }).wishes[0].currency).toBe('JPY');
  });

  it('locks the currency even when the deposits sum to 0', () => {
    const deposits = [buildDeposit(), buildDeposit({ id: 'deposit-2', amountMinor: -30_000 })];
    expectRuleViolation(() => applyEdit({}, { currency: 'JPY' }, deposits), 'currencyLocked');
  });

  it.each([
    ['targetDate', '2027-04-03'],
    ['reminderRepeat', { interval: 'weekly', localStart: '2027-02-01T09:00' }],
  ])('removes a cleared %s', (fieldName, value) => {
    const reminder = { reminderAt: FUTURE_TIMESTAMP };
    expect(applyEdit({ ...reminder, [fieldName]: value }, reminder).wishes[0]).not.toHaveProperty(
      fieldName,
    );
  });

  it('renews the notificationId of an unchanged reminder', () => {
    const reminder = { reminderAt: FUTURE_TIMESTAMP };
    const { wishes } = applyEdit({ ...reminder, notificationId: 'previous' }, reminder);
    expect(wishes[0].notificationId).toBe('id-1');
  });

  it('accepts an unchanged past reminder', () => {
    const reminder = { reminderAt: PAST_TIMESTAMP };
    expect(applyEdit(reminder, reminder).wishes[0]).toMatchObject({ ...reminder, title: 'Tent' });
  });

  it('rejects a newly chosen past reminder', () => {
    expectRuleViolation(() => applyEdit({}, { reminderAt: PAST_TIMESTAMP }), 'reminderInPast');
  });

  it('rejects a wish that does not exist', () => {
    expectRuleViolation(() => applyEdit({ id: 'other' }, {}), 'recordNotFound');
  });
});

describeInTimeZones('editWish with a repeating reminder', () => {
  const reminderRepeat = { interval: 'weekly', localStart: '2027-02-01T18:00' };
  const wish = { reminderAt: FUTURE_TIMESTAMP, reminderRepeat };

  it('keeps localStart while reminderAt is unchanged', () => {
    const { wishes } = applyEdit(wish, { reminderAt: FUTURE_TIMESTAMP, repeatInterval: 'monthly' });
    expect(wishes[0].reminderRepeat).toEqual({ ...reminderRepeat, interval: 'monthly' });
  });

  it('takes localStart from the wall-clock time of a new reminderAt', () => {
    const reminderAt = new Date(2027, 0, 31, 9).toISOString();
    const { wishes } = applyEdit(wish, { reminderAt, repeatInterval: 'weekly' });
    expect(wishes[0].reminderRepeat.localStart).toBe('2027-01-31T09:00');
  });
});

describe('deleteWishes', () => {
  it('deletes the listed wishes', () => {
    expect(listHomeIds(deleteWishes(GROUPED_DATA, ['a', 'p']))).toEqual(['q', 'b', 'c']);
  });

  it('deletes their deposits but not the other side of a transfer', () => {
    const transfer = { depositType: 'transfer', transferId: 'transfer-1' } as const;
    const deposits = [
      buildDeposit({ wishId: 'a' }),
      buildDeposit({ ...transfer, id: 'debit', wishId: 'a', amountMinor: -100 }),
      buildDeposit({ ...transfer, id: 'credit', wishId: 'c', amountMinor: 100 }),
    ];
    expect(deleteWishes({ ...GROUPED_DATA, deposits }, ['a']).deposits).toEqual([deposits[2]]);
  });

  it('keeps the deposits array when the wishes have no deposits', () => {
    expect(deleteWishes(GROUPED_DATA, ['a']).deposits).toBe(GROUPED_DATA.deposits);
  });

  it.each([
    ['a', null],
    ['b', 'a'],
  ])('maps widgetJarWishId "a" after deleting %j to %j', (wishId, expected) => {
    const data = { ...GROUPED_DATA, settings: { ...GROUPED_DATA.settings, widgetJarWishId: 'a' } };
    expect(deleteWishes(data, [wishId]).settings.widgetJarWishId).toBe(expected);
  });

  it('returns the same data when no wish matches', () => {
    expect(deleteWishes(GROUPED_DATA, ['missing'])).toBe(GROUPED_DATA);
  });
});

describe('moveWish', () => {
  it.each([
    ['c', 'before', 'a', 'pqcab'],
    ['a', 'after', 'c', 'pqbca'],
    ['q', 'before', 'p', 'qpabc'],
  ] as const)('puts %s directly %s %s', (id, side, neighborId, expectedIds) => {
    expect(listHomeIds(moveWish(GROUPED_DATA, { id, side, neighborId }))).toEqual([...expectedIds]);
  });

  it.each([
    ['c', 'before', 'p', 'pqcab'],
    ['p', 'after', 'c', 'qpabc'],
  ] as const)(
    'stops %s at the pinned boundary when moved %s %s',
    (id, side, neighborId, expectedIds) => {
      expect(listHomeIds(moveWish(GROUPED_DATA, { id, side, neighborId }))).toEqual([
        ...expectedIds,
      ]);
    },
  );

  it('returns the same data when the order is unchanged', () => {
    expect(moveWish(GROUPED_DATA, { id: 'a', side: 'before', neighborId: 'b' })).toBe(GROUPED_DATA);
  });
});
