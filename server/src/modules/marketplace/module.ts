import { marketplaceEndpoints as endpoints } from '@rumfa/contract/marketplace/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, route } from '../../platform/routes';
import { endWithRefund } from '../orders/end-order';
import { placeOrder } from '../orders/place-order';
import { lockOrder, readOrder } from '../orders/queries';
import { openCheckout } from '../payments/open-checkout';
import { listListingProducts, listListings, readListing } from './listings';

export const marketplace: Module = {
  routes: [
    route(endpoints.listingList, ({ query }, runtime) => listListings(runtime, query)),
    route(endpoints.listingDetail, ({ params }, runtime) => readListing(runtime, params.branchId)),
    route(endpoints.listingProducts, ({ params, query }, runtime) =>
      listListingProducts(runtime, params.branchId, query),
    ),
    route(endpoints.customerOrderPlace, ({ body }, runtime) => placeOrder(runtime, body)),
    route(endpoints.customerOrderDetail, ({ params }, runtime) => readOrder(runtime, params)),
    changeRoute(endpoints.customerOrderCancel, async ({ params }, tx) => {
      const order = await lockOrder(tx, params);
      if (order.status === 'cancelled') return order;
      return endWithRefund(tx, order, 'withdraw', {
        reason: 'The customer changed their mind',
        by: order.customerName,
      });
    }),
    route(endpoints.checkoutOpen, async ({ params }, runtime) => ({
      checkoutUrl: await openCheckout(runtime, params.reference),
    })),
  ],
};
