import {
  getNextSortIndex,
  normalizeCategoryName,
  sortCategories,
} from '../categories/categoryNames';
import type { Category, Wish } from '../model';
import type { ParsedImport } from './importResult';

/**
 * Matches the categories of parsed to existingCategories by name. An unmatched category is added
 * when one of newWishes needs it, or when it is empty and was not merely renamed on this device.
 */
export function mergeCategories(
  existingCategories: readonly Category[],
  parsed: ParsedImport,
  newWishes: readonly Wish[],
  createId: () => string,
): { newCategories: Category[]; categoryIdsByFileId: ReadonlyMap<string | null, string> } {
  const existingIds = new Set(existingCategories.map(({ id }) => id));
  const existingIdsByName = new Map(
    existingCategories.map(({ id, name }) => [normalizeCategoryName(name), id]),
  );
  const usedIds = new Set(parsed.wishes.map(({ categoryId }) => categoryId));
  const requiredIds = new Set(newWishes.map(({ categoryId }) => categoryId));
  const firstSortIndex = getNextSortIndex(existingCategories);

  const newCategories: Category[] = [];
  const categoryIdsByFileId = new Map<string, string>();
  for (const { id: fileId, name } of sortCategories(parsed.categories)) {
    const existingId = existingIdsByName.get(normalizeCategoryName(name));
    const isNewEmptyCategory = !usedIds.has(fileId) && !existingIds.has(fileId);
    if (existingId !== undefined) {
      categoryIdsByFileId.set(fileId, existingId);
    } else if (requiredIds.has(fileId) || isNewEmptyCategory) {
      const id = existingIds.has(fileId) ? createId() : fileId;
      categoryIdsByFileId.set(fileId, id);
      newCategories.push({ id, name, sortIndex: firstSortIndex + newCategories.length });
    }
  }
  return { newCategories, categoryIdsByFileId };
}
