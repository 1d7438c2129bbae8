import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useServiceDetail } from '@/lib/endpoints/services';

import { ServiceForm } from './ServiceForm';

export function ServiceEditorPage({ serviceId }: { serviceId?: string }): ReactNode {
  const { branchId } = useWorkplace();
  const serviceQuery = useServiceDetail(serviceId ? { branchId, serviceId } : null);

  if (serviceId && !serviceQuery.data) {
    return (
      <StackPage title="Edit service">
        <QueryFallback query={serviceQuery} />
      </StackPage>
    );
  }
  return <ServiceForm service={serviceQuery.data} />;
}
