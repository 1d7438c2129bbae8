import type { BranchLocation } from '@rumfa/contract/businesses/schemas';
import type { ReactNode } from 'react';
import { type FieldErrors, type FieldValues, useController } from 'react-hook-form';

import { LocationFields } from '@/components/shared/location/LocationFields';

import type { FieldBinding } from './FormText';

export function FormLocation<Values extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <LocationFields
      value={value}
      errors={fieldState.error as FieldErrors<BranchLocation> | undefined}
      onChange={onChange}
    />
  );
}
