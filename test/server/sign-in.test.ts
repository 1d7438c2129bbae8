import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import { signIn } from '@rumfa/dev/actors/merchant';
import { apiClient } from '@rumfa/dev/api-client';
import { expect, test } from 'vitest';

import { newContact } from '../support/shop';
import { listenAs, outcomesOf, serverForTests } from './harness';

const stack = await serverForTests();
const stranger = apiClient(stack.url);
const { codeRequest, codeResend, codeVerify, sessionEnd } = identityEndpoints;

async function askForCode(contact = newContact()) {
  const { challengeId } = await stranger(codeRequest, { body: contact });
  return { contact, challengeId, code: stack.inbox.latestCode(contact.phone) };
}
const verify = ({ challengeId, code }) => stranger(codeVerify, { body: { challengeId, code } });
const guessWrongly = (challenge) =>
  verify({ ...challenge, code: challenge.code === '000000' ? '000001' : '000000' });

test('every spelling of a phone number is one user with one rate limit', async () => {
  const spellings = [
    '0803 000 0001',
    '2348030000001',
    '+234 0803 000 0001',
    '803-000-0001',
    '+2348030000001',
  ];
  const userIds = new Set();
  for (const phone of spellings) userIds.add((await signIn(stack, { phone })).userId);
  expect(userIds.size).toBe(1);
  await expect(stranger(codeRequest, { body: { phone: '08030000001' } })).rejects.toMatchObject({
    status: 429,
    message: expect.stringMatching(/Try again in \d+ minutes/),
  });
});

test('an e-mail address is trimmed and lower-cased, and its code goes by SMTP', async () => {
  const first = await signIn(stack, { email: '  Ada@Example.COM ' });
  const second = await signIn(stack, { email: 'ada@example.com' });
  expect(second.userId).toBe(first.userId);
  expect(stack.inbox.sentTo('ada@example.com').map(({ channel }) => channel)).toEqual([
    'mail',
    'mail',
  ]);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const challenge = await askForCode();
  expect(await outcomesOf([verify(challenge), verify(challenge)])).toEqual(['code_expired', 'ok']);
});

test('a code expires after ten minutes', async () => {
  const challenge = await askForCode();
  stack.clock.advance(10);
  await expect(verify(challenge)).rejects.toMatchObject({ code: 'code_expired' });
});

test('five wrong tries end a challenge, and a resend starts a new one', async () => {
  const challenge = await askForCode();
  const outcomes = await outcomesOf(Array.from({ length: 8 }, () => guessWrongly(challenge)));
  expect(outcomes.filter((code) => code === 'code_wrong')).toHaveLength(4);
  await expect(verify(challenge)).rejects.toMatchObject({ code: 'code_expired' });

  const { challengeId } = await stranger(codeResend, { body: challenge });
  const code = stack.inbox.latestCode(challenge.contact.phone);
  await expect(verify({ challengeId, code })).resolves.toHaveProperty('token');
});

test("a stranger's guesses do not spoil the owner's code", async () => {
  const owners = await askForCode();
  const strangers = await askForCode(owners.contact);
  await outcomesOf(Array.from({ length: 5 }, () => guessWrongly(strangers)));
  await expect(verify(owners)).resolves.toHaveProperty('token');
});

test('a resend leaves the first code good', async () => {
  const first = await askForCode();
  const { challengeId } = await stranger(codeResend, { body: first });
  await expect(verify({ challengeId, code: first.code })).resolves.toHaveProperty('token');
});

test('a number outside the allowed countries gets no SMS', async () => {
  await expect(
    stranger(codeRequest, { body: { phone: '+44 20 7946 0000' } }),
  ).rejects.toMatchObject({ code: 'sms_unavailable' });
  expect(stack.inbox.sentTo('+442079460000')).toEqual([]);
});

test('texts go out again after the SMS link drops', async () => {
  await askForCode();
  stack.smpp.dropLinks();
  await expect.poll(() => askForCode()).toHaveProperty('code');
});

test('neither codes nor tokens are stored as given', async () => {
  const { db } = stack.server.runtime;
  const challenge = await askForCode();
  const stored = await db
    .selectFrom('signInChallenges')
    .select('codes')
    .where('id', '=', challenge.challengeId)
    .execute();
  expect(JSON.stringify(stored)).not.toContain(challenge.code);
  const { token } = await verify(challenge);
  expect(JSON.stringify(await db.selectFrom('sessions').selectAll().execute())).not.toContain(
    token,
  );
});

test('signing out everywhere ends other sessions and their sockets', async () => {
  const contact = newContact();
  const [phone, tablet] = [await signIn(stack, contact), await signIn(stack, contact)];
  const { socket } = await listenAs(stack, tablet.token);
  await phone.call(sessionEnd, { body: { everywhere: true } });
  await expect(tablet.call(businessEndpoints.accountDetail, {})).rejects.toMatchObject({
    status: 401,
  });
  await expect.poll(() => socket.connected).toBe(false);
});

test('an idle session expires, and one in use does not', async () => {
  const [idle, busy] = [await signIn(stack, newContact()), await signIn(stack, newContact())];
  stack.clock.advance(60 * DAY_MINUTES);
  await busy.call(businessEndpoints.accountDetail, {});
  stack.clock.advance(60 * DAY_MINUTES);
  await expect(busy.call(businessEndpoints.accountDetail, {})).resolves.toHaveProperty('user');
  await expect(idle.call(businessEndpoints.accountDetail, {})).rejects.toMatchObject({
    status: 401,
  });
});

test("a new code confirms the user's session", async () => {
  const { call, contact, userId } = await signIn(stack, newContact());
  stack.clock.advance(60);
  await call(identityEndpoints.codeConfirm, { body: await askForCode(contact) });

  const sessions = await stack.server.runtime.db
    .selectFrom('sessions')
    .select('codeEnteredAt')
    .where('userId', '=', userId)
    .execute();
  expect(sessions).toEqual([{ codeEnteredAt: stack.clock.now() }]);
});

test("a code sent to another phone does not confirm the user's session", async () => {
  const { call } = await signIn(stack, newContact());

  await expect(
    call(identityEndpoints.codeConfirm, { body: await askForCode() }),
  ).rejects.toMatchObject({ code: 'code_wrong' });
});

test.each(['signInChallenges', 'sessions'] as const)('expired %s are deleted', async (table) => {
  const { contact } = await signIn(stack, newContact());
  await askForCode(contact);
  await stack.passTime(365 * DAY_MINUTES);

  expect(await stack.server.runtime.db.selectFrom(table).select('id').execute()).toEqual([]);
});
