import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeContext';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A lineHeight would push single-line text off center on iOS.
  const { fontSize, fontWeight, letterSpacing } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      selectionColor={`${colors.accent}99`}
      keyboardAppearance={scheme}
      style={[styles.input, { fontSize, fontWeight, letterSpacing, color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, padding: 0 },
});
