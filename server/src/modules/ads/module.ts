import { adEndpoints as endpoints } from '@rumfa/contract/ads/endpoints';

import type { Module } from '../../platform/module';
import { changeRoute, OK, route } from '../../platform/routes';
import { billCampaignsJob } from './bill-campaigns';
import { lockCampaign } from './campaign-rows';
import { pauseCampaign, resumeCampaign, startCampaign } from './change-status';
import { endCampaign } from './end-campaign';
import { listCampaigns, readCampaign } from './queries';
import { readAdFunding } from './read-funding';
import { createCampaign, deleteDraft, editDraft } from './save-campaign';

export const ads: Module = {
  routes: [
    route(endpoints.adFunding, ({ caller }, runtime) => readAdFunding(runtime, caller.businessId)),
    route(endpoints.campaignList, ({ params, query }, runtime) =>
      listCampaigns(runtime, params.branchId, query),
    ),
    route(endpoints.campaignDetail, ({ params }, runtime) => readCampaign(runtime, params)),
    changeRoute(endpoints.campaignCreate, async ({ caller, body }, tx) => {
      await createCampaign(tx, caller, body);
      return readCampaign(tx, { branchId: caller.branchId, campaignId: body.id });
    }),
    changeRoute(endpoints.campaignUpdate, async ({ caller, params, body }, tx) => {
      await editDraft(tx, await lockCampaign(tx, caller, params.campaignId, 'edit'), body);
      return readCampaign(tx, params);
    }),
    changeRoute(endpoints.campaignDelete, async ({ caller, params }, tx) => {
      await deleteDraft(tx, await lockCampaign(tx, caller, params.campaignId, 'delete'));
      return OK;
    }),
    changeRoute(endpoints.campaignStart, async ({ caller, params }, tx) => {
      await startCampaign(tx, await lockCampaign(tx, caller, params.campaignId, 'start'));
      return readCampaign(tx, params);
    }),
    changeRoute(endpoints.campaignPause, async ({ caller, params }, tx) => {
      await pauseCampaign(tx, await lockCampaign(tx, caller, params.campaignId, 'pause'));
      return readCampaign(tx, params);
    }),
    changeRoute(endpoints.campaignResume, async ({ caller, params }, tx) => {
      await resumeCampaign(tx, await lockCampaign(tx, caller, params.campaignId, 'resume'));
      return readCampaign(tx, params);
    }),
    changeRoute(endpoints.campaignEnd, async ({ caller, params }, tx) => {
      await endCampaign(tx, await lockCampaign(tx, caller, params.campaignId, 'end'));
      return readCampaign(tx, params);
    }),
  ],
  jobs: [billCampaignsJob],
};
