import type { Contact } from '@rumfa/contract/core/contact';
import { Refusal } from '@rumfa/contract/core/refusal';
import { type CodeAnswer, identityRefusal } from '@rumfa/contract/identity/schemas';

import { type Runtime, transact } from '../../platform/runtime';
import { keyedDigest, sameSecret } from '../../platform/secrets';

export const MOST_WRONG_TRIES = 5;

export function hashCode(runtime: Runtime, challengeId: string, code: string): string {
  return keyedDigest(runtime.settings.APP_SECRET, `code:${challengeId}:${code}`);
}

const expired = (): Refusal =>
  identityRefusal('code_expired', 'That code has expired. Ask for a new one.');
const exhausted = (): Refusal =>
  identityRefusal('code_expired', 'Too many wrong tries. Ask for a new code.');

/** Uses up a correct code and returns whose it was. */
export async function checkCode(
  runtime: Runtime,
  { challengeId, code }: CodeAnswer,
): Promise<Contact> {
  // A refusal is returned, not thrown, so that the count of wrong tries commits.
  const outcome = await transact(runtime, async ({ db, now }): Promise<Contact | Refusal> => {
    const challenge = await db
      .selectFrom('signInChallenges')
      .selectAll()
      .where('id', '=', challengeId)
      .forUpdate()
      .executeTakeFirst();
    if (!challenge || challenge.expiresAt <= now) return expired();
    if (challenge.wrongTries >= MOST_WRONG_TRIES) return exhausted();

    const given = hashCode(runtime, challengeId, code);
    const match = challenge.codes.findLast(({ hash }) => sameSecret(given, hash));
    if (!match) {
      const wrongTries = challenge.wrongTries + 1;
      await db
        .updateTable('signInChallenges')
        .set({ wrongTries })
        .where('id', '=', challengeId)
        .execute();
      return wrongTries < MOST_WRONG_TRIES
        ? identityRefusal('code_wrong', 'That code is not right. Check it and try again.')
        : exhausted();
    }
    if (new Date(match.expiresAt) <= now) return expired();
    await db.deleteFrom('signInChallenges').where('id', '=', challengeId).execute();
    return challenge.contact;
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
