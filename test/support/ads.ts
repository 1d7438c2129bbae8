import { randomUUID } from 'node:crypto';

import { adEndpoints } from '@rumfa/contract/ads/endpoints';
import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import { addCampaign } from '@rumfa/dev/actors/ads';
import { marketplaceOf } from '@rumfa/dev/actors/customer';
import { reportImpressions } from '@rumfa/dev/actors/explore';
import { addProduct } from '@rumfa/dev/actors/products';
import { addBranch } from '@rumfa/dev/actors/profile';
import type { Stack } from '@rumfa/dev/stack';
import { post } from '@rumfa/server/modules/wallet/ledger';
import { transact } from '@rumfa/server/platform/runtime';

import { newOwner } from './shop';

/** Posts a cleared sale with no fee, which gives an exact balance without moving the clock. */
export function creditWallet(stack: Stack, { businessId, branchId }, amountKobo: number) {
  return transact(stack.server.runtime, (tx) =>
    post(
      tx,
      {
        businessId,
        branchId,
        paymentRef: null,
        targetId: randomUUID(),
        status: 'available',
        availableAt: tx.now,
      },
      [{ reason: 'qr', amountKobo, ref: randomUUID() }],
    ),
  );
}

/** A new owner with one product and `balanceKobo` available. */
export async function createAdvertiser(
  stack: Stack,
  balanceKobo: number,
  business?: Parameters<typeof newOwner>[1],
) {
  const owner = await newOwner(stack, business);
  const product = await addProduct(owner);
  await creditWallet(stack, owner, balanceKobo);
  const callCampaign = (endpoint, { id }, body?) =>
    owner.call(endpoint, { branchId: owner.branchId, campaignId: id, body });

  return {
    ...owner,
    product,
    callCampaign,
    readCampaign: (campaign) => callCampaign(adEndpoints.campaignDetail, campaign),
    reportImpression: ({ id }) => reportImpressions(marketplaceOf(stack), id, ['viewer-1']),
    /** By default: the product, for 7 days from today, at ₦1,000 a day within 5 km. */
    addCampaign(fields: Partial<Parameters<typeof addCampaign>[1]> = {}) {
      const today = lagosDate(stack.clock.now());
      return addCampaign(owner, {
        targetType: 'product',
        targetId: product.id,
        startDate: today,
        endDate: shiftDate(today, 6),
        ...fields,
      });
    },
  };
}

/** Adds a second branch first, because the last one cannot be archived. */
export async function archiveBranch(owner) {
  await addBranch(owner);
  await owner.call(branchEndpoints.branchArchive, { branchId: owner.branchId });
}
