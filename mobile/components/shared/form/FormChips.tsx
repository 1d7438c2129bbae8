import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChipGroup, type ChoiceProps } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';

import type { FieldBinding } from './FormText';

type FormChipsProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Pick<ChoiceProps<unknown>, 'label' | 'options'> & { hint?: string };

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormChipsProps<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
