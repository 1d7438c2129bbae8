import { businessEndpoints } from '@rumfa/contract/businesses/endpoints';
import { getUserAddress } from '@rumfa/contract/identity/contact-address';
import { staffEndpoints as endpoints } from '@rumfa/contract/staff/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { listWorkplaces } from '../businesses/queries';
import { readUser } from '../identity/users';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { deleteOldInvitationJob, revokeInvitation } from './change-invitation';
import { createInvitation, resendInvitation } from './create-invitation';
import { listOpenInvitations, listReceivedInvitations } from './invitation-queries';
import { listMembers, removeMember, updateMember } from './members';

/** `mailbox` is `Name <address>` or a bare address. */
function extractEmailAddress(mailbox: string): string {
  return /<([^>]+)>/.exec(mailbox)?.[1] ?? mailbox;
}

export const staff: Module = {
  routes: [
    route(businessEndpoints.accountDetail, async ({ caller }, runtime) => {
      const user = await readUser(runtime, caller.userId);
      // In this order, an invitation accepted between the two reads appears in at least one list.
      const invitations = await listReceivedInvitations(
        runtime,
        getUserAddress(user),
        runtime.now(),
      );
      const workplaces = await listWorkplaces(runtime, user.id);
      const supportEmail = extractEmailAddress(runtime.settings.MAIL_FROM);
      return { user, lastBranchId: user.lastBranchId, workplaces, invitations, supportEmail };
    }),
    route(endpoints.memberList, ({ caller, query }, runtime) =>
      listMembers(runtime, caller.businessId, query),
    ),
    changeRoute(endpoints.memberUpdate, ({ params, body }, tx) => updateMember(tx, params, body)),
    changeRoute(endpoints.memberRemove, async ({ params }, tx) => {
      await removeMember(tx, params);
      return OK;
    }),
    route(endpoints.invitationList, async ({ caller }, runtime) => ({
      invitations: await listOpenInvitations(runtime, caller.businessId),
    })),
    route(endpoints.invitationCreate, ({ caller, body }, runtime) =>
      createInvitation(runtime, caller, body),
    ),
    route(endpoints.invitationResend, ({ caller, params }, runtime) =>
      resendInvitation(runtime, caller, params.invitationId),
    ),
    changeRoute(endpoints.invitationRevoke, async ({ params }, tx) => {
      await revokeInvitation(tx, params);
      return OK;
    }),
    changeRoute(endpoints.invitationAccept, async ({ caller, params }, tx) => ({
      branchId: await acceptInvitation(tx, caller.userId, params.invitationId),
    })),
    changeRoute(endpoints.invitationDecline, async ({ caller, params }, tx) => {
      await declineInvitation(tx, caller.userId, params.invitationId);
      return OK;
    }),
  ],
  jobs: [deleteOldInvitationJob],
};
