import { expect, test } from '@jest/globals';
import { accountDeletionEndpoints } from '@rumfa/contract/account-deletion/endpoints';
import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { branchUpdated } from '@rumfa/contract/businesses/events';
import { addMinutes } from '@rumfa/contract/core/lagos-time';
import { refusal } from '@rumfa/contract/core/refusal';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { staffEndpoints } from '@rumfa/contract/staff/endpoints';
import { screen } from '@testing-library/react-native';

import {
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { ACCOUNT, BRANCH, NOW, WORKPLACE } from './support/workplace-fixtures';

const ASSIGNMENT = { role: 'staff', branchId: BRANCH.id, branchName: BRANCH.name } as const;
const MEMBER = {
  ...ASSIGNMENT,
  id: 'member-1',
  name: 'Sade Coker',
  phone: '+2348030000003',
  email: null,
  branchArchived: false,
  createdAt: NOW.toISOString(),
};
const INVITATION = {
  ...ASSIGNMENT,
  id: 'invitation-1',
  recipient: 'musa@example.com',
  status: 'pending',
  sentAt: NOW.toISOString(),
  expiresAt: addMinutes(NOW, 60).toISOString(),
} as const;
const DELETION_CHECK = {
  ownedBusinessNames: ['Ata Kitchen'],
  blockers: [],
  forfeitKobo: 0,
  debtKobo: 0,
};

function createBusinessPorts(workplace = {}) {
  const ports = createWorkplacePorts(workplace);
  const { backend } = ports;
  backend.setResponse(businessEndpoints.businessDetail, {
    id: WORKPLACE.businessId,
    name: WORKPLACE.businessName,
    category: 'restaurant',
    description: 'Smoky party jollof.',
    logoUrl: null,
    qrSlug: 'ata-kitchen',
    createdAt: NOW.toISOString(),
  });
  backend.setResponse(businessEndpoints.branchUpdate, BRANCH);
  backend.setResponse(branchEndpoints.branchList, { branches: [BRANCH] });
  backend.setResponse(staffEndpoints.memberList, { items: [MEMBER], nextCursor: null });
  backend.setResponse(staffEndpoints.invitationList, { invitations: [INVITATION] });
  backend.setResponse(accountDeletionEndpoints.accountDeletionCheck, DELETION_CHECK);
  return ports;
}

async function changePhoneOnServer(ports, phone: string) {
  ports.backend.setResponse(businessEndpoints.branchDetail, { ...BRANCH, phone });
  await emitSocketEvent(ports, branchUpdated, { branchId: BRANCH.id });
}

test.each([
  ['/profile', 'Every day: 08:00–22:00'],
  ['/profile/details', 'Logo'],
  ['/profile/photos', 'Branch photos'],
  ['/profile/holidays', 'No holidays planned'],
  ['/profile/address', 'Street and landmark'],
  ['/branches', '14 Admiralty Way, Lekki Phase 1, Lagos'],
  ['/branches/new', 'Branch name'],
  [`/branches/${BRANCH.id}`, 'Archive this branch'],
  ['/staff', 'musa@example.com'],
  ['/staff/invite', 'Send invitation'],
  ['/account/new-business', 'Your first branch'],
])('%s shows "%s"', async (url, expectedText) => {
  await renderApp(url, createBusinessPorts());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the branch list marks a paused branch as paused', async () => {
  const ports = createBusinessPorts();
  ports.backend.setResponse(branchEndpoints.branchList, {
    branches: [{ ...BRANCH, status: 'open', pauseReason: 'missed_orders' }],
  });
  await renderApp('/branches', ports);

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test("a manager's profile page has no link to the business details", async () => {
  await renderApp('/profile', createBusinessPorts({ role: 'manager' }));

  expect(await screen.findByText('Opening hours')).toBeOnTheScreen();
  expect(screen.queryByText('Business details')).not.toBeOnTheScreen();
});

test('a 24-hour day can be copied to all days', async () => {
  const ports = createBusinessPorts();
  await renderApp('/profile/hours', ports);
  await pressControl(/^Monday/);
  await pressControl('Open 24 hours', 'switch');
  await pressControl('Copy to all days');
  await pressControl('Save changes');

  expect(ports.backend.getRequests(businessEndpoints.branchUpdate)).toMatchObject([
    {
      body: { changes: { hours: Array(7).fill({ open: '00:00', close: '00:00', closed: false }) } },
    },
  ]);
});

test('reordered checklist items keep their ids', async () => {
  const ports = createBusinessPorts();
  await renderApp('/profile/checklist', ports);
  await pressControl('Add a check');
  await typeText('Check 2', 'Generator fuelled');
  await pressControl('Move check 2 up');
  await pressControl('Save changes');

  expect(ports.backend.getRequests(businessEndpoints.branchUpdate)).toMatchObject([
    {
      body: {
        changes: { readinessItems: [{ label: 'Generator fuelled' }, ...BRANCH.readinessItems] },
      },
    },
  ]);
});

test('an invalid WhatsApp number shows how to write one', async () => {
  await renderApp('/profile/contacts', createBusinessPorts());
  await typeText('WhatsApp (optional)', '12');
  await pressControl('Save changes');

  expect(screen.getByText('Enter a phone number such as 0803 123 4567.')).toBeOnTheScreen();
});

test("an untouched editor shows another person's change", async () => {
  const ports = createBusinessPorts();
  await renderApp('/profile/contacts', ports);
  await changePhoneOnServer(ports, '+2348035550222');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0803 555 0222');
});

test('an editor sends only the fields that the user changed', async () => {
  const ports = createBusinessPorts();
  await renderApp('/profile/contacts', ports);
  await typeText('E-mail (optional)', 'hello@example.com');
  await changePhoneOnServer(ports, '+2348035550222');
  await pressControl('Save changes');

  expect(ports.backend.getRequests(businessEndpoints.branchUpdate)).toEqual([
    {
      branchId: BRANCH.id,
      body: { changes: { email: 'hello@example.com' }, expected: { email: '' } },
    },
  ]);
});

test("after a conflict the user can load the other person's version", async () => {
  const ports = createBusinessPorts();
  ports.backend.setResponse(businessEndpoints.branchUpdate, () => {
    throw refusal('changed_meanwhile', 'Someone else changed this.');
  });
  await renderApp('/profile/contacts', ports);
  await typeText('Phone', '0803 555 0111');
  ports.backend.setResponse(businessEndpoints.branchDetail, { ...BRANCH, phone: '+2348035550222' });
  await pressControl('Save changes');
  await pressControl('Load their version');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0803 555 0222');
});

test("changing a member's role sends only the role", async () => {
  const ports = createBusinessPorts();
  await renderApp('/staff', ports);
  await pressControl(/Sade Coker/);
  await pressControl(/^Manager/, 'radio');
  await pressControl('Save changes');

  expect(ports.backend.getRequests(staffEndpoints.memberUpdate)).toEqual([
    { businessId: WORKPLACE.businessId, memberId: MEMBER.id, body: { role: 'manager' } },
  ]);
});

test('declining the only invitation leads to Create Business', async () => {
  const ports = createBusinessPorts();
  const account = { ...ACCOUNT, workplaces: [] };
  ports.backend.setResponse(businessEndpoints.accountDetail, {
    ...account,
    invitations: [
      { ...INVITATION, businessName: 'Ata Kitchen', ownerName: 'Ada Obi', logoUrl: null },
    ],
  });
  ports.backend.setResponse(staffEndpoints.invitationDecline, { ok: true });
  await renderApp('/', ports);
  await pressControl('Decline Ata Kitchen');
  ports.backend.setResponse(businessEndpoints.accountDetail, account);
  await pressControl('Decline invitation');

  expect(await screen.findByText('Create your business')).toBeOnTheScreen();
});

test('signing out everywhere ends all sessions and returns to sign-in', async () => {
  const ports = createBusinessPorts();
  ports.backend.setResponse(identityEndpoints.sessionEnd, { ok: true });
  await renderApp('/account', ports);
  await pressControl(/^Sign out everywhere/);
  await pressControl('Sign out all phones');

  expect(ports.backend.getRequests(identityEndpoints.sessionEnd)).toContainEqual({
    body: { everywhere: true },
  });
  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});

test('a balance under ₦1,000 links to the closing payout', async () => {
  const ports = createBusinessPorts();
  ports.backend.setResponse(accountDeletionEndpoints.accountDeletionCheck, {
    ...DELETION_CHECK,
    blockers: [{ ...WORKPLACE, kind: 'balance', quantity: 47_500, branch: null }],
  });
  const view = await renderApp('/account/delete', ports);
  await pressControl(/₦475.00 in the wallet/);

  expect(view.getPathnameWithParams()).toBe('/payouts/new?closing=1');
});

test('deletion stays disabled until a balance under ₦100 is given up', async () => {
  const ports = createBusinessPorts();
  ports.backend.setResponse(accountDeletionEndpoints.accountDeletionCheck, {
    ...DELETION_CHECK,
    forfeitKobo: 9500,
  });
  await renderApp('/account/delete', ports);
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await pressControl(/I give up the ₦95.00/, 'checkbox');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});
