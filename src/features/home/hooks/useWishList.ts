import { useMemo } from 'react';

import { deriveWishList, type WishQuery } from '@/domain/wishes/deriveWishList';
import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';

export function useWishList(query: WishQuery): ReturnType<typeof deriveWishList> {
  const { getNow } = useServices();
  const data = useAppData((appData) => appData);
  return useMemo(() => deriveWishList(data, query, getNow()), [data, query, getNow]);
}
