import { router } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMoveActions } from '@/components/reorder/useMoveActions';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Wish } from '@/domain/model';
import { WishCard } from '@/features/wishes/components/WishCard';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { CARD_ROW_MARGINS } from '@/theme/metrics';

export type HomeItem = Wish | { id: string; heading: 'pinned' | 'others' };

export function HomeRow({ item }: { item: HomeItem }): ReactElement {
  const { t } = useLocalizer();
  const moveActions = useMoveActions(item.id);
  if ('heading' in item) {
    return (
      <View style={CARD_ROW_MARGINS}>
        <SectionHeading
          title={t(`home.${item.heading}`)}
          icon={item.heading === 'pinned' ? Pin : undefined}
        />
      </View>
    );
  }
  return (
    <WishCard
      wish={item}
      onPress={() => router.navigate({ pathname: '/wish/[id]', params: { id: item.id } })}
      {...moveActions}
    />
  );
}
