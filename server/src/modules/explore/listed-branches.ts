import { type SelectQueryBuilder, sql } from 'kysely';

import type { Tables } from '../../platform/database';
import type { Reader } from '../../platform/runtime';

interface ListedBranch {
  id: string;
  branchName: string;
  businessName: string;
  lat: number;
  lng: number;
}

/** Deleting an account archives its branches, so this also excludes deleted businesses. */
export function selectListedBranches({
  db,
}: Reader): SelectQueryBuilder<Tables, 'branches' | 'businesses', ListedBranch> {
  return db
    .selectFrom('branches')
    .innerJoin('businesses', 'businesses.id', 'branches.businessId')
    .select([
      'branches.id',
      'branches.name as branchName',
      'businesses.name as businessName',
      'lat',
      'lng',
    ])
    .where('archived', '=', sql.lit(false));
}
