import { MAX_TITLE_LENGTH } from '../limits';
import type { Wish } from '../model';
import { exceedsLength, truncateText } from './textLength';

export const MAX_ID_LENGTH = 100;

/** A wish id is a segment of `app://wish/{id}`, so it must need no escaping. */
export function isUsableWishId(id: string): boolean {
  return id.length <= MAX_ID_LENGTH && /^[\w-]+$/.test(id);
}

/** Cuts a title that exceeds MAX_TITLE_LENGTH, and puts the whole title at the top of the notes. */
export function shortenTitle(title: string, notes: string): Pick<Wish, 'title' | 'notes'> {
  if (!exceedsLength(title, MAX_TITLE_LENGTH)) return { title, notes };
  return {
    title: truncateText(title.trimStart(), MAX_TITLE_LENGTH).trimEnd(),
    notes: notes === '' ? title : `${title}\n\n${notes}`,
  };
}
