import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneHeader } from '@/components/brand/SceneHeader';
import { IconButton } from '@/components/ui/IconButton';
import { countFullySavedWishes } from '@/domain/wishes/wishCounts';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { FilterChips } from './FilterChips';
import { SearchField } from './SearchField';

export const WishListHeader = memo(function WishListHeader({
  hasResults,
}: {
  hasResults: boolean;
}): ReactElement {
  const { t } = useLocalizer();
  const hasWishes = useAppData((data) => data.wishes.length > 0);
  const fullySavedCount = useAppData(countFullySavedWishes);
  return (
    <>
      <SceneHeader
        title={t('tabs.wishes')}
        subtitle={
          fullySavedCount > 0 ? t('home.fullySavedCount', { count: fullySavedCount }) : undefined
        }
      />
      {hasWishes && (
        <>
          <View style={styles.searchRow}>
            <SearchField />
            <IconButton
              icon={ListChecks}
              label={t('batch.start')}
              isDisabled={!hasResults}
              onPress={() => router.navigate('/select')}
            />
          </View>
          <FilterChips />
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
