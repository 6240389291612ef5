import { router, useNavigation } from 'expo-router';

/**
 * Returns a function that leaves this screen for the detail of wishId. A screen opened by a link
 * has no such detail beneath it, and the screens that are beneath it may hold unsaved input.
 */
export function useReturnToWish(wishId: string): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    const previousRoute = navigation.getState()?.routes.at(-2);
    const previousParams: { id?: string } | undefined = previousRoute?.params;
    if (previousRoute?.name === 'wish/[id]/index' && previousParams?.id === wishId)
      navigation.goBack();
    else router.replace({ pathname: '/wish/[id]', params: { id: wishId } });
  };
}
