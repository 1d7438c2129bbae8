import { notFound } from '@rumfa/contract/core/refusal';
import { getUserAddress } from '@rumfa/contract/identity/contact-address';
import { staffRefusal } from '@rumfa/contract/staff/schemas';

import type { Tx } from '../../platform/runtime';
import { lockBusiness } from '../businesses/change-business';
import { insertMembership } from '../businesses/memberships';
import { changeUser, lockUser } from '../identity/users';
import { changeInvitation } from './change-invitation';
import { type InvitationDetails, readInvitation } from './invitation-queries';
import { validateAssignment } from './validate-assignment';

async function lockReceivedInvitation(
  tx: Tx,
  userId: string,
  invitationId: string,
): Promise<InvitationDetails> {
  const user = await lockUser(tx, userId);
  const { businessId } = await tx.db
    .selectFrom('invitations')
    .select('businessId')
    .where('id', '=', invitationId)
    .where('recipient', '=', getUserAddress(user))
    .executeTakeFirstOrThrow(() => notFound('invitation'));
  await lockBusiness(tx, businessId);
  return readInvitation(tx, { businessId, invitationId });
}

function requirePending({ status, expiresAt, ownerName }: InvitationDetails, now: Date): void {
  if (status !== 'pending' || expiresAt <= now)
    throw staffRefusal(
      'invitation_ended',
      `This invitation has ended. Ask ${ownerName} to invite you again.`,
    );
}

/** Returns the id of the branch that the user joined. */
export async function acceptInvitation(
  tx: Tx,
  userId: string,
  invitationId: string,
): Promise<string> {
  const invitation = await lockReceivedInvitation(tx, userId, invitationId);
  const { businessId, branchId, role } = invitation;
  if (invitation.status === 'accepted') return branchId;

  requirePending(invitation, tx.now);
  await validateAssignment(tx, { businessId, branchId, userId });
  await insertMembership(tx, { userId, businessId, branchId, role });
  await changeUser(tx, userId, { lastBranchId: branchId });
  await changeInvitation(tx, invitation, { status: 'accepted' });
  return branchId;
}

export async function declineInvitation(
  tx: Tx,
  userId: string,
  invitationId: string,
): Promise<void> {
  const invitation = await lockReceivedInvitation(tx, userId, invitationId);
  if (invitation.status === 'declined') return;

  requirePending(invitation, tx.now);
  await changeInvitation(tx, invitation, { status: 'declined' });
}
