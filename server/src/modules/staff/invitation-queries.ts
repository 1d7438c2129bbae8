import { notFound } from '@rumfa/contract/core/refusal';
import type { SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../platform/database';
import type { Reader } from '../../platform/runtime';
import type { InvitationRow } from './tables';

const MAX_RECEIVED_INVITATIONS = 20;

export interface InvitationDetails extends InvitationRow {
  branchName: string;
  businessName: string;
  logoUrl: string | null;
  ownerName: string;
}

export interface InvitationKey {
  businessId: string;
  invitationId: string;
}

function selectInvitations({
  db,
}: Reader): SelectQueryBuilder<
  Tables,
  'invitations' | 'branches' | 'businesses' | 'users',
  InvitationDetails
> {
  return db
    .selectFrom('invitations')
    .innerJoin('branches', 'branches.id', 'invitations.branchId')
    .innerJoin('businesses', 'businesses.id', 'invitations.businessId')
    .innerJoin('users', 'users.id', 'businesses.ownerId')
    .selectAll('invitations')
    .select([
      'branches.name as branchName',
      'businesses.name as businessName',
      'businesses.logoUrl',
      'users.name as ownerName',
    ])
    .orderBy('invitations.createdAt', 'desc');
}

export function findInvitation(
  reader: Reader,
  { businessId, invitationId }: InvitationKey,
): Promise<InvitationDetails | undefined> {
  return selectInvitations(reader)
    .where('invitations.businessId', '=', businessId)
    .where('invitations.id', '=', invitationId)
    .executeTakeFirst();
}

export async function readInvitation(
  reader: Reader,
  key: InvitationKey,
): Promise<InvitationDetails> {
  const invitation = await findInvitation(reader, key);
  if (!invitation) throw notFound('invitation');
  return invitation;
}

/** Includes expired and declined invitations, which the owner can resend. */
export function listOpenInvitations(
  reader: Reader,
  businessId: string,
): Promise<InvitationDetails[]> {
  return selectInvitations(reader)
    .where('invitations.businessId', '=', businessId)
    .where('invitations.status', '<>', 'accepted')
    .execute();
}

export function listReceivedInvitations(
  reader: Reader,
  recipient: string,
  now: Date,
): Promise<InvitationDetails[]> {
  return selectInvitations(reader)
    .where('invitations.recipient', '=', recipient)
    .where('invitations.status', '=', 'pending')
    .where('invitations.expiresAt', '>', now)
    .where('branches.archived', '=', false)
    .limit(MAX_RECEIVED_INVITATIONS)
    .execute();
}
