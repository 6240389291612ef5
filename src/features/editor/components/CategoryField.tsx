import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { OptionChip } from '@/components/ui/OptionChip';
import { CategorySheet } from '@/features/categories/components/CategorySheet';
import { useCategoryOptions } from '@/features/categories/hooks/useCategoryOptions';
import { useLocalizer } from '@/i18n/LocalizerContext';

import type { WishFormControl } from '../schemas/wishSchema';

const MAX_CHIP_COUNT = 6;

/** Chips for the first categories and the selected one; a sheet lists the others. */
export function CategoryField({ control }: { control: WishFormControl }): ReactElement {
  const { t } = useLocalizer();
  const { categoryIds, getCategoryLabel } = useCategoryOptions();
  const {
    field: { value: selectedId, onChange },
  } = useController({ control, name: 'categoryId' });
  const [isCreating, setIsCreating] = useState(false);
  const namedIds = categoryIds.filter((categoryId) => categoryId !== null);
  const chipIds = namedIds.filter(
    (categoryId, index) => index < MAX_CHIP_COUNT || categoryId === selectedId,
  );

  return (
    <Field label={t('wish.category')}>
      <View style={styles.chips}>
        {chipIds.map((categoryId) => {
          const isSelected = categoryId === selectedId;
          return (
            <Chip
              key={categoryId}
              role="checkbox"
              aria-checked={isSelected}
              label={getCategoryLabel(categoryId)}
              isActive={isSelected}
              onPress={() => onChange(isSelected ? null : categoryId)}
            />
          );
        })}
        {chipIds.length < namedIds.length && (
          <OptionChip
            title={t('wish.category')}
            label={t('editor.moreCategories')}
            values={categoryIds}
            selectedValue={selectedId}
            describeOption={(categoryId) => ({ title: getCategoryLabel(categoryId) })}
            onSelect={onChange}
          />
        )}
        <Chip
          leadingIcon={Plus}
          label={t('editor.newCategory')}
          aria-label={t('categories.add')}
          onPress={() => setIsCreating(true)}
        />
      </View>
      {isCreating && <CategorySheet onCreate={onChange} onClose={() => setIsCreating(false)} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the chips' touch area beyond their visible height.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -4 },
});
