import { buildCategory, buildData, buildDeposit, buildWish, NOW } from '@test/builders';

import { calculateOverview, listCurrenciesInUse } from './overview';

/** Each entry holds wish overrides and, optionally, the savedMinor of that wish. */
function buildSavingsData(entries) {
  return buildData({
    wishes: entries.map(({ savedMinor, ...overrides }, index) =>
      buildWish({ id: `wish-${index}`, ...overrides }),
    ),
    deposits: entries.flatMap(({ savedMinor }, index) =>
      savedMinor ? [buildDeposit({ wishId: `wish-${index}`, amountMinor: savedMinor })] : [],
    ),
    categories: ['tech', 'trips', 'home'].map((id, sortIndex) =>
      buildCategory({ id, name: id, sortIndex }),
    ),
  });
}

function calculateUsdOverview(...entries) {
  return calculateOverview(buildSavingsData(entries), 'USD', NOW);
}

describe('listCurrenciesInUse', () => {
  it('lists the currencies of wishes in any state once, the default currency first', () => {
    const data = buildSavingsData([
      { currency: 'JPY', state: 'owned' },
      { currency: 'EUR', targetMinor: null },
      { currency: 'USD' },
      { currency: 'USD' },
    ]);
    expect(listCurrenciesInUse(data)).toEqual(['USD', 'JPY', 'EUR']);
  });

  it('omits a default currency that no wish uses', () => {
    expect(listCurrenciesInUse(buildSavingsData([{ currency: 'JPY' }]))).toEqual(['JPY']);
  });
});

describe('calculateOverview', () => {
  it('does not apply the surplus of one wish to another', () => {
    expect(
      calculateUsdOverview({ targetMinor: 100, savedMinor: 150 }, { targetMinor: 100 }).totals,
    ).toEqual({
      wishCount: 2,
      targetMinor: 200,
      savedMinor: 150,
      remainingMinor: 100,
      overMinor: 50,
      percent: 50,
    });
  });

  it.each([{ state: 'owned' }, { state: 'letGo' }, { targetMinor: null }, { currency: 'JPY' }])(
    'leaves a wish with %j out of the totals',
    (overrides) => {
      expect(calculateUsdOverview({ ...overrides, savedMinor: 50 }).totals).toEqual({
        wishCount: 0,
        targetMinor: 0,
        savedMinor: 0,
        remainingMinor: 0,
        overMinor: 0,
        percent: 0,
      });
    },
  );

  it('counts the wishes of the currency by state', () => {
    const overview = calculateUsdOverview(
      {},
      { targetMinor: null },
      { state: 'owned' },
      { currency: 'JPY' },
    );
    expect(overview.stateCounts).toEqual({ want: 2, owned: 1, letGo: 0 });
  });

  it('counts the wishes of the currency by category, largest count first', () => {
    const overview = calculateUsdOverview(
      { categoryId: null },
      { categoryId: 'tech' },
      { categoryId: 'trips' },
      { categoryId: 'trips', state: 'owned' },
      { categoryId: 'home', currency: 'JPY' },
    );
    expect(overview.categoryCounts).toEqual([
      { categoryId: 'trips', count: 2 },
      { categoryId: 'tech', count: 1 },
      { categoryId: null, count: 1 },
    ]);
  });

  it('sums the monthly amounts of the wishes with an active plan', () => {
    const overview = calculateUsdOverview(
      { targetMinor: 5_000, targetDate: '2027-04-09' },
      { targetMinor: 13_000, savedMinor: 1_000, targetDate: '2028-01-09' },
      { targetMinor: 300, targetDate: '2027-01-20' },
      { targetMinor: 300, savedMinor: 300, targetDate: '2027-04-09' },
      { targetDate: '2027-01-08' },
      { targetDate: '2027-04-09', state: 'letGo' },
    );
    expect(overview).toMatchObject({ neededPerMonthMinor: 1_667 + 1_000 + 300, datedWishCount: 3 });
  });
});
