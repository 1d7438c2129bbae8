import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { assignOwnRider, requestPartnerRider } from '@rumfa/dev/actors/deliveries';
import type { CourierTrip } from '@rumfa/dev/stand-ins/courier/fleet';

import type { Delivery, Order } from '../model/types';
import type { World } from '../world';
import { ActionSkipped, defineAction } from './action';
import { listOrders } from './orders';

function findLiveDelivery({ model }: World, order: Order): Delivery | undefined {
  return model.deliveries.find((delivery) => delivery.order === order && delivery.isLive);
}

function listOrdersWithoutRider(world: World): Order[] {
  return listOrders(world, 'preparing', 'ready', 'out_for_delivery').filter(
    (order) => order.isDelivery && !findLiveDelivery(world, order),
  );
}

/** Includes a trip that the courier continues although its delivery has ended on the server. */
function mapLiveTripsByOrder({ model, courier }: World): Map<Order, CourierTrip> {
  const getOrder = ({ report }: CourierTrip) =>
    model.deliveries.find(({ id }) => id === report.reference)!.order;
  return new Map(courier.fleet.listLiveTrips().map((trip) => [getOrder(trip), trip]));
}

function getLiveTrip(world: World, order: Order): CourierTrip {
  const trip = mapLiveTripsByOrder(world).get(order);
  if (!trip) throw new ActionSkipped();
  return trip;
}

export const riderActions = {
  requestPartnerRider: defineAction({
    weight: 12,
    listTargets: (world) => (world.courier.outage === 'none' ? listOrdersWithoutRider(world) : []),
    async run(world, order) {
      const { id, feeKobo } = await requestPartnerRider(world.getOwner(order.shop), order.id);
      world.model.deliveries.push({ id, order, quoteKobo: feeKobo, isLive: true });
    },
  }),

  assignOwnRider: defineAction({
    weight: 2,
    listTargets: listOrdersWithoutRider,
    async run(world, order) {
      const { id } = await assignOwnRider(world.getOwner(order.shop), order.id);
      world.model.deliveries.push({ id, order, quoteKobo: 0, isLive: true });
    },
  }),

  cancelRider: defineAction({
    weight: 2,
    listTargets: ({ model }) =>
      model.deliveries.filter(({ isLive }) => isLive).map(({ order }) => order),
    run(world, order, random) {
      const { call, branchId } = world.getOwner(order.shop);
      return call(deliveryEndpoints.deliveryCancel, {
        branchId,
        orderId: order.id,
        deliveryId: findLiveDelivery(world, order)!.id,
        query: { force: String(random.getBoolean()) },
      });
    },
  }),

  advanceTrip: defineAction({
    weight: 16,
    listTargets: (world) => [...mapLiveTripsByOrder(world).keys()],
    run(world, order, random) {
      const { fleet } = world.courier;
      const { report, feeKobo } = getLiveTrip(world, order);
      if (report.status === 'requested') return fleet.assignRider(report.reference);
      if (report.status === 'assigned') return fleet.pickUpOrder(report.reference);
      return fleet.deliverOrder(
        report.reference,
        random.pickItem([feeKobo, feeKobo + 30_001, feeKobo * 100]),
      );
    },
  }),

  failTrip: defineAction({
    weight: 2,
    listTargets: (world) => [...mapLiveTripsByOrder(world).keys()],
    run(world, order, random) {
      const { report } = getLiveTrip(world, order);
      return world.courier.fleet.failTrip(report.reference, random.pickItem([0, 50_000]));
    },
  }),
};
