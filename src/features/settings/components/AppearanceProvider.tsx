import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';
import { createTheme } from '@/theme/createTheme';
import { ThemeContext } from '@/theme/ThemeContext';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const { theme: name, accent, appearance } = useAppData((data) => data.settings);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(name, accent, scheme), [name, accent, scheme]);
  const backgroundColor = theme.colors.background;

  useLayoutEffect(() => {
    system.applyAppearance(appearance, backgroundColor);
  }, [system, appearance, backgroundColor]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
