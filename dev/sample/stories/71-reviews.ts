import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import type { PurchaseKey } from '@rumfa/contract/marketplace/purchase';

import type { Merchant } from '../../actors/merchant';
import { postReview, replyToReview } from '../../actors/reviews';
import { inTurn, type Story, type World } from '../world';

/** Newer reviews are left unanswered. */
const MIN_ANSWERED_AGE_DAYS = 4;

type SampleReview = [rating: number, text: string, reply: string];

const RESTAURANT_REVIEWS: SampleReview[] = [
  [
    5,
    'Hot, well packed and properly smoky. The best I have had on the Island.',
    'Thank you! The firewood does the work.',
  ],
  [
    4,
    'Generous portions. A little more pepper than I bargained for.',
    'Add a note next time and we will go gently.',
  ],
  [
    2,
    'It took much longer than you said, and it was cold.',
    'We are sorry. We have added a cook at lunchtime.',
  ],
  [
    5,
    'I ordered for my parents from abroad, and they are still talking about it.',
    'Our greetings to them!',
  ],
  [5, '', 'Thank you for the stars.'],
  [3, 'Tasty, but there was no cutlery in the bag.', 'Sorry about that. We now check every bag.'],
  [5, 'Ready before I had even parked.', 'See you again soon.'],
];

const SALON_REVIEWS: SampleReview[] = [
  [5, 'Neat work and gentle hands, and they started on time.', 'Thank you, it was a pleasure.'],
  [
    3,
    'Good result, but I waited half an hour.',
    'Sorry for the wait. We now leave more time between clients.',
  ],
  [4, 'Clean, calm and fairly priced.', 'Thank you. See you next month!'],
];

const HOTEL_REVIEWS: SampleReview[] = [
  [5, 'A quiet room, and the power never blinked.', 'We look forward to your next stay.'],
  [4, 'Good breakfast. The Wi-Fi was slow at night.', 'Thank you. We are upgrading the line.'],
  [5, 'The front desk waited up for my late flight.', 'Any time. Safe travels!'],
];

/** Reviews the branch's newest completed marketplace purchase, unless it already has a review. */
async function addReview(
  { stack, marketplace }: World,
  merchant: Merchant,
  type: PurchaseKey['type'],
  samples: SampleReview[],
  daysAgo: number,
): Promise<void> {
  const { db } = stack.server.runtime;
  const purchase = await db
    .selectFrom(type === 'order' ? 'orders' : 'bookings')
    .select(['id', 'customerId'])
    .where('branchId', '=', merchant.branchId)
    .where('status', '=', 'completed')
    .where('customerId', 'is not', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .$narrowType<{ customerId: string }>()
    .executeTakeFirst();
  if (!purchase) return;
  const existingReview = await db
    .selectFrom('reviews')
    .select('id')
    .where('purchaseId', '=', purchase.id)
    .executeTakeFirst();
  if (existingReview) return;

  const [rating, text, reply] = inTurn(samples, Math.floor(daysAgo / 2));
  const review = await postReview(marketplace, {
    customerId: purchase.customerId,
    purchase: { type, id: purchase.id },
    rating,
    text,
  });
  if (daysAgo >= MIN_ANSWERED_AGE_DAYS) await replyToReview(merchant, review.id, { reply });
}

const reviews: Story = {
  async eachDay(world, { date, daysAgo }) {
    if (daysAgo % 2 === 0) return;
    world.stack.clock.set(lagosInstant(date, '20:00'));
    for (const branch of world.restaurantBranches)
      await addReview(world, branch, 'order', RESTAURANT_REVIEWS, daysAgo);
    await addReview(world, world.salon, 'booking', SALON_REVIEWS, daysAgo);
    await addReview(world, world.hotel, 'booking', HOTEL_REVIEWS, daysAgo);
  },
};
export default reviews;
