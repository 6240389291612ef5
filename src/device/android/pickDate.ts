import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import type { DatePickerRequest } from '../interfaces/DatePickerService';

function openDialog(options: AndroidNativeProps): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** Android has no combined dialog, so the mode "datetime" asks for the date and then the time. */
export async function pickDate(request: DatePickerRequest): Promise<Date | null> {
  const date = await openDialog({ ...request, mode: 'date' });
  if (date === null || request.mode === 'date') return date;
  return openDialog({ mode: 'time', value: date });
}
