import { randomUUID } from 'node:crypto';

import type { Contact } from '@rumfa/contract/core/contact';

import type { Stack } from '../stack';
import { type Merchant, signIn } from './merchant';

/** Signs someone in and puts them to work in the branch where `owner` is. */
export async function hire(
  stack: Stack,
  { businessId, branchId }: Merchant,
  { role, contact, name }: { role: 'manager' | 'staff'; contact: Contact; name: string },
): Promise<Merchant> {
  const person = await signIn(stack, contact, name);
  await stack.server.runtime.db
    .insertInto('memberships')
    .values({
      id: randomUUID(),
      userId: person.userId,
      businessId,
      branchId,
      role,
      createdAt: stack.clock.now(),
    })
    .execute();
  return { ...person, businessId, branchId };
}
