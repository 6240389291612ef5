import { router } from 'expo-router';
import { useState } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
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
import type { ImportContent } from '../services/readImport';

interface ImportTask {
  /** Null while no import runs. */
  percent: number | null;
  /** Why the last attempt failed. */
  errorCode: ApplyErrorCode | null;
  startImport: (mode: ImportMode, importedWishCount: number) => Promise<void>;
}

/** Confirms, applies and reports an import. Leaving the screen before the commit cancels it. */
export function useApplyImport(content: ImportContent): ImportTask {
  const runtime = useRuntime();
  const { services, store } = runtime;
  const { t } = useLocalizer();
  const showToast = useShowToast();
  const { percent, runTask } = useProgressTask();
  const [errorCode, setErrorCode] = useState<ApplyErrorCode | null>(null);

  function confirmReplacement(): Promise<boolean> {
    const counts = countReplacedRecords(store.state.getState().data, content);
    const warning = t('backup.import.replaceWarning', {
      wishes: t('categories.wishCount', { count: counts.wishCount }),
      deposits: t('backup.import.depositCount', { count: counts.depositCount }),
      photos: t('backup.import.photoCount', { count: counts.photoCount }),
    });
    return services.dialogs.requestConfirmation({
      title: t('backup.import.confirmReplace'),
      message: counts.wishCount > 0 ? warning : t('backup.import.replaceWarningWithoutWishes'),
      confirmLabel: t('backup.import.modes.replace'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
  }

  function reportSuccess(importedWishCount: number): void {
    // Replace all may have changed the language.
    const { language } = store.state.getState().data.settings;
    const localizer = getLocalizer(resolveLocale(language, services.system.getLocales()));
    services.haptics.playHaptic('save');
    showToast({ message: localizer.t('backup.import.done', { count: importedWishCount }) });
  }

  const startImport = useExclusiveAction(async (mode: ImportMode, importedWishCount: number) => {
    if (mode === 'replace' && !(await confirmReplacement())) return;
    setErrorCode(null);
    await runTask(async (reportProgress, signal) => {
      const result = await applyImport(runtime, content, mode, reportProgress);
      if (result.isSaved) {
        reportSuccess(importedWishCount);
        if (!signal.aborted) router.dismissTo('/');
      } else if (signal.aborted) {
        showToast({ message: t('backup.import.cancelled') });
      } else {
        setErrorCode(result.errorCode);
      }
    });
  });

  return { percent, errorCode, startImport };
}
