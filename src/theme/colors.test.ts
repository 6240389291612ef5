import { ACCENT_NAMES, THEME_NAMES } from '@/domain/settings';

import { type Colors, getColors } from './colors';
import { COLOR_SCHEMES } from './palettes';

function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [calculateLuminance(firstColor), calculateLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'] as const;
const SURFACES = ['background', 'surface', 'surfaceMuted'] as const;
const TONES = ['accent', 'warning', 'danger'] as const;

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ...TONES.flatMap((tone) =>
    [tone, 'text', 'textSecondary'].map((color) => [color, `${tone}Tint`]),
  ),
  ['onAccent', 'accent'],
] as [keyof Colors, keyof Colors][];

const COMBINATIONS = THEME_NAMES.flatMap((theme) =>
  ACCENT_NAMES.flatMap((accent) => COLOR_SCHEMES.map((scheme) => ({ theme, accent, scheme }))),
);

describe('getColors', () => {
  it.each(COMBINATIONS)(
    'gives text a contrast of 4.5 in $theme, $accent, $scheme',
    ({ theme, accent, scheme }) => {
      const colors = getColors(theme, accent, scheme);

      const failingPairs = COLOR_PAIRS.filter(
        ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
      );

      expect(failingPairs).toEqual([]);
    },
  );
});
