import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { memo, type ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { parseLocalDate } from '@/domain/dates/localDate';
import type { Deposit } from '@/domain/model';
import type { CurrencyCode } from '@/domain/money/currency';
import { useServices } from '@/features/startup/hooks/useRuntime';
import type { Localizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { useCounterpartTitle } from '../hooks/useCounterpartTitle';

function describeDeposit(
  { t }: Localizer,
  deposit: Deposit,
  counterpartTitle: string | undefined,
): string {
  const isIncoming = deposit.amountMinor > 0;
  if (deposit.note !== '') return deposit.note;
  if (counterpartTitle !== undefined)
    return t(isIncoming ? 'deposit.movedFrom' : 'deposit.movedTo', { title: counterpartTitle });
  if (deposit.depositType === 'transfer')
    return t(isIncoming ? 'deposit.kind.transferIn' : 'deposit.kind.transferOut');
  if (!isIncoming) return t('deposit.kind.withdrawal');
  return t(deposit.depositType === 'opening' ? 'editor.alreadySaved' : 'deposit.kind.deposit');
}

interface DepositRowProps {
  deposit: Deposit;
  currency: CurrencyCode;
}

export const DepositRow = memo(function DepositRow({
  deposit,
  currency,
}: DepositRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMoney, formatDate } = localizer;
  const { getNow } = useServices();
  const counterpartTitle = useCounterpartTitle(deposit);
  const isIncoming = deposit.amountMinor > 0;
  const directionIcon = isIncoming ? ArrowDownLeft : ArrowUpRight;
  return (
    <ListRow
      testID="deposit-row"
      icon={deposit.depositType === 'transfer' ? ArrowRightLeft : directionIcon}
      title={describeDeposit(localizer, deposit, counterpartTitle)}
      subtitle={formatDate(parseLocalDate(deposit.date), getNow())}
      figure={
        <Text variant="headline" color={isIncoming ? 'success' : 'text'}>
          {`${isIncoming ? '+' : '−'}${formatMoney(Math.abs(deposit.amountMinor), currency)}`}
        </Text>
      }
      trailing={null}
      accessibilityHint={t('deposit.edit')}
      onPress={() =>
        router.navigate({
          pathname: '/wish/[id]/edit-deposit',
          params: { id: deposit.wishId, depositId: deposit.id },
        })
      }
    />
  );
});
