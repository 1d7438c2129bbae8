import type { ReactNode } from 'react';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { useWorkplace } from '@/hooks/use-workplace';
import { useProductDetail, useProductList } from '@/lib/endpoints/products';
import { isAccessError } from '@/lib/store/fetch-and-cache';

import { useProductDrafts } from '../use-product-drafts';
import { ProductForm } from './ProductForm';

export function NewProductPage(): ReactNode {
  const { branchId } = useWorkplace();
  return <ProductForm key={branchId} />;
}

export function ProductEditorPage({ productId }: { productId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const productQuery = useProductDetail({ branchId, productId });
  // Until the product loads, as when offline, its draft or the cached list supplies the values.
  const draft = useProductDrafts().draftsByKey[productId];
  const listedProducts = useProductList(productQuery.data ? null : { branchId, query: {} }).data;
  const product =
    productQuery.data ??
    (draft && { ...draft.base, id: productId }) ??
    listedProducts?.find(({ id }) => id === productId);

  if (!product || isAccessError(productQuery.error)) {
    return <FallbackPage title="Edit product" query={productQuery} />;
  }
  return <ProductForm key={productId} product={product} />;
}
