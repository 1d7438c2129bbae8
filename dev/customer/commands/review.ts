import { countOf } from '@rumfa/contract/core/words';
import { customerReviewEndpoints } from '@rumfa/contract/reviews/marketplace-endpoints';
import type { Command } from 'commander';

import { postReview } from '../../actors/reviews';
import type { Call } from '../../api-client';
import { addPurchaseOptions, parsePurchaseKey, type PurchaseOptions } from '../purchase-options';
import { startVisit, titleOf, visitCommand, type VisitOptions } from '../visit';

async function printReviews(marketplace: Call, options: VisitOptions): Promise<void> {
  const { branch } = await startVisit(marketplace, options);
  const { average, reviewCount } = await marketplace(customerReviewEndpoints.listingRating, {
    branchId: branch.id,
  });
  if (average === null) return console.log(`${titleOf(branch)} has no reviews.`);

  console.log(`${titleOf(branch)}: ${average.toFixed(1)} from ${countOf(reviewCount, 'review')}`);
  const { items } = await marketplace(customerReviewEndpoints.listingReviews, {
    branchId: branch.id,
    query: { limit: 10 },
  });
  for (const { rating, customerName, text, reply } of items) {
    console.log(`${'★'.repeat(rating).padEnd(5, '☆')} ${customerName}: ${text}`);
    if (reply) console.log(`      Reply: ${reply}`);
  }
}

export default function addReviewCommands(program: Command, marketplace: Call): void {
  addPurchaseOptions(visitCommand(program, 'review'))
    .description('review a completed order or booking')
    .argument('<rating>', '1 to 5')
    .argument('[text]')
    .action(
      async (rating: string, text: string | undefined, options: VisitOptions & PurchaseOptions) => {
        const purchase = parsePurchaseKey(options);
        if (!purchase)
          throw new Error(
            'Pass --order <id> or --booking <id>, with the id that was printed when it was placed.',
          );
        const { customer } = await startVisit(marketplace, options);
        const review = await postReview(marketplace, {
          customerId: customer.id,
          purchase,
          rating: Number(rating),
          text,
        });
        console.log(`${review.customerName} left a ${review.rating}-star review.`);
      },
    );

  visitCommand(program, 'reviews')
    .description("print a branch's rating and latest reviews")
    .action((options: VisitOptions) => printReviews(marketplace, options));
}
