import { getBusinessDayStart, shiftOn, type Timetable } from '@rumfa/contract/businesses/hours';
import {
  addMinutes,
  formatLagos,
  lagosDate,
  lagosInstant,
  lagosTime,
  shiftDate,
  type TimeRange,
} from '@rumfa/contract/core/lagos-time';
import { type ReactNode, useState } from 'react';

import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';

import { selectFilter } from '../calendar/calendar-filter';
import { useCalendarFilters } from '../calendar/use-calendar-filters';
import { describeBlockPeriod } from './describe-block';
import { FieldPair } from './FieldPair';
import { type BlockSheetProps, NewBlockSheet } from './NewBlockSheet';

/** An hour on `date`, from the latest of 13:00, the opening time and the current hour. */
function getInitialPeriod(timetable: Timetable | undefined, date: string, now: number): TimeRange {
  const openingTime = timetable && shiftOn(timetable, date)?.start;
  const lunchTime = lagosInstant(date, '13:00');
  const defaultStart = openingTime && openingTime > lunchTime ? openingTime : lunchTime;
  const currentHour = lagosInstant(lagosDate(now), formatLagos(now, 'HH:00'));
  const start = currentHour > defaultStart ? currentHour : defaultStart;
  return { start, end: addMinutes(start, 60) };
}

export function BlockTimeSheet({ initialDate, filter, onClose }: BlockSheetProps): ReactNode {
  const { branchId } = useWorkplace();
  const timetable = useBranchDetail({ branchId }).data;
  const now = useServerTime();
  const today = lagosDate(now);
  const initialPeriod = getInitialPeriod(timetable, initialDate, now);
  const targets = useCalendarFilters().filter(({ showsStays }) => !showsStays);
  const [targetKey, setTargetKey] = useState(filter.key);
  const [isAllDay, setIsAllDay] = useState(false);
  const [startDate, setStartDate] = useState(lagosDate(initialPeriod.start));
  const [endDate, setEndDate] = useState(lagosDate(initialPeriod.end));
  const [startTime, setStartTime] = useState(lagosTime(initialPeriod.start));
  const [endTime, setEndTime] = useState(lagosTime(initialPeriod.end));

  const { serviceId = null, resourceId = null } = selectFilter(targets, targetKey);
  const { start, end } =
    isAllDay && timetable
      ? {
          start: getBusinessDayStart(timetable, startDate),
          end: getBusinessDayStart(timetable, shiftDate(endDate, 1)),
        }
      : { start: lagosInstant(startDate, startTime), end: lagosInstant(endDate, endTime) };
  const scope = {
    start: start.toISOString(),
    end: end.toISOString(),
    serviceId,
    resourceId,
    roomCount: null,
  };

  function changeStartDate(date: string): void {
    if (endDate === startDate || endDate < date) setEndDate(date);
    setStartDate(date);
  }

  return (
    <NewBlockSheet
      title="Block time"
      reasonHint="Such as lunch, a day off or generator service."
      scope={scope}
      onClose={onClose}
    >
      <SelectField
        label="What to block"
        options={targets.map(({ key, label }) => ({ value: key, label }))}
        value={targetKey}
        onChange={setTargetKey}
      />
      <ToggleRow
        label="All day"
        caption={isAllDay ? describeBlockPeriod(scope) : undefined}
        disabled={!timetable}
        value={isAllDay}
        onChange={setIsAllDay}
      />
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
