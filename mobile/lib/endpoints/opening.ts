import { openingEndpoints } from '@rumfa/contract/opening/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';

export const useBranchOpen = defineMutation(openingEndpoints.branchOpen, ['branch']);
export const useBranchClose = defineMutation(openingEndpoints.branchClose, ['branch']);
