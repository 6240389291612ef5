import { calculateProgress } from '@/domain/money/progress';
import type { SnapshotWish } from '@/domain/snapshot/Snapshot';
import { formatRemaining } from '@/i18n/formatRemaining';
import type { Localizer } from '@/i18n/localizer';

/** One wish, formatted for the widgets and the watch. No field is null. */
export interface WishDescription {
  title: string;
  /** From 0 to 100. */
  percent: number;
  hasTarget: boolean;
  isComplete: boolean;
  /** "65%", or "No target". */
  percentText: string;
  /** "$420.00 remaining", "+$5.00 over", "Fully saved", or "$20.00 saved" without a target. */
  remainingText: string;
  accessibilityLabel: string;
}

export function describeWish(wish: SnapshotWish, localizer: Localizer): WishDescription {
  const { t, formatPercent } = localizer;
  const hasTarget = wish.targetMinor !== null;
  const percentText = hasTarget ? formatPercent(wish.percent) : t('progress.noTarget');
  const remainingText = formatRemaining(localizer, wish);
  return {
    title: wish.title,
    percent: wish.percent,
    hasTarget,
    isComplete: calculateProgress(wish.savedMinor, wish.targetMinor).isComplete,
    percentText,
    remainingText,
    accessibilityLabel: [wish.title, percentText, remainingText].join(t('common.listSeparator')),
  };
}
