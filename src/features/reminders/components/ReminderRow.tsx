import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { Timestamp, Wish } from '@/domain/model';
import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { useNow } from '@/features/startup/hooks/useNow';
import { useLocalizer } from '@/i18n/LocalizerContext';

import { REMINDER_ICONS, type ReminderStatus } from '../hooks/useReminderStatus';

interface ReminderRowProps {
  reminderAt: Timestamp;
  reminderRepeat: Wish['reminderRepeat'];
  status: ReminderStatus;
}

export function ReminderRow({
  reminderAt,
  reminderRepeat,
  status,
}: ReminderRowProps): ReactElement {
  const { t, formatDateTime } = useLocalizer();
  const now = useNow();
  const date = getNextOccurrence({ reminderAt, reminderRepeat }, now) ?? new Date(reminderAt);
  const repeatText = reminderRepeat && t(`reminder.repeats.${reminderRepeat.interval}`);
  return (
    <ListRow
      icon={REMINDER_ICONS[status]}
      tone={status === 'blocked' ? 'warning' : 'accent'}
      title={formatDateTime(date, now)}
      subtitle={
        status === 'past' || status === 'paused' ? t(`reminder.status.${status}`) : repeatText
      }
    />
  );
}
