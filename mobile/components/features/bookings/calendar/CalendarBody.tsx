import type { TimeBlock } from '@rumfa/contract/bookings/schemas';
import { shiftDate } from '@rumfa/contract/core/lagos-time';
import type { Service } from '@rumfa/contract/services/schemas';
import { type ReactNode, useState } from 'react';

import { useCalendarData } from '@/components/shared/bookings/use-calendar-data';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { PageScroll } from '@/components/ui/PageScroll';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';

import { TimeBlockSheet } from '../blocks/TimeBlockSheet';
import { applyFilter, type CalendarFilter } from './calendar-filter';
import { DayTimeline } from './DayTimeline';
import { FrontDesk } from './FrontDesk';
import { RoomWeekGrid } from './RoomWeekGrid';
import { getWeekRange } from './week-dates';
import { WeekAgenda } from './WeekAgenda';
import { WeekGrid } from './WeekGrid';

export type CalendarView = 'day' | 'week';

interface CalendarBodyProps {
  view: CalendarView;
  date: string;
  today: string;
  filter: CalendarFilter;
  services: Service[];
  onOpenDay(date: string): void;
}

export function CalendarBody({
  view,
  date,
  today,
  filter,
  services,
  onOpenDay,
}: CalendarBodyProps): ReactNode {
  const { branchId } = useWorkplace();
  const branchQuery = useBranchDetail({ branchId });
  const calendarQuery = useCalendarData(
    view === 'week' ? getWeekRange(date) : { from: date, to: shiftDate(date, 1) },
  );
  const [selectedBlock, setSelectedBlock] = useState<TimeBlock | null>(null);
  const timetable = branchQuery.data;

  if (!timetable || !calendarQuery.data) {
    return (
      <PageScroll>
        <QueryFallback query={timetable ? calendarQuery : branchQuery} />
      </PageScroll>
    );
  }
  const { showsStays, serviceId } = filter;
  const data = applyFilter(filter, calendarQuery.data, services);
  const viewProps = {
    date,
    data,
    onPressBlock: setSelectedBlock,
    onRefresh: calendarQuery.refetch,
  };
  return (
    <>
      {view === 'day' && showsStays && (
        <FrontDesk {...viewProps} today={today} serviceId={serviceId} />
      )}
      {view === 'day' && !showsStays && (
        <DayTimeline key={date} {...viewProps} timetable={timetable} />
      )}
      {view === 'week' && (
        <WeekAgenda {...viewProps} today={today}>
          {showsStays ? (
            <RoomWeekGrid date={date} today={today} serviceId={serviceId} onOpenDay={onOpenDay} />
          ) : (
            <WeekGrid
              date={date}
              today={today}
              data={data}
              timetable={timetable}
              onOpenDay={onOpenDay}
            />
          )}
        </WeekAgenda>
      )}
      {selectedBlock && (
        <TimeBlockSheet block={selectedBlock} onClose={() => setSelectedBlock(null)} />
      )}
    </>
  );
}
