import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { getUserAddress } from '@rumfa/contract/identity/contact-address';
import { staffUpdated } from '@rumfa/contract/staff/events';
import type { Assignment, memberSchema } from '@rumfa/contract/staff/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { z } from 'zod';

import { tellBranch } from '../../platform/announce';
import type { Tables } from '../../platform/database';
import { paginate } from '../../platform/paging';
import type { Reader, Tx } from '../../platform/runtime';
import { lockBusiness } from '../businesses/change-business';
import { changeMembership, deleteMemberships } from '../businesses/memberships';
import { deleteInaccessibleNotifications } from '../notifications/delete-notifications';
import { deleteInvitations } from './change-invitation';
import { validateAssignment } from './validate-assignment';

type MemberRow = z.output<typeof memberSchema> & { userId: string };

interface MemberKey {
  businessId: string;
  memberId: string;
}

/** The join on `branches` excludes the owner, whose membership has no branch. */
function selectMembers(
  { db }: Reader,
  businessId: string,
): SelectQueryBuilder<Tables, 'memberships' | 'users' | 'branches', MemberRow> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('branches', 'branches.id', 'memberships.branchId')
    .select([
      'memberships.id',
      'memberships.userId',
      'memberships.role',
      'memberships.createdAt',
      'users.name',
      'users.phone',
      'users.email',
      'branches.id as branchId',
      'branches.name as branchName',
      'branches.archived as branchArchived',
    ])
    .where('memberships.businessId', '=', businessId)
    .$narrowType<{ role: Assignment['role'] }>();
}

function readMember(reader: Reader, { businessId, memberId }: MemberKey): Promise<MemberRow> {
  return selectMembers(reader, businessId)
    .where('memberships.id', '=', memberId)
    .executeTakeFirstOrThrow(() => notFound('team member'));
}

export function listMembers(
  reader: Reader,
  businessId: string,
  query: PageQuery,
): Promise<Paged<MemberRow>> {
  return paginate(selectMembers(reader, businessId), query, {
    by: { 'memberships.createdAt': instant, 'memberships.id': id },
    direction: 'asc',
  });
}

export async function updateMember(
  tx: Tx,
  key: MemberKey,
  changes: Partial<Assignment>,
): Promise<MemberRow> {
  await lockBusiness(tx, key.businessId);
  const member = await readMember(tx, key);
  const { role = member.role, branchId = member.branchId } = changes;
  if (branchId !== member.branchId) {
    await validateAssignment(tx, { businessId: key.businessId, branchId, userId: member.userId });
    await deleteInvitations(tx, { recipient: getUserAddress(member), branchId });
  }
  await changeMembership(tx, member.id, { role, branchId });
  await deleteInaccessibleNotifications(tx, { userId: member.userId, businessId: key.businessId });
  tellBranch(tx, staffUpdated, { branchId });
  return readMember(tx, key);
}

export async function removeMember(tx: Tx, key: MemberKey): Promise<void> {
  await lockBusiness(tx, key.businessId);
  const member = await readMember(tx, key);
  await deleteMemberships(tx, { id: member.id });
  await deleteInaccessibleNotifications(tx, { userId: member.userId, businessId: key.businessId });
  tellBranch(tx, staffUpdated, { branchId: member.branchId });
}
