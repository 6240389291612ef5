import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'errorMessage'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Returns the text to keep after an edit. */
  interceptText?: (text: string, previousText: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  interceptText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(interceptText ? interceptText(text, value) : text)}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
