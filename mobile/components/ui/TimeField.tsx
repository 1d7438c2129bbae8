import { type ReactNode, useState } from 'react';

import { useDisclosure } from '@/hooks/use-disclosure';

import { Button } from './Button';
import { ChipGroup } from './ChipGroup';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { Option } from './OptionSheet';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

function createTwoDigitOptions(count: number, step: number): Option<string>[] {
  return Array.from({ length: count }, (_, index) => {
    const digits = String(index * step).padStart(2, '0');
    return { value: digits, label: digits };
  });
}

const HOUR_OPTIONS = createTwoDigitOptions(24, 1);
const MINUTE_OPTIONS = createTwoDigitOptions(4, 15);

interface TimeSelection {
  label: string;
  /** `HH:mm` on the 24-hour clock. */
  value: string;
  onChange(time: string): void;
}

function TimeSheet({
  label,
  value,
  onChange,
  onClose,
}: TimeSelection & { onClose(): void }): ReactNode {
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));

  function confirmTime(): void {
    onChange(`${hour}:${minute}`);
    onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={`Set ${hour}:${minute}`} onPress={confirmTime} />}
    >
      <FieldFrame label="Hour">
        <ChipGroup label="Hour" options={HOUR_OPTIONS} value={hour} onChange={setHour} />
      </FieldFrame>
      <FieldFrame label="Minute">
        <ChipGroup label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      </FieldFrame>
    </Sheet>
  );
}

export function TimeField({
  hint,
  error,
  ...selection
}: FieldFrameProps & TimeSelection): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label={selection.label}
        hint={hint}
        error={error}
        icon="time-outline"
        displayValue={selection.value}
        onPress={sheet.open}
      />
      {sheet.isOpen && <TimeSheet {...selection} onClose={sheet.close} />}
    </>
  );
}
