import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Priority } from '@/domain/model';
import { RADII } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';

const DOT_STYLES = {
  high: { color: 'danger', fillWidth: '100%' },
  medium: { color: 'warning', fillWidth: '50%' },
  low: { color: 'textSecondary', fillWidth: '0%' },
} as const;

/** Filled, half filled or a ring, so that color is not the only cue. */
export function PriorityDot({ priority }: { priority: Priority }): ReactElement {
  const { colors } = useTheme();
  const { color, fillWidth } = DOT_STYLES[priority];
  return (
    <View style={styles.dot}>
      <View style={{ width: fillWidth, backgroundColor: colors[color] }} />
      <View style={[styles.ring, { borderColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 10,
    height: 10,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  ring: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: RADII.pill },
});
