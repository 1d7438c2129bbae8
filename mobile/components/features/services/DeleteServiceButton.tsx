import type { Service } from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServiceDelete } from '@/lib/endpoints/services';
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

  async function deleteService(): Promise<void> {
    if (!(await serviceDelete.mutate({ branchId: service.branchId, serviceId: service.id })))
      return;
    showToast('good', `${service.name} is deleted.`);
    sheet.close();
    onDeleted();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={label} onPress={sheet.open} />
      {sheet.isOpen && (
        <ConfirmSheet
          icon="trash-outline"
          title={`${label}?`}
          message={`Nobody can book ${service.name} any more. Its existing bookings stay.`}
          confirmLabel="Delete"
          isDestructive
          isLoading={serviceDelete.isPending}
          onConfirm={deleteService}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
