import { getCategoryName, sortCategories } from '@/domain/categories/categoryNames';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface CategoryOptions {
  /** In the user's order, followed by null for Uncategorized. */
  categoryIds: (string | null)[];
  getCategoryLabel: (categoryId: string | null) => string;
}

export function useCategoryOptions(): CategoryOptions {
  const { t } = useLocalizer();
  const categories = useAppData((data) => data.categories);
  return {
    categoryIds: [...sortCategories(categories).map((category) => category.id), null],
    getCategoryLabel: (categoryId) =>
      getCategoryName(categories, categoryId) ?? t('categories.uncategorized'),
  };
}
