import type { ReactElement } from 'react';

import { RouteWish } from '@/features/wishes/components/RouteWish';
import { WishDetailScreen } from '@/features/wishes/components/WishDetailScreen';

export default function WishDetailRoute(): ReactElement {
  return <RouteWish component={WishDetailScreen} />;
}
