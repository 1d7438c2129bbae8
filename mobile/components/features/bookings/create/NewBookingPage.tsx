import { lagosDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { useServerTime } from '@/hooks/use-server-time';

import { NoServicesMessage } from '../NoServicesMessage';
import { NewBookingForm } from './NewBookingForm';

export function NewBookingPage({ requestedDate }: { requestedDate?: string }): ReactNode {
  const today = lagosDate(useServerTime());
  const servicesQuery = useAllServices();
  const services = servicesQuery.data;

  if (!services?.[0]) {
    return (
      <StackPage title="New booking">
        {services ? <NoServicesMessage /> : <QueryFallback query={servicesQuery} />}
      </StackPage>
    );
  }
  const date = requestedDate && requestedDate > today ? requestedDate : today;
  return (
    <NewBookingForm
      services={services}
      defaultService={services[0]}
      initialSelection={{ isWalkIn: date === today, date, nightCount: 1 }}
    />
  );
}
