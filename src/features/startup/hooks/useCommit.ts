import { useShowToast } from '@/components/toast/ToastProvider';
import type { Change, CommitErrorCode } from '@/domain/change';
import { formatError } from '@/i18n/formatError';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { isStoreReadOnly } from '@/store/createAppStore';

import { useRuntime } from './useRuntime';

/** Returns a function that shows, in a toast, why a change was not saved. */
export function useShowCommitError(): (errorCode: CommitErrorCode) => void {
  const { store } = useRuntime();
  const localizer = useLocalizer();
  const showToast = useShowToast();
  return (errorCode) => {
    const { data, loadErrorCode } = store.state.getState();
    const message = isStoreReadOnly(loadErrorCode)
      ? localizer.t('loadError.readOnly')
      : formatError(localizer, errorCode, data.settings.defaultCurrency);
    showToast({ message, isError: true });
  };
}

/** Returns a function that commits a change, reports a failure, and resolves to whether it saved. */
export function useCommit(): (change: Change) => Promise<boolean> {
  const { store } = useRuntime();
  const showCommitError = useShowCommitError();
  return async (change) => {
    const result = await store.commitChange(change);
    if (!result.isSaved) showCommitError(result.errorCode);
    return result.isSaved;
  };
}
