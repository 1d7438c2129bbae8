import { deliveryEndpoints as endpoints } from '@rumfa/contract/deliveries/endpoints';
import { isDeliveryLive } from '@rumfa/contract/deliveries/status';

import type { Module } from '../../platform/module';
import { route } from '../../platform/routes';
import { type Runtime, transact } from '../../platform/runtime';
import { findLatestDelivery } from '../deliveries/queries';
import type { DeliveryRow } from '../deliveries/tables';
import { type OrderKey, readOrder } from '../orders/queries';
import { cancelDelivery } from './cancel-delivery';
import { partnerWebhookRoute } from './partner-webhook';
import { assignOwnRider, listQuotes, requestPartnerRider } from './request-rider';
import { getRiderLink } from './rider-page/rider-link';
import { riderPageRoutes } from './rider-page/routes';
import { syncDeliveryJob } from './sync-delivery';

function addRiderLink(
  runtime: Runtime,
  delivery: DeliveryRow,
): DeliveryRow & { riderLink: string | null } {
  const hasLink = delivery.partnerId === null && isDeliveryLive(delivery.status);
  return { ...delivery, riderLink: hasLink ? getRiderLink(runtime, delivery.id) : null };
}

async function findOrderDelivery(runtime: Runtime, key: OrderKey): Promise<DeliveryRow | null> {
  const order = await readOrder(runtime, key);
  return (await findLatestDelivery(runtime, order.id)) ?? null;
}

export const dispatch: Module = {
  routes: [
    route(endpoints.deliveryLatest, async ({ params }, runtime) => {
      const delivery = await findOrderDelivery(runtime, params);
      return { delivery: delivery && addRiderLink(runtime, delivery) };
    }),
    route(endpoints.deliveryQuoteList, ({ params }, runtime) => listQuotes(runtime, params)),
    route(endpoints.deliveryPartnerRequest, async ({ caller, params, body }, runtime) =>
      addRiderLink(runtime, await requestPartnerRider(runtime, params, body, caller.userName)),
    ),
    route(endpoints.deliveryOwnRiderAssign, async ({ caller, params, body }, runtime) =>
      addRiderLink(
        runtime,
        await transact(runtime, (tx) => assignOwnRider(tx, params, body, caller.userName)),
      ),
    ),
    route(endpoints.deliveryCancel, async ({ caller, params, query }, runtime) =>
      addRiderLink(
        runtime,
        await cancelDelivery(runtime, params, { ...query, by: caller.userName }),
      ),
    ),
    route(endpoints.customerDeliveryLatest, async ({ params }, runtime) => ({
      delivery: await findOrderDelivery(runtime, params),
    })),
    partnerWebhookRoute,
    riderPageRoutes,
  ],
  jobs: [syncDeliveryJob],
};
