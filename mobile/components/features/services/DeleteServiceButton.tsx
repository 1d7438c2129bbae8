import type { Service } from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServiceDelete } from '@/lib/endpoints/services';
import { navigateBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

export function DeleteServiceButton({
  service,
  label,
}: {
  service: Service;
  label: string;
}): ReactNode {
  const serviceDelete = useServiceDelete();
  const sheet = useDisclosure();

  async function deleteService(): Promise<void> {
    if (!(await serviceDelete.mutate({ branchId: service.branchId, serviceId: service.id })))
      return;
    showToast('good', `${service.name} was deleted.`);
    navigateBack();
  }

  return (
    <>
      <MutationButton label={label} fill="dangerSoft" shape="block" onPress={sheet.open} />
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
