import { type ReactNode, useState } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useServiceDetail } from '@/lib/endpoints/services';

import { ServiceForm } from './ServiceForm';

export function ServiceEditorPage({ serviceId }: { serviceId?: string }): ReactNode {
  const { branchId } = useWorkplace();
  const serviceQuery = useServiceDetail(serviceId ? { branchId, serviceId } : null);
  // Retained after a delete, so that the form stays mounted until it has navigated back.
  const [service, setService] = useState(serviceQuery.data);
  if (serviceQuery.data && serviceQuery.data !== service) setService(serviceQuery.data);

  if (serviceId && !service) {
    return <FallbackPage title="Edit service" query={serviceQuery} />;
  }
  return <ServiceForm service={service} />;
}
