import { formatDate, lagosDate } from '@rumfa/contract/core/lagos-time';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { TabPage } from '@/components/ui/TabPage';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission } from '@/hooks/use-workplace';

import { BlockRoomsSheet } from '../blocks/BlockRoomsSheet';
import { BlockTimeSheet } from '../blocks/BlockTimeSheet';
import { NoServicesMessage } from '../NoServicesMessage';
import { selectFilter } from './calendar-filter';
import { CalendarBody, type CalendarView } from './CalendarBody';
import { CalendarToolbar } from './CalendarToolbar';
import { RequestsBanner } from './RequestsBanner';
import { useCalendarFilters } from './use-calendar-filters';
import { WeekStrip } from './WeekStrip';

const VIEW_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

/** Without `selectedDate` it follows today, so a calendar left open overnight shows the new day. */
export function BookingsPage({ selectedDate }: { selectedDate?: string }): ReactNode {
  const today = lagosDate(useServerTime());
  const isOnline = useIsOnline();
  const canBlock = usePermission('blocks');
  const servicesQuery = useAllServices();
  const filters = useCalendarFilters();
  const blockSheet = useDisclosure();
  const [view, setView] = useState<CalendarView>('day');
  const [filterKey, setFilterKey] = useState<string>();
  const date = selectedDate ?? today;
  const filter = selectFilter(filters, filterKey);
  const services = servicesQuery.data;
  const hasServices = services !== undefined && services.length > 0;
  const BlockSheet = filter.showsStays ? BlockRoomsSheet : BlockTimeSheet;

  function selectDate(newDate: string): void {
    router.setParams({ date: newDate === today ? undefined : newDate });
  }

  function openDay(newDate: string): void {
    selectDate(newDate);
    setView('day');
  }

  const actions = (
    <>
      <IconButton
        icon="search-outline"
        label="Find a booking"
        onPress={() => router.push('/bookings/list')}
      />
      {hasServices && canBlock && (
        <IconButton
          icon="ban-outline"
          label={filter.showsStays ? 'Take rooms out of service' : 'Block time'}
          disabled={!isOnline}
          onPress={blockSheet.open}
        />
      )}
      {hasServices && (
        <IconButton
          icon="add"
          label="New booking"
          fill="brand"
          disabled={!isOnline}
          onPress={() => router.push(`/bookings/new?date=${date}&filter=${filter.key}`)}
        />
      )}
    </>
  );
  return (
    <TabPage overline={formatDate(date, 'MMMM YYYY')} title="Bookings" actions={actions}>
      <RequestsBanner />
      {!services && <QueryFallback query={servicesQuery} />}
      {services?.length === 0 && <NoServicesMessage />}
      {hasServices && (
        <>
          <View className="gap-2 px-5 pb-2">
            <Segments
              label="Calendar view"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
            {view === 'day' && <WeekStrip date={date} today={today} onSelect={selectDate} />}
            <CalendarToolbar
              date={date}
              today={today}
              filters={filters}
              filter={filter}
              onSelectDate={selectDate}
              onSelectFilter={setFilterKey}
            />
          </View>
          <CalendarBody
            view={view}
            date={date}
            today={today}
            filter={filter}
            services={services}
            onOpenDay={openDay}
          />
        </>
      )}
      {blockSheet.isOpen && (
        <BlockSheet
          initialDate={date < today ? today : date}
          filter={filter}
          onClose={blockSheet.close}
        />
      )}
    </TabPage>
  );
}
