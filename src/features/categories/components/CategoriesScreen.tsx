import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SceneHeader } from '@/components/brand/SceneHeader';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { moveCategory } from '@/domain/categories/categoryChanges';
import { sortCategories } from '@/domain/categories/categoryNames';
import type { Category } from '@/domain/model';
import { countWishesByCategory } from '@/domain/wishes/wishCounts';
import { useCommit } from '@/features/startup/hooks/useCommit';
import { useAppData, useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { CARD_ROW_MARGINS, SPACING } from '@/theme/metrics';

import { CategoryCard } from './CategoryCard';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen(): ReactElement {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const commitChange = useCommit();
  const categories = useAppData((data) => sortCategories(data.categories));
  const wishCounts = countWishesByCategory(useAppData((data) => data.wishes));
  const [openSheet, setOpenSheet] = useState<{ category?: Category } | null>(null);
  const hasCategories = categories.length > 0;

  return (
    <Screen>
      <ReorderableList
        items={categories}
        renderItem={({ item: category }) => (
          <CategoryCard
            category={category}
            wishCount={wishCounts.get(category.id) ?? 0}
            onPress={() => setOpenSheet({ category })}
          />
        )}
        getGroup={() => 'categories'}
        isReorderEnabled={hasCategories}
        onMove={(move) => commitChange((data) => moveCategory(data, move))}
        onDragEvent={haptics.playHaptic}
        ListHeaderComponent={
          <>
            <SceneHeader title={t('tabs.categories')} />
            {hasCategories && (
              <View style={CARD_ROW_MARGINS}>
                <Button icon={Plus} label={t('categories.add')} onPress={() => setOpenSheet({})} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Tags}
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          >
            <Button icon={Plus} label={t('categories.add')} onPress={() => setOpenSheet({})} />
          </EmptyState>
        }
        ListFooterComponent={
          hasCategories ? (
            <View style={styles.footer}>
              <ListGroup>
                <ListRow
                  icon={Inbox}
                  title={t('categories.uncategorized')}
                  subtitle={t('categories.wishCount', { count: wishCounts.get(null) ?? 0 })}
                />
              </ListGroup>
              <Text variant="caption" color="textSecondary" style={styles.hint}>
                {t('reorder.hint')}
              </Text>
            </View>
          ) : null
        }
      />
      {openSheet && (
        <CategorySheet category={openSheet.category} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { ...CARD_ROW_MARGINS, gap: SPACING.lg, paddingBottom: SPACING.md },
  hint: { textAlign: 'center' },
});
