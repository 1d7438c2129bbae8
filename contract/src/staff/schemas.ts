import { z } from 'zod';

import { contactSchema } from '../core/contact';
import { id, instant } from '../core/fields';
import { defineRefusals } from '../core/refusal';
import { type Role, roleSchema } from '../core/roles';

export const INVITATION_VALIDITY_DAYS = 7;
export const MAX_OPEN_INVITATIONS = 50;

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  staff: 'Staff',
};

export const assignmentSchema = z.object({ role: roleSchema.exclude(['owner']), branchId: id });
export type Assignment = z.infer<typeof assignmentSchema>;

export const memberSchema = z.object({
  id: id.describe("The membership's id"),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  ...assignmentSchema.shape,
  branchName: z.string(),
  branchArchived: z.boolean(),
  createdAt: instant,
});
export type Member = z.input<typeof memberSchema>;

export const newInvitationSchema = assignmentSchema.extend({ id, contact: contactSchema });
export type NewInvitation = z.infer<typeof newInvitationSchema>;

export const invitationSchema = z.object({
  id,
  recipient: z.string().describe('A phone number in E.164, or an e-mail address'),
  ...assignmentSchema.shape,
  branchName: z.string(),
  status: z.enum(['pending', 'accepted', 'declined']),
  sentAt: instant.nullable().describe('Null when the SMS or e-mail could not be sent'),
  expiresAt: instant,
});
export type Invitation = z.input<typeof invitationSchema>;

export const receivedInvitationSchema = invitationSchema
  .pick({ id: true, role: true, branchName: true, expiresAt: true })
  .extend({ businessName: z.string(), logoUrl: z.string().nullable(), ownerName: z.string() });
export type ReceivedInvitation = z.input<typeof receivedInvitationSchema>;

export const staffRefusal = defineRefusals({
  already_member: 409,
  already_invited: 409,
  invitation_limit: 409,
  invitation_ended: 409,
  branch_archived: 409,
});
