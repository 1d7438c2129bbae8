import { accountUpdated } from '@rumfa/contract/businesses/events';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { parseAddress } from '@rumfa/contract/identity/contact-address';
import { staffUpdated } from '@rumfa/contract/staff/events';
import { staffRefusal } from '@rumfa/contract/staff/schemas';

import { tellBranch, tellUser } from '../../platform/announce';
import type { Job } from '../../platform/jobs';
import type { Tx } from '../../platform/runtime';
import { lockBusiness } from '../businesses/change-business';
import { findUserId } from '../identity/users';
import { type InvitationDetails, type InvitationKey, readInvitation } from './invitation-queries';
import type { InvitationRow } from './tables';

/** A row holds the recipient's phone number or e-mail address, so it is deleted this long after expiry. */
const RETENTION_MINUTES = 30 * DAY_MINUTES;

export async function announceInvitation(
  tx: Tx,
  { branchId, recipient }: InvitationRow,
): Promise<void> {
  tellBranch(tx, staffUpdated, { branchId });
  const userId = await findUserId(tx, parseAddress(recipient));
  if (userId) tellUser(tx, userId, accountUpdated, {});
}

export async function lockOpenInvitation(tx: Tx, key: InvitationKey): Promise<InvitationDetails> {
  await lockBusiness(tx, key.businessId);
  const invitation = await readInvitation(tx, key);
  if (invitation.status === 'accepted')
    throw staffRefusal('invitation_ended', 'This invitation has already been accepted.');
  return invitation;
}

export async function changeInvitation(
  tx: Tx,
  invitation: InvitationDetails,
  changes: Partial<InvitationRow>,
): Promise<InvitationDetails> {
  await tx.db.updateTable('invitations').set(changes).where('id', '=', invitation.id).execute();
  await announceInvitation(tx, invitation);
  return { ...invitation, ...changes };
}

export async function deleteInvitations(
  tx: Tx,
  filter: { id: string } | { businessId: string } | { recipient: string; branchId?: string },
): Promise<void> {
  const invitations = await tx.db
    .deleteFrom('invitations')
    .where((eb) => eb.and(filter))
    .returningAll()
    .execute();
  for (const invitation of invitations) await announceInvitation(tx, invitation);
}

export async function revokeInvitation(tx: Tx, key: InvitationKey): Promise<void> {
  const { id } = await lockOpenInvitation(tx, key);
  await deleteInvitations(tx, { id });
}

export const deleteOldInvitationJob: Job = {
  name: 'delete-old-invitation',
  due: (db, now) =>
    db
      .selectFrom('invitations')
      .select('id')
      .where('expiresAt', '<=', addMinutes(now, -RETENTION_MINUTES)),
  run: (runtime, id) =>
    runtime.db
      .deleteFrom('invitations')
      .where('id', '=', id)
      .where('expiresAt', '<=', runtime.now())
      .execute(),
};
