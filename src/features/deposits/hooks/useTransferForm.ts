import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import { useShowToast } from '@/components/toast/ToastProvider';
import { transferSavings } from '@/domain/deposits/depositChanges';
import { getTransferOfferMinor } from '@/domain/deposits/transferOptions';
import type { Wish } from '@/domain/model';
import { formatAmountText } from '@/domain/money/formatAmountText';
import { useFormCompletion } from '@/features/forms/hooks/useFormCompletion';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';

import { useCommitSavings } from './useCommitSavings';
import {
  createTransferSchema,
  type TransferFormOutput,
  type TransferFormValues,
} from '../schemas/transferSchema';

interface TransferForm {
  control: Control<TransferFormValues, unknown, TransferFormOutput>;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

/** The form that moves savings out of wish. It starts with the amount that wish no longer needs. */
export function useTransferForm(wish: Wish, savedMinor: number): TransferForm {
  const schemaContext = useSchemaContext();
  const { t, formatMoney } = schemaContext.localizer;
  const showToast = useShowToast();
  const offerMinor = getTransferOfferMinor(wish, savedMinor);
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm<TransferFormValues, unknown, TransferFormOutput>({
    resolver: zodResolver(createTransferSchema(schemaContext, wish.currency)),
    defaultValues: {
      amount:
        offerMinor > 0
          ? formatAmountText(offerMinor, wish.currency, schemaContext.decimalSeparator)
          : '',
      destination: null,
    },
  });
  const { runFormAction, completeForm } = useFormCompletion(wish.id, isDirty);
  const commitSavings = useCommitSavings((message) => setError('amount', { message }));

  async function saveTransfer({
    amount: amountMinor,
    destination,
  }: TransferFormOutput): Promise<void> {
    const transfer = { sourceWishId: wish.id, destinationWishId: destination.id, amountMinor };
    if (
      !(await commitSavings(destination, (data, context) =>
        transferSavings(data, transfer, context),
      ))
    )
      return;
    showToast({
      message: t('transfer.moved', {
        amount: formatMoney(amountMinor, wish.currency),
        title: destination.title,
      }),
    });
    completeForm();
  }

  return { control, isDirty, submitForm: () => runFormAction(handleSubmit(saveTransfer)) };
}
