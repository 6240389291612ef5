import type { ReactElement } from 'react';

import { EditWishScreen } from '@/features/editor/components/EditWishScreen';
import { RouteWish } from '@/features/wishes/components/RouteWish';

export default function EditWishRoute(): ReactElement {
  return <RouteWish component={EditWishScreen} />;
}
