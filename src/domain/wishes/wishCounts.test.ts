import { buildData, buildDeposit, buildWish } from '@test/builders';

import { countFullySavedWishes } from './wishCounts';

describe('countFullySavedWishes', () => {
  it.each([
    [1, { targetMinor: 100 }],
    [1, { targetMinor: 99 }],
    [0, { targetMinor: 101 }],
    [0, { targetMinor: 0 }],
    [0, { targetMinor: null }],
    [0, { targetMinor: 100, state: 'owned' }],
  ] as const)('returns %d for the wish %j with 100 saved', (expected, wishOverrides) => {
    const data = buildData({
      wishes: [buildWish(wishOverrides)],
      deposits: [buildDeposit({ amountMinor: 100 })],
    });
    expect(countFullySavedWishes(data)).toBe(expected);
  });
});
