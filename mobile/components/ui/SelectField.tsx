import type { ReactNode } from 'react';

import { useDisclosure } from '@/hooks/use-disclosure';

import type { FieldFrameProps } from './FieldFrame';
import { type Option, OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...frameProps}
        displayValue={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={frameProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
