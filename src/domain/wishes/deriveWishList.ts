import type { AppData, Wish, WishState } from '../model';
import { searchWishes } from './searchWishes';
import { sortWishes, type SortOrder } from './sortWishes';

export interface WishQuery {
  searchText: string;
  state: WishState | 'all';
  /** null selects uncategorized wishes; undefined selects every category. */
  categoryId: string | null | undefined;
  sortOrder: SortOrder;
}

interface WishList {
  wishes: readonly Wish[];
  /** The search matches that the state and category filters exclude; 0 without a search. */
  hiddenMatchCount: number;
}

export const DEFAULT_WISH_QUERY: WishQuery = {
  searchText: '',
  state: 'want',
  categoryId: undefined,
  sortOrder: 'manual',
};

export function deriveWishList(data: AppData, query: WishQuery, now: Date): WishList {
  // Sorting comes first because its result is cached across search texts and filters.
  const sortedWishes = sortWishes(data, query.sortOrder, now);
  const matches = searchWishes(sortedWishes, data.categories, query.searchText);
  const wishes = matches.filter(
    (wish) =>
      (query.state === 'all' || wish.state === query.state) &&
      (query.categoryId === undefined || wish.categoryId === query.categoryId),
  );
  const isSearching = query.searchText.trim() !== '';
  return { wishes, hiddenMatchCount: isSearching ? matches.length - wishes.length : 0 };
}
