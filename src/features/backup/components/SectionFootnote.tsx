import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

export function SectionFootnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -SPACING.xs, marginBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});
