import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { id } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import { refundFields, refundSchema } from './schemas';

export const refundEndpoints = defineEndpoints({
  refundList: {
    method: 'GET',
    path: '/branches/:branchId/refunds',
    access: 'refund',
    summary: "List the branch's refunds and lost disputes: stuck ones first, then the newest",
    query: pageQuery,
    response: pageOf(refundSchema),
  },
  paymentRefunds: {
    method: 'GET',
    path: '/branches/:branchId/payments/:paymentRef/refunds',
    access: 'branchView',
    summary: "Read one payment's refunds",
    response: z.object({
      refundableKobo: z.int().describe('0 until the sale is finished'),
      refunds: z.array(refundSchema),
    }),
  },
  refundCreate: {
    method: 'POST',
    path: '/branches/:branchId/payments/:paymentRef/refunds',
    access: 'refund',
    summary: 'Refund all or part of a finished sale',
    body: refundFields.extend({ id }),
    response: refundSchema,
  },
  refundRetry: {
    method: 'POST',
    path: '/branches/:branchId/refunds/:reference/retry',
    access: 'refund',
    summary: 'Send a failed refund again, without debiting the wallet again',
    response: refundSchema,
  },
});
