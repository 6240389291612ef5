import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ToastHost } from '@/components/toast/ToastHost';
import { createStyleHook } from '@/theme/ThemeContext';

interface ScreenProps {
  children: ReactNode;
  /** Stays below the content and below any toast. */
  footer?: ReactNode;
}

export function Screen({ children, footer }: ScreenProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      <View style={styles.content}>
        {children}
        {isFocused && <ToastHost edge="bottom" />}
      </View>
      {footer}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
