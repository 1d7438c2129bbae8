import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useServerTime } from '@/hooks/use-server-time';

import { selectFilter } from '../calendar/calendar-filter';
import { useCalendarFilters } from '../calendar/use-calendar-filters';
import { FieldPair } from './FieldPair';
import { type BlockSheetProps, NewBlockSheet } from './NewBlockSheet';

export function BlockTimeSheet({ initialDate, filter, onClose }: BlockSheetProps): ReactNode {
  const today = lagosDate(useServerTime());
  const targets = useCalendarFilters().filter(({ showsStays }) => !showsStays);
  const [targetKey, setTargetKey] = useState(filter.key);
  const [isAllDay, setIsAllDay] = useState(false);
  const [startDate, setStartDate] = useState(initialDate);
  const [endDate, setEndDate] = useState(initialDate);
  const [startTime, setStartTime] = useState('13:00');
  const [endTime, setEndTime] = useState('14:00');

  const { serviceId = null, resourceId = null } = selectFilter(targets, targetKey);
  const start = isAllDay ? lagosInstant(startDate) : lagosInstant(startDate, startTime);
  const end = isAllDay ? lagosInstant(shiftDate(endDate, 1)) : lagosInstant(endDate, endTime);

  function changeStartDate(date: string): void {
    if (endDate === startDate || endDate < date) setEndDate(date);
    setStartDate(date);
  }

  return (
    <NewBlockSheet
      title="Block time"
      reasonHint="Such as lunch, a day off or generator service."
      scope={{
        start: start.toISOString(),
        end: end.toISOString(),
        serviceId,
        resourceId,
        roomCount: null,
      }}
      onClose={onClose}
    >
      <SelectField
        label="What to block"
        options={targets.map(({ key, label }) => ({ value: key, label }))}
        value={targetKey}
        onChange={setTargetKey}
      />
      <ToggleRow label="All day" value={isAllDay} onChange={setIsAllDay} />
      <FieldPair>
        <DateField label="From" value={startDate} minDate={today} onChange={changeStartDate} />
        {!isAllDay && <TimeField label="Start time" value={startTime} onChange={setStartTime} />}
      </FieldPair>
      <FieldPair>
        <DateField label="To" value={endDate} minDate={startDate} onChange={setEndDate} />
        {!isAllDay && <TimeField label="End time" value={endTime} onChange={setEndTime} />}
      </FieldPair>
    </NewBlockSheet>
  );
}
