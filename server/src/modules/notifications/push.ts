import type { Runtime, Tx } from '../../platform/runtime';
import { newToken } from '../../platform/secrets';
import type { PushMessage } from '../../ports/messaging';

/** A session has one token, which is deleted with it. */
export async function issueDeviceToken(tx: Tx, sessionId: string): Promise<string> {
  const { token } = await tx.db
    .insertInto('deviceTokens')
    .values({ sessionId, token: newToken() })
    // The no-op update makes RETURNING yield the existing row.
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ sessionId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}

/** Pushes each notification to its user's signed-in devices. Without a push sender it runs no query. */
export async function pushNotifications(
  { db, ports, now }: Runtime,
  notifications: { id: string; userId: string }[],
  content: Omit<PushMessage, 'id'>,
): Promise<void> {
  const { push } = ports;
  if (!push || notifications.length === 0) return;
  const userIds = notifications.map(({ userId }) => userId);
  const devices = await db
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'deviceTokens.sessionId')
    .select(['userId', 'token'])
    .where('userId', 'in', userIds)
    .where('expiresAt', '>', now())
    .execute();
  await Promise.all(
    notifications.map(async ({ id, userId }) => {
      const tokens = devices.filter((device) => device.userId === userId).map(({ token }) => token);
      if (tokens.length > 0) await push.send(tokens, { id, ...content });
    }),
  );
}
