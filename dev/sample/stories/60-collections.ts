import { lagosInstant } from '@rumfa/contract/core/lagos-time';
import { plainAmount } from '@rumfa/contract/core/money';

import {
  fetchPageUrl,
  payCollection,
  payOnPage,
  requestCounterPayment,
} from '../../actors/collections';
import { inTurn, SAMPLE_CUSTOMERS, type Story, type World } from '../world';

const BILLS = {
  restaurant: [
    { amountKobo: 1_250_000, note: 'Table 4' },
    { amountKobo: 680_000, note: 'Takeaway' },
    { amountKobo: 2_140_000, note: 'Lunch for five' },
  ],
  salon: [
    { amountKobo: 450_000, note: 'Hair oil and a bonnet' },
    { amountKobo: 1_200_000, note: 'Extensions, three packs' },
    { amountKobo: 300_000, note: 'Edge control' },
  ],
  hotel: [
    { amountKobo: 1_850_000, note: 'Dinner, room 12' },
    { amountKobo: 750_000, note: 'Laundry' },
    { amountKobo: 2_500_000, note: 'Airport transfer' },
  ],
};
const BUSINESS_KEYS = ['restaurant', 'salon', 'hotel'] as const;
const PAYMENT_TIMES = ['13:20', '15:45', '11:10', '17:30', '14:05'];

/** An even `sequence` pays on the public page, and an odd one at the counter. */
async function addPayment(
  world: World,
  businessKey: keyof typeof BILLS,
  sequence: number,
): Promise<void> {
  const merchant = world[businessKey];
  const { amountKobo, note } = inTurn(BILLS[businessKey], sequence);
  const payerName = inTurn(SAMPLE_CUSTOMERS, sequence).name;
  if (sequence % 2 === 0) {
    const pageUrl = await fetchPageUrl(world.marketplace, merchant.branchId);
    await payOnPage(pageUrl, { amount: plainAmount(amountKobo), payerName, note });
  } else {
    await payCollection(await requestCounterPayment(merchant, { amountKobo, payerName, note }));
  }
}

const collections: Story = {
  // One payment a day across the businesses stays within the public pages' rate limits.
  async eachDay(world, { date, daysAgo }) {
    world.stack.clock.set(lagosInstant(date, inTurn(PAYMENT_TIMES, daysAgo)));
    await addPayment(
      world,
      inTurn(BUSINESS_KEYS, daysAgo),
      1 + Math.ceil(daysAgo / BUSINESS_KEYS.length),
    );
  },

  async today(world) {
    for (const businessKey of BUSINESS_KEYS) {
      await addPayment(world, businessKey, 1);
      await addPayment(world, businessKey, 0);
    }
  },
};
export default collections;
