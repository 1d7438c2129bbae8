import { type DeletionCheck, deletionRefusal } from '@rumfa/contract/account-deletion/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import { getUserAddress } from '@rumfa/contract/identity/contact-address';
import { staffUpdated } from '@rumfa/contract/staff/events';

import { tellBranch } from '../../platform/announce';
import { startJob } from '../../platform/jobs';
import type { Tx } from '../../platform/runtime';
import { lockBranch } from '../businesses/change-branch';
import { changeBusiness } from '../businesses/change-business';
import { endTrading } from '../businesses/end-trading';
import { deleteMemberships } from '../businesses/memberships';
import { listOwnedBusinesses, listWorkplaces } from '../businesses/queries';
import { deleteUser, lockUser } from '../identity/users';
import { deleteBusinessNotifications } from '../notifications/delete-notifications';
import { deleteInvitations } from '../staff/change-invitation';
import { forfeitBalance } from '../wallet/forfeit-balance';
import { lockBalance } from '../wallet/ledger';
import { checkDeletion } from './check-deletion';
import { eraseBusinessJob } from './erase-business';

function requireDeletable(
  { blockers, forfeitKobo }: DeletionCheck,
  confirmedForfeitKobo: number,
): void {
  const [blocker] = blockers;
  if (blocker)
    throw deletionRefusal(
      'deletion_blocked',
      `${blocker.businessName} still has money or work to settle. Settle it before you delete your account.`,
    );
  if (forfeitKobo !== confirmedForfeitKobo)
    throw deletionRefusal(
      'forfeit_unconfirmed',
      `You would give up ${formatNaira(forfeitKobo)}. Confirm that amount to delete your account.`,
    );
}

async function dissolveBusiness(tx: Tx, businessId: string): Promise<void> {
  await forfeitBalance(tx, businessId);
  await deleteInvitations(tx, { businessId });
  await deleteBusinessNotifications(tx, businessId);
  await deleteMemberships(tx, { businessId });
  await changeBusiness(tx, businessId, { eraseAt: tx.now });
  await startJob(tx, eraseBusinessJob, businessId);
}

export async function deleteAccount(
  tx: Tx,
  userId: string,
  confirmedForfeitKobo: number,
): Promise<void> {
  const user = await lockUser(tx, userId);
  const ownedBusinesses = await listOwnedBusinesses(tx, userId);

  // Trading ends before the check, so that no order or payment can arrive after it. A refusal rolls this back.
  for (const { id } of ownedBusinesses) await endTrading(tx, id);
  for (const { branchId } of await listWorkplaces(tx, userId)) {
    // Without the lock, a concurrent payment could fail on inserting a notification for this user.
    await lockBranch(tx, branchId);
    tellBranch(tx, staffUpdated, { branchId });
  }
  for (const { id } of ownedBusinesses) await lockBalance(tx, id);
  requireDeletable(await checkDeletion(tx, ownedBusinesses), confirmedForfeitKobo);

  for (const { id } of ownedBusinesses) await dissolveBusiness(tx, id);
  await deleteInvitations(tx, { recipient: getUserAddress(user) });
  await deleteUser(tx, user);
}
