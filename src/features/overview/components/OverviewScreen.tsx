import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { SceneHeader } from '@/components/brand/SceneHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollingTab } from '@/components/ui/ScrollingTab';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { CurrencyCode } from '@/domain/money/currency';
import { listCurrenciesInUse } from '@/domain/overview/overview';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { CurrencyOverview } from './CurrencyOverview';
import { useFocusedData } from '../hooks/useFocusedData';

export function OverviewScreen(): ReactElement {
  const { t } = useLocalizer();
  const data = useFocusedData();
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  const currencies = listCurrenciesInUse(data);
  const currency = currencies.find((code) => code === selectedCurrency) ?? currencies[0];

  return (
    <ScrollingTab header={<SceneHeader title={t('tabs.overview')} />}>
      {currency ? (
        <>
          <SegmentedControl
            segmentRole="tab"
            label={t('editor.currency')}
            values={currencies}
            selectedValue={currency}
            getLabel={(code) => code}
            onSelect={setSelectedCurrency}
          />
          <CurrencyOverview data={data} currency={currency} />
        </>
      ) : (
        <EmptyState title={t('overview.emptyTitle')} message={t('overview.emptyMessage')}>
          <Button
            icon={Plus}
            label={t('home.addWish')}
            onPress={() => router.navigate('/add-wish')}
          />
        </EmptyState>
      )}
    </ScrollingTab>
  );
}
