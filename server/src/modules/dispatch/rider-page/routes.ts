import { type Point, point, text } from '@rumfa/contract/core/fields';
import { estimateRideMinutes } from '@rumfa/contract/deliveries/eta';
import { isDeliveryLive } from '@rumfa/contract/deliveries/status';
import { z } from 'zod';

import type { RateLimit } from '../../../platform/rate-limit';
import { transact, type Tx } from '../../../platform/runtime';
import { sendPage, servePages } from '../../../platform/web-pages';
import { recordRiderLocation } from '../../deliveries/change-delivery';
import { readOrder } from '../../orders/queries';
import { lockDelivery, type LockedDelivery, transitionDelivery } from '../transition-delivery';
import { readTrip } from '../trip';
import { renderEndedPage, renderRiderPage } from './render-rider-page';
import {
  getRiderLink,
  readLinkedDelivery,
  RIDER_PAGE_PATH,
  type RiderLinkParams,
} from './rider-link';

const LOCATION_LIMIT: RateLimit = { name: 'rider-location', times: 60, perMinutes: 1 };

const statusFormSchema = z.object({
  status: z.enum(['picked_up', 'delivered', 'failed']),
  failureReason: text(200).optional(),
});

async function recordOwnRiderPosition(
  tx: Tx,
  { order, delivery }: LockedDelivery,
  position: Point,
): Promise<void> {
  const { pickup, dropoff } = await readTrip(tx, order, tx.now);
  const etaMin = estimateRideMinutes(position, delivery.status === 'picked_up' ? dropoff : pickup);
  await recordRiderLocation(tx, delivery.id, { ...position, etaMin, locatedAt: tx.now });
}

export const riderPageRoutes = servePages((http, runtime) => {
  // The signature in the path is the credential.
  const config = { access: 'public' } as const;

  http.get<{ Params: RiderLinkParams }>(
    RIDER_PAGE_PATH,
    { config, schema: { hide: true } },
    async ({ params, headers }, reply) => {
      const { orderId, status } = await readLinkedDelivery(runtime, params);
      if (!isDeliveryLive(status)) return sendPage(reply.status(410), renderEndedPage(status));
      const order = await readOrder(runtime, { orderId });
      const trip = await readTrip(runtime, order, runtime.now());
      return sendPage(
        reply,
        renderRiderPage({
          status,
          trip,
          items: order.items,
          userAgent: headers['user-agent'] ?? '',
        }),
      );
    },
  );

  http.post<{ Params: RiderLinkParams; Body: z.infer<typeof statusFormSchema> }>(
    RIDER_PAGE_PATH,
    { config, schema: { hide: true, body: statusFormSchema } },
    async ({ params, body }, reply) => {
      const delivery = await readLinkedDelivery(runtime, params);
      await transact(runtime, async (tx) =>
        transitionDelivery(tx, await lockDelivery(tx, delivery), body),
      );
      return reply.redirect(getRiderLink(runtime, delivery.id), 303);
    },
  );

  http.post<{ Params: RiderLinkParams; Body: Point }>(
    `${RIDER_PAGE_PATH}/location`,
    { config, schema: { hide: true, body: point } },
    async ({ params, body }, reply) => {
      const delivery = await readLinkedDelivery(runtime, params);
      if (!isDeliveryLive(delivery.status)) return reply.status(410).send();
      await runtime.limiter.spend(LOCATION_LIMIT, delivery.id);
      await transact(runtime, async (tx) =>
        recordOwnRiderPosition(tx, await lockDelivery(tx, delivery), body),
      );
      return reply.status(204).send();
    },
  );
});
