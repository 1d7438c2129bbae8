import { z } from 'zod';

import { defineEndpoints } from '../core/endpoint';
import { acknowledged, id } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import {
  assignmentSchema,
  INVITATION_VALIDITY_DAYS,
  invitationSchema,
  MAX_OPEN_INVITATIONS,
  memberSchema,
  newInvitationSchema,
} from './schemas';

export const staffEndpoints = defineEndpoints({
  memberList: {
    method: 'GET',
    path: '/businesses/:businessId/members',
    access: 'staff',
    summary: 'List the managers and staff of all branches',
    query: pageQuery,
    response: pageOf(memberSchema),
  },
  memberUpdate: {
    method: 'PATCH',
    path: '/businesses/:businessId/members/:memberId',
    access: 'staff',
    summary: "Change a member's role or branch",
    body: assignmentSchema.partial(),
    response: memberSchema,
  },
  memberRemove: {
    method: 'DELETE',
    path: '/businesses/:businessId/members/:memberId',
    access: 'staff',
    summary: 'Remove a member from a branch',
    response: acknowledged,
  },
  invitationList: {
    method: 'GET',
    path: '/businesses/:businessId/invitations',
    access: 'staff',
    summary: `List the invitations not yet accepted, of which there are at most ${MAX_OPEN_INVITATIONS}`,
    response: z.object({ invitations: z.array(invitationSchema) }),
  },
  invitationCreate: {
    method: 'POST',
    path: '/businesses/:businessId/invitations',
    access: 'staff',
    summary: 'Invite someone to a branch by SMS or e-mail',
    body: newInvitationSchema,
    response: invitationSchema,
  },
  invitationResend: {
    method: 'POST',
    path: '/businesses/:businessId/invitations/:invitationId/resend',
    access: 'staff',
    summary: `Send an invitation again and make it valid for ${INVITATION_VALIDITY_DAYS} days from now`,
    response: invitationSchema,
  },
  invitationRevoke: {
    method: 'DELETE',
    path: '/businesses/:businessId/invitations/:invitationId',
    access: 'staff',
    summary: 'Revoke an invitation',
    response: acknowledged,
  },
  invitationAccept: {
    method: 'POST',
    path: '/me/invitations/:invitationId/accept',
    access: 'user',
    summary: "Accept an invitation sent to the user's phone or e-mail address",
    response: z.object({ branchId: id }),
  },
  invitationDecline: {
    method: 'POST',
    path: '/me/invitations/:invitationId/decline',
    access: 'user',
    summary: 'Decline an invitation',
    response: acknowledged,
  },
});
