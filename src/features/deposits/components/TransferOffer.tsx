import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getTransferOfferMinor, listTransferDestinations } from '@/domain/deposits/transferOptions';
import type { Wish } from '@/domain/model';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';

interface TransferOfferProps {
  wish: Wish;
  savedMinor: number;
}

/** Offers to move the savings that a wish no longer needs, when another wish can take them. */
export function TransferOffer({ wish, savedMinor }: TransferOfferProps): ReactElement | null {
  const { t, formatMoney } = useLocalizer();
  const offerMinor = getTransferOfferMinor(wish, savedMinor);
  const isOffered = useAppData(
    (data) => offerMinor > 0 && listTransferDestinations(data.wishes, wish).length > 0,
  );
  if (!isOffered) return null;
  return (
    <Banner
      icon={ArrowRightLeft}
      message={t(wish.state === 'letGo' ? 'transfer.offerLetGo' : 'transfer.offerSurplus', {
        amount: formatMoney(offerMinor, wish.currency),
      })}
      action={{
        label: t('transfer.offerAction'),
        onPress: () =>
          router.navigate({ pathname: '/wish/[id]/transfer', params: { id: wish.id } }),
      }}
    />
  );
}
