import { addressOf } from '@rumfa/contract/core/contact';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { idTaken } from '@rumfa/contract/core/refusal';
import { parseAddress } from '@rumfa/contract/identity/contact-address';
import {
  INVITATION_VALIDITY_DAYS,
  MAX_OPEN_INVITATIONS,
  type NewInvitation,
  staffRefusal,
} from '@rumfa/contract/staff/schemas';

import type { BusinessMember } from '../../platform/callers';
import { type Runtime, transact, type Tx } from '../../platform/runtime';
import { lockTradingBusiness } from '../businesses/change-business';
import { findUserId } from '../identity/users';
import {
  announceInvitation,
  changeInvitation,
  deleteInvitations,
  lockOpenInvitation,
} from './change-invitation';
import {
  findInvitation,
  type InvitationDetails,
  listOpenInvitations,
  readInvitation,
} from './invitation-queries';
import { consumeInvitationQuota, sendInvitation } from './send-invitation';
import { validateAssignment } from './validate-assignment';

function getExpiryTime(now: Date): Date {
  return addMinutes(now, INVITATION_VALIDITY_DAYS * DAY_MINUTES);
}

/** Replaces an expired or declined invitation to the same recipient and branch. */
async function insertInvitation(
  tx: Tx,
  businessId: string,
  { id, contact, branchId, role }: NewInvitation,
): Promise<void> {
  await validateAssignment(tx, { businessId, branchId, userId: await findUserId(tx, contact) });
  const recipient = addressOf(contact);
  const openInvitations = await listOpenInvitations(tx, businessId);
  const previous = openInvitations.find(
    (invitation) => invitation.recipient === recipient && invitation.branchId === branchId,
  );
  if (previous?.status === 'pending' && previous.expiresAt > tx.now)
    throw staffRefusal(
      'already_invited',
      `You have already invited this person to ${previous.branchName}.`,
    );
  if (previous) {
    await deleteInvitations(tx, { id: previous.id });
  } else if (openInvitations.length >= MAX_OPEN_INVITATIONS) {
    throw staffRefusal(
      'invitation_limit',
      `You have ${MAX_OPEN_INVITATIONS} invitations that no one has accepted. Revoke some first.`,
    );
  }

  const invitation = await tx.db
    .insertInto('invitations')
    .values({
      id,
      businessId,
      branchId,
      role,
      recipient,
      expiresAt: getExpiryTime(tx.now),
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(idTaken);
  await announceInvitation(tx, invitation);
}

export async function createInvitation(
  runtime: Runtime,
  { businessId, userId }: BusinessMember,
  newInvitation: NewInvitation,
): Promise<InvitationDetails> {
  const key = { businessId, invitationId: newInvitation.id };
  const existingInvitation = await findInvitation(runtime, key);
  if (existingInvitation) return existingInvitation;

  await consumeInvitationQuota(runtime, userId, newInvitation.contact);
  const isInserted = await transact(runtime, async (tx) => {
    await lockTradingBusiness(tx, businessId);
    // A concurrent request with the same id may have committed before the lock was granted.
    if (await findInvitation(tx, key)) return false;
    await insertInvitation(tx, businessId, newInvitation);
    return true;
  });
  const invitation = await readInvitation(runtime, key);
  return isInserted ? sendInvitation(runtime, invitation) : invitation;
}

export async function resendInvitation(
  runtime: Runtime,
  { businessId, userId }: BusinessMember,
  invitationId: string,
): Promise<InvitationDetails> {
  const key = { businessId, invitationId };
  const contact = parseAddress((await readInvitation(runtime, key)).recipient);
  await consumeInvitationQuota(runtime, userId, contact);
  const renewedInvitation = await transact(runtime, async (tx) => {
    const invitation = await lockOpenInvitation(tx, key);
    await validateAssignment(tx, { ...invitation, userId: await findUserId(tx, contact) });
    return changeInvitation(tx, invitation, {
      status: 'pending',
      sentAt: null,
      expiresAt: getExpiryTime(tx.now),
    });
  });
  return sendInvitation(runtime, renewedInvitation);
}
