import type { Resource } from '@rumfa/contract/services/schemas';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { useWorkplace } from '@/hooks/use-workplace';
import { useResourceList } from '@/lib/endpoints/services';

export function useServiceResources(serviceId: string): Resource[] {
  const { branchId } = useWorkplace();
  const service = useAllServices().data?.find(({ id }) => id === serviceId);
  const resources = useResourceList({ branchId }).data?.items ?? [];
  return resources.filter(({ id }) => service?.resourceIds.includes(id));
}
