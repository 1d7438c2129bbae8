import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';

import { useServiceResources } from './use-service-resources';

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
