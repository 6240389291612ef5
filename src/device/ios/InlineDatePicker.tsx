import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { InlineDatePickerProps } from '../interfaces/DatePickerService';

export function InlineDatePicker(props: InlineDatePickerProps): ReactElement {
  const { label, colorScheme, onChange, ...pickerProps } = props;
  return (
    <DateTimePicker
      {...pickerProps}
      style={styles.picker}
      display="inline"
      accessibilityLabel={label}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
