import { randomUUID } from 'node:crypto';

import { addressOf, type Contact } from '@rumfa/contract/core/contact';
import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';
import { getUserAddress } from '@rumfa/contract/identity/contact-address';
import { identityRefusal } from '@rumfa/contract/identity/schemas';

import type { SignedInUser } from '../../platform/callers';
import type { Runtime, Tx } from '../../platform/runtime';
import { digest, newToken } from '../../platform/secrets';
import { recheckAccess } from '../../platform/sockets';
import type { UserRow } from './tables';
import { readUser } from './users';

const SESSION_MINUTES = 90 * DAY_MINUTES;

/** Signs in the owner of a proven contact, signing them up if they are new. */
export async function startSession(
  tx: Tx,
  contact: Contact,
): Promise<{ token: string; user: UserRow }> {
  const user = await tx.db
    .insertInto('users')
    .values({ id: randomUUID(), ...contact, createdAt: tx.now })
    .onConflict((conflict) =>
      conflict.column('phone' in contact ? 'phone' : 'email').doUpdateSet(contact),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  const token = newToken();
  await tx.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      userId: user.id,
      tokenHash: digest(token),
      codeEnteredAt: tx.now,
      expiresAt: addMinutes(tx.now, SESSION_MINUTES),
    })
    .execute();
  return { token, user };
}

/** Records that the caller has just entered a code, provided that `verifiedContact` is their own. */
export async function confirmSession(
  runtime: Runtime,
  caller: SignedInUser,
  verifiedContact: Contact,
): Promise<void> {
  const user = await readUser(runtime, caller.userId);
  if (addressOf(verifiedContact) !== getUserAddress(user))
    throw identityRefusal('code_wrong', 'That code was sent to someone else. Ask for a new one.');
  await runtime.db
    .updateTable('sessions')
    .set({ codeEnteredAt: runtime.now() })
    .where('id', '=', caller.sessionId)
    .execute();
}

/** A session in use is renewed at half its life, so that no one is signed out in mid-service. */
export async function renewIfAging(
  runtime: Runtime,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  if (expiresAt > addMinutes(runtime.now(), SESSION_MINUTES / 2)) return;
  await runtime.db
    .updateTable('sessions')
    .set({ expiresAt: addMinutes(runtime.now(), SESSION_MINUTES) })
    .where('id', '=', sessionId)
    .execute();
}

export async function endSessions(
  tx: Tx,
  caller: SignedInUser,
  everywhere: boolean,
): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', caller.userId)
    .$if(!everywhere, (sessions) => sessions.where('id', '=', caller.sessionId))
    .execute();
  recheckAccess(tx, caller.userId);
}
