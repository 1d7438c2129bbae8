import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CounterCollection,
  counterCollectionSchema,
} from '@rumfa/contract/collections/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import { SERVICE_FEE_PERCENT, serviceFee } from '@rumfa/contract/wallet/ledger';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { PageScroll } from '@/components/ui/PageScroll';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useCollectionCreate } from '@/lib/endpoints/collections';
import { createFormErrorHandler } from '@/lib/forms';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

function describeFee(typedAmountKobo: unknown): string {
  const { data: amountKobo } = counterCollectionSchema.shape.amountKobo.safeParse(typedAmountKobo);
  return amountKobo
    ? `You get ${formatNaira(amountKobo - serviceFee(amountKobo))} after the ${SERVICE_FEE_PERCENT}% service fee.`
    : `A ${SERVICE_FEE_PERCENT}% service fee comes out of this amount.`;
}

export function NewCollectionPage(): ReactNode {
  const { branchId } = useWorkplace();
  const collectionId = useRequestId();
  const collectionCreate = useCollectionCreate();
  const [isCreated, setIsCreated] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(counterCollectionSchema),
    defaultValues: { id: collectionId, payerName: '', note: '' },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const amountKobo = useWatch({ control, name: 'amountKobo' });

  async function createCollection(body: CounterCollection): Promise<void> {
    const collection = await collectionCreate.mutate(
      { branchId, body },
      createFormErrorHandler(setError),
    );
    if (!collection) return;
    // The server fills in a blank name.
    warnIfSavedEarlier(
      collection,
      { ...body, payerName: body.payerName || undefined },
      `A code for ${formatNaira(collection.amountKobo)} was already made.`,
    );
    setIsCreated(true);
  }

  if (isCreated) return <Redirect href={`/collections/${collectionId}`} />;
  return (
    <StackPage
      title="Collect a payment"
      footer={
        <MutationButton
          label="Show payment code"
          shape="block"
          isLoading={isSubmitting}
          onPress={handleSubmit(createCollection)}
        />
      }
    >
      <PageScroll>
        <Card>
          <FormNumber
            control={control}
            name="amountKobo"
            format="naira"
            label="Amount"
            hint={describeFee(amountKobo)}
            autoFocus
          />
        </Card>
        <Card>
          <FormText
            control={control}
            name="payerName"
            label="Customer's name (optional)"
            autoCapitalize="words"
          />
          <FormText
            control={control}
            name="note"
            label="What it is for (optional)"
            hint="Only your team sees this."
          />
        </Card>
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={false} />
    </StackPage>
  );
}
