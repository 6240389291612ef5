import sortBy from 'lodash/sortBy';

import { normalizeCategoryName } from '../../categories/categoryNames';
import { MAX_DEPOSIT_COUNT, MAX_WISH_COUNT } from '../../limits';
import type { Category, Wish } from '../../model';
import type { Settings } from '../../settings';
import type { ImportOptions, ImportResult, RowError } from '../importResult';
import { BACKUP_VERSION } from '../serializeJsonBackup';
import { categorySchema, contentSchema, settingsSchema, versionSchema } from './backupSchemas';
import { parseDeposits } from './parseDeposits';
import { parseWishes } from './parseWishes';
import { validateRows } from './validateRows';

/** The app does not limit categories; this only bounds the work for a file that is no backup. */
const MAX_CATEGORY_COUNT = 100_000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Categories whose names differ only in letter case become the first of them. */
function parseCategories(rows: readonly unknown[]): {
  categories: Category[];
  categoryIdsByFileId: Map<string, string>;
  rowErrors: RowError[];
} {
  const { validRows, rowErrors } = validateRows('categories', rows, categorySchema);
  const categoriesByName = new Map<string, Category>();
  const categoryIdsByFileId = new Map<string, string>();
  for (const { record } of validRows) {
    const nameKey = normalizeCategoryName(record.name);
    const category = categoriesByName.get(nameKey) ?? record;
    categoriesByName.set(nameKey, category);
    categoryIdsByFileId.set(record.id, category.id);
  }
  return { categories: [...categoriesByName.values()], categoryIdsByFileId, rowErrors };
}

function parseSettings(
  value: unknown,
  wishesByFileId: ReadonlyMap<string | null, Wish>,
): Settings | null {
  const { data: settings } = settingsSchema.safeParse(value);
  if (!settings) return null;
  return { ...settings, widgetJarWishId: wishesByFileId.get(settings.widgetJarWishId)?.id ?? null };
}

/** Returns null when text is not a backup. */
export function parseJsonBackup(text: string, { createId }: ImportOptions): ImportResult | null {
  const backup = parseJson(text);
  const version = versionSchema.safeParse(backup).data?.version;
  if (version === undefined) return null;
  if (version > BACKUP_VERSION) return { isValid: false, errorCode: 'newerVersion' };

  const { data: content } = contentSchema.safeParse(backup);
  if (!content || content.categories.length > MAX_CATEGORY_COUNT) return null;
  if (content.wishes.length > MAX_WISH_COUNT) return { isValid: false, errorCode: 'wishLimit' };
  if (content.deposits.length > MAX_DEPOSIT_COUNT) {
    return { isValid: false, errorCode: 'depositLimit' };
  }

  const categoryResult = parseCategories(content.categories);
  const wishResult = parseWishes(content.wishes, categoryResult.categoryIdsByFileId, createId);
  const { wishesByFileId, generatedWishIds, notices } = wishResult;
  const depositResult = parseDeposits(content.deposits, wishesByFileId);
  const settings = parseSettings(content.settings, wishesByFileId);

  return {
    isValid: true,
    format: 'json',
    wishes: [...wishesByFileId.values()],
    deposits: depositResult.deposits,
    categories: categoryResult.categories,
    settings,
    generatedWishIds,
    rowErrors: [wishResult, depositResult, categoryResult].flatMap(({ rowErrors }) =>
      sortBy(rowErrors, 'rowNumber'),
    ),
    notices: settings ? notices : [...notices, { noticeCode: 'settingsIgnored' }],
  };
}
