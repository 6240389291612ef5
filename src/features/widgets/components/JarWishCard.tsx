import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimatedJar } from '@/components/brand/AnimatedJar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import { calculatePercent } from '@/domain/money/progress';
import { selectJarWish } from '@/domain/snapshot/selectJarWish';
import { sortInHomeOrder } from '@/domain/wishes/sortWishes';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { formatRemaining } from '@/i18n/formatRemaining';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { JarWishSheet } from './JarWishSheet';

/** Shows the wish in the jar widget, and lets the user choose another. */
export function JarWishCard(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { wishes, deposits, settings } = useAppData((data) => data);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wish = selectJarWish(sortInHomeOrder(wishes), settings.widgetJarWishId);

  if (!wish) {
    return (
      <ListGroup>
        <JarSummary
          percent={0}
          title={t('widgets.emptyTitle')}
          caption={t('widgets.emptyJarHint')}
        />
        <ListRow title={t('home.addWish')} onPress={() => router.navigate('/add-wish')} />
      </ListGroup>
    );
  }

  const savedMinor = getSavedMinor(deposits, wish.id);
  const isAutomatic = wish.id !== settings.widgetJarWishId;
  return (
    <>
      <ListGroup>
        <JarSummary
          percent={calculatePercent(savedMinor, wish.targetMinor)}
          title={wish.title}
          caption={formatRemaining(localizer, { ...wish, savedMinor })}
        />
        <ListRow
          title={t('widgets.chooseWish')}
          value={isAutomatic ? t('widgets.automatic') : undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <JarWishSheet
          selectedWish={isAutomatic ? null : wish}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface JarSummaryProps {
  percent: number;
  title: string;
  caption: string;
}

function JarSummary({ percent, title, caption }: JarSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <AnimatedJar percent={percent} width={76} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textSecondary">{caption}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.xxs },
});
