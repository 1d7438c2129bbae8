import { randomUUID } from 'node:crypto';

import { branchEndpoints } from '@rumfa/contract/branches/endpoints';
import type { NewBranch } from '@rumfa/contract/branches/schemas';
import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import type { DayHours } from '@rumfa/contract/businesses/hours';
import {
  type BranchProfile,
  type BusinessProfile,
  getBranchProfile,
} from '@rumfa/contract/businesses/profile';
import type { Branch, Business } from '@rumfa/contract/businesses/schemas';

import type { Merchant } from './merchant';

/** Returns `owner` at the new branch. */
export async function addBranch(
  owner: Merchant,
  details: Partial<NewBranch> = {},
): Promise<Merchant> {
  const branch = await owner.call(branchEndpoints.branchCreate, {
    businessId: owner.businessId,
    body: {
      id: randomUUID(),
      name: 'Ikeja GRA',
      phone: '0803 555 0101',
      location: { address: '45 Isaac John Street', area: 'Ikeja, Lagos', lat: 6.583, lng: 3.359 },
      ...details,
    },
  });
  return { ...owner, branchId: branch.id };
}

export async function updateBranch(
  { call, branchId }: Merchant,
  changes: Partial<BranchProfile>,
): Promise<Branch> {
  const expected = getBranchProfile(await call(businessEndpoints.branchDetail, { branchId }));
  return call(businessEndpoints.branchUpdate, { branchId, body: { changes, expected } });
}

export async function updateBusiness(
  { call, businessId }: Merchant,
  changes: Partial<BusinessProfile>,
): Promise<Business> {
  const expected = await call(businessEndpoints.businessDetail, { businessId });
  return call(businessEndpoints.businessUpdate, { businessId, body: { changes, expected } });
}

export function createWeeklyHours(open: string, close: string): DayHours[] {
  return Array.from({ length: 7 }, () => ({ open, close, closed: false }));
}
