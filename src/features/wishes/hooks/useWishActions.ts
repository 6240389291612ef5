import { useShowToast } from '@/components/toast/ToastProvider';
import {
  findAffectedWishes,
  patchWishes,
  restoreWishStates,
  type WishPatch,
} from '@/domain/wishes/batchChanges';
import { deleteWishes } from '@/domain/wishes/wishChanges';
import { useCommit } from '@/features/startup/hooks/useCommit';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

/** Each action is one write, and resolves to whether it was saved. */
interface WishActions {
  commitPatch: (wishIds: string[], patch: WishPatch) => Promise<boolean>;
  commitDeletion: (wishIds: string[]) => Promise<boolean>;
}

/** The changes that the detail screen makes to one wish and batch mode makes to several. */
export function useWishActions(): WishActions {
  const { t } = useLocalizer();
  const { store, services } = useRuntime();
  const commitChange = useCommit();
  const showToast = useShowToast();

  async function commitPatch(wishIds: string[], patch: WishPatch): Promise<boolean> {
    const previousWishes = findAffectedWishes(store.state.getState().data.wishes, wishIds, patch);
    if (previousWishes.length === 0) return true;
    services.haptics.playHaptic('selection');
    const isSaved = await commitChange((data, context) =>
      patchWishes(data, wishIds, patch, context),
    );
    if (isSaved && 'state' in patch) {
      showToast({
        message: t('wish.stateChanged', {
          count: previousWishes.length,
          state: t(`state.${patch.state}`),
        }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            commitChange((data, context) => restoreWishStates(data, previousWishes, context)),
        },
      });
    }
    return isSaved;
  }

  async function commitDeletion(wishIds: string[]): Promise<boolean> {
    const isSaved = await commitChange((data) => deleteWishes(data, wishIds));
    if (isSaved) showToast({ message: t('wish.deleted', { count: wishIds.length }) });
    return isSaved;
  }

  return { commitPatch, commitDeletion };
}
