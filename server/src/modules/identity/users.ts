import type { Contact } from '@rumfa/contract/core/contact';
import { type Refusal, refusal } from '@rumfa/contract/core/refusal';
import { getUserAddress, parseAddress } from '@rumfa/contract/identity/contact-address';

import type { Reader, Tx } from '../../platform/runtime';
import { recheckAccess } from '../../platform/sockets';
import type { UserRow } from './tables';

function createDeletedUserRefusal(): Refusal {
  return refusal('signed_out', 'This account has been deleted.');
}

export function readUser({ db }: Reader, userId: string): Promise<UserRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedUserRefusal);
}

/** Serialises a user's new memberships with the deletion of the account. Take it before any business lock. */
export function lockUser(tx: Tx, userId: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedUserRefusal);
}

export async function findUserId({ db }: Reader, contact: Contact): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and(contact))
    .executeTakeFirst();
  return user?.id;
}

export function changeUser(
  tx: Tx,
  userId: string,
  changes: Partial<Pick<UserRow, 'name' | 'lastBranchId'>>,
): Promise<UserRow> {
  return tx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(createDeletedUserRefusal);
}

/** Foreign keys cascade the deletion to sessions, memberships, notifications and device tokens. */
export async function deleteUser(tx: Tx, user: UserRow): Promise<void> {
  const contact = parseAddress(getUserAddress(user));
  await tx.db.deleteFrom('signInChallenges').where('contact', '=', contact).execute();
  await tx.db.deleteFrom('users').where('id', '=', user.id).execute();
  recheckAccess(tx, user.id);
}
