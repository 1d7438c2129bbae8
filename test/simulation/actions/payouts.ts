import { randomUUID } from 'node:crypto';

import { requestPayout } from '@rumfa/dev/actors/payouts';
import type { TransferRecord } from '@rumfa/dev/stand-ins/paystack/account';

import { calculateWalletTotals } from '../model/money';
import { DAY_MS } from '../model/time';
import type { Payout } from '../model/types';
import type { World } from '../world';
import { ActionSkipped, defineAction, sendWithDuplicate } from './action';

const MIN_PAYOUT_KOBO = 100_000;
/** Well within the 7 days for which the server polls a paid transfer. */
const MAX_REVERSAL_AGE_MS = 2 * DAY_MS;

type TransferStatus = TransferRecord['status'];

function listPayouts({ model, paystack }: World, transferStatus: TransferStatus): Payout[] {
  return model.payouts.filter(
    ({ reference }) => paystack.findTransfer(reference)?.status === transferStatus,
  );
}

async function changeTransferStatus(
  { paystack }: World,
  { reference }: Payout,
  from: TransferStatus,
  to: TransferStatus,
): Promise<void> {
  if (paystack.findTransfer(reference)?.status !== from) throw new ActionSkipped();
  await paystack.setTransferStatus(reference, to);
}

export const payoutActions = {
  requestPayout: defineAction({
    weight: 8,
    listTargets: ({ model, owners }) =>
      owners.filter((owner) => calculateWalletTotals(model, owner).availableKobo !== 0),
    async run({ model }, owner, random) {
      const maxKobo = Math.max(MIN_PAYOUT_KOBO, calculateWalletTotals(model, owner).availableKobo);
      const amountKobo = random.pickItem([
        random.getInteger(MIN_PAYOUT_KOBO, maxKobo),
        maxKobo,
        maxKobo + 1,
      ]);
      const id = randomUUID();
      const { reference, status } = await sendWithDuplicate(random, () =>
        requestPayout(owner, amountKobo, { id }),
      );
      model.payouts.push({ shop: owner, reference, amountKobo, status, createdAt: model.now });
    },
  }),

  completeTransfer: defineAction({
    weight: 8,
    listTargets: (world) => listPayouts(world, 'pending'),
    run: (world, payout) => changeTransferStatus(world, payout, 'pending', 'success'),
  }),

  failTransfer: defineAction({
    weight: 3,
    listTargets: (world) => listPayouts(world, 'pending'),
    run: (world, payout) => changeTransferStatus(world, payout, 'pending', 'failed'),
  }),

  reverseTransfer: defineAction({
    weight: 1,
    listTargets: (world) =>
      listPayouts(world, 'success').filter(
        ({ createdAt }) => world.model.now - createdAt < MAX_REVERSAL_AGE_MS,
      ),
    run: (world, payout) => changeTransferStatus(world, payout, 'success', 'reversed'),
  }),
};
