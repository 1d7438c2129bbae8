import { addressOf } from '@rumfa/contract/core/contact';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { payoutEndpoints } from '@rumfa/contract/payouts/endpoints';
import { addBankAccount, requestPayout } from '@rumfa/dev/actors/payouts';
import { expect, test } from 'vitest';

import { newOwner } from '../support/shop';
import { createFundedShop } from '../support/wallet';
import { outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();

function resolveAccount({ call, businessId }, accountNumber: string) {
  return call(payoutEndpoints.bankAccountResolve, {
    businessId,
    body: { bankCode: '999992', accountNumber },
  });
}

async function listBankNames() {
  const owner = await newOwner(stack);
  return (await owner.call(payoutEndpoints.bankList, owner)).banks.map(({ name }) => name);
}

test("the bank list joins all of Paystack's pages in name order", async () => {
  const names = await listBankNames();
  expect([...names.slice(0, 2), names.at(-1)]).toEqual([
    'Access Bank',
    'ALAT by WEMA',
    'Zenith Bank',
  ]);
});

test.each([
  ['repeats a code', 'Zenith Bank Plc'],
  ['is inactive', 'Heritage Bank'],
  ['is deleted', 'Enterprise Bank'],
  ['accepts no transfers', 'Mainstreet Bank'],
])('a bank that %s is not listed', async (_, bankName) => {
  expect(await listBankNames()).not.toContain(bankName);
});

test("a phone number used as an account number resolves to its holder's name", async () => {
  expect(await resolveAccount(await newOwner(stack), '8030000006')).toEqual({
    accountName: 'HAUWA BELLO',
  });
});

test('an account that the bank does not know cannot be saved', async () => {
  await expect(
    addBankAccount(await newOwner(stack), { accountNumber: '0123450000' }),
  ).rejects.toMatchObject({ code: 'account_not_found' });
});

test('an outage is not reported as an unknown account', async () => {
  const owner = await newOwner(stack);
  stack.paystack.outage = 'down';
  await expect(resolveAccount(owner, '0123456789')).rejects.toMatchObject({
    code: 'provider_unreachable',
  });
});

test('name lookups are limited to 30 an hour', async () => {
  const owner = await newOwner(stack);
  const outcomes = await outcomesOf(
    Array.from({ length: 31 }, () => resolveAccount(owner, '0123456789')),
  );
  expect(outcomes.filter((outcome) => outcome !== 'ok')).toEqual(['too_many_requests']);
});

test('an account saved twice at once is stored once', async () => {
  const owner = await newOwner(stack);
  const [first, second] = await Promise.all([addBankAccount(owner), addBankAccount(owner)]);
  expect(second).toEqual(first);
  expect(await owner.call(payoutEndpoints.bankAccountList, owner)).toEqual({ accounts: [first] });
});

test('signing in counts as a code for 14 minutes', async () => {
  const owner = await newOwner(stack);
  stack.clock.advance(14);
  expect(await addBankAccount(owner)).toMatchObject({ accountNumber: '0123456789' });
});

test('a new account needs a code 15 minutes after sign-in', async () => {
  const owner = await newOwner(stack);
  stack.clock.advance(15);
  await expect(addBankAccount(owner)).rejects.toMatchObject({ code: 'code_required' });
});

test('a confirmed code allows a new account again', async () => {
  const owner = await newOwner(stack);
  stack.clock.advance(60);
  const { challengeId } = await owner.call(identityEndpoints.codeRequest, { body: owner.contact });
  const code = stack.inbox.latestCode(addressOf(owner.contact));
  await owner.call(identityEndpoints.codeConfirm, { body: { challengeId, code } });
  expect(await addBankAccount(owner)).toMatchObject({ bankName: 'Guaranty Trust Bank' });
});

test('a removed account cannot receive a payout', async () => {
  const shop = await createFundedShop(stack);
  await shop.call(payoutEndpoints.bankAccountDelete, shop);
  const body = { id: crypto.randomUUID(), bankAccountId: shop.bankAccountId, amountKobo: 100_000 };
  await expect(shop.call(payoutEndpoints.payoutCreate, { ...shop, body })).rejects.toMatchObject({
    status: 404,
  });
});

test("another business's account cannot receive a payout", async () => {
  const { id: bankAccountId } = await addBankAccount(await newOwner(stack));
  const shop = await createFundedShop(stack);
  await expect(requestPayout(shop, 100_000, { bankAccountId })).rejects.toMatchObject({
    status: 404,
  });
});
