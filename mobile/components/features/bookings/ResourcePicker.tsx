import type { Resource } from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { useWorkplace } from '@/hooks/use-workplace';
import { useResourceList } from '@/lib/endpoints/services';

export function useServiceResources(serviceId: string): Resource[] {
  const { branchId } = useWorkplace();
  const service = useAllServices().data?.find(({ id }) => id === serviceId);
  const resources = useResourceList({ branchId }).data?.items ?? [];
  return resources.filter(({ id }) => service?.resourceIds.includes(id));
}

interface ResourcePickerProps {
  serviceId: string;
  /** Undefined lets the server choose a free resource. */
  value: string | undefined;
  onChange(resourceId: string | undefined): void;
}

export function ResourcePicker({ serviceId, value, onChange }: ResourcePickerProps): ReactNode {
  const resources = useServiceResources(serviceId);
  if (resources.length < 2) return null;
  const options = [
    { value: undefined, label: 'Any' },
    ...resources.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FieldFrame label="Who or where">
      <ChipGroup label="Who or where" options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
