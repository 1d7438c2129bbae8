import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { formatDuration } from '@rumfa/contract/bookings/format';
import type { Service } from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';

import type { Option } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useServiceSlots } from '@/lib/endpoints/bookings';

import { ResourcePicker } from '../ResourcePicker';
import { getSlotRange, SlotPicker } from '../SlotPicker';
import type { SelectionFieldsProps } from './booking-selection';

const DURATION_STEP_MINUTES = 30;

function listDurationOptions({ durationMin }: Service): Option<number>[] {
  const optionCount = Math.floor((DAY_MINUTES - durationMin) / DURATION_STEP_MINUTES) + 1;
  return Array.from({ length: optionCount }, (_, index) => {
    const value = durationMin + index * DURATION_STEP_MINUTES;
    return { value, label: formatDuration(value) };
  });
}

export function AppointmentFields({
  service,
  selection,
  onChange,
}: SelectionFieldsProps): ReactNode {
  const { isWalkIn, date, durationMin, resourceId } = selection;
  const slotsQuery = useServiceSlots(
    isWalkIn
      ? null
      : {
          branchId: service.branchId,
          serviceId: service.id,
          query: { ...getSlotRange(date), durationMin, resourceId },
        },
  );
  return (
    <>
      {service.pricingType === 'per_hour' && (
        <SelectField
          label="How long"
          options={listDurationOptions(service)}
          value={durationMin ?? service.durationMin}
          onChange={(value) => onChange({ durationMin: value })}
        />
      )}
      <ResourcePicker
        serviceId={service.id}
        value={resourceId}
        onChange={(value) => onChange({ resourceId: value })}
      />
      {!isWalkIn && (
        <SlotPicker
          date={date}
          slotsQuery={slotsQuery}
          selectedStart={selection.start}
          onChangeDate={(value) => onChange({ date: value, start: undefined })}
          onSelect={(start) => onChange({ start })}
        />
      )}
    </>
  );
}
