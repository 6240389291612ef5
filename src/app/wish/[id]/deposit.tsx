import type { ReactElement } from 'react';

import { DepositSheet } from '@/features/deposits/components/DepositSheet';
import { RouteWish } from '@/features/wishes/components/RouteWish';

export default function DepositRoute(): ReactElement {
  return <RouteWish component={DepositSheet} />;
}
