import { zodResolver } from '@hookform/resolvers/zod';
import compact from 'lodash/compact';
import { type Control, useForm } from 'react-hook-form';

import { useShowToast } from '@/components/toast/ToastProvider';
import { toLocalDate } from '@/domain/dates/localDate';
import {
  addDeposit,
  deleteDeposit,
  type DepositInput,
  editDeposit,
  restoreDeposits,
} from '@/domain/deposits/depositChanges';
import { findTransferCounterpart } from '@/domain/deposits/depositHistory';
import type { Deposit, Wish } from '@/domain/model';
import { formatAmountText } from '@/domain/money/formatAmountText';
import { useFormCompletion } from '@/features/forms/hooks/useFormCompletion';
import { useSchemaContext } from '@/features/forms/hooks/useSchemaContext';
import { useCommit } from '@/features/startup/hooks/useCommit';
import { useRuntime } from '@/features/startup/hooks/useRuntime';

import { useCommitSavings } from './useCommitSavings';
import { createDepositSchema, type DepositFormValues } from '../schemas/depositSchema';

interface DepositForm {
  control: Control<DepositFormValues, unknown, DepositInput>;
  isDirty: boolean;
  submitForm: () => Promise<void>;
  submitDeletion: (deposit: Deposit) => Promise<void>;
}

/** The form that adds a deposit to wish, or changes editedDeposit. */
export function useDepositForm(wish: Wish, editedDeposit: Deposit | undefined): DepositForm {
  const { store, services } = useRuntime();
  const schemaContext = useSchemaContext();
  const { t } = schemaContext.localizer;
  const commitChange = useCommit();
  const showToast = useShowToast();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm<DepositFormValues, unknown, DepositInput>({
    resolver: zodResolver(createDepositSchema(schemaContext, wish.currency)),
    defaultValues: editedDeposit
      ? {
          direction: editedDeposit.amountMinor < 0 ? 'withdraw' : 'deposit',
          amount: formatAmountText(
            Math.abs(editedDeposit.amountMinor),
            wish.currency,
            schemaContext.decimalSeparator,
          ),
          note: editedDeposit.note,
          date: editedDeposit.date,
        }
      : { direction: 'deposit', amount: '', note: '', date: toLocalDate(services.getNow()) },
  });
  const { runFormAction, completeForm } = useFormCompletion(wish.id, isDirty);
  const commitSavings = useCommitSavings((message) => setError('amount', { message }));

  async function saveDeposit(input: DepositInput): Promise<void> {
    const isSaved = await commitSavings(wish, (data, context) =>
      editedDeposit
        ? editDeposit(data, editedDeposit.id, input)
        : addDeposit(data, wish.id, input, context),
    );
    if (isSaved) completeForm();
  }

  async function deleteWithUndo(deposit: Deposit): Promise<void> {
    const deletedDeposits = compact([
      deposit,
      findTransferCounterpart(store.state.getState().data.deposits, deposit),
    ]);
    if (!(await commitSavings(wish, (data) => deleteDeposit(data, deposit.id)))) return;
    showToast({
      message: t('deposit.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () =>
          commitChange((data) => restoreDeposits(data, deletedDeposits, wish.currency)),
      },
    });
    completeForm();
  }

  return {
    control,
    isDirty,
    submitForm: () => runFormAction(handleSubmit(saveDeposit)),
    submitDeletion: (deposit) => runFormAction(() => deleteWithUndo(deposit)),
  };
}
