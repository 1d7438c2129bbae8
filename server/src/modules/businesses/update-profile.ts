import { branchUpdated } from '@rumfa/contract/businesses/events';
import { recomputeClosingTime } from '@rumfa/contract/businesses/hours';
import {
  type BranchProfile,
  type BusinessProfile,
  getBranchProfile,
  type ProfileUpdate,
} from '@rumfa/contract/businesses/profile';
import { refusal } from '@rumfa/contract/core/refusal';
import { can } from '@rumfa/contract/core/roles';
import { isEqual } from 'es-toolkit';

import { tellBranch, tellMarketplace } from '../../platform/announce';
import type { BranchMember, BusinessMember } from '../../platform/callers';
import { json } from '../../platform/database';
import type { Tx } from '../../platform/runtime';
import { setMediaUses } from '../media/media-uses';
import { changeBranch, lockBranch } from './change-branch';
import { changeBusiness, lockBusiness } from './change-business';
import { listBranches } from './queries';
import type { BranchRow, BusinessRow } from './tables';

/** A field that already has its new value is not a conflict, so a repeated request succeeds. */
function applyUpdate<Profile extends object>(
  current: Profile,
  { changes, expected }: ProfileUpdate<Profile>,
): Profile {
  const changedFields = Object.keys(changes) as (keyof Profile)[];
  const hasConflict = changedFields.some(
    (field) =>
      !isEqual(current[field], expected[field]) && !isEqual(current[field], changes[field]),
  );
  if (hasConflict)
    throw refusal('changed_meanwhile', 'Someone else changed this while you were editing it.');
  return { ...current, ...changes };
}

export async function updateBusinessProfile(
  tx: Tx,
  caller: BusinessMember,
  update: ProfileUpdate<BusinessProfile>,
): Promise<BusinessRow> {
  const { id, name, category, description, logoUrl } = await lockBusiness(tx, caller.businessId);
  const profile = applyUpdate({ name, category, description, logoUrl }, update);
  await setMediaUses(tx, caller, 'business', [
    { id, urls: profile.logoUrl ? [profile.logoUrl] : [] },
  ]);
  for (const branch of await listBranches(tx, id)) {
    tellBranch(tx, branchUpdated, { branchId: branch.id });
    tellMarketplace(tx, branchUpdated, { branchId: branch.id });
  }
  return changeBusiness(tx, id, profile);
}

export async function updateBranchProfile(
  tx: Tx,
  caller: BranchMember,
  update: ProfileUpdate<BranchProfile>,
): Promise<BranchRow> {
  const branch = await lockBranch(tx, caller.branchId);
  const { location, hours, exceptions, readinessItems, ...details } = applyUpdate(
    getBranchProfile(branch),
    update,
  );
  if (details.name !== branch.name && !can(caller.role, 'branches'))
    throw refusal('not_allowed', 'Only the owner can rename a branch.');
  await setMediaUses(tx, caller, 'branch', [{ id: branch.id, urls: details.photos }]);
  return changeBranch(tx, branch.id, {
    ...details,
    ...location,
    hours: json(hours),
    exceptions: json(exceptions),
    readinessItems: json(readinessItems),
    closesAt:
      branch.status === 'open' ? recomputeClosingTime(branch, { hours, exceptions }, tx.now) : null,
  });
}
