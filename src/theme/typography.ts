import type { TextStyle } from 'react-native';

export const TEXT_STYLES = {
  amountInput: { fontSize: 48, lineHeight: 58, fontWeight: '700', letterSpacing: -1 },
  figure: { fontSize: 34, lineHeight: 41, fontWeight: '700', letterSpacing: -0.8 },
  screenTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.7 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.4 },
  navigation: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.4 },
  headline: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400', letterSpacing: -0.2 },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '500', letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: -0.1 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: -0.1 },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: -0.2 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Body text may double with the system text size. Large type and the text of bars grow less. */
export function getMaxFontScale(variant: TextVariant): number {
  const isInBar = variant === 'tabLabel' || variant === 'navigation';
  return isInBar || TEXT_STYLES[variant].fontSize > 30 ? 1.25 : 2;
}
