import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { notFound } from '@rumfa/contract/core/refusal';

import type { Reader } from '../../platform/runtime';
import type { BranchRow, BusinessRow } from './tables';

export function readBusiness({ db }: Reader, businessId: string): Promise<BusinessRow> {
  return db
    .selectFrom('businesses')
    .selectAll()
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(() => notFound('business'));
}

export function readBranch({ db }: Reader, branchId: string): Promise<BranchRow> {
  return db
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(() => notFound('branch'));
}

export function listWorkplaces({ db }: Reader, userId: string): Promise<Workplace[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'memberships.businessId')
    .innerJoin('branches', 'branches.businessId', 'businesses.id')
    .select([
      'branches.id as branchId',
      'branches.name as branchName',
      'businesses.id as businessId',
      'businesses.name as businessName',
      'businesses.category',
      'memberships.role',
    ])
    .where('memberships.userId', '=', userId)
    .where('branches.archived', '=', false)
    .where((eb) =>
      eb('memberships.role', '=', 'owner').or('memberships.branchId', '=', eb.ref('branches.id')),
    )
    .orderBy('memberships.createdAt')
    .orderBy('branches.createdAt')
    .execute();
}
