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

export function listOwnedBusinesses({ db }: Reader, ownerId: string): Promise<BusinessRow[]> {
  return db
    .selectFrom('businesses')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute();
}

export function readBranch({ db }: Reader, branchId: string): Promise<BranchRow> {
  return db
    .selectFrom('branches')
    .selectAll()
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow(() => notFound('branch'));
}

/** Includes archived branches. */
export function listBranches({ db }: Reader, businessId: string): Promise<BranchRow[]> {
  return db
    .selectFrom('branches')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** The owner of a closed business keeps its archived branches, to reach the wallet and records. */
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
    .where((eb) =>
      eb.or([
        eb('branches.archived', '=', false),
        eb('memberships.role', '=', 'owner').and('businesses.closedAt', 'is not', null),
      ]),
    )
    .where((eb) =>
      eb('memberships.role', '=', 'owner').or('memberships.branchId', '=', eb.ref('branches.id')),
    )
    .orderBy('memberships.createdAt')
    .orderBy('branches.createdAt')
    .execute();
}
