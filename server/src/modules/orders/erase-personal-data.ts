import { sql } from 'kysely';

import { json } from '../../platform/database';
import type { Tx } from '../../platform/runtime';

/** Removes customers' details and staff names from a business's orders. Items and amounts stay. */
export async function eraseOrderPersonalData({ db }: Tx, businessId: string): Promise<void> {
  const branchIds = db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await db
    .updateTable('orders')
    .set({
      customerId: '',
      customerName: '',
      customerPhone: null,
      // A check constraint requires a delivery order's address to be non-null.
      address: sql`case when fulfilment = 'delivery' then '' end`,
      addressLat: null,
      addressLng: null,
      instructions: null,
      note: null,
      items: sql`(select coalesce(jsonb_agg(item || '{"note": null}'), '[]') from jsonb_array_elements(items) as item)`,
      rejectReason: null,
      timeline: json([]),
    })
    .where('branchId', 'in', branchIds)
    .execute();
  await db.deleteFrom('orderSearchTerms').where('branchId', 'in', branchIds).execute();
}
