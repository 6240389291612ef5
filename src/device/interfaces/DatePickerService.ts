import type { ComponentType } from 'react';

export interface DatePickerRequest {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export interface InlineDatePickerProps extends DatePickerRequest {
  label: string;
  locale: string;
  accentColor: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
}

/** iOS has a picker view, which the app puts in a sheet. Android has only dialogs. */
export type DatePickerService =
  | { presentation: 'inline'; Picker: ComponentType<InlineDatePickerProps> }
  | {
      presentation: 'dialog';
      /** Returns null when the user cancels. */
      pickDate(request: DatePickerRequest): Promise<Date | null>;
    };
