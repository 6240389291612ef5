import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getCategoryName } from '@/domain/categories/categoryNames';
import { getSavedMinor } from '@/domain/deposits/savedTotals';
import { type Deposit, type Wish, WISH_STATES } from '@/domain/model';
import { TransferOffer } from '@/features/deposits/components/TransferOffer';
import { BlockedReminderBanner } from '@/features/reminders/components/BlockedReminderBanner';
import { useAppData } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import { SavingsCard } from './SavingsCard';
import { WishFacts } from './WishFacts';
import { useWishActions } from '../hooks/useWishActions';

interface WishSummaryProps {
  wish: Wish;
  history: Deposit[];
}

/** The part of the detail screen between the photos and the deposit rows. */
export function WishSummary({ wish, history }: WishSummaryProps): ReactElement {
  const { t } = useLocalizer();
  const { commitPatch } = useWishActions();
  const savedMinor = useAppData((data) => getSavedMinor(data.deposits, wish.id));
  const categoryName = useAppData((data) => getCategoryName(data.categories, wish.categoryId));
  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="heading">
          {wish.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {compact([categoryName, t(`priorityLabel.${wish.priority}`)]).join(' · ')}
        </Text>
      </View>
      <SegmentedControl
        label={t('wish.state')}
        values={WISH_STATES}
        selectedValue={wish.state}
        getLabel={(state) => t(`state.${state}`)}
        onSelect={(state) => commitPatch([wish.id], { state })}
      />
      <BlockedReminderBanner wish={wish} />
      <TransferOffer wish={wish} savedMinor={savedMinor} />
      <SavingsCard wish={wish} savedMinor={savedMinor} history={history} />
      <WishFacts wish={wish} />
      <SectionHeading title={t('deposit.history')} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
