import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { ContentColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

interface Bar {
  key: string;
  label: string;
  count: number;
  color?: ContentColorName;
}

export function HorizontalBarChart({ bars }: { bars: Bar[] }): ReactElement {
  const { t, formatCount } = useLocalizer();
  const maxCount = Math.max(1, ...bars.map((bar) => bar.count));
  return (
    <View style={styles.chart}>
      {bars.map(({ key, label, count, color }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={t('common.labeledValue', { label, value: formatCount(count) })}
          style={styles.row}
        >
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
          <View aria-hidden style={styles.bar}>
            <ProgressBar label={label} percent={(count * 100) / maxCount} color={color} />
          </View>
          <Text
            variant="label"
            style={[styles.count, { minWidth: formatCount(maxCount).length * 10 }]}
          >
            {formatCount(count)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 2 },
  bar: { flex: 3 },
  count: { textAlign: 'right' },
});
