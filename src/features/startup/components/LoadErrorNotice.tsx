import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';

import { useShowToast } from '@/components/toast/ToastProvider';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/i18n/LocalizerContext';
import type { AppState } from '@/store/createAppStore';

import { useRuntime } from '../hooks/useRuntime';

interface LoadErrorNoticeProps {
  errorCode: NonNullable<AppState['loadErrorCode']>;
  /** Further buttons. */
  children?: ReactNode;
}

export function LoadErrorNotice({ errorCode, children }: LoadErrorNoticeProps): ReactElement {
  const { t } = useLocalizer();
  const { store } = useRuntime();
  const showToast = useShowToast();

  async function retryLoad(): Promise<void> {
    await store.loadData();
    if (store.state.getState().loadErrorCode)
      showToast({ message: t('loadError.retryFailed'), isError: true });
  }

  return (
    <EmptyState
      icon={TriangleAlert}
      title={t('loadError.title')}
      message={t(`loadError.${errorCode}`)}
    >
      <Button label={t('common.tryAgain')} onPress={retryLoad} />
      <Button
        variant="secondary"
        label={t('loadError.restore')}
        onPress={() => router.navigate('/backups')}
      />
      {children}
    </EmptyState>
  );
}
