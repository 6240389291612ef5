import type { CurrencyCode } from './money/currency';

export const THEME_NAMES = ['sakura', 'willow', 'rose', 'moonSalt'] as const;
export const ACCENT_NAMES = ['pink', 'coral', 'amber', 'green', 'blue', 'violet'] as const;
export const APPEARANCES = ['light', 'dark', 'system'] as const;
export const LANGUAGES = ['zh-Hans', 'zh-Hant', 'en', 'ja', 'fr', 'de', 'it', 'ko'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type AccentName = (typeof ACCENT_NAMES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
  theme: ThemeName;
  accent: AccentName;
  appearance: Appearance;
  language: Language | 'system';
  defaultCurrency: CurrencyCode;
  widgetJarWishId: string | null;
}

export function createDefaultSettings(defaultCurrency: CurrencyCode): Settings {
  return {
    theme: 'sakura',
    accent: 'pink',
    appearance: 'system',
    language: 'system',
    defaultCurrency,
    widgetJarWishId: null,
  };
}
