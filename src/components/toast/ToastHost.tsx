import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING } from '@/theme/metrics';

import { ToastMessage } from './ToastMessage';
import { useToastStore } from './ToastProvider';

/** Each screen and sheet has a host, because a native modal covers views at the root. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const store = useToastStore();
  const toast = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn}
      style={[styles.host, { [edge]: Math.max(insets[edge], SPACING.lg) }]}
    >
      <ToastMessage toast={toast} onDismiss={() => store.setState({ toast: null })} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.md, right: SPACING.md },
});
