import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { DepositInput } from '@/domain/deposits/depositChanges';
import { getDepositHistory } from '@/domain/deposits/depositHistory';
import { listQuickAmounts } from '@/domain/deposits/quickAmounts';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import type { Deposit, Wish } from '@/domain/model';
import { formatAmountText } from '@/domain/money/formatAmountText';
import { parseAmount } from '@/domain/money/parseAmount';
import { calculateProgress } from '@/domain/money/progress';
import { calculateSavingsPlan } from '@/domain/plans/savingsPlan';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { SPACING } from '@/theme/metrics';

import { AmountInput } from './AmountInput';
import { DepositPreview } from './DepositPreview';
import { applyDirection, type DepositFormValues, DIRECTIONS } from '../schemas/depositSchema';

function suggestAmounts(
  wish: Wish,
  deposits: readonly Deposit[],
  now: Date,
): ReturnType<typeof listQuickAmounts> {
  const savedMinor = getSavedMinor(deposits, wish.id);
  const plan = calculateSavingsPlan(wish, savedMinor, now);
  return listQuickAmounts({
    history: getDepositHistory(deposits, wish.id),
    remainingMinor: calculateProgress(savedMinor, wish.targetMinor).remainingMinor,
    planMinor: plan?.status === 'active' ? plan.amountMinor : null,
  });
}

interface DepositAmountSectionProps {
  control: Control<DepositFormValues, unknown, DepositInput>;
  wish: Wish;
  deposits: readonly Deposit[];
  editedDeposit: Deposit | undefined;
}

/** The direction, the amount with its preview, and the quick amounts. */
export function DepositAmountSection({
  control,
  wish,
  deposits,
  editedDeposit,
}: DepositAmountSectionProps): ReactElement {
  const {
    localizer: { t, formatShortMoney },
    decimalSeparator,
  } = useSchemaContext();
  const { getNow } = useServices();
  const { field: direction } = useController({
    control,
    name: 'direction',
    rules: { deps: 'amount' },
  });
  const {
    field: amount,
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const [quickAmounts] = useState(() =>
    editedDeposit ? [] : suggestAmounts(wish, deposits, getNow()),
  );

  const savedMinor = getSavedMinor(deposits, wish.id);
  const typedMinor = applyDirection(
    parseAmount(amount.value, wish.currency, decimalSeparator) ?? 0,
    direction.value,
  );
  const nextSavedMinor = savedMinor - (editedDeposit?.amountMinor ?? 0) + typedMinor;

  return (
    <>
      {editedDeposit?.depositType !== 'transfer' && (
        <SegmentedControl
          label={t('deposit.directionLabel')}
          values={DIRECTIONS}
          selectedValue={direction.value}
          getLabel={(value) => t(`deposit.direction.${value}`)}
          onSelect={direction.onChange}
        />
      )}
      <View>
        <AmountInput
          currency={wish.currency}
          value={amount.value}
          onChangeText={amount.onChange}
          autoFocus={!editedDeposit}
        />
        <View style={styles.feedback}>
          {error ? (
            <FieldError message={error.message} />
          ) : (
            <DepositPreview wish={wish} savedMinor={savedMinor} nextSavedMinor={nextSavedMinor} />
          )}
        </View>
      </View>
      {direction.value === 'deposit' && quickAmounts.length > 0 && (
        <View style={styles.chips}>
          {quickAmounts.map(({ kind, amountMinor }) => {
            const amountText = formatShortMoney(amountMinor, wish.currency);
            return (
              <Chip
                key={`${kind}-${amountMinor}`}
                testID="quick-amount"
                label={kind === 'rest' ? t('deposit.rest', { amount: amountText }) : amountText}
                isActive={amountMinor === typedMinor}
                onPress={() =>
                  amount.onChange(formatAmountText(amountMinor, wish.currency, decimalSeparator))
                }
              />
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  feedback: { alignItems: 'center' },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
