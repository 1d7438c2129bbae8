import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductDelete } from '@/lib/endpoints/products';
import { showToast } from '@/lib/toast';

import type { StoredProduct } from './use-product-form';

interface DeleteProductSheetProps {
  product: StoredProduct;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteProductSheet({
  product,
  onDeleted,
  onClose,
}: DeleteProductSheetProps): ReactNode {
  const { branchId } = useWorkplace();
  const leavePage = useLeavePage();
  const productDelete = useProductDelete();

  async function deleteProduct(): Promise<void> {
    if (!(await productDelete.mutate({ branchId, productId: product.id }))) return;
    onDeleted();
    onClose();
    showToast('good', `${product.name} is deleted.`);
    leavePage();
  }

  return (
    <ConfirmSheet
      icon="trash-outline"
      title="Delete this product?"
      message={`Customers will no longer see ${product.name}. Orders that they have already placed are not affected.`}
      confirmLabel="Delete"
      isDestructive
      isLoading={productDelete.isPending}
      onConfirm={deleteProduct}
      onClose={onClose}
    />
  );
}
