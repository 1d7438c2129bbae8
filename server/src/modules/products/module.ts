import { productEndpoints as endpoints } from '@rumfa/contract/products/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { listProducts, readProduct } from './queries';
import { createProduct, updateProduct } from './save-product';

export const products: Module = {
  routes: [
    route(endpoints.productList, ({ caller, query }, runtime) =>
      listProducts(runtime, caller.branchId, query),
    ),
    route(endpoints.productDetail, ({ caller, params }, runtime) =>
      readProduct(runtime, caller.branchId, params.productId),
    ),
    changeRoute(endpoints.productCreate, ({ caller, body }, tx) =>
      createProduct(tx, caller.branchId, body),
    ),
    changeRoute(endpoints.productUpdate, ({ caller, params, body }, tx) =>
      updateProduct(tx, caller.branchId, params.productId, body),
    ),
  ],
};
