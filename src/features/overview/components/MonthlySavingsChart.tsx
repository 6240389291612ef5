import type { ReactElement } from 'react';

import { ColumnChart } from '@/components/charts/ColumnChart';
import { Text } from '@/components/ui/Text';
import { parseLocalDate } from '@/domain/dates/localDate';
import type { CurrencyCode } from '@/domain/money/currency';
import type { Overview } from '@/domain/overview/overview';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface MonthlySavingsChartProps {
  monthlySavings: Overview['monthlySavings'];
  currency: CurrencyCode;
  now: Date;
}

export function MonthlySavingsChart({
  monthlySavings,
  currency,
  now,
}: MonthlySavingsChartProps): ReactElement {
  const { t, formatMoney, formatMonth, formatShortMonth } = useLocalizer();
  if (monthlySavings.every(({ amountMinor }) => amountMinor === 0)) {
    return <Text color="textSecondary">{t('overview.noMonthlySavings')}</Text>;
  }
  return (
    <ColumnChart
      label={t('overview.savedPerMonth')}
      columns={monthlySavings.map(({ month, amountMinor }) => ({
        label: formatMonth(parseLocalDate(month), now),
        shortLabel: formatShortMonth(parseLocalDate(month)),
        value: amountMinor,
        valueText: formatMoney(amountMinor, currency),
      }))}
    />
  );
}
