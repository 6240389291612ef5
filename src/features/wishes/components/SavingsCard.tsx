import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedJar } from '@/components/brand/AnimatedJar';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import type { Deposit, Wish } from '@/domain/model';
import { calculatePercent } from '@/domain/money/progress';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

import { PlanNote } from './PlanNote';
import { WishProgress } from './WishProgress';

interface SavingsCardProps {
  wish: Wish;
  savedMinor: number;
  history: Deposit[];
}

export function SavingsCard({ wish, savedMinor, history }: SavingsCardProps): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const isCompact = useIsCompactLayout();
  return (
    <Card>
      <View style={styles.row}>
        <AnimatedJar
          percent={calculatePercent(savedMinor, wish.targetMinor)}
          width={isCompact ? 62 : 86}
        />
        <View style={styles.figures}>
          <Figure testID="saved-amount">{formatMoney(savedMinor, wish.currency)}</Figure>
          <Text variant="caption" color="textSecondary">
            {wish.targetMinor === null
              ? t('progress.noTarget')
              : t('progress.savedOfTarget', {
                  target: formatMoney(wish.targetMinor, wish.currency),
                })}
          </Text>
          {wish.targetMinor !== null && <WishProgress wish={wish} savedMinor={savedMinor} />}
        </View>
      </View>
      <PlanNote wish={wish} savedMinor={savedMinor} history={history} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  figures: { flex: 1, gap: SPACING.xxs },
});
