import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';

import {
  assignOwnRider,
  requestPartnerRider,
  sendRiderPosition,
  submitRiderForm,
} from '../../actors/deliveries';
import { DELIVERY_TO_IKATE, placePaidOrder } from '../../actors/orders';
import { usualLine } from '../../actors/products';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const PARTNER_DELIVERY_INTERVAL_DAYS = 3;
const HALFWAY_TO_IKATE = { lat: 6.444, lng: 3.482 };

/** The orders story has already opened the branch. Returns the order's id. */
async function acceptDeliveryOrder(
  { marketplace, restaurant: { call, branchId } }: World,
  index: number,
): Promise<string> {
  const { items } = await marketplace(marketplaceEndpoints.listingProducts, {
    branchId,
    query: {},
  });
  const untrackedProducts = items.filter(
    (product) =>
      product.available && [product, ...product.variations].every(({ stock }) => stock === null),
  );
  const { id: orderId } = await placePaidOrder(marketplace, {
    branchId,
    customer: inTurn(SAMPLE_CUSTOMERS, index),
    lines: [usualLine(inTurn(untrackedProducts, index), 3)],
    delivery: DELIVERY_TO_IKATE,
  });
  await call(orderEndpoints.orderAccept, { branchId, orderId, body: { prepMinutes: 20 } });
  return orderId;
}

async function deliverWithPartner(
  world: World,
  orderId: string,
  { minutesPerLeg }: { minutesPerLeg: number },
): Promise<void> {
  const { stack, restaurant } = world;
  const { fleet } = stack.couriers.zuwa;
  const delivery = await requestPartnerRider(restaurant, orderId);
  await stack.passTime(0);
  await fleet.assignRider(delivery.id);
  stack.clock.advance(minutesPerLeg);
  await fleet.pickUpOrder(delivery.id);
  stack.clock.advance(minutesPerLeg);
  await fleet.deliverOrder(delivery.id);
}

const deliveries: Story = {
  async eachDay(world, { daysAgo }) {
    if (daysAgo % PARTNER_DELIVERY_INTERVAL_DAYS !== 1) return;
    await deliverWithPartner(world, await acceptDeliveryOrder(world, daysAgo), {
      minutesPerLeg: 18,
    });
  },

  async today(world) {
    // The clock must stay at the present.
    await deliverWithPartner(world, await acceptDeliveryOrder(world, 1), { minutesPerLeg: 0 });

    const { riderLink } = await assignOwnRider(
      world.restaurant,
      await acceptDeliveryOrder(world, 2),
    );
    await submitRiderForm(riderLink, { status: 'picked_up' });
    await sendRiderPosition(riderLink, HALFWAY_TO_IKATE);
  },
};
export default deliveries;
