import type { ThemeName } from '@/domain/settings';

import type { ColorScheme } from './palettes';

export const SCENES: Record<ThemeName, Record<ColorScheme, number>> = {
  sakura: {
    light: require('../../assets/scenes/sakura-light.png'),
    dark: require('../../assets/scenes/sakura-dark.png'),
  },
  willow: {
    light: require('../../assets/scenes/willow-light.png'),
    dark: require('../../assets/scenes/willow-dark.png'),
  },
  rose: {
    light: require('../../assets/scenes/rose-light.png'),
    dark: require('../../assets/scenes/rose-dark.png'),
  },
  moonSalt: {
    light: require('../../assets/scenes/moonSalt-light.png'),
    dark: require('../../assets/scenes/moonSalt-dark.png'),
  },
};
