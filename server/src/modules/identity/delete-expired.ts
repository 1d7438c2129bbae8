import { addMinutes, DAY_MINUTES } from '@rumfa/contract/core/lagos-time';

import type { Job } from '../../platform/jobs';

/** A challenge outlives its codes by this long, so that the user can still ask for a resend. */
const RETENTION_MINUTES = DAY_MINUTES;

function defineDeletionJob(name: string, table: 'signInChallenges' | 'sessions'): Job {
  return {
    name,
    due: (db, now) =>
      db
        .selectFrom(table)
        .select('id')
        .where('expiresAt', '<=', addMinutes(now, -RETENTION_MINUTES)),
    run: (runtime, id) =>
      runtime.db
        .deleteFrom(table)
        .where('id', '=', id)
        .where('expiresAt', '<=', runtime.now())
        .execute(),
  };
}

export const deleteExpiredChallengeJob = defineDeletionJob(
  'delete-expired-challenge',
  'signInChallenges',
);
export const deleteExpiredSessionJob = defineDeletionJob('delete-expired-session', 'sessions');
