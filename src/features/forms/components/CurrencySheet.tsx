import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { CURRENCY_CODES, type CurrencyCode } from '@/domain/money/currency';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface CurrencySheetProps {
  title: string;
  subtitle?: string;
  selectedValue: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <OptionSheet
      values={CURRENCY_CODES}
      describeOption={(currency) => ({ title: t(`currency.${currency}`), value: currency })}
      {...props}
    />
  );
}
