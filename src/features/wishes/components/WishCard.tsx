import compact from 'lodash/compact';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getCategoryName } from '@/domain/categories/categoryNames';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import type { Wish } from '@/domain/model';
import { calculatePercent } from '@/domain/money/progress';
import { REMINDER_ICONS, useReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { formatRemaining } from '@/i18n/formatRemaining';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { getRaisedStyle } from '@/theme/elevation';
import { CARD_ROW_MARGINS, RADII, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/ThemeContext';
import { useIsCompactLayout } from '@/theme/useIsCompactLayout';

import { PriorityDot } from './PriorityDot';
import { WishProgress } from './WishProgress';
import { WishThumbnail } from './WishThumbnail';
import { formatCardLabel } from '../formatCardLabel';

interface WishCardProps extends Omit<TouchableProps, 'style'> {
  wish: Wish;
  /** In batch mode, which has no Pinned heading, so that the card shows the pin itself. */
  checkbox?: ReactNode;
}

/** Reads its own saved amount from the store, so that a deposit renders only this card again. */
export function WishCard({ wish, checkbox, ...touchableProps }: WishCardProps): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatMoney } = localizer;
  const isCompact = useIsCompactLayout();
  const savedMinor = useAppData((data) => getSavedMinor(data.deposits, wish.id));
  const categoryName = useAppData((data) => getCategoryName(data.categories, wish.categoryId));
  const reminderStatus = useReminderStatus(wish);
  const summary = compact([
    wish.state !== 'want' && t(`state.${wish.state}`),
    wish.targetMinor === null
      ? t('progress.noTarget')
      : formatMoney(wish.targetMinor, wish.currency),
    categoryName,
  ]).join(' · ');

  return (
    <Touchable
      testID="wish-card"
      aria-label={formatCardLabel(localizer, { wish, savedMinor, categoryName, reminderStatus })}
      style={styles.card}
      {...touchableProps}
    >
      <View aria-hidden style={styles.content}>
        {checkbox}
        <WishThumbnail
          imagePath={wish.images[0]}
          percent={calculatePercent(savedMinor, wish.targetMinor)}
          size={isCompact ? 56 : 80}
        />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="headline" numberOfLines={2} style={styles.title}>
              {wish.title}
            </Text>
            {checkbox && wish.pinned && <Icon icon={Pin} size={15} color="textSecondary" />}
            {reminderStatus && (
              <Icon
                icon={REMINDER_ICONS[reminderStatus]}
                size={15}
                color={reminderStatus === 'blocked' ? 'warning' : 'textSecondary'}
              />
            )}
            <PriorityDot priority={wish.priority} />
          </View>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {summary}
          </Text>
          {wish.targetMinor === null ? (
            <Text variant="label" style={styles.savedAmount}>
              {formatRemaining(localizer, { ...wish, savedMinor })}
            </Text>
          ) : (
            <WishProgress wish={wish} savedMinor={savedMinor} isAnimated={false} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: { ...getRaisedStyle(theme), ...CARD_ROW_MARGINS, borderRadius: RADII.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
  savedAmount: { marginTop: SPACING.xs, fontWeight: '500' },
}));
