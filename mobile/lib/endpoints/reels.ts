import { reelEndpoints } from '@rumfa/contract/reels/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useReelList = definePagedQuery(reelEndpoints.reelList, ['reel']);
export const useReelDetail = defineQuery(reelEndpoints.reelDetail, ['reel', 'product', 'service']);
export const useReelCreate = defineMutation(reelEndpoints.reelCreate, ['reel']);
export const useReelRemove = defineMutation(reelEndpoints.reelRemove, ['reel']);
