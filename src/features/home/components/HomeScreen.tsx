import { type ReactElement, useDeferredValue } from 'react';

import { Screen } from '@/components/ui/Screen';

import { WishList } from './WishList';
import { useWishQuery } from './WishQueryProvider';

export function HomeScreen(): ReactElement {
  // A keystroke or a chip paints first; the cards follow, and further typing interrupts them.
  const deferredQuery = useDeferredValue(useWishQuery().query);
  return (
    <Screen>
      <WishList query={deferredQuery} />
    </Screen>
  );
}
