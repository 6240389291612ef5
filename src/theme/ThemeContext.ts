import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { AccentName, ThemeName } from '@/domain/settings';

import { type Colors, getColors } from './colors';
import type { ColorScheme } from './palettes';

export interface Theme {
  name: ThemeName;
  accentName: AccentName;
  scheme: ColorScheme;
  colors: Colors;
}

export function createTheme(name: ThemeName, accentName: AccentName, scheme: ColorScheme): Theme {
  return { name, accentName, scheme, colors: getColors(name, accentName, scheme) };
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme was called outside ThemeContext');
  return theme;
}

/** Returns a hook for the styles of defineStyles, which runs once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
