import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import type { Wish } from '@/domain/model';
import { sortInHomeOrder } from '@/domain/wishes/sortWishes';
import { useUpdateSettings } from '@/features/settings/hooks/useUpdateSettings';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { formatRemaining } from '@/i18n/formatRemaining';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface JarWishSheetProps {
  /** Null is the automatic choice. */
  selectedWish: Wish | null;
  onClose: () => void;
}

export function JarWishSheet({ selectedWish, onClose }: JarWishSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const updateSettings = useUpdateSettings();
  const { wishes, deposits } = useAppData((data) => data);
  const selectableWishes = sortInHomeOrder(wishes).filter(
    (wish) => wish.state === 'want' || wish === selectedWish,
  );

  function describeOption(wish: Wish | null): { title: string; subtitle: string } {
    if (!wish) return { title: t('widgets.automatic'), subtitle: t('widgets.automaticHint') };
    const savedMinor = getSavedMinor(deposits, wish.id);
    return { title: wish.title, subtitle: formatRemaining(localizer, { ...wish, savedMinor }) };
  }

  return (
    <OptionSheet
      title={t('widgets.chooseWish')}
      values={[null, ...selectableWishes]}
      selectedValue={selectedWish}
      describeOption={describeOption}
      onSelect={(wish) => updateSettings({ widgetJarWishId: wish?.id ?? null })}
      onClose={onClose}
    />
  );
}
