import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo, type ReactElement } from 'react';

import { HorizontalBarChart } from '@/components/charts/HorizontalBarChart';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { type AppData, WISH_STATES } from '@/domain/model';
import type { CurrencyCode } from '@/domain/money/currency';
import { calculateOverview } from '@/domain/overview/overview';
import { useCategoryOptions } from '@/features/categories/hooks/useCategoryOptions';
import { useNow } from '@/features/startup/hooks/useNow';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { ChartCard } from './ChartCard';
import { MonthlySavingsChart } from './MonthlySavingsChart';
import { TotalsCard } from './TotalsCard';

const STATE_COLORS = { want: 'accent', owned: 'success', letGo: 'textSecondary' } as const;

interface CurrencyOverviewProps {
  data: AppData;
  currency: CurrencyCode;
}

export const CurrencyOverview = memo(function CurrencyOverview({
  data,
  currency,
}: CurrencyOverviewProps): ReactElement {
  const { t, formatMoney } = useLocalizer();
  const { getCategoryLabel } = useCategoryOptions();
  const now = useNow();
  const overview = calculateOverview(data, currency, now);
  return (
    <>
      <TotalsCard totals={overview.totals} currency={currency} />
      {overview.datedWishCount > 0 && (
        <ListGroup>
          <ListRow
            icon={CalendarCheck}
            title={t('overview.neededPerMonth')}
            subtitle={t('overview.datedWishCount', { count: overview.datedWishCount })}
            figure={
              <Text variant="headline">{formatMoney(overview.neededPerMonthMinor, currency)}</Text>
            }
          />
        </ListGroup>
      )}
      <ChartCard title={t('overview.savedPerMonth')}>
        <MonthlySavingsChart
          monthlySavings={overview.monthlySavings}
          currency={currency}
          now={now}
        />
      </ChartCard>
      <ChartCard title={t('overview.byState')}>
        <HorizontalBarChart
          bars={WISH_STATES.map((state) => ({
            key: state,
            label: t(`state.${state}`),
            count: overview.stateCounts[state],
            color: STATE_COLORS[state],
          }))}
        />
      </ChartCard>
      <ChartCard title={t('overview.byCategory')}>
        <HorizontalBarChart
          bars={overview.categoryCounts.map(({ categoryId, count }) => ({
            key: categoryId ?? '',
            label: getCategoryLabel(categoryId),
            count,
          }))}
        />
      </ChartCard>
    </>
  );
});
