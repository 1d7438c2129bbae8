import { catalogueEndpoints } from '@rumfa/contract/products/catalogue-endpoints';
import { productEndpoints } from '@rumfa/contract/products/endpoints';

import { sendCsv } from '../../platform/csv';
import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { transact } from '../../platform/runtime';
import { acceptUploads } from '../../platform/uploads';
import { copyCatalogue } from './copy-catalogue';
import { generateExportRows } from './csv/export-catalogue';
import { applyImport, previewImport, receiveImportFile } from './csv/import-catalogue';
import { listCategories, listProducts, readProduct } from './queries';
import { createProduct, deleteProduct, updateProduct } from './save-product';

export const products: Module = {
  routes: [
    route(productEndpoints.productList, ({ caller, query }, runtime) =>
      listProducts(runtime, caller.branchId, query),
    ),
    route(productEndpoints.productCategoryList, async ({ caller }, runtime) => ({
      names: await listCategories(runtime, caller.branchId),
    })),
    route(productEndpoints.productDetail, ({ caller, params }, runtime) =>
      readProduct(runtime, caller.branchId, params.productId),
    ),
    changeRoute(productEndpoints.productCreate, ({ caller, body }, tx) =>
      createProduct(tx, caller, body),
    ),
    changeRoute(productEndpoints.productUpdate, ({ caller, params, body }, tx) =>
      updateProduct(tx, caller, params.productId, body),
    ),
    changeRoute(productEndpoints.productDelete, async ({ caller, params }, tx) => {
      await deleteProduct(tx, caller, params.productId);
      return OK;
    }),

    changeRoute(catalogueEndpoints.catalogueCopy, ({ caller, body }, tx) =>
      copyCatalogue(tx, caller, body.targetBranchId),
    ),
    route(catalogueEndpoints.catalogueExport, ({ caller, reply }, runtime) =>
      sendCsv(reply, 'products.csv', generateExportRows(runtime, caller.branchId)),
    ),
    acceptUploads(
      route(
        catalogueEndpoints.catalogueImportPreview,
        async ({ caller, query, request }, runtime) => {
          const file = await receiveImportFile(runtime, request, caller.userId);
          return previewImport(runtime, caller.branchId, { file, ...query });
        },
      ),
    ),
    acceptUploads(
      route(catalogueEndpoints.catalogueImport, async ({ caller, query, request }, runtime) => {
        const file = await receiveImportFile(runtime, request, caller.userId);
        return transact(runtime, (tx) => applyImport(tx, caller.branchId, { file, ...query }));
      }),
    ),
  ],
};
