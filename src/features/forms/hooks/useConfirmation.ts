import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface Confirmations {
  confirmChange: (title: string, confirmLabel: string) => Promise<boolean>;
  confirmDeletion: (title: string, message?: string, confirmLabel?: string) => Promise<boolean>;
  confirmDiscard: () => Promise<boolean>;
}

export function useConfirmation(): Confirmations {
  const { t } = useLocalizer();
  const { dialogs } = useServices();
  const cancelLabel = t('common.cancel');
  return {
    confirmChange: (title, confirmLabel) =>
      dialogs.requestConfirmation({ title, confirmLabel, cancelLabel }),
    confirmDeletion: (title, message, confirmLabel = t('common.delete')) =>
      dialogs.requestConfirmation({
        title,
        message,
        confirmLabel,
        cancelLabel,
        isDestructive: true,
      }),
    confirmDiscard: () =>
      dialogs.requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }),
  };
}
