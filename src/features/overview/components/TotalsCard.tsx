import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimatedJar } from '@/components/brand/AnimatedJar';
import { Card } from '@/components/ui/Card';
import { EmphasizedText } from '@/components/ui/EmphasizedText';
import { Figure } from '@/components/ui/Figure';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { CurrencyCode } from '@/domain/money/currency';
import type { Overview } from '@/domain/overview/overview';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

/** A longer amount would shrink too far in half the width of the card. */
const MAX_COLUMN_LENGTH = 13;

interface TotalsCardProps {
  totals: Overview['totals'];
  currency: CurrencyCode;
}

export function TotalsCard({ totals, currency }: TotalsCardProps): ReactElement {
  const { t, formatMoney, formatPercent } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const percent = formatPercent(totals.percent);
  const isStacked =
    formatMoney(totals.targetMinor, currency).length * fontScale > MAX_COLUMN_LENGTH;

  function renderTotal(label: string, amountMinor: number, variant: TextVariant): ReactElement {
    const value = formatMoney(amountMinor, currency);
    return (
      <View accessible role="group" aria-label={t('common.labeledValue', { label, value })}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Figure variant={variant}>{value}</Figure>
      </View>
    );
  }

  if (totals.wishCount === 0) {
    return (
      <Card style={styles.row}>
        <Text color="textSecondary" style={styles.column}>
          {t('overview.emptyMessage')}
        </Text>
        <AnimatedJar percent={0} width={72} />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.column}>
          {renderTotal(t('overview.totalSaved'), totals.savedMinor, 'figure')}
          <EmphasizedText variant="caption" color="textSecondary" emphasisColor="accent">
            {totals.overMinor > 0
              ? t('overview.percentWithSurplus', {
                  percent,
                  amount: formatMoney(totals.overMinor, currency),
                })
              : `<b>${percent}</b>`}
          </EmphasizedText>
        </View>
        <AnimatedJar percent={totals.percent} width={72} />
      </View>
      <ProgressBar label={t('progress.label')} percent={totals.percent} />
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={!isStacked && styles.column}>
          {renderTotal(t('overview.totalTarget'), totals.targetMinor, 'heading')}
        </View>
        <View style={!isStacked && styles.column}>
          {renderTotal(t('overview.remaining'), totals.remainingMinor, 'heading')}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  column: { flex: 1 },
});
