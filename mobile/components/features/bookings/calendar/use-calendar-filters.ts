import type { TimeBlock } from '@rumfa/contract/bookings/schemas';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { useWorkplace } from '@/hooks/use-workplace';
import { useResourceList } from '@/lib/endpoints/services';

import { type CalendarFilter, listCalendarFilters } from './calendar-filter';

export function useCalendarFilters(): CalendarFilter[] {
  const { branchId } = useWorkplace();
  const services = useAllServices().data;
  const resources = useResourceList({ branchId }).data?.items;
  return listCalendarFilters(services ?? [], resources ?? []);
}

/** `Blocked`, `Blocked · Bisi` or `1 × Suite out of service`. */
export function useBlockTitle({ serviceId, resourceId, roomCount }: TimeBlock): string {
  const scopeName = useCalendarFilters().find(
    ({ key }) => key === (resourceId ?? serviceId),
  )?.label;
  if (!scopeName) return 'Blocked';
  return roomCount ? `${roomCount} × ${scopeName} out of service` : `Blocked · ${scopeName}`;
}
