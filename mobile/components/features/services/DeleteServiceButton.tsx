import type { Service } from '@rumfa/contract/services/schemas';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { RequestError } from '@/lib/backend/request-errors';
import { useServiceDelete } from '@/lib/endpoints/services';
import { showRequestError } from '@/lib/store/define-mutation';
import { showToast } from '@/lib/toast';

interface DeleteServiceButtonProps {
  service: Service;
  label: string;
  onDeleted(): void;
}

export function DeleteServiceButton({
  service,
  label,
  onDeleted,
}: DeleteServiceButtonProps): ReactNode {
  const serviceDelete = useServiceDelete();
  const sheet = useDisclosure();
  const [refusalMessage, setRefusalMessage] = useState<string>();

  function closeSheet(): void {
    setRefusalMessage(undefined);
    sheet.close();
  }

  function openBookings(): void {
    closeSheet();
    router.push('/bookings/list');
  }

  function showError(error: RequestError): void {
    if (error.code === 'service_has_bookings') setRefusalMessage(error.message);
    else showRequestError(error);
  }

  async function deleteService(): Promise<void> {
    const serviceKey = { branchId: service.branchId, serviceId: service.id };
    if (!(await serviceDelete.mutate(serviceKey, showError))) return;
    showToast('good', `${service.name} is deleted.`);
    sheet.close();
    onDeleted();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={label} onPress={sheet.open} />
      {sheet.isOpen &&
        (refusalMessage ? (
          <ConfirmSheet
            icon="calendar-outline"
            title="Cannot delete it yet"
            message={refusalMessage}
            confirmLabel="See bookings"
            isLocal
            onConfirm={openBookings}
            onClose={closeSheet}
          />
        ) : (
          <ConfirmSheet
            icon="trash-outline"
            title={`${label}?`}
            message={`Nobody can book ${service.name} any more. Its past bookings stay.`}
            confirmLabel="Delete"
            isDestructive
            isLoading={serviceDelete.isPending}
            onConfirm={deleteService}
            onClose={closeSheet}
          />
        ))}
    </>
  );
}
