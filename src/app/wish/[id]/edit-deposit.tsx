import type { ReactElement } from 'react';

import { DepositSheet } from '@/features/deposits/components/DepositSheet';
import { RouteWish } from '@/features/wishes/components/RouteWish';

export default function EditDepositRoute(): ReactElement {
  return <RouteWish component={DepositSheet} />;
}
