import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Wish } from '@/domain/model';
import { calculateProgress } from '@/domain/money/progress';
import { formatRemaining } from '@/i18n/formatRemaining';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

interface WishProgressProps {
  wish: Wish;
  savedMinor: number;
  isAnimated?: boolean;
}

/** The bar, the remaining amount and the percent of a wish that has a target. */
export function WishProgress({ wish, savedMinor, isAnimated }: WishProgressProps): ReactElement {
  const localizer = useLocalizer();
  const { percent, isComplete } = calculateProgress(savedMinor, wish.targetMinor);
  const color = isComplete ? 'success' : 'accent';
  return (
    <View style={styles.progress}>
      <ProgressBar
        isAnimated={isAnimated}
        label={localizer.t('progress.label')}
        percent={percent}
        color={color}
      />
      <View style={styles.figures}>
        <Text variant="label" color={isComplete ? 'success' : 'text'} style={styles.remaining}>
          {formatRemaining(localizer, { ...wish, savedMinor })}
        </Text>
        <Text variant="label" color={color}>
          {localizer.formatPercent(percent)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6, marginTop: 6 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  remaining: { maxWidth: '100%', fontWeight: '500' },
});
