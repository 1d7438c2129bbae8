import { sql } from 'kysely';

import type { Job } from '../../platform/jobs';
import { type Runtime, transact } from '../../platform/runtime';
import { eraseBookingPersonalData } from '../bookings/erase-personal-data';
import { changeBusiness } from '../businesses/change-business';
import { eraseBusinessProfile } from '../businesses/erase-profile';
import { deleteBusinessChats } from '../chat/delete-chats';
import { eraseCollectionPayers } from '../collections/erase-collections';
import { eraseDeliveryPersonalData } from '../deliveries/erase-personal-data';
import { releaseBusinessMedia } from '../media/media-uses';
import { eraseOrderPersonalData } from '../orders/erase-personal-data';
import { erasePayerDetails } from '../payments/payment-rows';
import { eraseBankDetails } from '../payouts/bank-accounts';
import { deleteBusinessReels } from '../reels/remove-reel';
import { deleteBusinessReviews } from '../reviews/delete-reviews';

/** Each step is idempotent and commits separately, so an interrupted job can run again. */
const ERASURE_STEPS = [
  eraseBusinessProfile,
  eraseBankDetails,
  eraseOrderPersonalData,
  eraseDeliveryPersonalData,
  eraseBookingPersonalData,
  eraseCollectionPayers,
  erasePayerDetails,
  deleteBusinessChats,
  deleteBusinessReviews,
  deleteBusinessReels,
  releaseBusinessMedia,
];

async function eraseBusiness(runtime: Runtime, businessId: string): Promise<void> {
  for (const runStep of ERASURE_STEPS) {
    await transact(runtime, async (tx) => {
      // One statement rewrites every order of the business, however many there are.
      await sql`set local statement_timeout = 0`.execute(tx.db);
      await runStep(tx, businessId);
    });
  }
  await transact(runtime, (tx) => changeBusiness(tx, businessId, { eraseAt: null }));
}

/** A job, because a business can have too many records to rewrite within a request's timeout. */
export const eraseBusinessJob: Job = {
  name: 'erase-business',
  due: (db, now) => db.selectFrom('businesses').select('id').where('eraseAt', '<=', now),
  run: eraseBusiness,
};
