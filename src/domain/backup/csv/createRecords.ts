import uniqBy from 'lodash/uniqBy';

import { normalizeCategoryName } from '../../categories/categoryNames';
import type { ChangeContext } from '../../change';
import { toLocalDate } from '../../dates/localDate';
import type { Category } from '../../model';
import type { ParsedImport } from '../importResult';
import { isUsableWishId } from '../wishFields';
import type { WishRow } from './parseWishRow';

type CsvRecords = Pick<ParsedImport, 'wishes' | 'deposits' | 'categories' | 'generatedWishIds'>;

/** Unrelated spreadsheets number their rows alike, so such a number identifies no wish. */
const ROW_NUMBER_PATTERN = /^\d{1,5}$/;

/** Of names that differ only in letter case, the first spelling is kept. */
function createCategories(wishRows: readonly WishRow[], createId: () => string): Category[] {
  const names = wishRows.map(({ categoryName }) => categoryName).filter((name) => name !== '');
  return uniqBy(names, normalizeCategoryName).map((name, sortIndex) => ({
    id: createId(),
    name,
    sortIndex,
  }));
}

/** Creates a wish for each row, with an opening deposit for its saved amount. */
export function createRecords(
  wishRows: readonly WishRow[],
  { now, createId }: ChangeContext,
): CsvRecords {
  const importedAt = now.toISOString();
  const importDate = toLocalDate(now);
  const categories = createCategories(wishRows, createId);
  const categoryIds = new Map(categories.map(({ id, name }) => [normalizeCategoryName(name), id]));
  const records: CsvRecords = { wishes: [], deposits: [], categories, generatedWishIds: [] };

  wishRows.forEach((row, sortIndex) => {
    const id = isUsableWishId(row.id) && !ROW_NUMBER_PATTERN.test(row.id) ? row.id : createId();
    const createdAt = row.createdAt ?? importedAt;
    if (id !== row.id) records.generatedWishIds.push(id);
    records.wishes.push({
      id,
      ...row.fields,
      images: [],
      categoryId: categoryIds.get(normalizeCategoryName(row.categoryName)) ?? null,
      sortIndex,
      notificationId: null,
      createdAt,
      updatedAt: createdAt,
      stateChangedAt: createdAt,
    });
    if (row.savedMinor === 0) return;
    records.deposits.push({
      id: createId(),
      wishId: id,
      amountMinor: row.savedMinor,
      note: '',
      date: importDate,
      createdAt: importedAt,
      depositType: 'opening',
    });
  });
  return records;
}
