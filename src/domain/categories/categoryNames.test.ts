import { buildCategory } from '@test/builders';

import { getCategoryName, normalizeCategoryName } from './categoryNames';

describe('normalizeCategoryName', () => {
  it.each([
    [' Tech ', 'tECH'],
    ['Küche', 'KU\u0308CHE'],
    ['Fußball', 'FUSSBALL'],
    ['ＰＣ', 'pc'],
  ])('equates %j and %j', (name, otherName) => {
    expect(normalizeCategoryName(name)).toBe(normalizeCategoryName(otherName));
  });

  it('distinguishes accents', () => {
    expect(normalizeCategoryName('Pâte')).not.toBe(normalizeCategoryName('Pâté'));
  });
});

describe('getCategoryName', () => {
  it.each([
    ['category-1', 'Tech'],
    ['missing', null],
    [null, null],
  ])('maps categoryId %j to %j', (categoryId, expected) => {
    expect(getCategoryName([buildCategory()], categoryId)).toBe(expected);
  });
});
