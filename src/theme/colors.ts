import type { AccentName, ThemeName } from '@/domain/settings';

import {
  ACCENT_COLORS,
  type ColorScheme,
  CONTENT_COLORS,
  type ContentColors,
  SURFACE_COLORS,
  type SurfaceColors,
} from './palettes';

/** Semantic colors, each as `#RRGGBB`. */
export interface Colors extends SurfaceColors, ContentColors {
  accent: string;
  accentTint: string;
  warningTint: string;
  dangerTint: string;
}

export type ContentColorName = keyof ContentColors | 'accent';

/** A color that has a tint for its background. */
export type Tone = 'accent' | 'warning' | 'danger';

const TINT_OPACITIES: Record<ColorScheme, number> = { light: 0.1, dark: 0.14 };

/** Returns the opaque color of foreground drawn over background at opacity. */
function blendColors(background: string, foreground: string, opacity: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const backgroundValue = parseInt(background.slice(offset, offset + 2), 16);
    const foregroundValue = parseInt(foreground.slice(offset, offset + 2), 16);
    return Math.round(backgroundValue + (foregroundValue - backgroundValue) * opacity);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function getColors(theme: ThemeName, accentName: AccentName, scheme: ColorScheme): Colors {
  const surfaces = SURFACE_COLORS[theme][scheme];
  const content = CONTENT_COLORS[scheme];
  const accent = ACCENT_COLORS[accentName][scheme];
  const createTint = (color: string): string =>
    blendColors(surfaces.surface, color, TINT_OPACITIES[scheme]);
  return {
    ...surfaces,
    ...content,
    accent,
    accentTint: createTint(accent),
    // The light scheme's warning color is a brown, whose tint would look gray.
    warningTint: blendColors(surfaces.surface, CONTENT_COLORS.dark.warning, 0.18),
    dangerTint: createTint(content.danger),
  };
}
