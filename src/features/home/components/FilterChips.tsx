import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionChip } from '@/components/ui/OptionChip';
import { WISH_STATES } from '@/domain/model';
import type { WishQuery } from '@/domain/wishes/deriveWishList';
import { SORT_ORDERS } from '@/domain/wishes/sortWishes';
import { countWishesByState } from '@/domain/wishes/wishCounts';
import { useCategoryOptions } from '@/features/categories/hooks/useCategoryOptions';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { useWishQuery } from './WishQueryProvider';

const STATE_FILTERS = [...WISH_STATES, 'all'] as const;

export function FilterChips(): ReactElement {
  const { t, formatCount } = useLocalizer();
  const { query, updateQuery } = useWishQuery();
  const { categoryIds, getCategoryLabel } = useCategoryOptions();
  const wishes = useAppData((data) => data.wishes);
  const wishCounts = { ...countWishesByState(wishes), all: wishes.length };

  function getCategoryFilterLabel(categoryId: WishQuery['categoryId']): string {
    return categoryId === undefined ? t('home.allCategories') : getCategoryLabel(categoryId);
  }

  return (
    <View style={styles.chips}>
      <OptionChip
        title={t('wish.state')}
        label={`${t(`state.${query.state}`)} · ${formatCount(wishCounts[query.state])}`}
        isActive={query.state !== 'all'}
        values={STATE_FILTERS}
        selectedValue={query.state}
        describeOption={(state) => ({
          title: t(`state.${state}`),
          value: formatCount(wishCounts[state]),
        })}
        onSelect={(state) => updateQuery({ state })}
      />
      <OptionChip
        title={t('wish.category')}
        label={getCategoryFilterLabel(query.categoryId)}
        isActive={query.categoryId !== undefined}
        values={[undefined, ...categoryIds]}
        selectedValue={query.categoryId}
        describeOption={(categoryId) => ({ title: getCategoryFilterLabel(categoryId) })}
        onSelect={(categoryId) => updateQuery({ categoryId })}
      />
      <OptionChip
        title={t('home.sortBy')}
        label={t(`sort.${query.sortOrder}`)}
        leadingIcon={ArrowUpDown}
        values={SORT_ORDERS}
        selectedValue={query.sortOrder}
        describeOption={(sortOrder) => ({
          title: t(`sort.${sortOrder}`),
          subtitle: sortOrder === 'manual' ? t('reorder.hint') : undefined,
        })}
        onSelect={(sortOrder) => updateQuery({ sortOrder })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
  },
});
