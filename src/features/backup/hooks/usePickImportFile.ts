import { router } from 'expo-router';

import { useShowToast } from '@/components/toast/ToastProvider';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { setImportSource } from '../services/importSource';

/** Returns a function that opens the file picker and shows the picked file in the import preview. */
export function usePickImportFile(): () => Promise<void> {
  const { sharing } = useServices();
  const { t } = useLocalizer();
  const showToast = useShowToast();
  return useExclusiveAction(async () => {
    try {
      const file = await sharing.pickFile();
      if (!file) return;
      setImportSource({ kind: 'picked', file });
      router.navigate('/import');
    } catch {
      showToast({ message: t('backup.import.pickFailed'), isError: true });
    }
  });
}
