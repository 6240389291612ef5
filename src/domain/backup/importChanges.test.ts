import { buildCategory, buildContext, buildData, buildDeposit, buildWish } from '@test/builders';
import { expectRuleViolation } from '@test/expectRuleViolation';
import { listTitles, parseBackup, parseValidFile } from '@test/import/importHelpers';

import { MAX_DEPOSIT_COUNT, MAX_WISH_COUNT } from '../limits';
import { mergeImport, planMerge, replaceWithImport, summarizeReplacement } from './importChanges';
import { sortInHomeOrder } from '../wishes/sortWishes';

const DATA = buildData({
  wishes: [buildWish({ images: ['images/a.jpg', 'images/b.jpg'], categoryId: 'category-1' })],
  deposits: [buildDeposit()],
  categories: [buildCategory()],
  settings: { ...buildData().settings, theme: 'rose', widgetJarWishId: 'wish-1' },
});
const NEW_WISH = buildWish({ id: 'wish-2', title: 'Tent' });
const FUTURE_TIMESTAMP = '2027-06-01T09:00:00.000Z';

function mergeBackup(backup, data = DATA) {
  return mergeImport(data, parseBackup(backup), buildContext());
}

describe('planMerge', () => {
  it('does not match wishes by the row numbers of an ID column', () => {
    const data = buildData({ wishes: [buildWish({ id: '1' })] });

    expect(planMerge(data, parseValidFile('ID,title,target\n1,Tent,499')).skippedWishCount).toBe(0);
  });

  it('skips a wish whose id exists', () => {
    expect(
      planMerge(DATA, parseBackup({ wishes: [buildWish({ title: 'Renamed' }), NEW_WISH] })),
    ).toEqual({
      newWishIds: ['wish-2'],
      skippedWishCount: 1,
    });
  });

  it.each([
    [',Camera,USD,1200', 1],
    [',Camera,EUR,1200', 0],
    [',Camera,USD,1300', 0],
    [',Camera bag,USD,1200', 0],
    ['wish-2,Camera,USD,1200', 0],
  ])('counts the row %j as %d existing wishes', (line, expectedCount) => {
    expect(
      planMerge(DATA, parseValidFile(`id,title,currency,target\n${line}`)).skippedWishCount,
    ).toBe(expectedCount);
  });
});

describe('mergeImport', () => {
  it('skips the deposits of an existing wish', () => {
    expect(
      mergeBackup({ wishes: [buildWish()], deposits: [buildDeposit({ id: 'deposit-2' })] }),
    ).toBe(DATA);
  });

  it('leaves the settings alone', () => {
    expect(mergeBackup({ wishes: [NEW_WISH] }).settings).toBe(DATA.settings);
  });

  it('puts CSV rows above the existing wishes, in file order', () => {
    const { wishes } = mergeImport(
      DATA,
      parseValidFile('title,target\nTent,1\nPan,2'),
      buildContext(),
    );

    expect(listTitles({ wishes: sortInHomeOrder(wishes) })).toEqual(['Tent', 'Pan', 'Camera']);
  });

  it('keeps the manual order of a JSON backup', () => {
    const { wishes } = mergeBackup({
      wishes: [NEW_WISH, buildWish({ id: 'wish-3', title: 'Pan', sortIndex: -1 })],
    });

    expect(listTitles({ wishes: sortInHomeOrder(wishes) })).toEqual(['Pan', 'Tent', 'Camera']);
  });

  it('gives a new id to a deposit whose id is in use', () => {
    const { deposits } = mergeBackup({
      wishes: [NEW_WISH],
      deposits: [buildDeposit({ wishId: 'wish-2' })],
    });

    expect(deposits).toEqual([buildDeposit(), buildDeposit({ id: 'id-1', wishId: 'wish-2' })]);
  });

  it('rejects a result above MAX_WISH_COUNT', () => {
    const wishes = Array.from({ length: MAX_WISH_COUNT }, (_, index) =>
      buildWish({ id: `w${index}` }),
    );

    expectRuleViolation(
      () => mergeBackup({ wishes: [NEW_WISH] }, buildData({ wishes })),
      'wishLimit',
    );
  });

  it('rejects a result above MAX_DEPOSIT_COUNT', () => {
    const deposits = Array.from({ length: MAX_DEPOSIT_COUNT }, (_, index) =>
      buildDeposit({ id: `d${index}` }),
    );
    const backup = { wishes: [NEW_WISH], deposits: [buildDeposit({ wishId: 'wish-2' })] };

    expectRuleViolation(() => mergeBackup(backup, { ...DATA, deposits }), 'depositLimit');
  });

  describe('with categories', () => {
    function mergeCategory(category) {
      return mergeBackup({
        categories: [category],
        wishes: [{ ...NEW_WISH, categoryId: category.id }],
      });
    }

    it('matches a name in another letter case', () => {
      expect(mergeCategory(buildCategory({ id: 'category-2', name: 'TECH' }))).toMatchObject({
        categories: DATA.categories,
        wishes: [{}, { categoryId: 'category-1' }],
      });
    });

    it('gives a new id to a category whose id is in use', () => {
      expect(mergeCategory(buildCategory({ name: 'Gear' }))).toMatchObject({
        categories: [buildCategory(), { id: 'id-1', name: 'Gear', sortIndex: 1 }],
        wishes: [{ categoryId: 'category-1' }, { categoryId: 'id-1' }],
      });
    });

    it('adds a category without wishes', () => {
      const category = buildCategory({ id: 'category-2', name: 'Gear', sortIndex: 1 });

      expect(mergeBackup({ categories: [category] }).categories).toEqual([
        buildCategory(),
        category,
      ]);
    });

    it('does not add the former name of a renamed category', () => {
      expect(
        mergeBackup({ categories: [buildCategory({ name: 'Gadgets' })], wishes: DATA.wishes }),
      ).toBe(DATA);
    });
  });

  describe('with the other side of an existing transfer', () => {
    const existingSide = buildDeposit({
      amountMinor: 100,
      depositType: 'transfer',
      transferId: 'transfer-1',
    });

    it.each([
      ['links the exact opposite', 'USD', -100, 'transfer-1'],
      ['detaches another amount', 'USD', -150, undefined],
      ['detaches another currency', 'EUR', -100, undefined],
    ])('%s', (_description, currency, amountMinor, transferId) => {
      const deposit = buildDeposit({ id: 'deposit-2', wishId: 'wish-2' });
      const importedSide = { ...existingSide, id: 'deposit-3', wishId: 'wish-2', amountMinor };

      const { deposits } = mergeBackup(
        { wishes: [{ ...NEW_WISH, currency }], deposits: [deposit, importedSide] },
        { ...DATA, deposits: [existingSide] },
      );

      expect(deposits).toEqual([existingSide, deposit, { ...importedSide, transferId }]);
    });
  });
});

describe('replaceWithImport', () => {
  it('takes all records and the settings from a JSON backup', () => {
    expect(replaceWithImport(DATA, parseBackup({ wishes: [NEW_WISH] }), buildContext())).toEqual(
      buildData({ wishes: [NEW_WISH] }),
    );
  });

  it('keeps the settings for a CSV file', () => {
    expect(
      replaceWithImport(DATA, parseValidFile('id,title\nwish-1,Tent'), buildContext()).settings,
    ).toEqual(DATA.settings);
  });

  it('clears widgetJarWishId when that wish is removed', () => {
    const { settings } = replaceWithImport(
      DATA,
      parseValidFile('id,title\nwish-2,Tent'),
      buildContext(),
    );

    expect(settings.widgetJarWishId).toBeNull();
  });

  it('keeps the images of a wish whose id is in the file', () => {
    const { wishes } = replaceWithImport(
      DATA,
      parseBackup({ wishes: [buildWish()] }),
      buildContext(),
    );

    expect(wishes[0].images).toEqual(['images/a.jpg', 'images/b.jpg']);
  });

  it('prefers the images that a parsed wish carries', () => {
    const parsed = { ...parseBackup({}), wishes: [buildWish({ images: ['images/c.jpg'] })] };

    expect(replaceWithImport(DATA, parsed, buildContext()).wishes[0].images).toEqual([
      'images/c.jpg',
    ]);
  });

  it('rejects a file without a valid wish', () => {
    expectRuleViolation(
      () => replaceWithImport(DATA, parseBackup({}), buildContext()),
      'recordNotFound',
    );
  });
});

describe.each([
  ['mergeImport', mergeImport],
  ['replaceWithImport', replaceWithImport],
])('the notificationId after %s', (_name, applyImport) => {
  it.each([
    ['id-1', { reminderAt: FUTURE_TIMESTAMP }],
    [null, { reminderAt: FUTURE_TIMESTAMP, state: 'owned' }],
    [null, { reminderAt: '2026-06-01T09:00:00.000Z' }],
  ])('is %s for %j', (notificationId, overrides) => {
    const parsed = parseBackup({
      wishes: [buildWish({ ...overrides, notificationId: 'imported' })],
    });

    expect(applyImport(buildData(), parsed, buildContext()).wishes).toMatchObject([
      { notificationId },
    ]);
  });
});

describe('summarizeReplacement', () => {
  it('counts the current wishes, deposits and photos', () => {
    expect(summarizeReplacement(DATA, parseBackup({ wishes: [NEW_WISH] }))).toEqual({
      wishCount: 1,
      depositCount: 1,
      photoCount: 2,
    });
  });

  it('does not count the photos that are kept', () => {
    expect(summarizeReplacement(DATA, parseBackup({ wishes: [buildWish()] })).photoCount).toBe(0);
  });
});
