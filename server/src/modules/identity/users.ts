import type { Reader, Tx } from '../../platform/runtime';
import type { UserRow } from './tables';

export function readUser({ db }: Reader, userId: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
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
    .executeTakeFirstOrThrow();
}
