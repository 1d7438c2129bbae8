import { randomUUID } from 'node:crypto';

import type { Contact } from '@rumfa/contract/core/contact';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import type { Assignment, Invitation } from '@rumfa/contract/staff/schemas';

import type { Stack } from '../stack';
import { type Merchant, signIn } from './merchant';

interface Invitee {
  role: Assignment['role'];
  contact: Contact;
}

export function inviteMember(
  { call, businessId, branchId }: Merchant,
  { role, contact }: Invitee,
  id: string = randomUUID(),
): Promise<Invitation> {
  return call(staffEndpoints.invitationCreate, {
    businessId,
    body: { id, branchId, role, contact },
  });
}

/** Invites someone to the branch of `owner`, signs them in and accepts the invitation. */
export async function hire(
  stack: Pick<Stack, 'url' | 'inbox'>,
  owner: Merchant,
  { name, ...invitee }: Invitee & { name: string },
): Promise<Merchant> {
  const invitation = await inviteMember(owner, invitee);
  const person = await signIn(stack, invitee.contact, name);
  const { branchId } = await person.call(staffEndpoints.invitationAccept, {
    invitationId: invitation.id,
  });
  return { ...person, businessId: owner.businessId, branchId };
}
