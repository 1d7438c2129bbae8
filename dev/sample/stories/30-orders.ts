import { weekdayOf } from '@rumfa/contract/core/lagos-time';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';

import { type Merchant, openForOrders } from '../../actors/merchant';
import { DELIVERY_TO_IKATE, placePaidOrder, serveOrder } from '../../actors/orders';
import { usualLine } from '../../actors/products';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const ORDERS_BY_WEEKDAY = [4, 2, 3, 2, 3, 6, 5];

async function takeOrder(
  { marketplace }: World,
  { branchId }: Merchant,
  turn: number,
): Promise<string> {
  const { items } = await marketplace(marketplaceEndpoints.listingProducts, {
    branchId,
    query: {},
  });
  const dishes = items.filter(
    (dish) =>
      dish.available && dish.stock === null && dish.variations.every(({ stock }) => stock === null),
  );
  const order = await placePaidOrder(marketplace, {
    branchId,
    customer: inTurn(SAMPLE_CUSTOMERS, turn),
    lines: [
      usualLine(inTurn(dishes, turn), 1 + (turn % 3)),
      usualLine(inTurn(dishes, turn + 2), 1 + (turn % 2)),
    ],
    delivery: turn % 3 === 0 ? DELIVERY_TO_IKATE : undefined,
  });
  return order.id;
}

const orders: Story = {
  async eachDay(world, { date, daysAgo }) {
    for (const [rank, branch] of world.restaurantBranches.entries()) {
      await openForOrders(branch);
      const count = Math.ceil(inTurn(ORDERS_BY_WEEKDAY, weekdayOf(date)) / (1 + 2 * rank));
      const turns = Array.from({ length: count }, (_, index) => daysAgo * 5 + index);
      await Promise.all(
        turns.map(async (turn) => serveOrder(branch, await takeOrder(world, branch, turn))),
      );
      world.stack.clock.advance(135);
    }
  },

  async today(world) {
    const { call, branchId } = world.restaurant;
    await openForOrders(world.restaurant);
    for (const turn of [1, 2, 3])
      await serveOrder(world.restaurant, await takeOrder(world, world.restaurant, turn));
    for (const turn of [4, 5, 6]) {
      const orderId = await takeOrder(world, world.restaurant, turn);
      await call(orderEndpoints.orderAccept, {
        branchId,
        orderId,
        body: { prepMinutes: turn * 5 },
      });
      if (turn === 6) await call(orderEndpoints.orderReady, { branchId, orderId });
    }
  },
};
export default orders;
