import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { OVERLAY_COLORS } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';

interface FullScreenModalProps {
  label: string;
  /** Whether children is a photo or the viewfinder, which get a black background. */
  hasMedia: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({
  label,
  hasMedia,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  // A link can open another screen, which the modal would cover.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const backgroundColor = hasMedia ? OVERLAY_COLORS.background : colors.background;
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      {hasMedia && <StatusBar style="light" />}
      <View
        style={[
          styles.screen,
          { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
