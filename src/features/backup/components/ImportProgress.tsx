import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Jar } from '@/components/brand/Jar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { ImportLayout } from './ImportLayout';

interface ImportProgressProps {
  title: string;
  percent: number;
}

export function ImportProgress({ title, percent }: ImportProgressProps): ReactElement {
  const { formatPercent } = useLocalizer();
  return (
    <ImportLayout>
      <View style={styles.container}>
        <Jar percent={percent} width={120} />
        <Text role="heading" variant="heading" style={styles.centered}>
          {title}
        </Text>
        <View style={styles.progress}>
          <ProgressBar percent={percent} label={title} />
          <Text variant="caption" color="textSecondary" style={styles.centered}>
            {formatPercent(percent)}
          </Text>
        </View>
      </View>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gutter },
  progress: { width: '70%', gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
