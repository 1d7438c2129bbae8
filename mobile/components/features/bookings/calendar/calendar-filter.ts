import type { BookingSummary, TimeBlock } from '@rumfa/contract/bookings/schemas';
import { isNightly } from '@rumfa/contract/services/pricing';
import type { Resource, Service } from '@rumfa/contract/services/schemas';

import type { CalendarData } from '@/components/shared/bookings/use-calendar-data';

export interface CalendarFilter {
  key: string;
  label: string;
  /** Stays are shown by the night, and appointments on a timeline. */
  showsStays: boolean;
  serviceId?: string;
  resourceId?: string;
}

const ALL_STAYS: CalendarFilter = { key: 'stays', label: 'All rooms', showsStays: true };
const ALL_APPOINTMENTS: CalendarFilter = {
  key: 'appointments',
  label: 'All services',
  showsStays: false,
};

export function listCalendarFilters(services: Service[], resources: Resource[]): CalendarFilter[] {
  const serviceFilters = services.map((service) => ({
    key: service.id,
    label: service.name,
    showsStays: isNightly(service),
    serviceId: service.id,
  }));
  const resourceFilters = resources.map(({ id, name }) => ({
    key: id,
    label: name,
    showsStays: false,
    resourceId: id,
  }));
  const stayFilters = serviceFilters.filter(({ showsStays }) => showsStays);
  const appointmentFilters = serviceFilters.filter(({ showsStays }) => !showsStays);
  return [
    ...(stayFilters.length > 0 ? [ALL_STAYS, ...stayFilters] : []),
    ...(appointmentFilters.length > 0
      ? [ALL_APPOINTMENTS, ...resourceFilters, ...appointmentFilters]
      : []),
  ];
}

/** Falls back to the first filter, because `key` may belong to another branch or a deleted service. */
export function selectFilter(filters: CalendarFilter[], key: string | undefined): CalendarFilter {
  return filters.find((filter) => filter.key === key) ?? filters[0] ?? ALL_APPOINTMENTS;
}

export function matchesService(
  { showsStays, serviceId, resourceId }: CalendarFilter,
  service: Service,
): boolean {
  return (
    isNightly(service) === showsStays &&
    (!serviceId || service.id === serviceId) &&
    (!resourceId || service.resourceIds.includes(resourceId))
  );
}

function matchesBooking(
  { showsStays, serviceId, resourceId }: CalendarFilter,
  booking: BookingSummary,
): boolean {
  return (
    isNightly(booking) === showsStays &&
    (!serviceId || booking.serviceId === serviceId) &&
    (!resourceId || booking.resourceId === resourceId)
  );
}

function matchesBlock(
  { showsStays, serviceId, resourceId }: CalendarFilter,
  block: TimeBlock,
  services: Service[],
): boolean {
  if (serviceId && block.serviceId && block.serviceId !== serviceId) return false;
  if (resourceId && block.resourceId && block.resourceId !== resourceId) return false;
  if (block.serviceId === null) return !showsStays;
  return services.some(
    (service) => service.id === block.serviceId && isNightly(service) === showsStays,
  );
}

export function applyFilter(
  filter: CalendarFilter,
  { bookings, blocks }: CalendarData,
  services: Service[],
): CalendarData {
  return {
    bookings: bookings.filter((booking) => matchesBooking(filter, booking)),
    blocks: blocks.filter((block) => matchesBlock(filter, block, services)),
  };
}
