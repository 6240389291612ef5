import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useWishQuery } from '@/features/home/components/WishQueryProvider';
import { useWishList } from '@/features/home/hooks/useWishList';
import { useCloseScreen } from '@/features/navigation/hooks/useCloseScreen';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { BatchBar } from './BatchBar';
import { SelectableCard } from './SelectableCard';

/** Selects among the wishes that the home list shows. */
export function BatchScreen(): ReactElement {
  const { t } = useLocalizer();
  const closeScreen = useCloseScreen();
  const { wishes } = useWishList(useWishQuery().query);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const wishIds = wishes.map((wish) => wish.id);
  const listedSelectedIds = wishIds.filter((wishId) => selectedIds.has(wishId));
  const isAllSelected = listedSelectedIds.length === wishes.length;

  const toggleWish = useCallback((wishId: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(wishId)) nextIds.add(wishId);
      return nextIds;
    });
  }, []);

  return (
    <Screen footer={<BatchBar wishIds={listedSelectedIds} />}>
      <NavigationBar
        title={t('batch.selectedCount', { count: listedSelectedIds.length })}
        leading={<TextButton variant="navigation" label={t('common.done')} onPress={closeScreen} />}
        trailing={
          <TextButton
            variant="navigation"
            label={t(isAllSelected ? 'batch.deselectAll' : 'batch.selectAll')}
            onPress={() => setSelectedIds(new Set(isAllSelected ? [] : wishIds))}
          />
        }
      />
      <FlashList
        data={wishes}
        keyExtractor={(wish) => wish.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: wish }) => (
          <SelectableCard wish={wish} isSelected={selectedIds.has(wish.id)} onToggle={toggleWish} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: SPACING.sm } });
