import { randomUUID } from 'node:crypto';

import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { accountUpdated, branchUpdated } from '@rumfa/contract/businesses/events';
import { accessChanged } from '@rumfa/contract/core/events';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { openForOrders, signIn } from '@rumfa/dev/actors/merchant';
import { addBranch } from '@rumfa/dev/actors/profile';
import { hire, inviteMember } from '@rumfa/dev/actors/team';
import { ProviderFault } from '@rumfa/server/ports/provider-fault';
import { describe, expect, test, vi } from 'vitest';

import { newContact, newMember, newOwner } from '../support/shop';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

function readAccount({ call }) {
  return call(businessEndpoints.accountDetail, {});
}

async function listMembers({ call, businessId }) {
  return (await call(staffEndpoints.memberList, { businessId, query: {} })).items;
}

async function listInvitations({ call, businessId }) {
  return (await call(staffEndpoints.invitationList, { businessId })).invitations;
}

async function setUpInvitation() {
  const owner = await newOwner(stack);
  const contact = newContact();
  const { id: invitationId } = await inviteMember(owner, { role: 'manager', contact });
  const invitee = await signIn(stack, contact, 'Musa Garba');
  return { owner, invitee, contact, key: { businessId: owner.businessId, invitationId } };
}

async function setUpManager() {
  const owner = await newOwner(stack);
  const manager = await newMember(stack, owner, 'manager');
  const [{ id: memberId }] = await listMembers(owner);
  return { owner, manager, key: { businessId: owner.businessId, memberId } };
}

describe('inviting', () => {
  test.each([
    [{ phone: '0809 111 0001' }, '+2348091110001'],
    [{ email: ' Musa@Example.com ' }, 'musa@example.com'],
  ])('an invitation to %o is sent to %s', async (contact, address) => {
    await inviteMember(await newOwner(stack), { role: 'manager', contact });

    expect(stack.inbox.sentTo(address)).toMatchObject([
      { text: expect.stringContaining('Ata Kitchen, Lekki Phase 1, as manager') },
    ]);
  });

  test('a repeated request sends one message', async () => {
    const owner = await newOwner(stack);
    const invitee = { role: 'staff', contact: newContact() } as const;
    const id = randomUUID();
    await Promise.all([inviteMember(owner, invitee, id), inviteMember(owner, invitee, id)]);

    expect(stack.inbox.sentTo(invitee.contact.phone)).toHaveLength(1);
  });

  test('an invitation is kept and marked as unsent when its message fails', async () => {
    const owner = await newOwner(stack);
    vi.spyOn(stack.server.runtime.ports.mailer, 'send').mockRejectedValueOnce(
      new ProviderFault('the mail server', 'connection refused'),
    );
    await inviteMember(owner, { role: 'staff', contact: { email: 'unsent@example.com' } });

    expect(await listInvitations(owner)).toMatchObject([{ status: 'pending', sentAt: null }]);
  });

  test('a number outside the SMS countries is refused', async () => {
    await expect(
      inviteMember(await newOwner(stack), { role: 'staff', contact: { phone: '+442079460114' } }),
    ).rejects.toMatchObject({ code: 'sms_unavailable' });
  });

  test('a person cannot hold two invitations to one branch', async () => {
    const { owner, contact } = await setUpInvitation();

    await expect(inviteMember(owner, { role: 'staff', contact })).rejects.toMatchObject({
      code: 'already_invited',
    });
  });

  test('a new invitation replaces a declined one', async () => {
    const { owner, invitee, contact, key } = await setUpInvitation();
    await invitee.call(staffEndpoints.invitationDecline, key);
    await inviteMember(owner, { role: 'staff', contact });

    expect(await listInvitations(owner)).toMatchObject([{ role: 'staff', status: 'pending' }]);
  });

  test('owners cannot invite themselves', async () => {
    const owner = await newOwner(stack);

    await expect(
      inviteMember(owner, { role: 'staff', contact: owner.contact }),
    ).rejects.toMatchObject({ code: 'already_member' });
  });

  test("an invitation cannot name another business's branch", async () => {
    const { branchId } = await newOwner(stack);

    await expect(
      inviteMember(
        { ...(await newOwner(stack)), branchId },
        { role: 'staff', contact: newContact() },
      ),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('a sixth message to one person in a day is refused', async () => {
    const { owner, key } = await setUpInvitation();
    const resends = Array.from({ length: 5 }, () =>
      owner.call(staffEndpoints.invitationResend, key),
    );

    expect(await outcomesOf(resends)).toEqual(['ok', 'ok', 'ok', 'ok', 'too_many_requests']);
  });

  test("an invitation reaches a signed-in user's open socket", async () => {
    const invitee = await newOwner(stack);
    const listener = await listenAs(stack, invitee.token);
    await inviteMember(await newOwner(stack), { role: 'staff', contact: invitee.contact });

    await expect.poll(() => listener.heard(accountUpdated.name)).not.toHaveLength(0);
  });
});

describe('answering an invitation', () => {
  test('the invitee sees the invitation after sign-in', async () => {
    const { invitee } = await setUpInvitation();

    expect(await readAccount(invitee)).toMatchObject({
      workplaces: [],
      invitations: [{ businessName: 'Ata Kitchen', ownerName: 'Ada Obi', role: 'manager' }],
    });
  });

  test('accepting twice gives one membership', async () => {
    const { owner, invitee, key } = await setUpInvitation();
    await Promise.all([
      invitee.call(staffEndpoints.invitationAccept, key),
      invitee.call(staffEndpoints.invitationAccept, key),
    ]);

    expect(await readAccount(invitee)).toMatchObject({
      workplaces: [{ branchId: owner.branchId, role: 'manager' }],
      invitations: [],
    });
  });

  test('the owner sees that an invitation was declined', async () => {
    const { owner, invitee, key } = await setUpInvitation();
    await invitee.call(staffEndpoints.invitationDecline, key);

    expect(await listInvitations(owner)).toMatchObject([{ status: 'declined' }]);
  });

  test('only the recipient can accept', async () => {
    const { key } = await setUpInvitation();
    const otherUser = await signIn(stack, newContact());

    await expect(otherUser.call(staffEndpoints.invitationAccept, key)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a revoked invitation cannot be accepted', async () => {
    const { owner, invitee, key } = await setUpInvitation();
    await owner.call(staffEndpoints.invitationRevoke, key);

    await expect(invitee.call(staffEndpoints.invitationAccept, key)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('an invitation to an archived branch cannot be accepted', async () => {
    const { owner, invitee, key } = await setUpInvitation();
    await addBranch(owner);
    await owner.call(branchEndpoints.branchArchive, { branchId: owner.branchId });

    await expect(invitee.call(staffEndpoints.invitationAccept, key)).rejects.toMatchObject({
      code: 'branch_archived',
    });
  });

  test('an invitation expires after 7 days', async () => {
    const { invitee, key } = await setUpInvitation();
    stack.clock.advance(7 * DAY_MINUTES);

    await expect(invitee.call(staffEndpoints.invitationAccept, key)).rejects.toMatchObject({
      code: 'invitation_ended',
    });
    expect((await readAccount(invitee)).invitations).toEqual([]);
  });

  test('resending renews an expired invitation', async () => {
    const { owner, invitee, key } = await setUpInvitation();
    stack.clock.advance(8 * DAY_MINUTES);
    await owner.call(staffEndpoints.invitationResend, key);

    expect(await invitee.call(staffEndpoints.invitationAccept, key)).toEqual({
      branchId: owner.branchId,
    });
  });

  test('an invitation is deleted 30 days after it expires', async () => {
    const { owner } = await setUpInvitation();
    await stack.passTime(37 * DAY_MINUTES);

    expect(await listInvitations(owner)).toEqual([]);
  });

  test('one person can work in several businesses', async () => {
    const { contact } = await newOwner(stack);
    const member = await hire(stack, await newOwner(stack), {
      role: 'staff',
      contact,
      name: 'Ada Obi',
    });

    expect((await readAccount(member)).workplaces.map(({ role }) => role).sort()).toEqual([
      'owner',
      'staff',
    ]);
  });
});

describe('changing a member', () => {
  test("a demoted manager loses a manager's permissions at once", async () => {
    const { owner, manager, key } = await setUpManager();
    await owner.call(staffEndpoints.memberUpdate, { ...key, body: { role: 'staff' } });

    await expect(openForOrders(manager)).rejects.toMatchObject({ code: 'not_allowed' });
  });

  test("a moved member's open socket receives only the new branch's events", async () => {
    const { owner, manager, key } = await setUpManager();
    const secondBranch = await addBranch(owner);
    const listener = await listenAs(stack, manager.token);
    await owner.call(staffEndpoints.memberUpdate, {
      ...key,
      body: { branchId: secondBranch.branchId },
    });
    await expect.poll(() => listener.heard(accessChanged.name)).toHaveLength(2);
    await openForOrders(owner);
    await openForOrders(secondBranch);

    await expect
      .poll(() => listener.heard(branchUpdated.name))
      .toEqual([{ branchId: secondBranch.branchId }]);
  });

  test("a member cannot be moved to another business's branch", async () => {
    const { owner, key } = await setUpManager();
    const { branchId } = await newOwner(stack);

    await expect(
      owner.call(staffEndpoints.memberUpdate, { ...key, body: { branchId } }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('a member cannot be moved to a branch in which they already work', async () => {
    const { owner, manager, key } = await setUpManager();
    const { branchId } = await hire(stack, await addBranch(owner), {
      role: 'staff',
      contact: manager.contact,
      name: 'Musa Garba',
    });

    await expect(
      owner.call(staffEndpoints.memberUpdate, { ...key, body: { branchId } }),
    ).rejects.toMatchObject({ code: 'already_member' });
  });

  test("a removed member's open socket stops receiving the branch's events", async () => {
    const { owner, manager, key } = await setUpManager();
    const otherEmployer = await newOwner(stack);
    await hire(stack, otherEmployer, {
      role: 'staff',
      contact: manager.contact,
      name: 'Musa Garba',
    });
    const listener = await listenAs(stack, manager.token);
    await owner.call(staffEndpoints.memberRemove, key);
    await expect.poll(() => listener.heard(accessChanged.name)).toHaveLength(2);
    await openForOrders(owner);
    await openForOrders(otherEmployer);

    await expect
      .poll(() => listener.heard(branchUpdated.name))
      .toEqual([{ branchId: otherEmployer.branchId }]);
  });

  test('a removed member cannot return by accepting the old invitation again', async () => {
    const { owner, invitee, key } = await setUpInvitation();
    await invitee.call(staffEndpoints.invitationAccept, key);
    const [{ id: memberId }] = await listMembers(owner);
    await owner.call(staffEndpoints.memberRemove, { businessId: owner.businessId, memberId });
    await invitee.call(staffEndpoints.invitationAccept, key);

    expect((await readAccount(invitee)).workplaces).toEqual([]);
  });

  test("an owner cannot remove another business's member", async () => {
    const { key } = await setUpManager();
    const { call, businessId } = await newOwner(stack);

    await expect(call(staffEndpoints.memberRemove, { ...key, businessId })).rejects.toMatchObject({
      status: 404,
    });
  });
});
