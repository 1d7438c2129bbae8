import { randomBytes, randomUUID } from 'node:crypto';

import { businessRefusal, type NewBusiness } from '@rumfa/contract/businesses/schemas';
import { idTaken } from '@rumfa/contract/core/refusal';
import { foldForSearch } from '@rumfa/contract/core/words';

import type { Tx } from '../../platform/runtime';
import { changeUser, lockUser } from '../identity/users';
import { insertBranch } from './insert-branch';
import { insertMembership } from './memberships';
import { listOwnedBusinesses, readBusiness } from './queries';
import type { BranchRow, BusinessRow } from './tables';

const MAX_OWNED_BUSINESSES = 10;

interface Founded {
  business: BusinessRow;
  branch: BranchRow;
}

function slugFor(name: string): string {
  const words =
    foldForSearch(name)
      .slice(0, 30)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, randomBytes(4).toString('hex')].join('-');
}

async function readFounded(tx: Tx, ownerId: string, businessId: string): Promise<Founded> {
  const business = await readBusiness(tx, businessId);
  if (business.ownerId !== ownerId) throw idTaken();
  const branch = await tx.db
    .selectFrom('branches')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('createdAt')
    .executeTakeFirstOrThrow();
  return { business, branch };
}

export async function createBusiness(
  tx: Tx,
  ownerId: string,
  { phone, location, ...details }: NewBusiness,
): Promise<Founded> {
  await lockUser(tx, ownerId);
  const business = await tx.db
    .insertInto('businesses')
    .values({ ...details, ownerId, qrSlug: slugFor(details.name), createdAt: tx.now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!business) return readFounded(tx, ownerId, details.id);
  if ((await listOwnedBusinesses(tx, ownerId)).length > MAX_OWNED_BUSINESSES) {
    throw businessRefusal(
      'business_limit',
      `One account can own ${MAX_OWNED_BUSINESSES} businesses.`,
    );
  }

  const name = location.area.split(',')[0] || location.area;
  const branch = await insertBranch(tx, business, { id: randomUUID(), name, phone, location });
  await insertMembership(tx, {
    userId: ownerId,
    businessId: business.id,
    branchId: null,
    role: 'owner',
  });
  await changeUser(tx, ownerId, { lastBranchId: branch.id });
  return { business, branch };
}
