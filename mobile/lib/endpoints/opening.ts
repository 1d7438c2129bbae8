import { openingEndpoints } from '@rumfa/contract/opening/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';

export const useBranchOpen = defineMutation(openingEndpoints.branchOpen, ['branch']);
export const useBranchClose = defineMutation(openingEndpoints.branchClose, ['branch']);
export const useBranchPause = defineMutation(openingEndpoints.branchPause, ['branch']);
export const useBranchResume = defineMutation(openingEndpoints.branchResume, ['branch']);
