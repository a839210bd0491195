import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { Field, type FieldProps } from './Field';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'defaultValue'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A Field bound to a form. Its value is the text as typed; the form's schema converts it. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ref,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const input = useRef<TextInput>(null);
  // Both the caller and the form, which focuses the first field in error, need the input.
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => input.current, []);
  useImperativeHandle<TextInput | null, TextInput | null>(field.ref, () => input.current, []);

  return (
    <Field
      {...rest}
      ref={input}
      value={String(field.value ?? '')}
      error={error ?? fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
