import { formatDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { useDisclosure } from '@/hooks/use-disclosure';

import { DateSheet, type DateSelection } from './DateSheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function DateField({
  label,
  hint,
  error,
  ...selection
}: FieldFrameProps & DateSelection): ReactNode {
  const sheet = useDisclosure();
  const displayValue = selection.value ? formatDate(selection.value, 'D MMM YYYY') : undefined;
  return (
    <>
      <PickerField
        label={label}
        hint={hint}
        error={error}
        icon="calendar-outline"
        displayValue={displayValue}
        onPress={sheet.open}
      />
      {sheet.isOpen && <DateSheet title={label} {...selection} onClose={sheet.close} />}
    </>
  );
}
