import { useMemo } from 'react';

import { deriveWishList } from '@/domain/wishes/deriveWishList';
import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';

import { useWishQuery } from '../components/WishQueryProvider';

export function useWishList(): ReturnType<typeof deriveWishList> {
  const { getNow } = useServices();
  const { query } = useWishQuery();
  const data = useAppData((appData) => appData);
  return useMemo(() => deriveWishList(data, query, getNow()), [data, query, getNow]);
}
