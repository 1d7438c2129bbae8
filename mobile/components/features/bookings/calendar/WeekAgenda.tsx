import { formatDate, lagosDate, mondayOf } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import type { StatusMessageProps } from '@/components/ui/StatusMessage';

import { AgendaList } from './AgendaList';
import { type CalendarViewProps, listEvents } from './calendar-events';
import { listWeekDates } from './week-dates';

const EMPTY_STATE: StatusMessageProps = {
  icon: 'calendar-outline',
  title: 'No bookings this week',
  message: 'Tap + to add a walk-in or a phone booking.',
};

/** The week's bookings and blocks by start date, past days last, under the overview in `children`. */
export function WeekAgenda({
  date: selectedDate,
  today,
  data,
  children,
  ...listProps
}: CalendarViewProps & { today: string; children: ReactNode }): ReactNode {
  const events = listEvents(data);
  const weekDates = listWeekDates(selectedDate);
  const orderedDates = [
    ...weekDates.filter((date) => date >= today),
    ...weekDates.filter((date) => date < today),
  ];
  const sections = [
    ...orderedDates.map((date) => ({
      title: formatDate(date, 'dddd, D MMM'),
      events: events.filter(({ start }) => lagosDate(start) === date),
    })),
    {
      title: 'From before this week',
      events: events.filter(({ start }) => lagosDate(start) < mondayOf(selectedDate)),
    },
  ];
  return (
    <AgendaList {...listProps} header={children} sections={sections} emptyState={EMPTY_STATE} />
  );
}
