import { MARKETPLACE_NAMESPACE } from '@rumfa/contract/core/events';
import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { reviewEndpoints } from '@rumfa/contract/reviews/endpoints';
import { customerReviewEndpoints } from '@rumfa/contract/reviews/marketplace-endpoints';
import { addService, completeBooking, placePaidBooking } from '@rumfa/dev/actors/bookings';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { serveOrder } from '@rumfa/dev/actors/orders';
import { postReview, replyToReview } from '@rumfa/dev/actors/reviews';
import { readAllPages } from '@rumfa/dev/customer/visit';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import { expect, test } from 'vitest';

import { alertsOf } from '../support/records';
import { newMember, newOwner, openShop } from '../support/shop';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();
const marketplace = marketplaceOf(stack);

async function completePurchase(shop) {
  const { id } = await serveOrder(shop, (await shop.paidOrder()).id);
  return { type: 'order', id } as const;
}

async function createReviewedShop(ratings = [5]) {
  const shop = await openShop(stack);
  const reviewIds: string[] = [];
  for (const rating of ratings) {
    const review = await postReview(marketplace, {
      purchase: await completePurchase(shop),
      rating,
    });
    reviewIds.push(review.id);
    stack.clock.advance(1);
  }
  return { shop, reviewIds, reviewId: reviewIds[0] };
}

function listReviews({ call, branchId }, filters = {}) {
  return readAllPages((cursor) =>
    call(reviewEndpoints.reviewList, { branchId, query: { ...filters, cursor, limit: 2 } }),
  );
}

function getSummary({ call, branchId }) {
  return call(reviewEndpoints.ratingSummary, { branchId });
}

test('an order that is not completed cannot be reviewed', async () => {
  const { id } = await (await openShop(stack)).paidOrder();

  await expect(postReview(marketplace, { purchase: { type: 'order', id } })).rejects.toMatchObject({
    code: 'purchase_not_completed',
  });
});

test("a customer cannot review another customer's order", async () => {
  const purchase = await completePurchase(await openShop(stack));

  await expect(
    postReview(marketplace, { purchase, customerId: 'customer-chioma' }),
  ).rejects.toMatchObject({ status: 404 });
});

test('a completed booking can be reviewed', async () => {
  const owner = await newOwner(stack);
  const start = lagosInstant('2027-03-02', '12:00');
  const booking = await placePaidBooking(marketplace, await addService(owner), {
    start: start.toISOString(),
  });
  stack.clock.set(start);
  await completeBooking(owner, booking);
  await postReview(marketplace, { purchase: { type: 'booking', id: booking.id }, rating: 4 });

  expect(await listReviews(owner)).toMatchObject([
    { rating: 4, purchase: { label: 'Booking: Wash and set' } },
  ]);
});

test('one of several concurrent reviews of an order is accepted', async () => {
  const purchase = await completePurchase(await openShop(stack));
  const outcomes = await outcomesOf(
    [1, 2, 3].map((rating) => postReview(marketplace, { purchase, rating })),
  );

  expect(outcomes).toEqual(['already_reviewed', 'already_reviewed', 'ok']);
});

test('a repeated request returns the first review and counts once', async () => {
  const shop = await openShop(stack);
  const purchase = await completePurchase(shop);
  const review = await postReview(marketplace, { purchase });

  expect(await postReview(marketplace, { id: review.id, purchase })).toEqual(review);
  expect(await getSummary(shop)).toMatchObject({ reviewCount: 1 });
});

test('a review notifies the manager and not the staff', async () => {
  const shop = await openShop(stack);
  const manager = await newMember(stack, shop, 'manager');
  const staff = await newMember(stack, shop, 'staff');
  await postReview(marketplace, { purchase: await completePurchase(shop), rating: 2 });

  expect(await alertsOf(stack, manager, 'review')).toEqual(['Tunde Bakare left a 2-star review']);
  expect(await alertsOf(stack, staff, 'review')).toEqual([]);
});

test('a branch without reviews has no average', async () => {
  expect(await getSummary(await newOwner(stack))).toMatchObject({ average: null, reviewCount: 0 });
});

test('the summary holds the rounded average and the distribution', async () => {
  const { shop } = await createReviewedShop([5, 5, 1]);
  const { average, distribution } = await getSummary(shop);

  expect(average).toBe(3.7);
  expect(distribution.map(({ reviewCount }) => reviewCount)).toEqual([2, 0, 0, 0, 1]);
});

test('reviews are paged newest first', async () => {
  const { shop } = await createReviewedShop([1, 2, 3]);

  expect((await listReviews(shop)).map(({ rating }) => rating)).toEqual([3, 2, 1]);
});

test('the rating and unanswered filters combine', async () => {
  const { shop, reviewIds } = await createReviewedShop([5, 5, 1]);
  await replyToReview(shop, reviewIds[0], { reply: 'Thank you.' });

  expect(await listReviews(shop, { rating: 5, filter: 'unanswered' })).toMatchObject([
    { id: reviewIds[1] },
  ]);
});

test('an edited reply replaces the first on the marketplace', async () => {
  const { shop, reviewId } = await createReviewedShop();
  await replyToReview(shop, reviewId, { reply: 'Thanks.' });
  await replyToReview(shop, reviewId, { reply: 'Thank you!', previousReply: 'Thanks.' });
  const { items } = await marketplace(customerReviewEndpoints.listingReviews, {
    branchId: shop.branchId,
    query: {},
  });

  expect(items).toMatchObject([{ reply: 'Thank you!' }]);
});

test('only the first reply lowers the unanswered count', async () => {
  const { shop, reviewId } = await createReviewedShop([5, 5]);
  await replyToReview(shop, reviewId, { reply: 'Thanks.' });
  await replyToReview(shop, reviewId, { reply: 'Thank you!' });

  expect(await getSummary(shop)).toMatchObject({ unansweredCount: 1 });
});

test('a concurrent reply does not overwrite the other', async () => {
  const { shop, reviewId } = await createReviewedShop();
  const replies = ['Thanks.', 'Thank you!'].map((reply) =>
    replyToReview(shop, reviewId, { reply, previousReply: null }),
  );

  expect(await outcomesOf(replies)).toEqual(['changed_meanwhile', 'ok']);
});

test('a retried reply is not a conflict', async () => {
  const { shop, reviewId } = await createReviewedShop();
  const body = { reply: 'Thanks.', previousReply: null };
  const review = await replyToReview(shop, reviewId, body);

  expect(await replyToReview(shop, reviewId, body)).toEqual(review);
});

test.each([
  [0, 'invalid_input'],
  [500, 'ok'],
  [501, 'invalid_input'],
])('a reply of %i emoji results in %s', async (emojiCount, expectedOutcome) => {
  const { shop, reviewId } = await createReviewedShop();

  expect(
    await outcomesOf([replyToReview(shop, reviewId, { reply: '🙏'.repeat(emojiCount) })]),
  ).toEqual([expectedOutcome]);
});

test('a reply is emitted to the marketplace', async () => {
  const { shop, reviewId } = await createReviewedShop();
  const listener = await listenAs(stack, LOCAL_SECRETS.MARKETPLACE_API_KEY, MARKETPLACE_NAMESPACE);
  await replyToReview(shop, reviewId, { reply: 'Thanks.' });

  await expect
    .poll(() => listener.heard('review:updated'))
    .toContainEqual({ branchId: shop.branchId, reviewId, customerId: 'customer-tunde' });
});

test('staff cannot reply', async () => {
  const { shop, reviewId } = await createReviewedShop();

  await expect(
    replyToReview(await newMember(stack, shop, 'staff'), reviewId, { reply: 'Thanks.' }),
  ).rejects.toMatchObject({ status: 403 });
});

test('another business cannot reply', async () => {
  const { reviewId } = await createReviewedShop();

  await expect(
    replyToReview(await newOwner(stack), reviewId, { reply: 'Thanks.' }),
  ).rejects.toMatchObject({ status: 404 });
});
