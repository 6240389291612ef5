import type { ReactElement } from 'react';

import { TransferSheet } from '@/features/deposits/components/TransferSheet';
import { RouteWish } from '@/features/wishes/components/RouteWish';

export default function TransferRoute(): ReactElement {
  return <RouteWish component={TransferSheet} />;
}
