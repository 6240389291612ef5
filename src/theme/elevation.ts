import type { ViewStyle } from 'react-native';

import type { Theme } from './createTheme';

export const FLOATING_SHADOW = '0 8px 24px rgba(20, 10, 18, 0.22)';

/** A surface above the background: a shadow in light, and a border in dark, where shadows vanish. */
export function getRaisedStyle({ colors, scheme }: Theme): ViewStyle {
  return {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.border : colors.surface,
    boxShadow: scheme === 'dark' ? undefined : '0 2px 10px rgba(40, 20, 35, 0.06)',
  };
}
