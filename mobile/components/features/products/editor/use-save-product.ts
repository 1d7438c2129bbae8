import { DEFAULT_PRODUCT_FIELDS, type ProductFields } from '@rumfa/contract/products/schemas';
import { router } from 'expo-router';

import { useLeavePage } from '@/hooks/use-leave-page';
import { useWorkplace } from '@/hooks/use-workplace';
import type { RequestError } from '@/lib/backend/request-errors';
import { useProductCreate, useProductUpdate } from '@/lib/endpoints/products';
import { createFormErrorHandler, showValidationToast } from '@/lib/forms';
import { showToast } from '@/lib/toast';
import { warnIfSavedEarlier } from '@/lib/warn-if-saved-earlier';

import { useProductDrafts } from '../use-product-drafts';
import type { ProductFormState } from './use-product-form';

interface SaveOptions {
  isNew: boolean;
  onConflict(): void;
}

export function useSaveProduct(
  { form, productId, getBase, closeDraft }: ProductFormState,
  { isNew, onConflict }: SaveOptions,
): { saveProduct(): Promise<void>; isSaving: boolean } {
  const { branchId } = useWorkplace();
  const { saveDraft } = useProductDrafts();
  const leavePage = useLeavePage();
  const productCreate = useProductCreate();
  const productUpdate = useProductUpdate();

  function handleError(error: RequestError): void {
    if (error.code === 'changed_meanwhile') onConflict();
    createFormErrorHandler(form.setError)(error);
  }

  function finishEditing({ name }: ProductFields): void {
    closeDraft();
    showToast('good', `${name} is saved.`);
    leavePage();
  }

  async function createProduct(fields: ProductFields): Promise<void> {
    const created = await productCreate.mutate(
      { branchId, body: { ...fields, id: productId } },
      handleError,
    );
    if (!created) return;
    const isSavedEarlier = warnIfSavedEarlier(
      created,
      fields,
      `${created.name} was already saved.`,
      'Save again to apply your later changes.',
    );
    if (!isSavedEarlier) return finishEditing(created);

    // An earlier save succeeded but its response was lost, so the later changes become an edit.
    closeDraft();
    saveDraft(productId, { productId, base: DEFAULT_PRODUCT_FIELDS, values: fields });
    leavePage(() => router.replace(`/products/${productId}`));
  }

  async function updateProduct(fields: ProductFields): Promise<void> {
    const updated = await productUpdate.mutate(
      { branchId, productId, body: { ...fields, base: getBase() } },
      handleError,
    );
    if (updated) finishEditing(updated);
  }

  return {
    saveProduct: () =>
      form.handleSubmit(isNew ? createProduct : updateProduct, showValidationToast)(),
    isSaving: productCreate.isPending || productUpdate.isPending,
  };
}
