import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

/** Identifies one field of a react-hook-form form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
