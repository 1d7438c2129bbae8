import type { Tx } from '../../platform/runtime';

/** Deletes a business's threads and their messages. The caller releases the business's media. */
export async function deleteBusinessChats({ db }: Tx, businessId: string): Promise<void> {
  const branchIds = db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await db.deleteFrom('chatThreads').where('branchId', 'in', branchIds).execute();
}
