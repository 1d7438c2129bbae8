import { randomUUID } from 'node:crypto';

import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import type { NewBusiness } from '@rumfa/contract/businesses/schemas';
import { addressOf, type Contact, contactSchema } from '@rumfa/contract/core/contact';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { openingEndpoints } from '@rumfa/contract/opening/endpoints';

import { apiClient, type Call } from '../api-client';
import type { Inbox } from '../stand-ins/inbox';

export interface Person {
  userId: string;
  contact: Contact;
  token: string;
  call: Call;
}

/** A person at work in one branch. */
export interface Merchant extends Person {
  businessId: string;
  branchId: string;
}

/** Signs in as anyone does: asks for a code and reads it from the mail or SMS stand-in. */
export async function signIn(
  { url, inbox, headers }: { url: string; inbox: Inbox; headers?: Record<string, string> },
  typed: Contact,
  name?: string,
): Promise<Person> {
  const contact = contactSchema.parse(typed);
  const stranger = apiClient(url, null, headers);
  const { challengeId } = await stranger(identityEndpoints.codeRequest, { body: typed });
  const code = inbox.latestCode(addressOf(contact));
  const { token, user } = await stranger(identityEndpoints.codeVerify, {
    body: { challengeId, code },
  });
  const call = apiClient(url, token, headers);
  if (name) await call(identityEndpoints.userRename, { body: { name } });
  return { userId: user.id, contact, token, call };
}

export async function foundBusiness(
  owner: Person,
  details: Partial<NewBusiness> = {},
): Promise<Merchant> {
  const { business, branch } = await owner.call(businessEndpoints.businessCreate, {
    body: {
      id: randomUUID(),
      name: 'Ata Kitchen',
      category: 'restaurant',
      description: 'Smoky party jollof, soups and grills, cooked fresh every day.',
      phone: '0803 555 0100',
      location: {
        address: '14 Admiralty Way',
        area: 'Lekki Phase 1, Lagos',
        lat: 6.448,
        lng: 3.472,
      },
      ...details,
    },
  });
  return { ...owner, businessId: business.id, branchId: branch.id };
}

export async function openForOrders({ call, branchId }: Merchant): Promise<void> {
  const { readinessItems } = await call(businessEndpoints.branchDetail, { branchId });
  await call(openingEndpoints.branchOpen, {
    branchId,
    body: { tickedIds: readinessItems.map(({ id }) => id) },
  });
}
