import { zodResolver } from '@hookform/resolvers/zod';
import { type Resource, resourceSchema } from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { FormText } from '@/components/shared/form/FormText';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useResourceCreate, useResourceRename } from '@/lib/endpoints/services';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

interface ResourceSheetProps {
  /** The resource to rename. Without it, the sheet adds one. */
  resource?: Resource;
  onSaved?(resource: Resource): void;
  onClose(): void;
}

export function ResourceSheet({ resource, onSaved, onClose }: ResourceSheetProps): ReactNode {
  const { branchId } = useWorkplace();
  const requestId = useRequestId();
  const resourceCreate = useResourceCreate();
  const resourceRename = useResourceRename();
  const { control, handleSubmit } = useForm<Resource>({
    resolver: zodResolver(resourceSchema),
    defaultValues: resource ?? { id: requestId, name: '' },
  });
  const { isSubmitting } = useFormState({ control });

  async function saveResource({ id, name }: Resource): Promise<void> {
    const savedResource = resource
      ? await resourceRename.mutate({ branchId, resourceId: id, body: { name } })
      : await resourceCreate.mutate({ branchId, body: { id, name } });
    if (!savedResource) return;
    warnIfSavedEarlier(savedResource, { name }, `${savedResource.name} was already saved.`);
    onSaved?.(savedResource);
    onClose();
  }

  return (
    <Sheet
      title={resource ? 'Rename' : 'Add a person or place'}
      onClose={onClose}
      footer={
        <MutationButton
          label="Save"
          isLoading={isSubmitting}
          onPress={handleSubmit(saveResource)}
        />
      }
    >
      <FormText
        control={control}
        name="name"
        label="Name"
        hint="Such as Bisi, Chair 2 or Window table."
        autoFocus
      />
    </Sheet>
  );
}
