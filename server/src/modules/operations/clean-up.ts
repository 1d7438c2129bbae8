import { lagosDate, lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { kebabCase } from 'es-toolkit';
import { sql } from 'kysely';

import type { Tables } from '../../platform/database';
import type { Job } from '../../platform/jobs';

const BATCH_SIZE = 5000;

interface RetentionRule {
  table: keyof Tables;
  /** It needs an index, because every sweep reads its minimum. */
  column: string;
  /** Rows whose `column` is below the cutoff are deleted. */
  getCutoff(now: Date): Date | number;
}

/** The cutoff moves only at Lagos midnight, so each table is cleaned once a night. */
function getMidnightBefore(now: Date, dayCount: number): Date {
  return lagosInstant(shiftDate(lagosDate(now), -dayCount));
}

/** PostgreSQL stamps these rows, so their cutoff follows the system clock. */
const getDeduplicationCutoff = (): Date => getMidnightBefore(new Date(), 7);

const RETENTION_RULES: RetentionRule[] = [
  { table: 'sessions', column: 'expiresAt', getCutoff: (now) => getMidnightBefore(now, 1) },
  { table: 'signInChallenges', column: 'expiresAt', getCutoff: (now) => getMidnightBefore(now, 1) },
  { table: 'notifications', column: 'createdAt', getCutoff: (now) => getMidnightBefore(now, 365) },
  { table: 'reelViews', column: 'createdAt', getCutoff: getDeduplicationCutoff },
  { table: 'adImpressions', column: 'createdAt', getCutoff: getDeduplicationCutoff },
  { table: 'productImports', column: 'createdAt', getCutoff: getDeduplicationCutoff },
  // rate-limiter-flexible writes milliseconds of the system clock.
  {
    table: 'rateLimits',
    column: 'expire',
    getCutoff: () => getMidnightBefore(new Date(), 0).getTime(),
  },
];

/** A run deletes one batch. The table stays due until no expired row is left. */
function createCleanUpJob(rule: RetentionRule): Job {
  const table = sql.table(rule.table);
  const column = sql.ref(rule.column);
  return {
    name: `clean-up-${kebabCase(rule.table)}`,
    due: (_db, now) =>
      sql`(select 'expired'::text as id from ${table} having min(${column}) < ${rule.getCutoff(now)})`,
    run: ({ db, now }) =>
      sql`
        delete from ${table} where ctid = any(array(
          select ctid from ${table} where ${column} < ${rule.getCutoff(now())}
          order by ${column} limit ${sql.lit(BATCH_SIZE)}
        ))`.execute(db),
  };
}

export const cleanUpJobs = RETENTION_RULES.map(createCleanUpJob);
