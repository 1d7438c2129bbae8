import { notFound } from '@rumfa/contract/core/refusal';
import { getBranchPath } from '@rumfa/contract/public-pages/paths';

import type { Reader, Runtime } from '../../platform/runtime';
import { readBranch, readBusiness } from '../businesses/queries';
import type { BranchRow, BusinessRow } from '../businesses/tables';
import { assertTakesPayments } from '../collections/create-collection';
import { branchParams, businessParams, parsePathParams } from './path-params';

/** A branch with its business. `path` is the path of the branch's public page. */
export interface Storefront {
  business: BusinessRow;
  branch: BranchRow;
  path: string;
}

export async function readStorefront(reader: Reader, branchId: string): Promise<Storefront> {
  const branch = await readBranch(reader, branchId);
  const business = await readBusiness(reader, branch.businessId);
  return { business, branch, path: getBranchPath(business.qrSlug, branchId) };
}

export function resolveBusiness({ db }: Reader, pathParams: unknown): Promise<BusinessRow> {
  const { qrSlug } = parsePathParams(businessParams, pathParams);
  return db
    .selectFrom('businesses')
    .selectAll()
    .where('qrSlug', '=', qrSlug)
    .executeTakeFirstOrThrow(() => notFound('business'));
}

/** Throws when the branch is archived or does not belong to the business of `qrSlug`. */
export async function resolveStorefront(reader: Reader, pathParams: unknown): Promise<Storefront> {
  const { qrSlug, branchId } = parsePathParams(branchParams, pathParams);
  const storefront = await readStorefront(reader, branchId);
  if (storefront.business.qrSlug !== qrSlug) throw notFound('branch');
  assertTakesPayments(storefront.branch);
  return storefront;
}

export async function readPageLink(runtime: Runtime, branchId: string): Promise<{ url: string }> {
  const { branch, path } = await readStorefront(runtime, branchId);
  assertTakesPayments(branch);
  return { url: runtime.settings.PUBLIC_URL + path };
}
