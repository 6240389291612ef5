import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldProps {
  label: string;
  labelAccessory?: ReactNode;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a form control, and the error and hint below it. */
export function Field({
  label,
  labelAccessory,
  hint,
  errorMessage,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={errorMessage} />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  hint: { paddingHorizontal: SPACING.xs },
});
