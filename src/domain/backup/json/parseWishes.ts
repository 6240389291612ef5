import { MAX_NOTES_LENGTH } from '../../limits';
import type { Wish } from '../../model';
import type { ImportNotice, ParsedImport } from '../importResult';
import { exceedsLength } from '../textLength';
import { isUsableWishId, shortenTitle } from '../wishFields';
import { wishSchema } from './backupSchemas';
import { validateRows } from './validateRows';

interface WishResult extends Pick<ParsedImport, 'generatedWishIds' | 'rowErrors' | 'notices'> {
  /** In file order. A key differs from the id of its wish when that id was generated. */
  wishesByFileId: Map<string, Wish>;
}

export function parseWishes(
  rows: readonly unknown[],
  categoryIdsByFileId: ReadonlyMap<string | null, string>,
  createId: () => string,
): WishResult {
  const { validRows, rowErrors } = validateRows('wishes', rows, wishSchema);
  const wishesByFileId = new Map<string, Wish>();
  const generatedWishIds: string[] = [];
  let shortenedCount = 0;
  let uncategorizedCount = 0;

  for (const { rowNumber, record } of validRows) {
    const wish: Wish = {
      ...record,
      ...shortenTitle(record.title, record.notes),
      id: isUsableWishId(record.id) ? record.id : createId(),
      categoryId: categoryIdsByFileId.get(record.categoryId) ?? null,
      images: [],
      notificationId: null,
    };
    if (wish.reminderAt === null) delete wish.reminderRepeat;
    if (exceedsLength(wish.notes, MAX_NOTES_LENGTH)) {
      rowErrors.push({
        collection: 'wishes',
        rowNumber,
        errorCode: 'textTooLong',
        fieldName: 'notes',
        maxLength: MAX_NOTES_LENGTH,
      });
      continue;
    }

    wishesByFileId.set(record.id, wish);
    if (wish.id !== record.id) generatedWishIds.push(wish.id);
    if (wish.title !== record.title) shortenedCount += 1;
    if (wish.categoryId === null && record.categoryId !== null) uncategorizedCount += 1;
  }

  const notices: ImportNotice[] = [];
  if (shortenedCount > 0) notices.push({ noticeCode: 'titlesShortened', count: shortenedCount });
  if (uncategorizedCount > 0) {
    notices.push({ noticeCode: 'categoryMissing', count: uncategorizedCount });
  }
  return { wishesByFileId, generatedWishIds, rowErrors, notices };
}
