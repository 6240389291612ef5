import { type ReactElement, useState } from 'react';

import { useServices } from '@/features/startup/hooks/useRuntime';

import { NewWishScreen } from './NewWishScreen';

/** The editor for text that another Android app shared. */
export function SharedWishScreen(): ReactElement {
  const { sharing } = useServices();
  const [sharedText] = useState(() => sharing.takeSharedText() ?? '');
  return <NewWishScreen sharedText={sharedText} />;
}
