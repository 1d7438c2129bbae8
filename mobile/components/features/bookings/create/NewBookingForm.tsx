import { zodResolver } from '@hookform/resolvers/zod';
import { formatBookingPeriod } from '@rumfa/contract/bookings/format';
import { newStaffBookingSchema } from '@rumfa/contract/bookings/schemas';
import { lagosDate } from '@rumfa/contract/core/lagos-time';
import { formatNaira } from '@rumfa/contract/core/money';
import { formatServicePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FormText } from '@/components/shared/form/FormText';
import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { PageScroll } from '@/components/ui/PageScroll';
import { Segments } from '@/components/ui/Segments';
import { SelectField } from '@/components/ui/SelectField';
import { Totals } from '@/components/ui/Totals';
import { useRequestId } from '@/hooks/use-request-id';
import { useServerTime } from '@/hooks/use-server-time';
import type { RequestError } from '@/lib/backend/request-errors';
import { useBookingCreate } from '@/lib/endpoints/bookings';
import { showValidationToast } from '@/lib/forms';
import { showRequestError } from '@/lib/store/define-mutation';
import { showToast } from '@/lib/toast';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { AppointmentFields } from './AppointmentFields';
import {
  type BookingSelection,
  calculateSelectionPrice,
  getSelectedStay,
} from './booking-selection';
import { StayFields } from './StayFields';

const TIMING_OPTIONS = [
  { value: true, label: 'Walk-in now' },
  { value: false, label: 'Book ahead' },
];

/** Why a walk-in cannot start now, by refusal code. */
const WALK_IN_REFUSAL_REASONS: Partial<Record<string, string>> = {
  slot_full: 'No place is free right now.',
  slot_blocked: 'Starting now would run into blocked time.',
  outside_hours: 'Starting now would fall outside your opening hours.',
};

const customerFormSchema = newStaffBookingSchema.pick({ customerName: true, note: true }).extend({
  customerPhone: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(newStaffBookingSchema.shape.customerPhone),
});

interface NewBookingFormProps {
  services: Service[];
  defaultService: Service;
  initialSelection: BookingSelection;
}

export function NewBookingForm({
  services,
  defaultService,
  initialSelection,
}: NewBookingFormProps): ReactNode {
  const id = useRequestId();
  const now = useServerTime();
  const bookingCreate = useBookingCreate();
  const [serviceId, setServiceId] = useState(defaultService.id);
  const [selection, setSelection] = useState(initialSelection);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customerFormSchema),
    defaultValues: { customerName: '', customerPhone: '', note: '' },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const service = services.find((candidate) => candidate.id === serviceId) ?? defaultService;
  const SelectionFields = isNightly(service) ? StayFields : AppointmentFields;

  function updateSelection(changes: Partial<BookingSelection>): void {
    setSelection((current) => ({ ...current, ...changes }));
  }

  function selectService(newServiceId: string): void {
    setServiceId(newServiceId);
    updateSelection({ start: undefined, durationMin: undefined, resourceId: undefined });
  }

  /** The walk-in form has no times to choose from, so a refusal switches to today's slots. */
  function handleWalkInError(error: RequestError): void {
    const reason = WALK_IN_REFUSAL_REASONS[error.code];
    if (!reason) return showRequestError(error);
    updateSelection({ isWalkIn: false, date: lagosDate(now), start: undefined });
    showToast('caution', `${reason} Choose one of the next free times.`);
  }

  async function saveBooking(customer: z.output<typeof customerFormSchema>): Promise<void> {
    const { isWalkIn, start, durationMin, resourceId } = selection;
    const timing = isNightly(service)
      ? { stay: getSelectedStay(selection, now) }
      : { start, durationMin, resourceId };
    const booking = await bookingCreate.mutate(
      {
        branchId: service.branchId,
        body: { ...customer, ...timing, id, serviceId: service.id, isWalkIn },
      },
      isWalkIn && !isNightly(service) ? handleWalkInError : showRequestError,
    );
    if (!booking) return;
    const period = formatBookingPeriod(booking);
    const isSavedEarlier = warnIfSavedEarlier(
      booking,
      {
        customerName: customer.customerName,
        serviceId: service.id,
        start: isWalkIn || isNightly(service) ? undefined : start,
      },
      `${booking.customerName} was already booked for ${period}.`,
    );
    if (!isSavedEarlier) showToast('good', `${booking.customerName} is booked for ${period}.`);
    setIsSaved(true);
  }

  // A walk-in guest is checked in next, which happens on the booking's page.
  if (isSaved && isNightly(service) && selection.isWalkIn)
    return <Redirect href={`/bookings/${id}`} />;

  const footer = (
    <>
      <Totals
        lines={[
          {
            label: service.pricingType === 'from' ? 'To pay, from' : 'To pay',
            value: formatNaira(calculateSelectionPrice(service, selection, now)),
          },
        ]}
      />
      <MutationButton
        label="Add booking"
        shape="block"
        isLoading={isSubmitting}
        onPress={handleSubmit(saveBooking, showValidationToast)}
      />
    </>
  );
  return (
    <StackPage title="New booking" footer={footer}>
      <PageScroll>
        <Segments
          label="When"
          options={TIMING_OPTIONS}
          value={selection.isWalkIn}
          onChange={(isWalkIn) => updateSelection({ isWalkIn })}
        />
        <Card>
          <SelectField
            label={services.every(isNightly) ? 'Room type' : 'Service'}
            options={services.map((option) => ({
              value: option.id,
              label: option.name,
              caption: formatServicePrice(option),
            }))}
            value={service.id}
            onChange={selectService}
          />
          <SelectionFields service={service} selection={selection} onChange={updateSelection} />
        </Card>
        <Card>
          <FormText
            control={control}
            name="customerName"
            label="Customer's name"
            autoCapitalize="words"
          />
          <FormText
            control={control}
            name="customerPhone"
            label="Phone (optional)"
            inputMode="tel"
          />
          <FormText control={control} name="note" label="Note (optional)" multiline />
        </Card>
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isSaved} />
    </StackPage>
  );
}
