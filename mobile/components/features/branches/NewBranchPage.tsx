import { zodResolver } from '@hookform/resolvers/zod';
import { branchFieldsSchema } from '@rumfa/contract/branches/schemas';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { PageScroll } from '@/components/ui/PageScroll';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchCreate } from '@/lib/endpoints/branches';
import { createFormErrorHandler, showValidationToast } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { BranchFields } from './BranchFields';

export function NewBranchPage(): ReactNode {
  const { businessId } = useWorkplace();
  const requestId = useRequestId();
  const branchCreate = useBranchCreate();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(branchFieldsSchema),
    defaultValues: { name: '', phone: '', location: { area: '', address: '' } },
  });
  const { isDirty } = useFormState({ control });

  const createBranch = handleSubmit(async (fields) => {
    const branch = await branchCreate.mutate(
      { businessId, body: { ...fields, id: requestId } },
      createFormErrorHandler(setError),
    );
    if (!branch) return;
    const { name, phone, location } = fields;
    if (
      !warnIfSavedEarlier(branch, { name, phone, ...location }, `${branch.name} was already added.`)
    )
      showToast('good', `${branch.name} is added. Switch to it from Home.`);
    setIsSaved(true);
  }, showValidationToast);

  return (
    <StackPage
      title="New branch"
      footer={
        <MutationButton
          label="Add branch"
          shape="block"
          isLoading={branchCreate.isPending}
          onPress={createBranch}
        />
      }
    >
      <PageScroll>
        <BranchFields control={control} />
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isSaved} />
    </StackPage>
  );
}
