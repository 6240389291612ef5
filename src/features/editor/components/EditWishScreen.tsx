import type { ReactElement } from 'react';

import type { Wish } from '@/domain/model';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';

import { WishEditor } from './WishEditor';
import { convertWishToValues } from '../schemas/initialValues';

export function EditWishScreen({ wish }: { wish: Wish }): ReactElement {
  const { decimalSeparator } = useSchemaContext();
  return (
    <WishEditor editedWish={wish} initialValues={convertWishToValues(wish, decimalSeparator)} />
  );
}
