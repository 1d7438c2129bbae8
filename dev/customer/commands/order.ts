import { formatNaira } from '@rumfa/contract/core/money';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import type { Command } from 'commander';

import { payAtCheckout } from '../../actors/customer';
import { type Basket, DELIVERY_TO_IKATE, placeOrder } from '../../actors/orders';
import { usualLine } from '../../actors/products';
import type { Call } from '../../api-client';
import { startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

interface OrderOptions extends VisitOptions {
  delivery?: boolean;
  unpaid?: boolean;
  note?: string;
}

async function chooseLine(
  marketplace: Call,
  branchId: string,
  wish: string,
): Promise<Basket['lines'][number]> {
  const [, qty = '1', search] = /^(?:(\d+)\s*x?\s+)?(.*)$/i.exec(wish) ?? [];
  const { items } = await marketplace(marketplaceEndpoints.listingProducts, {
    branchId,
    query: { search },
  });
  const product = items.find(({ available }) => available);
  if (!product)
    throw new Error(`That branch has no available product${search ? ` like "${search}"` : ''}.`);
  return usualLine(product, Number(qty));
}

export default function addOrderCommands(program: Command, marketplace: Call): void {
  visitCommand(program, 'order')
    .description('place an order and pay for it')
    .argument('[items...]', 'such as "2 jollof" zobo (default: the first product on offer)')
    .option('--delivery', 'have it delivered nearby')
    .option('--note <text>', 'a note for the kitchen')
    .option('--unpaid', 'print the checkout link and do not pay')
    .action(async (wishes: string[], options: OrderOptions) => {
      const { branch, customer } = await startVisit(marketplace, options);
      const lines = await Promise.all(
        (wishes.length > 0 ? wishes : ['']).map((wish) => chooseLine(marketplace, branch.id, wish)),
      );
      const nearby = {
        address: `7 Unity Close, ${branch.area}`,
        lat: branch.lat - 0.011,
        lng: branch.lng + 0.018,
      };
      const delivery = options.delivery ? { ...DELIVERY_TO_IKATE, ...nearby } : undefined;
      const order = await placeOrder(marketplace, {
        branchId: branch.id,
        customer,
        lines,
        delivery,
        note: options.note,
      });
      console.log(
        `Order #${order.number} at ${titleOf(branch)}: ${formatNaira(order.totalKobo)} (id ${order.id})`,
      );

      if (options.unpaid) {
        const { checkoutUrl } = await marketplace(marketplaceEndpoints.checkoutOpen, {
          reference: order.paymentRef,
        });
        console.log(`Pay at ${checkoutUrl}`);
      } else {
        await payAtCheckout(marketplace, order.paymentRef);
        console.log('Paid.');
      }
    });

  program
    .command('cancel-order <id>')
    .description('cancel an order that is still new')
    .action(async (orderId: string) => {
      const order = await marketplace(marketplaceEndpoints.customerOrderCancel, { orderId });
      console.log(`Order #${order.number} is cancelled.`);
    });
}
