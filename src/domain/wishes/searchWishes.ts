import deburr from 'lodash/deburr';

import { memoizeByIdentity } from '../memoizeByIdentity';
import type { Category, Wish } from '../model';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/**
 * Folds case, accents and width. deburr leaves kana voicing marks and Hangul jamo alone, and NFC
 * recomposes them, so that か does not match が, nor 가 match 강.
 */
function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toUpperCase();
  return deburr(text.normalize('NFKD').toLowerCase())
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .toUpperCase();
}

const getWishSearchText = memoizeByIdentity((wish: Wish): string =>
  normalizeSearchText(`${wish.title}\n${wish.notes}\n${wish.link ?? ''}`),
);

const getCategorySearchTexts = memoizeByIdentity(
  (categories: readonly Category[]): ReadonlyMap<string | null, string> =>
    new Map(categories.map(({ id, name }) => [id, normalizeSearchText(name)])),
);

/** Returns the wishes that have each word of searchText in their title, notes, link or category. */
export function searchWishes(
  wishes: readonly Wish[],
  categories: readonly Category[],
  searchText: string,
): readonly Wish[] {
  const categoryTexts = getCategorySearchTexts(categories);
  let matches = wishes;
  for (const term of normalizeSearchText(searchText).match(/\S+/g) ?? []) {
    matches = matches.filter(
      (wish) =>
        getWishSearchText(wish).includes(term) ||
        categoryTexts.get(wish.categoryId)?.includes(term),
    );
  }
  return matches;
}
