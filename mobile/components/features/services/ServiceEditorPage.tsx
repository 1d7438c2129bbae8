import { type ReactNode, useState } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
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
    return (
      <StackPage title="Edit service">
        <QueryFallback query={serviceQuery} />
      </StackPage>
    );
  }
  return <ServiceForm service={service} />;
}
