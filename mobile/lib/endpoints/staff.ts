import { staffEndpoints } from '@rumfa/contract/staff/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useMemberList = definePagedQuery(staffEndpoints.memberList, ['staff', 'branch']);
export const useMemberUpdate = defineMutation(staffEndpoints.memberUpdate, ['staff']);
export const useMemberRemove = defineMutation(staffEndpoints.memberRemove, ['staff']);
export const useInvitationList = defineQuery(staffEndpoints.invitationList, ['staff', 'branch']);
export const useInvitationCreate = defineMutation(staffEndpoints.invitationCreate, ['staff']);
export const useInvitationResend = defineMutation(staffEndpoints.invitationResend, ['staff']);
export const useInvitationRevoke = defineMutation(staffEndpoints.invitationRevoke, ['staff']);
export const useInvitationAccept = defineMutation(staffEndpoints.invitationAccept, ['account']);
export const useInvitationDecline = defineMutation(staffEndpoints.invitationDecline, ['account']);
