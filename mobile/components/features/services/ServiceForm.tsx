import { zodResolver } from '@hookform/resolvers/zod';
import { isNightly } from '@rumfa/contract/services/pricing';
import {
  DEFAULT_SERVICE_FIELDS,
  type Service,
  type ServiceFields,
  serviceFields,
} from '@rumfa/contract/services/schemas';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { AffectedBookings } from '@/components/shared/bookings/AffectedBookings';
import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { PageScroll } from '@/components/ui/PageScroll';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useServiceCreate, useServiceUpdate } from '@/lib/endpoints/services';
import { createFormErrorHandler, showValidationToast } from '@/lib/forms';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { DeleteServiceButton } from './DeleteServiceButton';
import { ServiceResourcesCard } from './ServiceResourcesCard';
import { BookingRulesCard, PricingCard, RoomsCard, TimingCard } from './ServiceFormCards';
import { SlotPreviewCard } from './SlotPreviewCard';

const TIMING_FIELD_NAMES = ['durationMin', 'slotMin', 'bufferMin'] as const;

export function ServiceForm({ service }: { service?: Service }): ReactNode {
  const { branchId, category } = useWorkplace();
  const requestId = useRequestId();
  const serviceCreate = useServiceCreate();
  const serviceUpdate = useServiceUpdate();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, resetField, setError } = useForm<ServiceFields>({
    resolver: zodResolver(serviceFields),
    defaultValues: service ?? {
      ...DEFAULT_SERVICE_FIELDS,
      name: '',
      pricingType: category === 'hotel' ? 'per_night' : 'fixed',
    },
    values: service,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields, isSubmitting } = useFormState({ control });
  const [pricingType, capacity, resourceIds] = useWatch({
    control,
    name: ['pricingType', 'capacity', 'resourceIds'],
  });
  const isRoomType = isNightly({ pricingType });
  const noun = isRoomType ? 'room type' : 'service';
  const mayAffectBookings =
    service && (capacity < service.capacity || 'resourceIds' in dirtyFields);

  // A room type hides the timing fields, so an invalid value in one could not be corrected.
  useEffect(() => {
    if (isRoomType) for (const name of TIMING_FIELD_NAMES) resetField(name);
  }, [isRoomType, resetField]);

  async function saveService(fields: ServiceFields): Promise<void> {
    const onError = createFormErrorHandler(setError);
    // Only edited fields are sent, so that a save never overwrites someone else's change.
    const editedFields = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name as keyof ServiceFields]),
    );
    const savedService = service
      ? await serviceUpdate.mutate({ branchId, serviceId: service.id, body: editedFields }, onError)
      : await serviceCreate.mutate({ branchId, body: { ...fields, id: requestId } }, onError);
    if (!savedService) return;
    // The server clears a room type's resources.
    const createdFields = { ...fields, resourceIds: isRoomType ? [] : fields.resourceIds };
    if (!service)
      warnIfSavedEarlier(savedService, createdFields, `${savedService.name} was already saved.`);
    setIsFinished(true);
  }

  return (
    <StackPage
      title={`${service ? 'Edit' : 'New'} ${noun}`}
      action={
        service && (
          <DeleteServiceButton
            service={service}
            label={`Delete ${noun}`}
            onDeleted={() => setIsFinished(true)}
          />
        )
      }
      footer={
        <MutationButton
          label={`Save ${noun}`}
          shape="block"
          isLoading={isSubmitting}
          onPress={handleSubmit(saveService, showValidationToast)}
        />
      }
    >
      <PageScroll>
        <PricingCard control={control} service={service} />
        {isRoomType ? (
          <RoomsCard control={control} />
        ) : (
          <>
            <TimingCard control={control} />
            <SlotPreviewCard control={control} />
            <ServiceResourcesCard control={control} />
          </>
        )}
        {mayAffectBookings && (
          <AffectedBookings change={{ service: { id: service.id, capacity, resourceIds } }} />
        )}
        <BookingRulesCard control={control} />
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isFinished} />
    </StackPage>
  );
}
