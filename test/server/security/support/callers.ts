import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { foundBusiness, type Merchant, signIn } from '@rumfa/dev/actors/merchant';
import { addBranch } from '@rumfa/dev/actors/profile';
import { hire } from '@rumfa/dev/actors/team';
import { LOCAL_SECRETS } from '@rumfa/dev/local-settings';
import type { Stack } from '@rumfa/dev/stack';

import { newContact, newMember, newOwner } from '../../../support/shop';
import { START } from '../../harness';
import type { PopulatedBranch } from './populate';

async function createRevokedToken(stack: Stack, { contact }: Merchant): Promise<string> {
  const { call, token } = await signIn(stack, contact);
  await call(identityEndpoints.sessionEnd, { body: { everywhere: false } });
  return token;
}

async function createExpiredToken(stack: Stack, { contact }: Merchant): Promise<string> {
  stack.clock.freezeAt(addMinutes(START, -90 * DAY_MINUTES));
  const { token } = await signIn(stack, contact);
  stack.clock.freezeAt(START);
  return token;
}

async function createRemovedManagerToken(stack: Stack, owner: Merchant): Promise<string> {
  const { call, businessId } = owner;
  const contact = newContact();
  const { token } = await hire(stack, owner, { role: 'manager', name: 'Bola Ige', contact });
  const { items } = await call(staffEndpoints.memberList, { businessId, query: {} });
  const memberId = items.find(({ phone }) => phone === contact.phone)!.id;
  await call(staffEndpoints.memberRemove, { businessId, memberId });
  return token;
}

/** A user who is staff at the branch of `owner`, manages another branch and owns another business. */
async function createMultiRoleToken(
  stack: Stack,
  owner: Merchant,
  ownerAtOtherBranch: Merchant,
): Promise<string> {
  const user = await newMember(stack, ownerAtOtherBranch, 'manager');
  await foundBusiness(user);
  await hire(stack, owner, { role: 'staff', name: 'Efe Ovie', contact: user.contact });
  return user.token;
}

/** The bearer token of each kind of caller, named by their relation to `branch`. */
export async function createCallerTokens(stack: Stack, branch: PopulatedBranch) {
  const ownerAtOtherBranch = await addBranch(branch.owner);
  return {
    owner: branch.owner.token,
    manager: branch.manager.token,
    staff: branch.staff.token,
    staffWithOtherRoles: await createMultiRoleToken(stack, branch.owner, ownerAtOtherBranch),
    otherBranchManager: (await newMember(stack, ownerAtOtherBranch, 'manager')).token,
    otherBusinessOwner: (await newOwner(stack)).token,
    removedManager: await createRemovedManagerToken(stack, branch.owner),
    marketplace: LOCAL_SECRETS.MARKETPLACE_API_KEY,
    noToken: null,
    revokedToken: await createRevokedToken(stack, branch.owner),
    expiredToken: await createExpiredToken(stack, branch.owner),
  };
}

export type CallerName = keyof Awaited<ReturnType<typeof createCallerTokens>>;
