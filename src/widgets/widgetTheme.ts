import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { createTheme, type Theme } from '@/theme/createTheme';
import type { ColorScheme } from '@/theme/palettes';

/** Returns the theme that a widget uses while the home screen is in systemScheme. */
export function resolveWidgetTheme(snapshot: Snapshot, systemScheme: ColorScheme): Theme {
  const scheme = snapshot.appearance === 'system' ? systemScheme : snapshot.appearance;
  return createTheme(snapshot.theme, snapshot.accent, scheme);
}
