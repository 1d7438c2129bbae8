import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ToggleRow } from '@/components/ui/ToggleRow';

import type { FieldBinding } from './FormText';

export function FormToggle<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & { label: string; caption?: string }): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ToggleRow {...rowProps} value={value} onChange={onChange} />;
}
