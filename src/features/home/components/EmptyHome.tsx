import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RestoreBackupButton } from '@/features/backup/components/RestoreBackupButton';
import { LoadErrorNotice } from '@/features/startup/components/LoadErrorNotice';
import { useAppData, useLoadErrorCode } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { NO_FILTERS, useWishQuery } from './WishQueryProvider';

/** Says why the list has no rows: a failed load, no wishes, or no matches. */
export function EmptyHome({ hiddenMatchCount }: { hiddenMatchCount: number }): ReactElement {
  const { t } = useLocalizer();
  const { updateQuery } = useWishQuery();
  const loadErrorCode = useLoadErrorCode();
  const hasWishes = useAppData((data) => data.wishes.length > 0);

  if (loadErrorCode) return <LoadErrorNotice errorCode={loadErrorCode} />;
  if (!hasWishes) {
    return (
      <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
        <Button
          icon={Plus}
          label={t('home.addWish')}
          onPress={() => router.navigate('/add-wish')}
        />
        <RestoreBackupButton />
      </EmptyState>
    );
  }
  if (hiddenMatchCount > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('home.noResultsTitle')}
        message={t('home.hiddenMatches', { count: hiddenMatchCount })}
      >
        <Button label={t('home.showHiddenMatches')} onPress={() => updateQuery(NO_FILTERS)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('home.noResultsTitle')}
      message={t('home.noResultsMessage')}
    >
      <Button
        label={t('home.clearFilters')}
        onPress={() => updateQuery({ ...NO_FILTERS, searchText: '' })}
      />
    </EmptyState>
  );
}
