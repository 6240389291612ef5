import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirmation } from '@/features/forms/hooks/useConfirmation';
import { useExclusiveAction } from '@/features/forms/hooks/useExclusiveAction';
import { useRuntime } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { deleteAllData } from '../services/deleteAllData';

export function DeleteAllRow(): ReactElement {
  const { t } = useLocalizer();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { confirmDeletion } = useConfirmation();

  const requestDeletion = useExclusiveAction(async () => {
    if (!(await confirmDeletion(t('settings.confirmDeleteAll'), t('settings.deleteAllWarning'))))
      return;
    try {
      await deleteAllData(runtime);
      showToast({ message: t('settings.deleteAllDone') });
    } catch {
      showToast({ message: t('settings.deleteAllFailed'), isError: true });
    }
  });

  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title={t('settings.deleteAll')}
      trailing={null}
      onPress={requestDeletion}
    />
  );
}
