import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type TextProps } from './Text';
import { useFittedFontSize } from './useFittedFontSize';

interface FigureProps extends TextProps {
  children: string;
}

/** An amount that shrinks to its container, since wrapping or truncating would misstate it. */
export function Figure({
  children,
  variant = 'figure',
  style,
  ...props
}: FigureProps): ReactElement {
  const { fontSize, handleLayout } = useFittedFontSize(variant, children.length);
  return (
    <View onLayout={handleLayout}>
      <Text variant={variant} style={[{ fontSize }, style]} {...props}>
        {children}
      </Text>
    </View>
  );
}
