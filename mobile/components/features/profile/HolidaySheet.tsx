import {
  type DayHours,
  type HoursException,
  hoursExceptionSchema,
} from '@rumfa/contract/businesses/hours';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

import { DayHoursFields, DEFAULT_DAY_HOURS } from './DayHoursFields';

interface HolidaySheetProps {
  /** Undefined for a new holiday. */
  holiday: HoursException | undefined;
  minDate: string;
  takenDates: string[];
  onSubmit(holiday: HoursException): void;
  onClose(): void;
}

export function HolidaySheet({
  holiday,
  minDate,
  takenDates,
  onSubmit,
  onClose,
}: HolidaySheetProps): ReactNode {
  const [date, setDate] = useState(holiday?.date);
  const [label, setLabel] = useState(holiday?.label ?? '');
  const [dayHours, setDayHours] = useState<DayHours>(
    holiday ?? { ...DEFAULT_DAY_HOURS, closed: true },
  );
  const dateError =
    date && takenDates.includes(date) ? 'This date is already in your list.' : undefined;
  const labelError = hoursExceptionSchema.shape.label.safeParse(label).error?.issues[0]?.message;
  const validHoliday = dateError
    ? undefined
    : hoursExceptionSchema.safeParse({ ...dayHours, date, label }).data;

  function submitHoliday(): void {
    if (validHoliday) onSubmit(validHoliday);
    onClose();
  }

  return (
    <Sheet
      title={holiday ? 'Edit holiday' : 'New holiday'}
      footer={<Button label="Done" disabled={!validHoliday} onPress={submitHoliday} />}
      onClose={onClose}
    >
      <DateField label="Date" value={date} minDate={minDate} error={dateError} onChange={setDate} />
      <TextField
        label="Name (optional)"
        placeholder="Christmas Day"
        value={label}
        error={labelError}
        onChangeText={setLabel}
      />
      <DayHoursFields value={dayHours} onChange={setDayHours} />
    </Sheet>
  );
}
