import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/toast/ToastHost';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { OVERLAY_COLORS } from '@/theme/palettes';
import { createStyleHook } from '@/theme/ThemeContext';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Whether onClose may keep the sheet open after asking the user. */
  hasUnsavedInput?: boolean;
  /** A button beside Close. */
  headerAction?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Whether children is a list that scrolls by itself. */
  isList?: boolean;
  children: ReactNode;
}

/** A bottom sheet with its backdrop. It fills a transparent route or a ModalSheet. */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedInput = false,
  headerAction,
  footer,
  isList,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { panelStyle, backdropStyle, dragGesture, dismissSheet } = useSheetMotion(
    onClose,
    hasUnsavedInput,
  );
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={dismissSheet} style={styles.container}>
      <Animated.View aria-hidden style={[styles.backdrop, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={dismissSheet} style={styles.container} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <View style={styles.container}>
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="caption" color="textSecondary" numberOfLines={3}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                {headerAction}
                <IconButton icon={X} label={t('common.close')} onPress={dismissSheet} />
              </View>
            </View>
          </GestureDetector>
          {isList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost edge="top" />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: OVERLAY_COLORS.scrim },
  keyboardArea: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.35,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
