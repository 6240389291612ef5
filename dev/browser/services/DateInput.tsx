import './DateInput.css';

import type { InlineDatePickerProps } from '@/device/interfaces/DatePickerService';
import { toLocalDate, toLocalDateTime } from '@/domain/dates/localDate';
import { clamp } from 'date-fns/clamp';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

// Limits the year segment to four digits.
const LAST_DATE = new Date(9999, 11, 31);

/** Like the iOS picker, it reports only dates from minimumDate to maximumDate. */
export function DateInput(props: InlineDatePickerProps): ReactElement {
  const {
    mode,
    value,
    minimumDate,
    maximumDate = LAST_DATE,
    label,
    accentColor,
    colorScheme,
  } = props;
  const formatValue = mode === 'date' ? toLocalDate : toLocalDateTime;

  function handleChange(text: string): void {
    // The text is empty while a segment is incomplete.
    if (text === '') return;
    const date = parseISO(text);
    props.onChange(clamp(date, { start: minimumDate ?? date, end: maximumDate }));
  }

  return (
    <input
      className="date-input"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      defaultValue={formatValue(value)}
      min={minimumDate && formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      style={{ borderColor: accentColor, colorScheme }}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={(event) => {
        event.target.value = formatValue(value);
      }}
    />
  );
}
