import compact from 'lodash/compact';

import type { Wish } from '@/domain/model';
import { calculatePercent } from '@/domain/money/progress';
import type { ReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { formatRemaining } from '@/i18n/formatRemaining';
import type { Localizer } from '@/i18n/localizer';

interface CardContent {
  wish: Wish;
  savedMinor: number;
  categoryName: string | null;
  reminderStatus: ReminderStatus | null;
}

/** Returns everything that a card shows, as one sentence for a screen reader. */
export function formatCardLabel(
  localizer: Localizer,
  { wish, savedMinor, categoryName, reminderStatus }: CardContent,
): string {
  const { t, formatMoney, formatPercent } = localizer;
  const details = compact([
    formatRemaining(localizer, { ...wish, savedMinor }),
    wish.state !== 'want' && t(`state.${wish.state}`),
    categoryName,
    t(`priorityLabel.${wish.priority}`),
    wish.pinned && t('home.pinned'),
    reminderStatus && t(`reminder.status.${reminderStatus}`),
  ]).join(t('common.listSeparator'));

  if (wish.targetMinor === null)
    return t('card.labelWithoutTarget', { title: wish.title, details });
  return t('card.label', {
    title: wish.title,
    percent: formatPercent(calculatePercent(savedMinor, wish.targetMinor)),
    target: formatMoney(wish.targetMinor, wish.currency),
    details,
  });
}
