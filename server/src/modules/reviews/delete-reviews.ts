import type { Tx } from '../../platform/runtime';

/** Deletes the reviews and rating counts of all of a business's branches. */
export async function deleteBusinessReviews({ db }: Tx, businessId: string): Promise<void> {
  const branchIds = db.selectFrom('branches').select('id').where('businessId', '=', businessId);
  await db.deleteFrom('reviews').where('branchId', 'in', branchIds).execute();
  await db.deleteFrom('ratingCounts').where('branchId', 'in', branchIds).execute();
}
