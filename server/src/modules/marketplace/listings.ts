import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { tradingState } from '@rumfa/contract/opening/rules';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Tables } from '../../platform/database';
import { mapPage, paginate } from '../../platform/paging';
import type { Runtime } from '../../platform/runtime';
import type { BranchRow, BusinessRow } from '../businesses/tables';

type ListedBranch = BranchRow &
  Pick<BusinessRow, 'category' | 'description' | 'logoUrl'> & { businessName: string };
type Listing = ListedBranch & { takingOrders: boolean };

function listedBranches({
  db,
}: Runtime): SelectQueryBuilder<Tables, 'branches' | 'businesses', ListedBranch> {
  return db
    .selectFrom('branches')
    .innerJoin('businesses', 'businesses.id', 'branches.businessId')
    .selectAll('branches')
    .select(['businesses.name as businessName', 'category', 'description', 'logoUrl'])
    .where('archived', '=', sql.lit(false));
}

function toListing(branch: ListedBranch, now: Date): Listing {
  return { ...branch, takingOrders: tradingState(branch, now) === 'open' };
}

export async function listListings(runtime: Runtime, query: PageQuery): Promise<Paged<Listing>> {
  const page = await paginate(listedBranches(runtime), query, {
    by: { 'branches.createdAt': instant, 'branches.id': id },
    direction: 'asc',
  });
  return mapPage(page, (branch) => toListing(branch, runtime.now()));
}

export async function readListing(runtime: Runtime, branchId: string): Promise<Listing> {
  const branch = await listedBranches(runtime)
    .where('branches.id', '=', branchId)
    .executeTakeFirstOrThrow(() => notFound('branch'));
  return toListing(branch, runtime.now());
}

export async function assertBranchIsListed({ db }: Runtime, branchId: string): Promise<void> {
  await db
    .selectFrom('branches')
    .select('id')
    .where('id', '=', branchId)
    .where('archived', '=', false)
    .executeTakeFirstOrThrow(() => notFound('branch'));
}
