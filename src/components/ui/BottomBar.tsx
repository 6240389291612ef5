import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

interface BottomBarProps extends Omit<ViewProps, 'style'> {
  /** `button` holds the screen's main button; `items` holds a row of BarItem elements. */
  layout?: 'button' | 'items';
}

export function BottomBar({ layout = 'button', ...props }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles[layout]} {...props} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  button: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
  items: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
}));
