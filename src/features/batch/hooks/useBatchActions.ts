import { useShowToast } from '@/components/toast/ToastProvider';
import { findAffectedWishes, type WishPatch } from '@/domain/wishes/batchChanges';
import { useCategoryOptions } from '@/features/categories/hooks/useCategoryOptions';
import { useConfirmation } from '@/features/forms/hooks/useConfirmation';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useCloseScreen } from '@/features/navigation/hooks/useCloseScreen';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useWishActions } from '@/features/wishes/hooks/useWishActions';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface BatchActions {
  patchSelection: (patch: WishPatch) => Promise<void>;
  deleteSelection: () => Promise<void>;
}

/** Each action confirms with the number of wishes that change, saves, and ends batch mode. */
export function useBatchActions(wishIds: string[]): BatchActions {
  const { t } = useLocalizer();
  const wishes = useAppData((data) => data.wishes);
  const { getCategoryLabel } = useCategoryOptions();
  const { confirmChange, confirmDeletion } = useConfirmation();
  const { commitPatch, commitDeletion } = useWishActions();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();

  function confirmPatch(patch: WishPatch, count: number): Promise<boolean> {
    if ('state' in patch) {
      return confirmChange(
        t('batch.confirmState', { count, state: t(`state.${patch.state}`) }),
        t('batch.change'),
      );
    }
    if ('categoryId' in patch) {
      return confirmChange(
        t('batch.confirmCategory', { count, category: getCategoryLabel(patch.categoryId) }),
        t('batch.move'),
      );
    }
    return patch.pinned
      ? confirmChange(t('batch.confirmPin', { count }), t('wish.pin'))
      : confirmChange(t('batch.confirmUnpin', { count }), t('wish.unpin'));
  }

  const patchSelection = useExclusiveAction(async (patch: WishPatch) => {
    const count = findAffectedWishes(wishes, wishIds, patch).length;
    if (count === 0) return showToast({ message: t('batch.nothingToChange') });
    if ((await confirmPatch(patch, count)) && (await commitPatch(wishIds, patch))) closeScreen();
  });

  const deleteSelection = useExclusiveAction(async () => {
    const isConfirmed = await confirmDeletion(
      t('batch.confirmDelete', { count: wishIds.length }),
      t('wish.deleteWarning'),
    );
    if (isConfirmed && (await commitDeletion(wishIds))) closeScreen();
  });

  return { patchSelection, deleteSelection };
}
