import Heart from 'lucide-react-native/icons/heart';
import { type ReactElement, useState } from 'react';

import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import type { Wish } from '@/domain/model';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { formatRemaining } from '@/i18n/formatRemaining';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface DestinationFieldProps {
  destinations: Wish[];
  selectedWishId: string | undefined;
  errorMessage: string | undefined;
  onSelect: (wish: Wish) => void;
}

export function DestinationField({
  destinations,
  selectedWishId,
  errorMessage,
  onSelect,
}: DestinationFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const deposits = useAppData((data) => data.deposits);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedWish = destinations.find((wish) => wish.id === selectedWishId);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={Heart}
          title={t('transfer.destination')}
          value={selectedWish?.title ?? t('transfer.chooseWish')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <FieldError message={errorMessage} />
      {isSheetOpen && (
        <OptionSheet
          title={t('transfer.destination')}
          values={destinations}
          selectedValue={selectedWish}
          describeOption={(wish) => ({
            title: wish.title,
            subtitle: formatRemaining(localizer, {
              ...wish,
              savedMinor: getSavedMinor(deposits, wish.id),
            }),
          })}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
