import { useStartCelebration } from '@/components/brand/CelebrationProvider';
import { useShowToast } from '@/components/toast/ToastProvider';
import type { Change } from '@/domain/change';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import type { Wish } from '@/domain/model';
import { calculateProgress } from '@/domain/money/progress';
import { useShowCommitError } from '@/features/startup/hooks/useCommit';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { formatError } from '@/i18n/formatError';
import { useLocalizer } from '@/i18n/LocalizerContext';

/**
 * Returns a function that commits a change to the savings of wish and resolves to whether it was
 * saved. A violated rule goes to showAmountError; reaching the target starts the celebration.
 */
export function useCommitSavings(
  showAmountError: (message: string) => void,
): (wish: Wish, change: Change) => Promise<boolean> {
  const { store, services } = useRuntime();
  const localizer = useLocalizer();
  const showCommitError = useShowCommitError();
  const showToast = useShowToast();
  const startCelebration = useStartCelebration();

  function isFullySaved(wish: Wish): boolean {
    return calculateProgress(
      getSavedMinor(store.state.getState().data.deposits, wish.id),
      wish.targetMinor,
    ).isComplete;
  }

  return async (wish, change) => {
    const wasFullySaved = isFullySaved(wish);
    const result = await store.commitChange(change);
    if (!result.isSaved) {
      if (result.errorCode === 'saveFailed') showCommitError(result.errorCode);
      else showAmountError(formatError(localizer, result.errorCode, wish.currency));
      return false;
    }
    if (!wasFullySaved && isFullySaved(wish)) {
      services.haptics.playHaptic('targetReached');
      showToast({ message: localizer.t('plan.reached', { title: wish.title }) });
      startCelebration();
    } else {
      services.haptics.playHaptic('save');
    }
    return true;
  };
}
