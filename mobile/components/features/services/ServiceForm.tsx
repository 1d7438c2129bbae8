import { zodResolver } from '@hookform/resolvers/zod';
import { isNightly } from '@rumfa/contract/services/pricing';
import {
  DEFAULT_SERVICE_FIELDS,
  type Service,
  type ServiceFields,
  serviceFields,
} from '@rumfa/contract/services/schemas';
import { type ReactNode, useState } from 'react';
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

import { DeleteServiceButton } from './DeleteServiceButton';
import { ServiceResourcesCard } from './ServiceResourcesCard';
import { BookingRulesCard, PricingCard, RoomsCard, TimingCard } from './ServiceFormCards';
import { SlotPreviewCard } from './SlotPreviewCard';

export function ServiceForm({ service }: { service?: Service }): ReactNode {
  const { branchId, category } = useWorkplace();
  const requestId = useRequestId();
  const serviceCreate = useServiceCreate();
  const serviceUpdate = useServiceUpdate();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setError } = useForm<ServiceFields>({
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

  async function saveService(fields: ServiceFields): Promise<void> {
    const onError = createFormErrorHandler(setError);
    // Only edited fields are sent, so that a save never overwrites someone else's change.
    const editedFields = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name as keyof ServiceFields]),
    );
    const savedService = service
      ? await serviceUpdate.mutate({ branchId, serviceId: service.id, body: editedFields }, onError)
      : await serviceCreate.mutate({ branchId, body: { ...fields, id: requestId } }, onError);
    setIsSaved(savedService !== null);
  }

  return (
    <StackPage
      title={`${service ? 'Edit' : 'New'} ${noun}`}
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
        {service && <DeleteServiceButton service={service} label={`Delete ${noun}`} />}
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isSaved} />
    </StackPage>
  );
}
