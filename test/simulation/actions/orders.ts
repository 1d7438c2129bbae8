import { randomUUID } from 'node:crypto';

import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { Order as OrderResponse } from '@rumfa/contract/orders/schemas';
import { openForOrders } from '@rumfa/dev/actors/merchant';
import { DELIVERY_TO_IKATE, placeOrder } from '@rumfa/dev/actors/orders';
import { addProduct, createVariation } from '@rumfa/dev/actors/products';
import { sumBy } from 'es-toolkit';

import { addSale } from '../model/money';
import type { MenuItem, Order, Shop } from '../model/types';
import type { World } from '../world';
import { ActionSkipped, defineAction, sendWithDuplicate } from './action';
import { isPayable, paySale, startPayment } from './checkout';

const MIN_ITEMS_IN_STOCK = 4;

function listItemsInStock({ model }: World, shop: Shop): MenuItem[] {
  return model.menuItems.filter((item) => item.shop === shop && item.stock.count > 0);
}

function getMenuItem({ model }: World, line: { variationId: string | null }): MenuItem {
  return model.menuItems.find(({ variationId }) => variationId === line.variationId)!;
}

export function listOrders({ model }: World, ...statuses: string[]): Order[] {
  return model.orders.filter(({ status }) => statuses.includes(status));
}

async function callOrderEndpoint(
  world: World,
  order: Order,
  name: keyof typeof orderEndpoints,
  body?: object,
): Promise<OrderResponse> {
  const { call, branchId } = world.getOwner(order.shop);
  const response = await call(orderEndpoints[name], { branchId, orderId: order.id, body });
  order.acknowledgedStatuses.push(response.status);
  return response;
}

export const orderActions = {
  addProduct: defineAction({
    weight: 20,
    listTargets: (world) =>
      world.owners.filter((owner) => listItemsInStock(world, owner).length < MIN_ITEMS_IN_STOCK),
    async run({ model }, owner, random) {
      const priceKobo = random.getInteger(50_000, 900_000);
      const productStock = { count: random.getInteger(2, 8) };
      const variations = [
        createVariation('Small'),
        createVariation('Medium', 25_005),
        createVariation('Large', 70_010, random.getInteger(1, 4)),
      ];
      const { id: productId } = await addProduct(owner, {
        priceKobo,
        stock: productStock.count,
        variations,
      });
      for (const { id: variationId, priceDeltaKobo, stock } of variations) {
        model.menuItems.push({
          shop: owner,
          productId,
          variationId,
          priceKobo: priceKobo + priceDeltaKobo,
          stock: stock === null ? productStock : { count: stock },
        });
      }
    },
  }),

  placeOrder: defineAction({
    weight: 14,
    listTargets: (world) =>
      world.owners.filter((owner) => listItemsInStock(world, owner).length > 0),
    async run(world, owner, random) {
      const menuItems = listItemsInStock(world, owner);
      const lines = Array.from({ length: random.getInteger(1, 3) }, () => {
        const { productId, variationId } = random.pickItem(menuItems);
        return { productId, variationId, qty: random.pickItem([1, 1, 2]) };
      });
      const isDelivery = random.getBoolean(0.6);
      const deliveryFeeKobo = isDelivery ? random.getInteger(0, 200_000) : 0;
      const delivery = isDelivery ? { ...DELIVERY_TO_IKATE, feeKobo: deliveryFeeKobo } : undefined;
      const basket = { id: randomUUID(), branchId: owner.branchId, lines, delivery };

      // Lapsed orders pause the branch.
      const { takingOrders } = await world.marketplace(marketplaceEndpoints.listingDetail, {
        branchId: owner.branchId,
      });
      if (!takingOrders) await openForOrders(owner);
      const { id, paymentRef } = await sendWithDuplicate(random, () =>
        placeOrder(world.marketplace, basket),
      );

      const amountKobo =
        sumBy(lines, (line) => line.qty * getMenuItem(world, line).priceKobo) + deliveryFeeKobo;
      const sale = addSale(world.model, {
        shop: owner,
        paymentRef,
        amountKobo,
        finishesWhenPaid: false,
      });
      world.model.orders.push({
        shop: owner,
        id,
        sale,
        isDelivery,
        status: 'new',
        acknowledgedStatuses: ['new'],
        acceptTimes: [],
      });
      await startPayment(world, sale, random);
    },
  }),

  payOrder: defineAction({
    weight: 3,
    listTargets: (world) => world.model.orders.filter(({ sale }) => isPayable(world, sale)),
    run: (world, { sale }) => paySale(world, sale),
  }),

  acceptOrder: defineAction({
    weight: 25,
    listTargets: (world) => listOrders(world, 'new').filter(({ sale }) => sale.chargeRef),
    async run(world, order) {
      const { items } = await callOrderEndpoint(world, order, 'orderAccept', { prepMinutes: 20 });
      order.acceptTimes.push(world.model.now);
      for (const line of items) getMenuItem(world, line).stock.count -= line.qty;
    },
  }),

  rejectOrder: defineAction({
    weight: 2,
    listTargets: (world) => listOrders(world, 'new'),
    run: (world, order) => callOrderEndpoint(world, order, 'orderReject', { reason: 'Too busy' }),
  }),

  cancelOrderAsCustomer: defineAction({
    weight: 2,
    listTargets: (world) => listOrders(world, 'new'),
    async run({ marketplace }, order) {
      const { status } = await marketplace(marketplaceEndpoints.customerOrderCancel, {
        orderId: order.id,
      });
      order.acknowledgedStatuses.push(status);
    },
  }),

  removeOrderItem: defineAction({
    weight: 4,
    listTargets: (world) =>
      listOrders(world, 'new', 'preparing', 'ready').filter(({ sale }) => sale.paidAt),
    async run(world, order, random) {
      const { version, items } = await world.marketplace(marketplaceEndpoints.customerOrderDetail, {
        orderId: order.id,
      });
      if (sumBy(items, ({ qty }) => qty) === 1) throw new ActionSkipped();
      const itemIndex = random.getInteger(0, items.length - 1);
      const restock = random.getBoolean();
      const { status } = await callOrderEndpoint(world, order, 'orderItemRemove', {
        version,
        itemIndex,
        qty: 1,
        restock,
      });

      const menuItem = getMenuItem(world, items[itemIndex]);
      order.sale.partialRefundsKobo += menuItem.priceKobo;
      if (restock && status !== 'new') menuItem.stock.count += 1;
    },
  }),

  cancelOrder: defineAction({
    weight: 2,
    listTargets: (world) => listOrders(world, 'preparing', 'ready', 'out_for_delivery'),
    async run(world, order, random) {
      const restock = random.getBoolean();
      const { items } = await callOrderEndpoint(world, order, 'orderCancel', {
        reason: 'Gas ran out',
        restock,
      });
      if (!restock) return;
      for (const line of items) getMenuItem(world, line).stock.count += line.qty;
    },
  }),

  markOrderReady: defineAction({
    weight: 6,
    listTargets: (world) => listOrders(world, 'preparing'),
    run: (world, order) => callOrderEndpoint(world, order, 'orderReady'),
  }),

  dispatchOrder: defineAction({
    weight: 2,
    listTargets: (world) => listOrders(world, 'ready').filter(({ isDelivery }) => isDelivery),
    run: (world, order) => callOrderEndpoint(world, order, 'orderDispatch'),
  }),

  completeOrder: defineAction({
    weight: 5,
    listTargets: ({ model }) =>
      model.orders.filter(
        ({ status, isDelivery }) => status === (isDelivery ? 'out_for_delivery' : 'ready'),
      ),
    run: (world, order) => callOrderEndpoint(world, order, 'orderComplete'),
  }),
};
