import { identityEndpoints } from '@rumfa/contract/identity/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { defineQuery } from '@/lib/store/define-query';

export const useSignInOptions = defineQuery(identityEndpoints.signInOptions, [], {
  offlinePriority: 'none',
});
export const useCodeRequest = defineMutation(identityEndpoints.codeRequest, []);
export const useCodeResend = defineMutation(identityEndpoints.codeResend, []);
export const useCodeVerify = defineMutation(identityEndpoints.codeVerify, []);
export const useCodeConfirm = defineMutation(identityEndpoints.codeConfirm, []);
export const useSessionEnd = defineMutation(identityEndpoints.sessionEnd, []);
export const useUserRename = defineMutation(identityEndpoints.userRename, ['account']);
