import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useReturnToWish } from '@/features/navigation/hooks/useReturnToWish';

import { useConfirmation } from './useConfirmation';
import { useExclusiveAction } from './useExclusiveAction';

interface FormCompletion {
  /** Ignores runAction while another runs and after completeForm, so a double tap saves once. */
  runFormAction: (runAction: () => Promise<unknown>) => Promise<void>;
  /** Leaves for the wish's detail without asking. */
  completeForm: () => void;
}

/** For a form route of one wish. With isDirty, Cancel, a swipe and Android's back all ask first. */
export function useFormCompletion(wishId: string, isDirty: boolean): FormCompletion {
  const navigation = useNavigation();
  const returnToWish = useReturnToWish(wishId);
  const { confirmDiscard } = useConfirmation();
  const isCompleteRef = useRef(false);

  const runFormAction = useExclusiveAction(async (runAction: () => Promise<unknown>) => {
    if (!isCompleteRef.current) await runAction();
  });

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isCompleteRef.current) return navigation.dispatch(action);
    void runFormAction(async () => {
      if (await confirmDiscard()) navigation.dispatch(action);
    });
  });

  function completeForm(): void {
    isCompleteRef.current = true;
    returnToWish();
  }

  return { runFormAction, completeForm };
}
