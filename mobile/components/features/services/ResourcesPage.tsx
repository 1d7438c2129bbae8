import type { Resource, Service } from '@rumfa/contract/services/schemas';
import { type ReactNode, useState } from 'react';

import { AffectedBookings } from '@/components/shared/bookings/AffectedBookings';
import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { IconButton } from '@/components/ui/IconButton';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { PageScroll } from '@/components/ui/PageScroll';
import { Row } from '@/components/ui/Row';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWorkplace } from '@/hooks/use-workplace';
import { useResourceDelete, useResourceList } from '@/lib/endpoints/services';

import { ResourceSheet } from './ResourceSheet';

function describeUsage({ id }: Resource, services: Service[]): string {
  const names = services
    .filter(({ resourceIds }) => resourceIds.includes(id))
    .map(({ name }) => name);
  return names.join(', ') || 'Not used yet. Tick it in a service.';
}

export function ResourcesPage(): ReactNode {
  const { branchId } = useWorkplace();
  const resourcesQuery = useResourceList({ branchId });
  const services = useAllServices().data;
  const resourceDelete = useResourceDelete();
  const addSheet = useDisclosure();
  const [resourceToRename, setResourceToRename] = useState<Resource | null>(null);
  const [resourceToDelete, setResourceToDelete] = useState<Resource | null>(null);
  const resources = resourcesQuery.data?.items;

  async function deleteResource({ id }: Resource): Promise<void> {
    if (await resourceDelete.mutate({ branchId, resourceId: id })) setResourceToDelete(null);
  }

  return (
    <StackPage
      title="People and places"
      action={
        <IconButton icon="add" label="Add a person or place" fill="brand" onPress={addSheet.open} />
      }
    >
      <PageScroll onRefresh={resourcesQuery.refetch}>
        {!resources && <QueryFallback query={resourcesQuery} />}
        {resources?.length === 0 && (
          <StatusMessage
            icon="people-outline"
            title="No people or places yet"
            message="Add your stylists, chairs or tables, so that two services never book the same one."
            action={{ label: 'Add the first one', onPress: addSheet.open }}
          />
        )}
        {resources?.map((resource) => (
          <Row
            key={resource.id}
            title={resource.name}
            caption={services && describeUsage(resource, services)}
            leading={<InitialsDisc name={resource.name} />}
            control={
              <IconButton
                icon="trash-outline"
                label={`Remove ${resource.name}`}
                fill="grey"
                onPress={() => setResourceToDelete(resource)}
              />
            }
            onPress={() => setResourceToRename(resource)}
          />
        ))}
      </PageScroll>
      {addSheet.isOpen && <ResourceSheet onClose={addSheet.close} />}
      {resourceToRename && (
        <ResourceSheet resource={resourceToRename} onClose={() => setResourceToRename(null)} />
      )}
      {resourceToDelete && (
        <ConfirmSheet
          icon="trash-outline"
          title="Remove from every service?"
          message={`${resourceToDelete.name} will get no new bookings.`}
          confirmLabel="Remove"
          isDestructive
          isLoading={resourceDelete.isPending}
          onConfirm={() => deleteResource(resourceToDelete)}
          onClose={() => setResourceToDelete(null)}
        >
          <AffectedBookings change={{ deletedResourceId: resourceToDelete.id }} />
        </ConfirmSheet>
      )}
    </StackPage>
  );
}
