import { formatNaira } from '@rumfa/contract/core/money';
import { foldForSearch } from '@rumfa/contract/core/words';
import { marketplaceEndpoints } from '@rumfa/contract/marketplace/endpoints';
import type { BasketLine, Product } from '@rumfa/contract/products/schemas';
import type { Command } from 'commander';

import { payAtCheckout } from '../../actors/customer';
import { DELIVERY_TO_IKATE, placeOrder } from '../../actors/orders';
import { usualLine } from '../../actors/products';
import type { Call } from '../../api-client';
import { startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

interface OrderOptions extends VisitOptions {
  delivery?: boolean;
  unpaid?: boolean;
  note?: string;
}

/** `[quantity] product [+ variation or option]... [: note]` */
const ITEM_PATTERN = /^(?:(\d+)\s*x?\s+)?([^:]*)(?::(.*))?$/i;

/** Resolves `choiceNames` to ids, and keeps the default wherever none of them applies. */
function selectChoices(
  product: Product,
  choiceNames: string[],
): Pick<BasketLine, 'variationId' | 'optionIds'> {
  const choices = [
    ...product.variations,
    ...product.optionGroups.flatMap(({ options }) => options),
  ];
  const chosenIds = choiceNames.map((choiceName) => {
    const choice = choices.find(({ name }) => foldForSearch(name).includes(choiceName));
    if (!choice)
      throw new Error(`${product.name} has no variation or option like "${choiceName}".`);
    return choice.id;
  });
  const defaultLine = usualLine(product);
  const chosenOptions = product.optionGroups.flatMap(({ options }) => {
    const optionIds = options.some(({ id }) => chosenIds.includes(id))
      ? chosenIds
      : defaultLine.optionIds;
    return options.filter(({ id }) => optionIds?.includes(id));
  });
  return {
    variationId:
      product.variations.find(({ id }) => chosenIds.includes(id))?.id ?? defaultLine.variationId,
    optionIds: chosenOptions.map(({ id }) => id),
  };
}

async function buildLine(
  marketplace: Call,
  branchId: string,
  itemText: string,
): Promise<BasketLine> {
  const [, qty = '1', names = '', note] = ITEM_PATTERN.exec(itemText) ?? [];
  const [search, ...choiceNames] = names.split('+').map(foldForSearch);
  const { items } = await marketplace(marketplaceEndpoints.listingProducts, {
    branchId,
    query: { search },
  });
  const product = items.find(({ available }) => available);
  if (!product)
    throw new Error(`That branch has no available product${search ? ` like "${search}"` : ''}.`);
  return { productId: product.id, qty: Number(qty), note, ...selectChoices(product, choiceNames) };
}

export default function addOrderCommands(program: Command, marketplace: Call): void {
  visitCommand(program, 'order')
    .description('place an order and pay for it')
    .argument(
      '[items...]',
      'such as zobo "2 jollof + large + plantain: less pepper" (default: the first product on offer)',
    )
    .option('--delivery', 'have it delivered nearby')
    .option('--note <text>', 'a note for the kitchen')
    .option('--unpaid', 'print the checkout link and do not pay')
    .action(async (itemTexts: string[], options: OrderOptions) => {
      const { branch, customer } = await startVisit(marketplace, options);
      const lines = await Promise.all(
        (itemTexts.length > 0 ? itemTexts : ['']).map((itemText) =>
          buildLine(marketplace, branch.id, itemText),
        ),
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
