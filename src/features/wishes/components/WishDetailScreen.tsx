import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene } from '@/components/brand/Scene';
import { Card } from '@/components/ui/Card';
import { GroupedCell } from '@/components/ui/GroupedCell';
import { Screen } from '@/components/ui/Screen';
import { StatusBarCover } from '@/components/ui/StatusBarCover';
import { Text } from '@/components/ui/Text';
import { useScrollOffset } from '@/components/ui/useScrollOffset';
import { getDepositHistory } from '@/domain/deposits/depositHistory';
import type { Wish } from '@/domain/model';
import { DepositRow } from '@/features/deposits/components/DepositRow';
import { SavingsActions } from '@/features/deposits/components/SavingsActions';
import { PhotoCarousel } from '@/features/images/components/PhotoCarousel';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { WishSummary } from './WishSummary';
import { TOOLBAR_HEIGHT, WishToolbar } from './WishToolbar';

// Heights below the status bar, as fractions of the window's width.
const PHOTO_HEIGHT_RATIO = 0.54;
const SCENE_HEIGHT_RATIO = 0.42;

export function WishDetailScreen({ wish }: { wish: Wish }): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { scrollOffset, handleScroll } = useScrollOffset();
  const deposits = useAppData((data) => data.deposits);
  const history = useMemo(() => getDepositHistory(deposits, wish.id), [deposits, wish.id]);
  const hasPhotos = wish.images.length > 0;
  const pictureHeight = width * (hasPhotos ? PHOTO_HEIGHT_RATIO : SCENE_HEIGHT_RATIO);

  return (
    <Screen footer={<SavingsActions wish={wish} />}>
      <FlashList
        data={history}
        keyExtractor={(deposit) => deposit.id}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <View style={{ height: insets.top + pictureHeight }}>
              {hasPhotos ? <PhotoCarousel wish={wish} /> : <Scene style={styles.scene} />}
            </View>
            <WishSummary wish={wish} history={history} />
          </>
        }
        ListEmptyComponent={
          <Card style={styles.row}>
            <Text color="textSecondary">{t('deposit.emptyHistory')}</Text>
          </Card>
        }
        renderItem={({ item: deposit }) => (
          <View style={styles.row}>
            <GroupedCell isFirst={deposit === history[0]} isLast={deposit === history.at(-1)}>
              <DepositRow deposit={deposit} currency={wish.currency} />
            </GroupedCell>
          </View>
        )}
      />
      <StatusBarCover
        scrollOffset={scrollOffset}
        opaqueOffset={pictureHeight - TOOLBAR_HEIGHT}
        extraHeight={TOOLBAR_HEIGHT}
      />
      <WishToolbar wish={wish} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  scene: { flex: 1 },
  row: { marginHorizontal: SPACING.gutter },
});
