import { payFormSchema } from '@rumfa/contract/collections/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import type { Command } from 'commander';

import { completeCheckout, fetchPageUrl, startPagePayment } from '../../actors/collections';
import type { Call } from '../../api-client';
import { startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

interface PayOptions extends VisitOptions {
  note?: string;
  unpaid?: boolean;
}

export default function addPayCommand(program: Command, marketplace: Call): void {
  visitCommand(program, 'pay')
    .description("pay on the page that a branch's QR code opens")
    .argument('[amount]', 'in naira', '5,000')
    .option('--note <text>', 'what the payment is for')
    .option('--unpaid', 'print the checkout link and do not pay')
    .action(async (amount: string, options: PayOptions) => {
      const { data: amountKobo, error } = payFormSchema.shape.amount.safeParse(amount);
      if (error) throw new Error(error.issues[0]?.message);

      const { branch, customer } = await startVisit(marketplace, options);
      const pageUrl = await fetchPageUrl(marketplace, branch.id);
      const checkoutUrl = await startPagePayment(pageUrl, {
        amount,
        payerName: customer.name,
        note: options.note ?? '',
      });
      console.log(`${formatNaira(amountKobo)} to ${titleOf(branch)}, on ${pageUrl}`);
      console.log(
        options.unpaid
          ? `Pay at ${checkoutUrl}`
          : `Paid. Receipt: ${await completeCheckout(checkoutUrl)}`,
      );
    });
}
