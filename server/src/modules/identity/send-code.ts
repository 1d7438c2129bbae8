import { randomInt, randomUUID } from 'node:crypto';

import { addressOf, type Contact } from '@rumfa/contract/core/contact';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { CODE_LENGTH, CODE_LIFE_MINUTES, identityRefusal } from '@rumfa/contract/identity/schemas';
import { sql } from 'kysely';

import { json } from '../../platform/database';
import { getIpKey, type RateLimit } from '../../platform/rate-limit';
import type { Runtime } from '../../platform/runtime';
import { hashCode, MOST_WRONG_TRIES } from './check-code';
import { requireReachable, sendMessage } from './send-message';

const PER_CONTACT_AND_IP: RateLimit = { name: 'code-contact-ip', times: 5, perMinutes: 15 };
// Below the contact's own daily limit, so that one stranger cannot use all of it up.
const PER_CONTACT_AND_IP_DAILY: RateLimit = {
  name: 'code-contact-ip-day',
  times: 15,
  perMinutes: DAY_MINUTES,
};
const PER_CONTACT: RateLimit = { name: 'code-contact', times: 30, perMinutes: DAY_MINUTES };
// Loose, because a carrier puts thousands of phones behind one address.
const PER_IP: RateLimit = { name: 'code-ip', times: 300, perMinutes: 60 };

/** Sends a new code and returns the id of the challenge that it answers. */
export async function sendCode(
  runtime: Runtime,
  contact: Contact,
  ip: string,
  challengeId: string = randomUUID(),
): Promise<string> {
  requireReachable(runtime, contact);
  const address = addressOf(contact);
  const ipKey = getIpKey(ip);
  await runtime.limiter.spend(PER_IP, ipKey);
  await runtime.limiter.spend(PER_CONTACT_AND_IP, `${address} ${ipKey}`);
  await runtime.limiter.spend(PER_CONTACT_AND_IP_DAILY, `${address} ${ipKey}`);
  await runtime.limiter.spend(PER_CONTACT, address);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMinutes(runtime.now(), CODE_LIFE_MINUTES);
  const codes = [
    { hash: hashCode(runtime, challengeId, code), expiresAt: expiresAt.toISOString() },
  ];
  await runtime.db
    .insertInto('signInChallenges')
    .values({ id: challengeId, contact: json(contact), codes: json(codes), expiresAt })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ codes: sql`sign_in_challenges.codes || excluded.codes`, expiresAt }),
    )
    .execute();

  await sendMessage(runtime, contact, {
    subject: 'Your Rumfa code',
    text: `${code} is your Rumfa code. It lasts ${CODE_LIFE_MINUTES} minutes. Do not share it with anyone.`,
  });
  return challengeId;
}

/** Adds a code to the challenge, or starts a new challenge when its tries are used up. */
export async function resendCode(
  runtime: Runtime,
  challengeId: string,
  ip: string,
): Promise<string> {
  const challenge = await runtime.db
    .selectFrom('signInChallenges')
    .select(['contact', 'wrongTries'])
    .where('id', '=', challengeId)
    .executeTakeFirst();
  if (!challenge) throw identityRefusal('code_expired', 'Go back and ask for a new code.');
  const usable = challenge.wrongTries < MOST_WRONG_TRIES;
  return sendCode(runtime, challenge.contact, ip, usable ? challengeId : undefined);
}
