import { useLocalSearchParams } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Wish } from '@/domain/model';
import { useReturnToWish } from '@/features/navigation/hooks/useReturnToWish';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { DepositAmountSection } from './DepositAmountSection';
import { DepositDetailFields } from './DepositDetailFields';
import { useCounterpartTitle } from '../hooks/useCounterpartTitle';
import { useDepositForm } from '../hooks/useDepositForm';

/** Adds a deposit, or edits the one that the route's depositId parameter names. */
export function DepositSheet({ wish }: { wish: Wish }): ReactElement {
  const { t } = useLocalizer();
  const { store } = useRuntime();
  const { depositId } = useLocalSearchParams<{ depositId?: string }>();
  // The deposits at opening: while a save is pending, the store already holds the typed amount.
  const [deposits] = useState(store.state.getState().data.deposits);
  const [editedDeposit] = useState(() =>
    depositId === undefined
      ? undefined
      : deposits.find((deposit) => deposit.id === depositId && deposit.wishId === wish.id),
  );
  const counterpartTitle = useCounterpartTitle(editedDeposit);
  const returnToWish = useReturnToWish(wish.id);
  const { control, isDirty, submitForm, submitDeletion } = useDepositForm(wish, editedDeposit);

  return (
    <Sheet
      title={t(editedDeposit ? 'deposit.edit' : 'deposit.add')}
      subtitle={wish.title}
      onClose={returnToWish}
      hasUnsavedInput={isDirty}
      headerAction={
        editedDeposit && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('deposit.delete')}
            onPress={() => submitDeletion(editedDeposit)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <DepositAmountSection
        control={control}
        wish={wish}
        deposits={deposits}
        editedDeposit={editedDeposit}
      />
      {counterpartTitle !== undefined && (
        <Banner
          icon={ArrowRightLeft}
          message={t('deposit.transferNote', { title: counterpartTitle })}
        />
      )}
      <DepositDetailFields control={control} />
    </Sheet>
  );
}
