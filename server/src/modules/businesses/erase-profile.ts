import { json } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { changeBusiness } from './change-business';

/** Keeps the business and branch names, which identify the rows of the ledger. */
export async function eraseBusinessProfile(tx: Tx, businessId: string): Promise<void> {
  await changeBusiness(tx, businessId, { description: '', logoUrl: null });
  await tx.db
    .updateTable('branches')
    .set({
      phone: '',
      whatsapp: '',
      email: '',
      address: '',
      lat: 0,
      lng: 0,
      photos: [],
      exceptions: json([]),
      readinessItems: json([]),
    })
    .where('businessId', '=', businessId)
    .execute();
}
