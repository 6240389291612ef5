import type { ReactElement } from 'react';

import { useAppData } from '@/features/startup/hooks/useRuntime';

import { WishEditor } from './WishEditor';
import { createNewWishValues } from '../schemas/initialValues';

export function NewWishScreen({ sharedText = '' }: { sharedText?: string }): ReactElement {
  const defaultCurrency = useAppData((data) => data.settings.defaultCurrency);
  return <WishEditor initialValues={createNewWishValues(defaultCurrency, sharedText)} />;
}
