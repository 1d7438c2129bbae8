import { catalogueEndpoints } from '@rumfa/contract/products/catalogue-endpoints';
import { productEndpoints } from '@rumfa/contract/products/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

// Accepting or cancelling an order changes stock.
export const useProductList = definePagedQuery(productEndpoints.productList, ['product', 'order']);
export const useProductDetail = defineQuery(productEndpoints.productDetail, ['product', 'order']);
export const useProductCategoryList = defineQuery(productEndpoints.productCategoryList, [
  'product',
]);
export const useProductCreate = defineMutation(productEndpoints.productCreate, ['product']);
export const useProductUpdate = defineMutation(productEndpoints.productUpdate, ['product']);
export const useProductDelete = defineMutation(productEndpoints.productDelete, ['product']);
export const useCatalogueCopy = defineMutation(catalogueEndpoints.catalogueCopy, ['product']);
