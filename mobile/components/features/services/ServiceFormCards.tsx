import { isNightly } from '@rumfa/contract/services/pricing';
import {
  type PricingType,
  pricingTypeSchema,
  type Service,
  type ServiceFields,
} from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { FormChips } from '@/components/shared/form/FormChips';
import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { FormToggle } from '@/components/shared/form/FormToggle';
import { Card } from '@/components/ui/Card';
import { TimeField } from '@/components/ui/TimeField';

export interface ServiceCardProps {
  control: Control<ServiceFields>;
}

const PRICING_TEXTS: Record<PricingType, { label: string; hint: string }> = {
  fixed: { label: 'Fixed', hint: 'Paid when the customer books. Enter 0 if it is free.' },
  from: {
    label: 'From',
    hint: 'Paid when the customer books. You enter the final price afterwards.',
  },
  per_hour: { label: 'Per hour', hint: 'For one hour. The customer chooses how long.' },
  per_night: { label: 'Per night', hint: 'For one room for one night.' },
};

export function PricingCard({
  control,
  service,
}: ServiceCardProps & { service?: Service }): ReactNode {
  const selectedType = useWatch({ control, name: 'pricingType' });
  const options = pricingTypeSchema.options
    .filter((pricingType) => !service || isNightly({ pricingType }) === isNightly(service))
    .map((value) => ({ value, label: PRICING_TEXTS[value].label }));
  return (
    <Card>
      <FormText control={control} name="name" label="Name" />
      {options.length > 1 && (
        <FormChips control={control} name="pricingType" label="Pricing" options={options} />
      )}
      <FormNumber
        control={control}
        name="priceKobo"
        format="naira"
        label="Price"
        hint={PRICING_TEXTS[selectedType].hint}
      />
    </Card>
  );
}

export function TimingCard({ control }: ServiceCardProps): ReactNode {
  const isHourly = useWatch({ control, name: 'pricingType' }) === 'per_hour';
  return (
    <Card title="Timing">
      <FormNumber
        control={control}
        name="durationMin"
        format="integer"
        label={isHourly ? 'Shortest booking' : 'How long it takes'}
        suffix="min"
      />
      <FormNumber
        control={control}
        name="slotMin"
        format="integer"
        label="Can start every"
        suffix="min"
        hint="Counted from your opening time."
      />
      <FormNumber
        control={control}
        name="bufferMin"
        format="integer"
        label="Gap afterwards"
        suffix="min"
        hint="Time to clean up before the next customer."
      />
    </Card>
  );
}

export function RoomsCard({ control }: ServiceCardProps): ReactNode {
  const { value: checkInTime, onChange: setCheckInTime } = useController({
    control,
    name: 'checkInTime',
  }).field;
  const { value: checkOutTime, onChange: setCheckOutTime } = useController({
    control,
    name: 'checkOutTime',
  }).field;
  return (
    <Card title="Rooms">
      <TimeField label="Check-in from" value={checkInTime} onChange={setCheckInTime} />
      <TimeField label="Check-out by" value={checkOutTime} onChange={setCheckOutTime} />
      <FormNumber control={control} name="capacity" format="integer" label="Rooms of this type" />
    </Card>
  );
}

export function BookingRulesCard({ control }: ServiceCardProps): ReactNode {
  return (
    <Card title="Booking rules">
      <FormNumber
        control={control}
        name="leadTimeMin"
        format="integer"
        label="Notice you need"
        suffix="min"
        hint="Nothing can be booked sooner than this, except a walk-in."
      />
      <FormNumber
        control={control}
        name="cancelWindowHr"
        format="integer"
        label="Free cancellation until"
        suffix="hours before"
        hint="If a customer cancels later, you keep the money."
      />
      <FormToggle
        control={control}
        name="autoConfirm"
        label="Confirm automatically"
        caption="Switch off to answer each request yourself, within 24 hours."
      />
      <FormToggle
        control={control}
        name="available"
        label="Available"
        caption="Customers can book it."
      />
    </Card>
  );
}
