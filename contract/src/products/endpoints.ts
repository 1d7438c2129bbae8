import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged, text } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { newProductSchema, productEditSchema, productSchema } from './schemas';

export const productQuery = pageQuery.extend({
  search: text(120).optional(),
  category: text(60).optional(),
  stockLevel: z
    .literal('low')
    .optional()
    .describe('Only switched-on products at or below their threshold, lowest first'),
});
export type ProductQuery = z.output<typeof productQuery>;

export const productEndpoints = defineEndpoints({
  productList: {
    method: 'GET',
    path: '/branches/:branchId/products',
    access: 'catalogue',
    summary: 'List or search products by name',
    query: productQuery,
    response: pageOf(productSchema),
  },
  productCategoryList: {
    method: 'GET',
    path: '/branches/:branchId/product-categories',
    access: 'catalogue',
    summary: 'List the categories that have products',
    response: z.object({ names: z.array(z.string()) }),
  },
  productDetail: {
    method: 'GET',
    path: '/branches/:branchId/products/:productId',
    access: 'catalogue',
    summary: 'Read a product',
    response: productSchema,
  },
  productCreate: {
    method: 'POST',
    path: '/branches/:branchId/products',
    access: 'catalogue',
    summary: 'Add a product',
    body: newProductSchema,
    response: productSchema,
  },
  productUpdate: {
    method: 'PATCH',
    path: '/branches/:branchId/products/:productId',
    access: 'catalogue',
    summary: 'Change only the given fields of a product',
    body: productEditSchema,
    response: productSchema,
  },
  productDelete: {
    method: 'DELETE',
    path: '/branches/:branchId/products/:productId',
    access: 'catalogue',
    summary: 'Delete a product',
    response: acknowledged,
  },
});
