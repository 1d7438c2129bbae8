import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { PageScroll } from '@/components/ui/PageScroll';

import { NewBusinessFields } from './NewBusinessFields';
import { useNewBusinessForm } from './use-new-business-form';

/** Creates a business for a user who already works in one. */
export function AddBusinessPage(): ReactNode {
  const { control, isPending, isCreated, createBusiness } = useNewBusinessForm();
  const { isDirty } = useFormState({ control });

  return (
    <StackPage
      title="New business"
      footer={
        <MutationButton
          label="Create business"
          shape="block"
          isLoading={isPending}
          onPress={createBusiness}
        />
      }
    >
      <PageScroll>
        <Card>
          <NewBusinessFields control={control} />
        </Card>
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isCreated} />
    </StackPage>
  );
}
