import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from 'react';

import { getCategoryName } from '@/domain/categories/categoryNames';
import { DEFAULT_WISH_QUERY, type WishQuery } from '@/domain/wishes/deriveWishList';
import { useAppData } from '@/features/startup/hooks/useRuntime';

export const NO_FILTERS: Partial<WishQuery> = { state: 'all', categoryId: undefined };

interface WishQueryState {
  query: WishQuery;
  updateQuery: (patch: Partial<WishQuery>) => void;
}

const WishQueryContext = createContext<WishQueryState | null>(null);

/** Holds the search, filters and sort order that the home list and batch mode share. */
export function WishQueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [query, setQuery] = useState(DEFAULT_WISH_QUERY);
  const isCategoryDeleted = useAppData(
    (data) =>
      typeof query.categoryId === 'string' &&
      getCategoryName(data.categories, query.categoryId) === null,
  );
  const hasWishes = useAppData((data) => data.wishes.length > 0);
  if (isCategoryDeleted) setQuery({ ...query, categoryId: undefined });
  // The empty list hides the search field, and an old query would hide the next wish.
  if (!hasWishes && query !== DEFAULT_WISH_QUERY) setQuery(DEFAULT_WISH_QUERY);

  const state = useMemo<WishQueryState>(
    () => ({ query, updateQuery: (patch) => setQuery((current) => ({ ...current, ...patch })) }),
    [query],
  );
  return <WishQueryContext value={state}>{children}</WishQueryContext>;
}

export function useWishQuery(): WishQueryState {
  const state = use(WishQueryContext);
  if (!state) throw new Error('useWishQuery was called outside WishQueryProvider');
  return state;
}
