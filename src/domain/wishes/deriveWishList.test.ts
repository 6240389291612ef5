import { buildCategory, buildData, buildWish, NOW } from '@test/builders';

import { DEFAULT_WISH_QUERY, deriveWishList } from './deriveWishList';

const DATA = buildData({
  wishes: [
    buildWish({ id: 'a', sortIndex: 0, title: 'Camera', categoryId: 'category-1' }),
    buildWish({ id: 'b', sortIndex: 1, title: 'Camera bag', priority: 'high' }),
    buildWish({ id: 'c', sortIndex: 2, title: 'Film camera', state: 'owned' }),
    buildWish({ id: 'd', sortIndex: 3, title: 'Tent', state: 'letGo' }),
  ],
  categories: [buildCategory()],
});

function runQuery(queryOverrides) {
  return deriveWishList(DATA, { ...DEFAULT_WISH_QUERY, ...queryOverrides }, NOW);
}

describe('deriveWishList', () => {
  it.each([
    [{}, 'ab'],
    [{ state: 'all' }, 'abcd'],
    [{ state: 'letGo' }, 'd'],
    [{ categoryId: 'category-1' }, 'a'],
    [{ categoryId: null }, 'b'],
    [{ state: 'all', searchText: 'camera', sortOrder: 'priority' }, 'bac'],
  ])('maps the query %j to the wishes %s', (query, expectedIds) => {
    expect(runQuery(query).wishes.map((wish) => wish.id)).toEqual([...expectedIds]);
  });

  it('counts the search matches that the filters hide', () => {
    expect(runQuery({ searchText: 'camera', categoryId: null }).hiddenMatchCount).toBe(2);
  });

  it('counts no hidden matches for a blank search', () => {
    expect(runQuery({ searchText: ' ' }).hiddenMatchCount).toBe(0);
  });
});
