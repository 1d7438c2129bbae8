import { json } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { eraseResourceNames } from '../services/resources';

/** Removes customers' details and staff names from a business's bookings. Amounts and times stay. */
export async function eraseBookingPersonalData(tx: Tx, businessId: string): Promise<void> {
  const branchIds = tx.db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await tx.db
    .updateTable('bookings')
    .set({
      customerId: null,
      customerName: '',
      customerPhone: null,
      note: null,
      endReason: null,
      timeline: json([]),
    })
    .where('branchId', 'in', branchIds)
    .execute();
  await tx.db.deleteFrom('bookingSearchTerms').where('branchId', 'in', branchIds).execute();
  await tx.db.deleteFrom('timeBlocks').where('branchId', 'in', branchIds).execute();
  await eraseResourceNames(tx, businessId);
}
