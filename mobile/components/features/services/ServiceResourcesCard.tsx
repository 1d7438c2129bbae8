import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { MutationButton } from '@/components/shared/MutationButton';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useWorkplace } from '@/hooks/use-workplace';
import { useResourceList } from '@/lib/endpoints/services';

import { ResourceSheet } from './ResourceSheet';
import type { ServiceCardProps } from './ServiceFormCards';

export function ServiceResourcesCard({ control }: ServiceCardProps): ReactNode {
  const { branchId } = useWorkplace();
  const resourcesQuery = useResourceList({ branchId });
  const addSheet = useDisclosure();
  const { value: selectedIds, onChange: setSelectedIds } = useController({
    control,
    name: 'resourceIds',
  }).field;
  const { value: capacity, onChange: setCapacity } = useController({
    control,
    name: 'capacity',
  }).field;

  function toggleResource(resourceId: string): void {
    if (selectedIds.includes(resourceId))
      return setSelectedIds(selectedIds.filter((id) => id !== resourceId));
    setSelectedIds([...selectedIds, resourceId]);
    // Otherwise the default capacity of 1 would leave every further resource unused.
    if (capacity === selectedIds.length) setCapacity(capacity + 1);
  }

  return (
    <Card title="Capacity">
      <FieldFrame
        label="Who or what it needs (optional)"
        hint="Each booking takes one of those ticked, so other services cannot sell the same stylist, chair or table."
      >
        {resourcesQuery.data?.items.map(({ id, name }) => (
          <CheckRow
            key={id}
            label={name}
            isChecked={selectedIds.includes(id)}
            onPress={() => toggleResource(id)}
          />
        )) ?? <QueryFallback query={resourcesQuery} />}
        <MutationButton
          label="Add a person or place"
          icon="add"
          shape="compact"
          fill="grey"
          onPress={addSheet.open}
        />
      </FieldFrame>
      <FormNumber
        control={control}
        name="capacity"
        format="integer"
        label="Bookings at the same time"
        hint="The most that you can serve at once."
      />
      {addSheet.isOpen && (
        <ResourceSheet onSaved={({ id }) => toggleResource(id)} onClose={addSheet.close} />
      )}
    </Card>
  );
}
