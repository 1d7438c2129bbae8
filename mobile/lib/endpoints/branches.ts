import { branchEndpoints } from '@rumfa/contract/branches/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { defineQuery } from '@/lib/store/define-query';

export const useBranchList = defineQuery(branchEndpoints.branchList, ['branch']);
export const useBranchCreate = defineMutation(branchEndpoints.branchCreate, ['branch']);
export const useBranchArchive = defineMutation(branchEndpoints.branchArchive, ['branch']);
export const useBranchRestore = defineMutation(branchEndpoints.branchRestore, ['branch']);
