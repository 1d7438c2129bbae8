import { randomUUID } from 'node:crypto';

import { accountUpdated } from '@rumfa/contract/businesses/events';
import type { Assignment } from '@rumfa/contract/staff/schemas';

import { tellUser } from '../../platform/announce';
import type { Tables } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { recheckAccess } from '../../platform/sockets';

type NewMembership = Omit<Tables['memberships'], 'id' | 'createdAt'>;

function refreshAccess(tx: Tx, members: { userId: string }[]): void {
  for (const { userId } of members) {
    recheckAccess(tx, userId);
    tellUser(tx, userId, accountUpdated, {});
  }
}

/** Call after a branch is added, archived or restored. */
export async function refreshBranchAccess(
  tx: Tx,
  branch: { id: string; businessId: string },
): Promise<void> {
  const members = await tx.db
    .selectFrom('memberships')
    .select('userId')
    .where('businessId', '=', branch.businessId)
    .where((eb) => eb('role', '=', 'owner').or('branchId', '=', branch.id))
    .execute();
  refreshAccess(tx, members);
}

export async function insertMembership(tx: Tx, membership: NewMembership): Promise<void> {
  await tx.db
    .insertInto('memberships')
    .values({ ...membership, id: randomUUID(), createdAt: tx.now })
    .execute();
  refreshAccess(tx, [membership]);
}

export async function changeMembership(
  tx: Tx,
  membershipId: string,
  assignment: Assignment,
): Promise<void> {
  const members = await tx.db
    .updateTable('memberships')
    .set(assignment)
    .where('id', '=', membershipId)
    .returning('userId')
    .execute();
  refreshAccess(tx, members);
}

export async function deleteMemberships(
  tx: Tx,
  filter: { id: string } | { businessId: string },
): Promise<void> {
  const members = await tx.db
    .deleteFrom('memberships')
    .where((eb) => eb.and(filter))
    .returning('userId')
    .execute();
  refreshAccess(tx, members);
}
