import { notFound } from '@rumfa/contract/core/refusal';
import { staffRefusal } from '@rumfa/contract/staff/schemas';

import type { Reader } from '../../platform/runtime';
import { readBranch } from '../businesses/queries';

interface BranchAssignment {
  businessId: string;
  branchId: string;
  /** Undefined for someone who has no account yet. */
  userId: string | undefined;
}

/** Refuses a branch of another business, an archived branch, and a user who already works there. */
export async function validateAssignment(
  reader: Reader,
  { businessId, branchId, userId }: BranchAssignment,
): Promise<void> {
  const branch = await readBranch(reader, branchId);
  if (branch.businessId !== businessId) throw notFound('branch');
  if (branch.archived) throw staffRefusal('branch_archived', `${branch.name} is archived.`);
  if (!userId) return;

  const membership = await reader.db
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .where((eb) => eb('role', '=', 'owner').or('branchId', '=', branchId))
    .executeTakeFirst();
  if (membership)
    throw staffRefusal('already_member', `This person already works at ${branch.name}.`);
}
