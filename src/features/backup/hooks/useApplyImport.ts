import { router } from 'expo-router';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useShowToast } from '@/components/toast/ToastProvider';
import { DEFAULT_WISH_QUERY } from '@/domain/wishes/deriveWishList';
import { useConfirmation } from '@/features/forms/hooks/useConfirmation';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useWishQuery } from '@/features/home/components/WishQueryProvider';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { getLocalizer } from '@/i18n/localizer';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { resolveLocale } from '@/i18n/resolveLocale';

import { useProgressTask } from './useProgressTask';
import {
  type ApplyErrorCode,
  applyImport,
  countReplacedRecords,
  type ImportMode,
} from '../services/applyImport';
import { formatApplyError } from '../services/importMessages';
import type { ImportContent } from '../services/readImport';

interface ImportTask {
  /** Null while no import runs. */
  percent: number | null;
  /** Why the last attempt failed. */
  errorMessage: string | null;
  startImport: (mode: ImportMode, importedWishCount: number) => Promise<void>;
}

/** Confirms, applies and reports an import. Leaving the screen before the commit cancels it. */
export function useApplyImport(content: ImportContent): ImportTask {
  const runtime = useRuntime();
  const { services, store } = runtime;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { updateQuery } = useWishQuery();
  const { confirmDeletion } = useConfirmation();
  const showToast = useShowToast();
  const { percent, runTask } = useProgressTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmReplacement(): Promise<boolean> {
    const counts = countReplacedRecords(store.state.getState().data, content);
    const warning = t('backup.import.replaceWarning', {
      wishes: t('categories.wishCount', { count: counts.wishCount }),
      deposits: t('backup.import.depositCount', { count: counts.depositCount }),
      photos: t('backup.import.photoCount', { count: counts.photoCount }),
    });
    return confirmDeletion(
      t('backup.import.confirmReplace'),
      counts.wishCount > 0 ? warning : t('backup.import.replaceWarningWithoutWishes'),
      t('backup.import.modes.replace'),
    );
  }

  function reportSuccess(importedWishCount: number): void {
    // Replace all may have changed the language.
    const { language } = store.state.getState().data.settings;
    const nextLocalizer = getLocalizer(resolveLocale(language, services.system.getLocales()));
    // An earlier search or filter could hide the imported wishes.
    updateQuery(DEFAULT_WISH_QUERY);
    services.haptics.playHaptic('save');
    showToast({ message: nextLocalizer.t('backup.import.done', { count: importedWishCount }) });
  }

  function reportFailure(errorCode: ApplyErrorCode): void {
    const { defaultCurrency } = store.state.getState().data.settings;
    const message = formatApplyError(localizer, errorCode, defaultCurrency);
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  const startImport = useExclusiveAction(async (mode: ImportMode, importedWishCount: number) => {
    if (mode === 'replace' && !(await confirmReplacement())) return;
    setErrorMessage(null);
    await runTask(async (reportProgress, signal) => {
      const result = await applyImport(runtime, content, mode, reportProgress);
      if (result.isSaved) {
        reportSuccess(importedWishCount);
        if (!signal.aborted) router.dismissTo('/');
        const hasReminders = store.state
          .getState()
          .data.wishes.some((wish) => wish.notificationId !== null);
        if (hasReminders) await runtime.reminders.requestPermission();
      } else if (signal.aborted) {
        showToast({ message: t('backup.import.cancelled') });
      } else {
        reportFailure(result.errorCode);
      }
    });
  });

  return { percent, errorMessage, startImport };
}
