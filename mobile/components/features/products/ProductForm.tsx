import { zodResolver } from '@hookform/resolvers/zod';
import { type Product, type ProductFields, productFields } from '@rumfa/contract/products/schemas';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { FormToggle } from '@/components/shared/form/FormToggle';
import { UnsavedChangesGuard } from '@/components/shared/form/UnsavedChangesGuard';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { PageScroll } from '@/components/ui/PageScroll';
import { useRequestId } from '@/hooks/use-request-id';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductCreate, useProductUpdate } from '@/lib/endpoints/products';
import { createFormErrorHandler, showValidationToast } from '@/lib/forms';

const NEW_PRODUCT_VALUES: Partial<ProductFields> = {
  name: '',
  categoryName: '',
  images: [],
  variations: [],
  optionGroups: [],
  stock: null,
  lowStockAt: 5,
  switchedOn: true,
};

export function ProductForm({ product }: { product?: Product }): ReactNode {
  const { branchId } = useWorkplace();
  const requestId = useRequestId();
  const productCreate = useProductCreate();
  const productUpdate = useProductUpdate();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, setError } = useForm<ProductFields>({
    resolver: zodResolver(productFields),
    defaultValues: NEW_PRODUCT_VALUES,
    values: product,
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields, isSubmitting } = useFormState({ control });

  async function saveProduct(fields: ProductFields): Promise<void> {
    const onError = createFormErrorHandler(setError);
    // Only edited fields are sent, so that a save never overwrites stock that sold meanwhile.
    const editedFields = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name as keyof ProductFields] === true),
    );
    const savedProduct = product
      ? await productUpdate.mutate({ branchId, productId: product.id, body: editedFields }, onError)
      : await productCreate.mutate({ branchId, body: { ...fields, id: requestId } }, onError);
    setIsSaved(savedProduct !== null);
  }

  return (
    <StackPage
      title={product ? 'Edit product' : 'New product'}
      footer={
        <MutationButton
          label="Save product"
          shape="block"
          isLoading={isSubmitting}
          onPress={handleSubmit(saveProduct, showValidationToast)}
        />
      }
    >
      <PageScroll>
        <Card>
          <FormText control={control} name="name" label="Name" />
          <FormNumber control={control} name="priceKobo" format="naira" label="Price" />
          <FormText control={control} name="categoryName" label="Category" />
        </Card>
        <Card>
          <FormNumber
            control={control}
            name="stock"
            format="integer"
            label="Stock count"
            hint="Leave empty if you do not count it."
          />
          <FormNumber
            control={control}
            name="lowStockAt"
            format="integer"
            label="Alert me when stock falls to"
          />
          <FormToggle
            control={control}
            name="switchedOn"
            label="Available"
            caption="Switch off to stop selling it for now."
          />
        </Card>
      </PageScroll>
      <UnsavedChangesGuard isDirty={isDirty} isFinished={isSaved} />
    </StackPage>
  );
}
