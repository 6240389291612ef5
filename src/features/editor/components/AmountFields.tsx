import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Wish } from '@/domain/model';
import { isCurrencyLocked } from '@/domain/wishes/wishChanges';
import { CurrencySheet } from '@/features/forms/components/CurrencySheet';
import { FormTextField } from '@/features/forms/components/FormTextField';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';

import type { WishFormControl } from '../schemas/wishSchema';

interface AmountFieldsProps {
  control: WishFormControl;
  editedWish: Wish | undefined;
  onCurrencyChange: () => void;
}

/** The target with its currency and, for a new wish, the amount already saved. */
export function AmountFields({
  control,
  editedWish,
  onCurrencyChange,
}: AmountFieldsProps): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { field: currency } = useController({ control, name: 'currency' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLocked = useAppData(
    (data) => editedWish?.currency === currency.value && isCurrencyLocked(data, editedWish.id),
  );
  const amountProps = { control, inputMode: 'decimal', placeholder: t('editor.optional') } as const;

  return (
    <>
      <FormTextField
        {...amountProps}
        name="target"
        label={t('editor.target')}
        hint={isLocked ? t('editor.currencyLocked') : undefined}
        trailing={
          <Touchable
            aria-label={t('common.labeledValue', {
              label: t('editor.currency'),
              value: currency.value,
            })}
            disabled={isLocked}
            onPress={() => setIsSheetOpen(true)}
            style={styles.currencyButton}
          >
            <Text>{currency.value}</Text>
            <Icon icon={isLocked ? Lock : ChevronDown} size={16} />
          </Touchable>
        }
      />
      {!editedWish && (
        <FormTextField {...amountProps} name="openingAmount" label={t('editor.alreadySaved')} />
      )}
      {isSheetOpen && (
        <CurrencySheet
          title={t('editor.currency')}
          selectedValue={currency.value}
          onSelect={(selectedCurrency) => {
            currency.onChange(selectedCurrency);
            onCurrencyChange();
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  currencyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
