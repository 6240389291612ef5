import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';

import { Text } from './Text';

interface NavigationBarProps {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({ title, leading, trailing }: NavigationBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <View style={styles.side}>{leading}</View>
      <Text role="heading" variant="navigation" style={styles.title}>
        {title}
      </Text>
      <View style={trailing ? [styles.side, styles.trailing] : styles.spacer}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  side: { minWidth: '23%', maxWidth: '40%', alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
  // Centers the title, and shrinks to 0 before the title wraps.
  spacer: { flexBasis: '23%', flexShrink: 100_000 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: 'center' },
});
