import { buildData, buildDeposit, buildWish, NOW } from '@test/builders';

import { SORT_ORDERS, sortWishes } from './sortWishes';

/** Gives the wishes the ids a, b, c and so on, in home order. */
function buildWishData(...wishOverrides) {
  const wishes = wishOverrides.map((overrides, index) =>
    buildWish({ id: 'abcdef'[index], sortIndex: index, ...overrides }),
  );
  return buildData({ wishes });
}

function joinSortedIds(data, sortOrder, now = NOW) {
  return sortWishes(data, sortOrder, now)
    .map((wish) => wish.id)
    .join('');
}

describe('sortWishes', () => {
  it.each(SORT_ORDERS)('puts pinned wishes first under the %s order', (sortOrder) => {
    const data = buildWishData(
      { priority: 'high', createdAt: NOW.toISOString(), reminderAt: '2027-02-01T09:00:00.000Z' },
      { pinned: true, priority: 'low', targetMinor: null },
    );
    expect(joinSortedIds(data, sortOrder)).toBe('ba');
  });

  it.each(SORT_ORDERS)('breaks ties by sortIndex under the %s order', (sortOrder) => {
    expect(joinSortedIds(buildWishData({}, {}, { sortIndex: 0.5 }), sortOrder)).toBe('acb');
  });

  it('sorts by descending priority', () => {
    const data = buildWishData({ priority: 'low' }, { priority: 'high' }, { priority: 'medium' });
    expect(joinSortedIds(data, 'priority')).toBe('bca');
  });

  it('sorts by descending target within each currency, the default currency first', () => {
    const data = buildWishData(
      { currency: 'JPY', targetMinor: 900 },
      { currency: 'USD', targetMinor: 100 },
      { currency: 'EUR', targetMinor: 200 },
      { currency: 'USD', targetMinor: 300 },
    );
    expect(joinSortedIds(data, 'target')).toBe('dbac');
  });

  it.each(['target', 'progress'])(
    'puts wishes without a target last under the %s order',
    (sortOrder) => {
      const data = buildWishData({ targetMinor: null }, { targetMinor: 0, currency: 'JPY' });
      expect(joinSortedIds(data, sortOrder)).toBe('ba');
    },
  );

  it('sorts by descending percentage', () => {
    const data = buildWishData({ targetMinor: 1_000 }, { targetMinor: 100 });
    const deposits = [
      buildDeposit({ wishId: 'a', amountMinor: 200 }),
      buildDeposit({ wishId: 'b', amountMinor: 50 }),
    ];
    expect(joinSortedIds({ ...data, deposits }, 'progress')).toBe('ba');
  });

  it('sorts the newest wish first', () => {
    expect(joinSortedIds(buildWishData({}, { createdAt: NOW.toISOString() }), 'created')).toBe(
      'ba',
    );
  });

  it('sorts by next occurrence, then past reminders, then wishes without one', () => {
    const data = buildWishData(
      {},
      { reminderAt: '2027-01-02T09:00:00.000Z' },
      { reminderAt: '2027-03-01T09:00:00.000Z' },
      {
        reminderAt: '2027-01-01T09:00:00.000Z',
        reminderRepeat: { interval: 'monthly', localStart: '2027-01-01T09:00' },
      },
      { reminderAt: '2027-01-10T09:00:00.000Z' },
    );
    expect(joinSortedIds(data, 'reminder')).toBe('edcba');
  });
});

describe('the sortWishes cache', () => {
  it.each(SORT_ORDERS)('returns the same array a second later under the %s order', (sortOrder) => {
    const data = buildWishData({}, {});
    const sortedWishes = sortWishes(data, sortOrder, NOW);
    expect(sortWishes({ ...data }, sortOrder, new Date(NOW.getTime() + 1_000))).toBe(sortedWishes);
  });

  it('is invalidated by a deposit under the progress order', () => {
    const data = buildWishData({}, {});
    sortWishes(data, 'progress', NOW);
    expect(joinSortedIds({ ...data, deposits: [buildDeposit({ wishId: 'b' })] }, 'progress')).toBe(
      'ba',
    );
  });

  it('is invalidated by the default currency under the target order', () => {
    const data = buildWishData({}, { currency: 'EUR' });
    sortWishes(data, 'target', NOW);
    const settings = { ...data.settings, defaultCurrency: 'EUR' };
    expect(joinSortedIds({ ...data, settings }, 'target')).toBe('ba');
  });

  it('is invalidated by elapsed time under the reminder order', () => {
    const data = buildWishData(
      { reminderAt: '2027-01-09T12:01:00.000Z' },
      { reminderAt: '2027-01-10T09:00:00.000Z' },
    );
    sortWishes(data, 'reminder', NOW);
    expect(joinSortedIds(data, 'reminder', new Date('2027-01-09T12:01:00.000Z'))).toBe('ba');
  });
});
