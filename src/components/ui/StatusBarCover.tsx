import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeContext';

const FADE_DISTANCE = 24;

interface StatusBarCoverProps {
  scrollOffset: SharedValue<number>;
  /** The scroll offset from which the cover is opaque. */
  opaqueOffset?: number;
  /** The height to cover below the status bar, behind floating buttons. */
  extraHeight?: number;
}

/** Fades in behind the status bar, so that scrolled content does not run into it. */
export function StatusBarCover({
  scrollOffset,
  opaqueOffset = FADE_DISTANCE,
  extraHeight = 0,
}: StatusBarCoverProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueOffset - FADE_DISTANCE, opaqueOffset],
      [0, 1],
      'clamp',
    ),
  }));
  return (
    <Animated.View
      style={[
        styles.cover,
        { height: insets.top + extraHeight, backgroundColor: colors.background },
        fadeStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
