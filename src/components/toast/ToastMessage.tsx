import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { createTheme } from '@/theme/createTheme';
import { FLOATING_SHADOW } from '@/theme/elevation';
import { RADII, SPACING } from '@/theme/metrics';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';

import type { Toast } from './ToastProvider';

interface ToastMessageProps {
  toast: Toast;
  onDismiss: () => void;
}

/** Uses the opposite color scheme, which sets it apart from the cards beneath it. */
export function ToastMessage({
  toast: { message, isError, action },
  onDismiss,
}: ToastMessageProps): ReactElement {
  const { name, accentName, scheme } = useTheme();
  const theme = createTheme(name, accentName, scheme === 'dark' ? 'light' : 'dark');
  return (
    <ThemeContext value={theme}>
      <View
        role={isError ? 'alert' : 'status'}
        style={[styles.toast, { backgroundColor: theme.colors.surfaceMuted }]}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'danger' : 'success'} />
        <View style={styles.content}>
          <Text variant="control" style={styles.message}>
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: SPACING.lg },
});
