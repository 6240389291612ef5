import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type { Wish } from '@/domain/model';
import { getWishesById } from '@/domain/wishes/wishIndex';
import { useAppData } from '@/features/startup/hooks/useRuntime';

import { MissingWishScreen } from './MissingWishScreen';

/** Renders component for the wish that the route's id parameter names. */
export function RouteWish({
  component: Component,
}: {
  component: ComponentType<{ wish: Wish }>;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wish = useAppData((data) => getWishesById(data.wishes).get(id));
  return wish ? <Component key={wish.id} wish={wish} /> : <MissingWishScreen />;
}
