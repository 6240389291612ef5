import { type ComponentType, type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ModalSheet } from '@/components/ui/ModalSheet';
import type {
  DatePickerRequest,
  InlineDatePickerProps,
} from '@/device/interfaces/DatePickerService';
import { useLocalizer } from '@/i18n/LocalizerContext';
import { useTheme } from '@/theme/ThemeContext';

interface DatePickerSheetProps {
  title: string;
  picker: ComponentType<InlineDatePickerProps>;
  request: DatePickerRequest;
  /** Receives null when the user closes the sheet. */
  onFinish: (date: Date | null) => void;
}

export function DatePickerSheet({
  title,
  picker: Picker,
  request,
  onFinish,
}: DatePickerSheetProps): ReactElement {
  const { t, formatLocale } = useLocalizer();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(request.value);
  return (
    <ModalSheet
      title={title}
      onClose={() => onFinish(null)}
      footer={<Button label={t('common.done')} onPress={() => onFinish(date)} />}
    >
      <Picker
        {...request}
        value={date}
        onChange={setDate}
        label={title}
        locale={formatLocale}
        accentColor={colors.accent}
        colorScheme={scheme}
      />
    </ModalSheet>
  );
}
