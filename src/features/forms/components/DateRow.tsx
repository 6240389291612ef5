import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ClearButton } from '@/components/ui/ClearButton';
import { ListRow } from '@/components/ui/ListRow';
import type { DatePickerRequest } from '@/device/interfaces/DatePickerService';
import { useServices } from '@/features/startup/hooks/useRuntime';
import { SPACING } from '@/theme/metrics';

import { DatePickerSheet } from './DatePickerSheet';

interface DateRowProps {
  icon: LucideIcon;
  label: string;
  valueText: string;
  /** Called when the picker opens, so that its limits are current. */
  createRequest: () => DatePickerRequest;
  onChange: (date: Date) => void;
  clearAction?: { label: string; onPress: () => void };
}

/** A row that opens the platform's date picker. */
export function DateRow({
  icon,
  label,
  valueText,
  createRequest,
  onChange,
  clearAction,
}: DateRowProps): ReactElement {
  const { datePicker } = useServices();
  const [sheetRequest, setSheetRequest] = useState<DatePickerRequest | null>(null);

  function finishPicking(date: Date | null): void {
    setSheetRequest(null);
    if (date) onChange(date);
  }

  async function openPicker(): Promise<void> {
    Keyboard.dismiss();
    if (datePicker.presentation === 'inline') setSheetRequest(createRequest());
    else finishPicking(await datePicker.pickDate(createRequest()));
  }

  return (
    <View style={[styles.row, clearAction && styles.withClearButton]}>
      <View style={styles.main}>
        <ListRow
          icon={icon}
          title={label}
          value={valueText}
          trailing={clearAction ? null : undefined}
          onPress={openPicker}
        />
      </View>
      {clearAction && <ClearButton {...clearAction} />}
      {sheetRequest && datePicker.presentation === 'inline' && (
        <DatePickerSheet
          title={label}
          picker={datePicker.Picker}
          request={sheetRequest}
          onFinish={finishPicking}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  withClearButton: { marginRight: -SPACING.md },
  main: { flex: 1 },
});
