import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { getColors } from '@/theme/colors';
import type { ColorScheme } from '@/theme/palettes';
import type { Theme } from '@/theme/ThemeContext';

/** Returns the theme that a widget uses while the home screen is in systemScheme. */
export function resolveWidgetTheme(snapshot: Snapshot, systemScheme: ColorScheme): Theme {
  const scheme = snapshot.appearance === 'system' ? systemScheme : snapshot.appearance;
  return {
    name: snapshot.theme,
    scheme,
    colors: getColors(snapshot.theme, snapshot.accent, scheme),
  };
}
