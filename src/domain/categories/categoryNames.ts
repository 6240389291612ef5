import sortBy from 'lodash/sortBy';

import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Category } from '../model';

/** Returns a comparison key that ignores case, width and padding. Upper-casing first folds ß. */
export function normalizeCategoryName(name: string): string {
  return name.normalize('NFKC').trim().toUpperCase().toLowerCase();
}

export const sortCategories = memoizeByIdentity(
  (categories: readonly Category[]): readonly Category[] => sortBy(categories, 'sortIndex'),
);

/** Returns a sortIndex that follows all of categories. */
export function getNextSortIndex(categories: readonly Category[]): number {
  const lastCategory = sortCategories(categories).at(-1);
  return lastCategory ? lastCategory.sortIndex + 1 : 0;
}

const getNamesById = memoizeByIdentity(
  (categories: readonly Category[]): ReadonlyMap<string | null, string> =>
    new Map(categories.map(({ id, name }) => [id, name])),
);

/** Returns null when categoryId is null or unknown. */
export function getCategoryName(
  categories: readonly Category[],
  categoryId: string | null,
): string | null {
  return getNamesById(categories).get(categoryId) ?? null;
}
