import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductDetail } from '@/lib/endpoints/products';

import { ProductForm } from './ProductForm';

export function ProductEditorPage({ productId }: { productId?: string }): ReactNode {
  const { branchId } = useWorkplace();
  const productQuery = useProductDetail(productId ? { branchId, productId } : null);

  if (productId && !productQuery.data) {
    return (
      <StackPage title="Edit product">
        <QueryFallback query={productQuery} />
      </StackPage>
    );
  }
  return <ProductForm product={productQuery.data} />;
}
