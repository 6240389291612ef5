import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  variant?: 'body' | 'navigation';
}

export function TextButton({
  label,
  onPress,
  tone = 'accent',
  variant,
}: TextButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Text variant={variant} color={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.sm },
  label: { fontWeight: '500' },
});
