import { id, instant } from '@rumfa/contract/core/fields';
import type { Paged, PageQuery } from '@rumfa/contract/core/paging';
import { notFound } from '@rumfa/contract/core/refusal';
import { tradingState } from '@rumfa/contract/opening/rules';
import type { ProductQuery } from '@rumfa/contract/products/endpoints';
import type { Product } from '@rumfa/contract/products/schemas';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Tables } from '../../platform/database';
import { mapPage, paginate } from '../../platform/paging';
import type { Runtime } from '../../platform/runtime';
import type { BranchRow, BusinessRow } from '../businesses/tables';
import { listProducts } from '../products/queries';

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

/** An archived branch matches no products, so only an empty page needs the branch looked up. */
export async function listListingProducts(
  runtime: Runtime,
  branchId: string,
  query: ProductQuery,
): Promise<Paged<Product>> {
  const listedBranchId = sql<string>`(select id from branches where id = ${branchId} and not archived)`;
  const page = await listProducts(runtime, listedBranchId, query);
  if (page.items.length === 0) await readListing(runtime, branchId);
  return page;
}
