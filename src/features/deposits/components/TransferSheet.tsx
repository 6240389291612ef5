import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import { listTransferDestinations } from '@/domain/deposits/transferOptions';
import type { Wish } from '@/domain/model';
import { formatAmountText } from '@/domain/money/formatAmountText';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';
import { useReturnToWish } from '@/features/navigation/hooks/useReturnToWish';
import { useAppData, useRuntime } from '@/features/startup/hooks/useRuntime';

import { AmountInput } from './AmountInput';
import { DestinationField } from './DestinationField';
import { useTransferForm } from '../hooks/useTransferForm';

export function TransferSheet({ wish }: { wish: Wish }): ReactElement {
  const {
    localizer: { t, formatShortMoney },
    decimalSeparator,
  } = useSchemaContext();
  const { store } = useRuntime();
  const wishes = useAppData((data) => data.wishes);
  const destinations = useMemo(() => listTransferDestinations(wishes, wish), [wishes, wish]);
  // The amount at opening: while a save is pending, the store already holds the transfer.
  const [savedMinor] = useState(() => getSavedMinor(store.state.getState().data.deposits, wish.id));
  const returnToWish = useReturnToWish(wish.id);
  const { control, isDirty, submitForm } = useTransferForm(wish, savedMinor);
  const { field: amount, fieldState: amountState } = useController({ control, name: 'amount' });
  const { field: destination, fieldState: destinationState } = useController({
    control,
    name: 'destination',
  });
  const sheetProps = { title: t('transfer.title'), subtitle: wish.title, onClose: returnToWish };
  const savedText = formatAmountText(savedMinor, wish.currency, decimalSeparator);

  if (destinations.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <Banner
          icon={ArrowRightLeft}
          message={t('transfer.noDestinations', { currency: wish.currency })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      hasUnsavedInput={isDirty}
      footer={<Button label={t('transfer.submit')} onPress={submitForm} />}
    >
      <View>
        <AmountInput currency={wish.currency} value={amount.value} onChangeText={amount.onChange} />
        <View style={styles.centered}>
          <FieldError message={amountState.error?.message} />
          <Chip
            label={t('transfer.all', { amount: formatShortMoney(savedMinor, wish.currency) })}
            isActive={amount.value === savedText}
            onPress={() => amount.onChange(savedText)}
          />
        </View>
      </View>
      <DestinationField
        destinations={destinations}
        selectedWishId={destination.value?.id}
        errorMessage={destinationState.error?.message}
        onSelect={destination.onChange}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center' } });
