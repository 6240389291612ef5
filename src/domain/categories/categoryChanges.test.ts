import { buildCategory, buildData, buildWish } from '@test/builders';
import { expectRuleViolation } from '@test/expectRuleViolation';

import { addCategory, deleteCategory, moveCategory, renameCategory } from './categoryChanges';
import { sortCategories } from './categoryNames';

const DATA = buildData({
  categories: [
    buildCategory({ id: 'trips', name: 'Trips', sortIndex: 7 }),
    buildCategory({ id: 'tech', name: 'Tech', sortIndex: 0 }),
  ],
  wishes: [buildWish({ categoryId: 'tech' })],
});

function listNames(data) {
  return sortCategories(data.categories).map((category) => category.name);
}

describe('addCategory', () => {
  it('adds the trimmed name at the end', () => {
    expect(listNames(addCategory(DATA, 'home', ' Home '))).toEqual(['Tech', 'Trips', 'Home']);
  });

  it('rejects a name that differs from another only in case', () => {
    expectRuleViolation(() => addCategory(DATA, 'new', 'TECH'), 'duplicateCategoryName');
  });

  it('ignores a repeated call with the same categoryId', () => {
    expect(addCategory(DATA, 'tech', 'Tech')).toBe(DATA);
  });
});

describe('renameCategory', () => {
  it('allows changing only the case of the name', () => {
    expect(listNames(renameCategory(DATA, 'tech', 'TECH'))).toEqual(['TECH', 'Trips']);
  });

  it('rejects the name of another category', () => {
    expectRuleViolation(() => renameCategory(DATA, 'tech', 'trips'), 'duplicateCategoryName');
  });

  it('returns the same data when the name is unchanged', () => {
    expect(renameCategory(DATA, 'tech', 'Tech ')).toBe(DATA);
  });
});

describe('deleteCategory', () => {
  it('removes the category', () => {
    expect(listNames(deleteCategory(DATA, 'tech'))).toEqual(['Trips']);
  });

  it('leaves its wishes uncategorized', () => {
    expect(deleteCategory(DATA, 'tech').wishes).toEqual([buildWish({ categoryId: null })]);
  });

  it('keeps the wishes array when the category is empty', () => {
    expect(deleteCategory(DATA, 'trips').wishes).toBe(DATA.wishes);
  });
});

describe('moveCategory', () => {
  it('puts the category beside its neighbor', () => {
    const data = moveCategory(DATA, { id: 'trips', side: 'before', neighborId: 'tech' });
    expect(listNames(data)).toEqual(['Trips', 'Tech']);
  });

  it('returns the same data when the order is unchanged', () => {
    expect(moveCategory(DATA, { id: 'trips', side: 'after', neighborId: 'tech' })).toBe(DATA);
  });
});
