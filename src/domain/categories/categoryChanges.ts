import { RuleViolationError } from '../change';
import type { AppData, Category } from '../model';
import { calculateMovedRecords, type Move } from '../ordering';
import { replaceRecords, requireRecord } from '../records';
import { getNextSortIndex, normalizeCategoryName, sortCategories } from './categoryNames';

function assertUniqueName(categories: readonly Category[], { id, name }: Category): void {
  const nameKey = normalizeCategoryName(name);
  const duplicate = categories.find(
    (category) => category.id !== id && normalizeCategoryName(category.name) === nameKey,
  );
  if (duplicate) {
    throw new RuleViolationError(
      'duplicateCategoryName',
      `Category "${duplicate.id}" already has the name "${name}"`,
    );
  }
}

/** Adds a category at the end. Repeating the call with the same categoryId changes nothing. */
export function addCategory(data: AppData, categoryId: string, name: string): AppData {
  if (data.categories.some((category) => category.id === categoryId)) return data;

  const sortIndex = getNextSortIndex(data.categories);
  const category = { id: categoryId, name: name.trim(), sortIndex };
  assertUniqueName(data.categories, category);
  return { ...data, categories: [...data.categories, category] };
}

export function renameCategory(data: AppData, categoryId: string, name: string): AppData {
  const previousCategory = requireRecord(data.categories, categoryId);
  const category = { ...previousCategory, name: name.trim() };
  if (category.name === previousCategory.name) return data;

  assertUniqueName(data.categories, category);
  return { ...data, categories: replaceRecords(data.categories, [category]) };
}

/** Deletes the category and leaves its wishes uncategorized. */
export function deleteCategory(data: AppData, categoryId: string): AppData {
  const categories = data.categories.filter((category) => category.id !== categoryId);
  if (categories.length === data.categories.length) return data;

  const uncategorizedWishes = data.wishes
    .filter((wish) => wish.categoryId === categoryId)
    .map((wish) => ({ ...wish, categoryId: null }));
  if (uncategorizedWishes.length === 0) return { ...data, categories };
  return { ...data, categories, wishes: replaceRecords(data.wishes, uncategorizedWishes) };
}

export function moveCategory(data: AppData, move: Move): AppData {
  const movedCategories = calculateMovedRecords(sortCategories(data.categories), move);
  if (movedCategories.length === 0) return data;
  return { ...data, categories: replaceRecords(data.categories, movedCategories) };
}
