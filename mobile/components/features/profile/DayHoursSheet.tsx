import type { DayHours } from '@rumfa/contract/businesses/hours';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { DayHoursFields, DEFAULT_DAY_HOURS } from './DayHoursFields';

interface DayHoursSheetProps {
  title: string;
  weekday: number;
  weeklyHours: DayHours[];
  onChange(weeklyHours: DayHours[]): void;
  onClose(): void;
}

export function DayHoursSheet({
  title,
  weekday,
  weeklyHours,
  onChange,
  onClose,
}: DayHoursSheetProps): ReactNode {
  const [dayHours, setDayHours] = useState(weeklyHours[weekday] ?? DEFAULT_DAY_HOURS);

  function applyToWeekday(): void {
    onChange(weeklyHours.map((hours, index) => (index === weekday ? dayHours : hours)));
    onClose();
  }

  function applyToAllDays(): void {
    onChange(weeklyHours.map(() => ({ ...dayHours })));
    onClose();
  }

  const footer = (
    <>
      <Button label="Done" onPress={applyToWeekday} />
      <Button label="Copy to all days" icon="copy-outline" fill="grey" onPress={applyToAllDays} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <DayHoursFields value={dayHours} onChange={setDayHours} />
    </Sheet>
  );
}
