import { addMonths } from 'date-fns/addMonths';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { parseLocalDate, toLocalDate } from '@/domain/dates/localDate';
import { DateRow } from '@/features/forms/components/DateRow';
import { useNow } from '@/features/startup/hooks/useNow';
import { useLocalizer } from '@/i18n/LocalizerContext';

import type { WishFormControl } from '../schemas/wishSchema';

const DEFAULT_MONTH_COUNT = 3;

export function TargetDateField({ control }: { control: WishFormControl }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const today = startOfDay(useNow());
  const {
    field: { value: targetDate, onChange },
  } = useController({ control, name: 'targetDate' });
  const date =
    targetDate === null ? addMonths(today, DEFAULT_MONTH_COUNT) : parseLocalDate(targetDate);
  return (
    <DateRow
      icon={CalendarCheck}
      label={t('editor.targetDate')}
      valueText={targetDate === null ? t('common.none') : formatDate(date, today)}
      // A passed date stays inside the picker's range, so that the picker can show it.
      createRequest={() => ({ mode: 'date', value: date, minimumDate: min([today, date]) })}
      onChange={(pickedDate) => onChange(toLocalDate(pickedDate))}
      clearAction={
        targetDate === null
          ? undefined
          : { label: t('editor.removeTargetDate'), onPress: () => onChange(null) }
      }
    />
  );
}
