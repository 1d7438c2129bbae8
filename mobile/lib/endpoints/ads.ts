import { adEndpoints } from '@rumfa/contract/ads/endpoints';

import type { CacheTag } from '@/lib/store/cache-tags';
import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

// A campaign includes the name and availability of its target.
const CAMPAIGN_TAGS: CacheTag[] = ['ad', 'reel', 'product', 'service'];

export const useAdFunding = defineQuery(adEndpoints.adFunding, ['ad']);
export const useCampaignList = definePagedQuery(adEndpoints.campaignList, CAMPAIGN_TAGS);
export const useCampaignDetail = defineQuery(adEndpoints.campaignDetail, CAMPAIGN_TAGS);
export const useCampaignCreate = defineMutation(adEndpoints.campaignCreate, ['ad', 'wallet']);
export const useCampaignUpdate = defineMutation(adEndpoints.campaignUpdate, ['ad', 'wallet']);
export const useCampaignDelete = defineMutation(adEndpoints.campaignDelete, ['ad']);
export const useCampaignStart = defineMutation(adEndpoints.campaignStart, ['ad', 'wallet']);
export const useCampaignPause = defineMutation(adEndpoints.campaignPause, ['ad']);
export const useCampaignResume = defineMutation(adEndpoints.campaignResume, ['ad', 'wallet']);
export const useCampaignEnd = defineMutation(adEndpoints.campaignEnd, ['ad', 'wallet']);
