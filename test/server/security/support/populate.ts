import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { getBranchProfile } from '@rumfa/contract/businesses/profile';
import { addressOf } from '@rumfa/contract/core/contact';
import { deliveryEndpoints } from '@rumfa/contract/deliveries/endpoints';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { notificationEndpoints } from '@rumfa/contract/notifications/endpoints';
import { orderEndpoints } from '@rumfa/contract/orders/endpoints';
import type { Product } from '@rumfa/contract/products/schemas';
import { refundEndpoints } from '@rumfa/contract/refunds/endpoints';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { addCampaign } from '@rumfa/dev/actors/ads';
import {
  addResource,
  addService,
  addStaffBooking,
  addTimeBlock,
  placePaidBooking,
} from '@rumfa/dev/actors/bookings';
import {
  sendBranchMessage,
  sendCustomerMessage,
  uploadCustomerPhoto,
} from '@rumfa/dev/actors/chat';
import { requestCounterPayment } from '@rumfa/dev/actors/collections';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { assignOwnRider } from '@rumfa/dev/actors/deliveries';
import { uploadMedia } from '@rumfa/dev/actors/media';
import { type Merchant, openForOrders } from '@rumfa/dev/actors/merchant';
import {
  DELIVERY_TO_IKATE,
  placeOrder,
  placePaidOrder,
  serveOrder,
} from '@rumfa/dev/actors/orders';
import { addBankAccount, finishTransfer, requestPayout } from '@rumfa/dev/actors/payouts';
import {
  addProduct,
  createOptionGroup,
  createVariation,
  usualLine,
} from '@rumfa/dev/actors/products';
import { addBranch, updateBranch } from '@rumfa/dev/actors/profile';
import { postReview, replyToReview } from '@rumfa/dev/actors/reviews';
import { inviteMember } from '@rumfa/dev/actors/team';
import type { Stack } from '@rumfa/dev/stack';

import { creditWallet } from '../../../support/ads';
import { createImage } from '../../../support/images';
import { newMember, newOwner } from '../../../support/shop';
import { TODAY, toIsoTime } from '../../../support/venue';
import { postProcessedReel } from '../../../support/videos';

export const PHOTO = await createImage(32, 32).jpeg().toBuffer();

async function addOrders(stack: Stack, manager: Merchant, product: Product) {
  const { call, branchId } = manager;
  const marketplace = marketplaceOf(stack);
  const basket = { branchId, lines: [usualLine(product, 2)] };

  async function addPreparingOrder(delivery?: typeof DELIVERY_TO_IKATE) {
    const { id: orderId } = await placePaidOrder(marketplace, { ...basket, delivery });
    return call(orderEndpoints.orderAccept, { branchId, orderId, body: { prepMinutes: 20 } });
  }

  async function addReadyOrder(delivery?: typeof DELIVERY_TO_IKATE) {
    const { id: orderId } = await addPreparingOrder(delivery);
    return call(orderEndpoints.orderReady, { branchId, orderId });
  }

  async function addCompletedOrder() {
    return serveOrder(manager, (await placePaidOrder(marketplace, basket)).id);
  }

  const orders = {
    unpaid: await placeOrder(marketplace, basket),
    paid: await placePaidOrder(marketplace, basket),
    preparing: await addPreparingOrder(DELIVERY_TO_IKATE),
    ready: await addReadyOrder(),
    withRider: await addReadyOrder(DELIVERY_TO_IKATE),
    completed: await addCompletedOrder(),
    reviewed: await addCompletedOrder(),
  };
  const { quotes } = await call(deliveryEndpoints.deliveryQuoteList, {
    branchId,
    orderId: orders.preparing.id,
  });
  const review = await postReview(marketplace, {
    purchase: { type: 'order', id: orders.reviewed.id },
  });
  return {
    orders,
    quote: quotes[0],
    delivery: await assignOwnRider(manager, orders.withRider.id),
    review: await replyToReview(manager, review.id, { reply: 'Thank you.' }),
    refund: await call(refundEndpoints.refundCreate, {
      branchId,
      paymentRef: orders.completed.paymentRef,
      body: { id: randomUUID(), amountKobo: 10_000, reason: 'Late' },
    }),
  };
}

async function addBookings(stack: Stack, manager: Merchant) {
  const resource = await addResource(manager, 'Chair 1');
  const spareResource = await addResource(manager, 'Chair 2');
  const service = await addService(manager, {
    pricingType: 'per_hour',
    capacity: 5,
    autoConfirm: false,
    resourceIds: [resource.id, spareResource.id],
  });
  const roomType = await addService(manager, {
    name: 'Suite',
    pricingType: 'per_night',
    capacity: 5,
  });
  return {
    resource,
    spareResource,
    service,
    spareService: await addService(manager, { name: 'Manicure' }),
    roomType,
    bookings: {
      pending: await placePaidBooking(marketplaceOf(stack), service, { start: toIsoTime('10:00') }),
      started: await addStaffBooking(manager, service, { isWalkIn: true }),
      stay: await addStaffBooking(manager, roomType, {
        stay: { checkIn: TODAY, checkOut: '2027-03-02' },
      }),
    },
    timeBlock: await addTimeBlock(manager, {
      start: toIsoTime('17:00'),
      end: toIsoTime('18:00'),
      serviceId: service.id,
    }),
  };
}

async function addChat(stack: Stack, staff: Merchant) {
  const customerPhotoUrl = await uploadCustomerPhoto(stack.url, PHOTO);
  const staffPhotoUrl = await uploadMedia(
    { url: stack.url, token: staff.token },
    PHOTO,
    'private_photo',
  );
  const { threadId } = await sendCustomerMessage(marketplaceOf(stack), {
    branchId: staff.branchId,
    imageUrl: customerPhotoUrl,
  });
  const { imageUrl } = await sendBranchMessage(staff, threadId, { imageUrl: staffPhotoUrl });
  return { threadId, customerPhotoUrl, staffPhotoUrl, signedPhotoUrl: imageUrl! };
}

async function addPromotions(stack: Stack, owner: Merchant, product: Product) {
  const settings = {
    targetType: 'product',
    targetId: product.id,
    startDate: TODAY,
    endDate: '2027-03-07',
  } as const;
  const campaigns = {
    draft: await addCampaign(owner, { ...settings, status: 'draft' }),
    active: await addCampaign(owner, settings),
    paused: await addCampaign(owner, settings),
  };
  await owner.call(adEndpoints.campaignPause, {
    branchId: owner.branchId,
    campaignId: campaigns.paused.id,
  });
  return { campaigns, reel: await postProcessedReel(stack, owner) };
}

/** The records that belong to the user `staff`, not to the branch. */
async function addPersonalRecords(
  stack: Stack,
  owner: Merchant,
  staff: Merchant,
  emptyBranchId: string,
) {
  const phone = addressOf(staff.contact);
  const members = await owner.call(staffEndpoints.memberList, {
    businessId: owner.businessId,
    query: {},
  });
  const notifications = await staff.call(notificationEndpoints.notificationList, { query: {} });
  const { challengeId } = await staff.call(identityEndpoints.codeRequest, { body: staff.contact });
  return {
    memberId: members.items.find((member) => member.phone === phone)!.id,
    notificationId: notifications.items[0]!.id,
    codeAnswer: { challengeId, code: stack.inbox.latestCode(phone) },
    invitation: await inviteMember(
      { ...owner, branchId: emptyBranchId },
      { role: 'manager', contact: staff.contact },
    ),
  };
}

/** A business with money, a paid payout, and a second branch that has no records. */
export async function createFundedBusiness(stack: Stack) {
  const owner = await newOwner(stack);
  const { businessId } = owner;
  await creditWallet(stack, owner, 10_000_000);
  const bankAccount = await addBankAccount(owner);
  const payout = await requestPayout(owner, 100_000);
  await finishTransfer(stack, payout, 'success');
  const { qrSlug, name, category, description, logoUrl } = await owner.call(
    businessEndpoints.businessDetail,
    { businessId },
  );
  const { branchId: emptyBranchId } = await addBranch(owner, { name: 'Yaba' });
  const businessProfile = { name, category, description, logoUrl };
  return { owner, businessId, businessProfile, qrSlug, emptyBranchId, bankAccount, payout };
}

/** Gives the branch of `business.owner` a team, and a record in every state that a request needs. */
export async function populateBranch(
  stack: Stack,
  business: Awaited<ReturnType<typeof createFundedBusiness>>,
) {
  const { owner, emptyBranchId } = business;
  const manager = await newMember(stack, owner, 'manager');
  const staff = await newMember(stack, owner, 'staff');
  const photoUrl = await uploadMedia({ url: stack.url, token: owner.token }, PHOTO);
  const product = await addProduct(owner, {
    images: [photoUrl],
    stock: 100,
    variations: [createVariation('Large', 50_000, 100)],
    optionGroups: [
      createOptionGroup('Protein', { minChoices: 1, maxChoices: 1 }, { Beef: 50_000 }),
    ],
  });
  const branch = await updateBranch(owner, {
    photos: [photoUrl],
    exceptions: [
      { date: '2027-12-25', label: 'Christmas', open: '10:00', close: '16:00', closed: false },
    ],
  });
  await openForOrders(owner);
  return {
    ...business,
    branchId: branch.id,
    profile: getBranchProfile(branch),
    manager,
    staff,
    photoUrl,
    product,
    collection: await requestCounterPayment(staff),
    ...(await addOrders(stack, manager, product)),
    ...(await addBookings(stack, manager)),
    ...(await addChat(stack, staff)),
    ...(await addPromotions(stack, owner, product)),
    ...(await addPersonalRecords(stack, owner, staff, emptyBranchId)),
  };
}

export type PopulatedBranch = Awaited<ReturnType<typeof populateBranch>>;

/** Returns the names, phone numbers and user ids of the branch's team that occur in `content`. */
export async function findTeamDetails(
  { server }: Stack,
  { owner, manager, staff }: PopulatedBranch,
  content: string,
): Promise<string[]> {
  const users = await server.runtime.db
    .selectFrom('users')
    .select(['id', 'name', 'phone'])
    .where('id', 'in', [owner.userId, manager.userId, staff.userId])
    .execute();
  return users
    .flatMap(({ id, name, phone }) => [id, name, phone!])
    .filter((detail) => content.includes(detail));
}
