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
