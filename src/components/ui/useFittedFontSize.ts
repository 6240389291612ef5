import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** The widest mean advance of a bold digit in the system fonts, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

interface FittedFontSize {
  fontSize: number;
  /** For the view whose width the text must fit. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Shrinks an amount to one line. Unlike adjustsFontSizeToFit, it also serves a text input. */
export function useFittedFontSize(variant: TextVariant, characterCount: number): FittedFontSize {
  const [width, setWidth] = useState(Infinity);
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(variant));
  const fittingSize = Math.floor(width / (characterCount * DIGIT_WIDTH_RATIO * fontScale));
  return {
    fontSize: Math.min(TEXT_STYLES[variant].fontSize, fittingSize),
    // A hidden screen reports a width of 0.
    handleLayout: ({ nativeEvent: { layout } }) => setWidth(layout.width || width),
  };
}
