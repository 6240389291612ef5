import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { REPEAT_INTERVALS, type Wish } from '@/domain/model';
import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { DateRow } from '@/features/forms/components/DateRow';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { SPACING } from '@/theme/metrics';

import type { WishFormControl } from '../schemas/wishSchema';

const DEFAULT_HOUR = 9;
const REPEAT_OPTIONS = ['once', ...REPEAT_INTERVALS] as const;

interface ReminderFieldsProps {
  control: WishFormControl;
  editedWish: Wish | undefined;
}

export function ReminderFields({ control, editedWish }: ReminderFieldsProps): ReactElement {
  const { t, formatDateTime } = useLocalizer();
  const { getNow, notifications } = useServices();
  const { field: reminderAt, fieldState } = useController({ control, name: 'reminderAt' });
  const { field: repeatInterval } = useController({ control, name: 'repeatInterval' });

  // A stored repeating reminder keeps its first time, but the user thinks of the next one.
  const nextOccurrence =
    editedWish?.reminderAt === reminderAt.value ? getNextOccurrence(editedWish, getNow()) : null;
  const date = reminderAt.value === null ? null : (nextOccurrence ?? new Date(reminderAt.value));

  function selectRepeatOption(option: (typeof REPEAT_OPTIONS)[number]): void {
    const interval = option === 'once' ? null : option;
    if (interval === repeatInterval.value) return;
    if (nextOccurrence) reminderAt.onChange(nextOccurrence.toISOString());
    repeatInterval.onChange(interval);
  }

  function removeReminder(): void {
    reminderAt.onChange(null);
    repeatInterval.onChange(null);
  }

  return (
    <>
      <DateRow
        icon={Bell}
        label={t('reminder.label')}
        valueText={date ? formatDateTime(date, getNow()) : t('common.none')}
        createRequest={() => {
          const now = getNow();
          const value =
            date && date > now ? date : setHours(addDays(startOfDay(now), 1), DEFAULT_HOUR);
          return { mode: 'datetime', value, minimumDate: startOfMinute(now) };
        }}
        onChange={(pickedDate) => reminderAt.onChange(startOfMinute(pickedDate).toISOString())}
        clearAction={date ? { label: t('reminder.remove'), onPress: removeReminder } : undefined}
      />
      {date && (
        <View style={styles.options}>
          <FieldError message={fieldState.error?.message} />
          <SegmentedControl
            label={t('reminder.repeat')}
            values={REPEAT_OPTIONS}
            selectedValue={repeatInterval.value ?? 'once'}
            getLabel={(option) => t(`reminder.interval.${option}`)}
            onSelect={selectRepeatOption}
          />
        </View>
      )}
      {date && notifications.openExactAlarmSettings && (
        <ListRow
          icon={AlarmClock}
          title={t('reminder.exactAlarmTitle')}
          subtitle={t('reminder.exactAlarmMessage')}
          onPress={notifications.openExactAlarmSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm, paddingBottom: SPACING.md } });
