import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect, useId } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { FLOATING_SHADOW } from '@/theme/elevation';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import { useToastStore } from './ToastProvider';

/** Each screen and sheet has a host, because a native modal covers views at the root. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const styles = useStyles();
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
  const { message, isError, action } = toast;
  return (
    <Animated.View
      role={isError ? 'alert' : 'status'}
      entering={FadeIn}
      style={[styles.toast, { [edge]: Math.max(insets[edge], SPACING.lg) }]}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
      <Text variant="control" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            store.setState({ toast: null });
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
}));
