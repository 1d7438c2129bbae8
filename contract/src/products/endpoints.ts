import { defineEndpoints } from '../core/endpoint';
import { id, text } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { productFields, productSchema } from './schemas';

export const productQuery = pageQuery.extend({ search: text(120).optional() });

export const productEndpoints = defineEndpoints({
  productList: {
    method: 'GET',
    path: '/branches/:branchId/products',
    access: 'catalogue',
    summary: 'List or search products by name',
    query: productQuery,
    response: pageOf(productSchema),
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
    body: productFields.extend({ id }),
    response: productSchema,
  },
  productUpdate: {
    method: 'PATCH',
    path: '/branches/:branchId/products/:productId',
    access: 'catalogue',
    summary: 'Change only the given fields of a product',
    body: productFields.partial(),
    response: productSchema,
  },
});
