import { lagosDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { useServerTime } from '@/hooks/use-server-time';

import { matchesService, selectFilter } from '../calendar/calendar-filter';
import { useCalendarFilters } from '../calendar/use-calendar-filters';
import { NoServicesMessage } from '../NoServicesMessage';
import { NewBookingForm } from './NewBookingForm';

interface NewBookingPageProps {
  requestedDate?: string;
  /** The calendar's filter, which preselects the service and the resource. */
  filterKey?: string;
}

export function NewBookingPage({ requestedDate, filterKey }: NewBookingPageProps): ReactNode {
  const today = lagosDate(useServerTime());
  const servicesQuery = useAllServices();
  const filter = selectFilter(useCalendarFilters(), filterKey);
  const services = servicesQuery.data;

  if (!services?.[0]) {
    return (
      <StackPage title="New booking">
        {services ? <NoServicesMessage /> : <QueryFallback query={servicesQuery} />}
      </StackPage>
    );
  }
  const date = requestedDate && requestedDate > today ? requestedDate : today;
  const filteredService = services.find((service) => matchesService(filter, service));
  const resourceId = filteredService && filter.resourceId;
  return (
    <NewBookingForm
      services={services}
      defaultService={filteredService ?? services[0]}
      initialSelection={{ isWalkIn: date === today, date, nightCount: 1, resourceId }}
    />
  );
}
