import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { BarItem } from '@/components/ui/BarItem';
import { BottomBar } from '@/components/ui/BottomBar';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { WISH_STATES } from '@/domain/model';
import { useCategoryOptions } from '@/features/categories/hooks/useCategoryOptions';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { useBatchActions } from '../hooks/useBatchActions';

export function BatchBar({ wishIds }: { wishIds: string[] }): ReactElement {
  const { t } = useLocalizer();
  const { categoryIds, getCategoryLabel } = useCategoryOptions();
  const { patchSelection, deleteSelection } = useBatchActions(wishIds);
  const [openSheet, setOpenSheet] = useState<'state' | 'category' | null>(null);
  const isDisabled = wishIds.length === 0;
  const sheetProps = {
    subtitle: t('batch.selectedCount', { count: wishIds.length }),
    onClose: () => setOpenSheet(null),
  };

  return (
    <BottomBar layout="items">
      <BarItem
        icon={CircleCheck}
        label={t('wish.state')}
        disabled={isDisabled}
        onPress={() => setOpenSheet('state')}
      />
      <BarItem
        icon={Tags}
        label={t('wish.category')}
        disabled={isDisabled}
        onPress={() => setOpenSheet('category')}
      />
      <BarItem
        icon={Pin}
        label={t('wish.pin')}
        disabled={isDisabled}
        onPress={() => patchSelection({ pinned: true })}
      />
      <BarItem
        icon={PinOff}
        label={t('wish.unpin')}
        disabled={isDisabled}
        onPress={() => patchSelection({ pinned: false })}
      />
      <BarItem
        icon={Trash}
        label={t('common.delete')}
        color="danger"
        disabled={isDisabled}
        onPress={() => deleteSelection()}
      />
      {openSheet === 'state' && (
        <OptionSheet
          {...sheetProps}
          title={t('wish.state')}
          values={WISH_STATES}
          describeOption={(state) => ({ title: t(`state.${state}`) })}
          onSelect={(state) => patchSelection({ state })}
        />
      )}
      {openSheet === 'category' && (
        <OptionSheet
          {...sheetProps}
          title={t('wish.category')}
          values={categoryIds}
          describeOption={(categoryId) => ({ title: getCategoryLabel(categoryId) })}
          onSelect={(categoryId) => patchSelection({ categoryId })}
        />
      )}
    </BottomBar>
  );
}
