import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { LoadErrorNotice } from '@/features/startup/components/LoadErrorNotice';
import { useLoadErrorCode } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

/** After a failed load every wish is missing, so the screen gives that cause instead. */
export function MissingWishScreen(): ReactElement {
  const { t } = useLocalizer();
  const loadErrorCode = useLoadErrorCode();
  const backButton = (
    <Button
      variant={loadErrorCode ? 'secondary' : 'primary'}
      label={t('wish.backToWishes')}
      onPress={() => router.dismissTo('/')}
    />
  );
  return (
    <Screen>
      <ScrollContent>
        {loadErrorCode ? (
          <LoadErrorNotice errorCode={loadErrorCode}>{backButton}</LoadErrorNotice>
        ) : (
          <EmptyState title={t('wish.missingTitle')} message={t('wish.missingMessage')}>
            {backButton}
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
