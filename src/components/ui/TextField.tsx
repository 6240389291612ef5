import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import { CharacterCounter } from './CharacterCounter';
import { Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  hint?: string;
  errorMessage?: string;
  characterLimit?: number;
  /** A control beside the input. */
  trailing?: ReactNode;
}

export function TextField({
  hint,
  errorMessage,
  characterLimit,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={inputProps.label}
      labelAccessory={
        characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )
      }
      hint={hint}
      errorMessage={errorMessage}
    >
      <View style={styles.row}>
        <TextInput
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            errorMessage !== undefined && styles.invalid,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
  // Not the accent, which in two themes resembles the error color.
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.danger },
}));
