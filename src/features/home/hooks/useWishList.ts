import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Deposit } from '@/domain/model';
import { deriveWishList, type WishQuery } from '@/domain/wishes/deriveWishList';
import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';

const NO_DEPOSITS: readonly Deposit[] = [];

export function useWishList(query: WishQuery): ReturnType<typeof deriveWishList> {
  const { getNow } = useServices();
  // Only the progress sort reads deposits. Under any other, a deposit leaves the list as it is.
  const data = useAppData(
    useShallow((appData) =>
      query.sortOrder === 'progress' ? appData : { ...appData, deposits: NO_DEPOSITS },
    ),
  );
  return useMemo(() => deriveWishList(data, query, getNow()), [data, query, getNow]);
}
